import { router, useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useScan, useScanController } from '../logic/ScanContext';
import { hasEditedText } from '../logic/scanState';
import { DiscardScanDialog } from './DiscardScanDialog';
import { PageWorkspace } from './PageWorkspace';
import { TargetButton } from './TargetButton';

/** Going back closes a single photo, and keeps the pages of a scan for more to be added. */
export function PageReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();
  const page = useScan(({ pages, pageIndex }) => pages.at(pageIndex));
  const number = useScan(({ pageIndex }) => pageIndex + 1);
  const total = useScan(({ pages }) => pages.length);
  const wouldLoseEdits = useScan(({ isScanMode, pages }) => !isScanMode && hasEditedText(pages));
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  usePreventRemove(wouldLoseEdits, () => setIsDiscardDialogOpen(true));

  useEffect(
    () => () => {
      if (!controller.store.getState().isScanMode) controller.closeScan();
    },
    [controller],
  );

  useFocusEffect(
    useCallback(() => {
      if (total === 0) router.dismissTo('/camera');
    }, [total]),
  );

  return (
    <Screen
      title={total > 1 ? t('camera.pagePosition', { number, total }) : t('camera.photo')}
      onBack={() => router.back()}
      actions={<TargetButton variant="header" />}
    >
      {page && <PageWorkspace page={page} />}
      <DiscardScanDialog
        isOpen={isDiscardDialogOpen}
        onClose={() => setIsDiscardDialogOpen(false)}
      />
    </Screen>
  );
}
