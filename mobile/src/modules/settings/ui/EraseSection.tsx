import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useServices } from '../../../services/ServicesContext';
import { eraseAllData } from '../../../state/appLifecycle';
import { usePlayHaptic, useStores } from '../../../state/storeHooks';
import { RADIUS, SPACING } from '../../../theme/tokens';

type EraseStatus = 'idle' | 'confirming' | 'erasing' | 'failed';

export function EraseSection(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const services = useServices();
  const playHaptic = usePlayHaptic();
  const [status, setStatus] = useState<EraseStatus>('idle');
  // Separate from `status`, so that the dialog keeps its text while it fades out.
  const [isFinalQuestion, setIsFinalQuestion] = useState(false);
  useAnnouncement(
    status === 'confirming' && isFinalQuestion ? t('settings.eraseFinalTitle') : null,
  );

  function askFirstQuestion(): void {
    setIsFinalQuestion(false);
    setStatus('confirming');
  }

  function askFinalQuestion(): void {
    playHaptic('warning');
    setIsFinalQuestion(true);
  }

  function eraseData(): void {
    setStatus('erasing');
    eraseAllData(stores, services).catch(() => setStatus('failed'));
  }

  const question = isFinalQuestion
    ? {
        title: t('settings.eraseFinalTitle'),
        message: t('settings.eraseFinalMessage'),
        confirmAction: { label: t('settings.eraseConfirm'), onPress: eraseData },
      }
    : {
        title: t('settings.eraseTitle'),
        message: t('settings.eraseMessage'),
        confirmAction: { label: t('settings.eraseContinue'), onPress: askFinalQuestion },
      };

  return (
    <>
      {status === 'failed' && (
        <Banner icon="alert-circle-outline" message={t('settings.eraseFailed')} />
      )}
      <Button
        label={status === 'erasing' ? t('settings.erasing') : t('settings.erase')}
        icon="trash-outline"
        variant="destructive"
        isDisabled={status === 'erasing'}
        onPress={askFirstQuestion}
        style={styles.button}
      />
      <ConfirmDialog
        {...question}
        isOpen={status === 'confirming'}
        icon={isFinalQuestion ? 'warning-outline' : 'trash-outline'}
        isDestructive
        isCancelFirst={isFinalQuestion}
        onClose={() => setStatus('idle')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.md, borderRadius: RADIUS.card },
});
