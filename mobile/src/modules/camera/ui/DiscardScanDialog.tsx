import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useScanController } from '../logic/ScanContext';

interface DiscardScanDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DiscardScanDialog({ isOpen, onClose }: DiscardScanDialogProps): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();

  function discardScan(): void {
    onClose();
    controller.closeScan();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon="trash-outline"
      title={t('camera.discardTitle')}
      message={t('camera.discardMessage')}
      confirmAction={{ label: t('camera.discard'), onPress: discardScan }}
      isDestructive
      onClose={onClose}
    />
  );
}
