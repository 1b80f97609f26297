import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useSideInset } from '../../../components/layout/useSideInset';
import { useSession, useStores } from '../../../state/storeHooks';
import { SPACING } from '../../../theme/tokens';

export function StorageBanner(): ReactNode {
  const { t } = useTranslation();
  const { session, writer } = useStores();
  const hasFailedWrite = useSession((state) => state.hasFailedWrite);
  const hasFailedRead = useSession((state) => state.hasFailedRead);
  const style = { borderRadius: 0, paddingHorizontal: SPACING.md + useSideInset() };

  if (hasFailedRead) {
    return (
      <Banner
        icon="alert-circle-outline"
        message={t('shell.readFailed')}
        action={{
          label: t('common.close'),
          onPress: () => session.setState({ hasFailedRead: false }),
        }}
        style={style}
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
        style={style}
      />
    )
  );
}
