import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/text/AppText';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { useScan, useScanController } from '../logic/ScanContext';
import { MAX_PAGE_COUNT } from '../logic/scanState';
import { PageStrip } from './PageStrip';

/** The pages collected so far. Renders nothing outside scan mode. */
export function ScanBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useScanController();
  const { isScanMode, isImporting, pages, retakePageId } = useScan((state) => state);

  function reviewPage(pageIndex: number): void {
    controller.showPage(pageIndex);
    router.navigate('/page-review');
  }

  if (!isScanMode) return null;
  return (
    <View style={styles.bar}>
      <PageStrip selectedPageId={retakePageId} isDisabled={isImporting} onSelect={reviewPage} />
      <AppText language="en" size={14} weight={500} maxFontSizeMultiplier={1.3}>
        {`${pages.length} / ${MAX_PAGE_COUNT}`}
      </AppText>
      <Button
        label={t('camera.review')}
        isDisabled={pages.length === 0 || isImporting}
        onPress={() => reviewPage(0)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingEnd: SPACING.lg,
    backgroundColor: colors.navigationBarBackground,
  },
}));
