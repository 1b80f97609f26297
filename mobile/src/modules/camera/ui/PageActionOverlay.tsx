import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { retakePage } from '../logic/retakePage';
import { useScan, useScanController } from '../logic/ScanContext';
import type { ScanPage } from '../logic/scanState';
import { PageTranslationSheet } from './PageTranslationSheet';
import { TextEditorSheet } from './TextEditorSheet';

export type PageAction = 'edit' | 'translate-page' | 'translate-all' | 'retake' | 'remove';

interface PageActionOverlayProps {
  action: PageAction;
  page: ScanPage;
  onClose: () => void;
}

/** The sheet or the confirmation that `action` opens. */
export function PageActionOverlay({ action, page, onClose }: PageActionOverlayProps): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();
  const number = useScan(({ pageIndex }) => pageIndex + 1);

  function confirmAction(): void {
    onClose();
    if (action === 'remove') controller.removePage(page);
    else retakePage(controller, page.id);
  }

  switch (action) {
    case 'edit':
      return <TextEditorSheet page={page} onClose={onClose} />;
    case 'translate-page':
      return <PageTranslationSheet pageId={page.id} onClose={onClose} />;
    case 'translate-all':
      return <PageTranslationSheet pageId={null} onClose={onClose} />;
    case 'retake':
    case 'remove':
      return (
        <ConfirmDialog
          isOpen
          icon={action === 'remove' ? 'trash-outline' : 'camera-outline'}
          title={t(`camera.${action}Title`, { number })}
          message={t(`camera.${action}Message`)}
          confirmAction={{ label: t(`camera.${action}Confirmation`), onPress: confirmAction }}
          isDestructive
          onClose={onClose}
        />
      );
  }
}
