import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { SPACING } from '../../../theme/tokens';
import { retakePage } from '../logic/retakePage';
import { useScan, useScanController } from '../logic/ScanContext';
import type { ScanPage } from '../logic/scanState';
import { useWindowLayout } from '../logic/useWindowLayout';
import type { PageAction } from './PageActionOverlay';
import { PageStrip } from './PageStrip';

interface PageToolbarProps {
  page: ScanPage;
  onAction: (action: PageAction) => void;
}

/** Changes which photos the scan has, and which one is shown. */
export function PageToolbar({ page, onAction }: PageToolbarProps): ReactNode {
  const { t } = useTranslation();
  const controller = useScanController();
  const isScanMode = useScan((state) => state.isScanMode);
  const bottomInset = useSafeAreaInsets().bottom;
  const marginBottom = useWindowLayout().isSideBySide ? bottomInset : 0;

  function addPage(): void {
    controller.startScanMode();
    router.back();
  }

  if (!isScanMode) {
    return (
      <View style={[styles.buttons, { marginBottom }]}>
        <Button
          label={t('camera.retake')}
          icon="camera-outline"
          variant="neutral"
          isCompact
          onPress={() => retakePage(controller, page.id)}
        />
        <Button
          label={t('camera.addPage')}
          icon="add"
          variant="neutral"
          isCompact
          onPress={addPage}
        />
      </View>
    );
  }
  return (
    <View style={[styles.pages, { marginBottom }]}>
      <PageStrip selectedPageId={page.id} onSelect={(index) => controller.showPage(index)} />
      <IconButton
        label={t('camera.retake')}
        icon="camera-outline"
        variant="neutral"
        onPress={() =>
          page.editedText === null ? retakePage(controller, page.id) : onAction('retake')
        }
      />
      <IconButton
        label={t('camera.remove')}
        icon="trash-outline"
        variant="neutral"
        onPress={() => onAction('remove')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  pages: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingEnd: SPACING.lg },
});
