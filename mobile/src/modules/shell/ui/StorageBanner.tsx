import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { useSession, useStores } from '../../../state/storeHooks';

export function StorageBanner(): ReactNode {
  const { t } = useTranslation();
  const { session, writer } = useStores();
  const hasFailedWrite = useSession((state) => state.hasFailedWrite);
  const hasFailedRead = useSession((state) => state.hasFailedRead);

  if (hasFailedRead) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={t('shell.readFailed')}
        action={{
          label: t('common.close'),
          onPress: () => session.setState({ hasFailedRead: false }),
        }}
        style={styles.banner}
      />
    );
  }
  return (
    hasFailedWrite && (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message={t('shell.writeFailed')}
        action={{ label: t('common.retry'), onPress: () => writer.flushWrites() }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
