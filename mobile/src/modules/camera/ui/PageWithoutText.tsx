import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { SPACING } from '../../../theme/tokens';
import { retakePage } from '../logic/retakePage';
import { useScanController } from '../logic/ScanContext';
import type { ScanPage } from '../logic/scanState';

interface PageWithoutTextProps {
  /** A page whose recognition failed or found nothing. */
  page: ScanPage;
  onTypeText: () => void;
}

export function PageWithoutText({ page, onTypeText }: PageWithoutTextProps): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();
  const hasFailed = page.recognition.kind === 'failed';
  const title = hasFailed ? t('camera.failedTitle') : t('camera.noTextTitle');
  useAnnouncement(title);
  return (
    <EmptyState
      icon={hasFailed ? 'alert-circle-outline' : 'sunny-outline'}
      tone={hasFailed ? 'error' : 'warning'}
      title={title}
      message={hasFailed ? t('camera.failedMessage') : t('camera.noTextMessage')}
    >
      <View style={styles.buttons}>
        {hasFailed ? (
          <Button label={t('common.retry')} onPress={() => controller.recognizePage(page)} />
        ) : (
          <Button label={t('camera.takeAnother')} onPress={() => retakePage(controller, page.id)} />
        )}
        <Button label={t('camera.typeText')} variant="tonal" onPress={onTypeText} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
