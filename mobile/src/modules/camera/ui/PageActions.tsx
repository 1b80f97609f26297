import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { useScan } from '../logic/ScanContext';
import { getPageText, type ScanPage } from '../logic/scanState';
import type { PageAction } from './PageActionOverlay';

interface PageActionsProps extends PropsWithChildren {
  page: ScanPage;
  onAction: (action: PageAction) => void;
}

/** The buttons that edit and translate the text, below `children`. */
export function PageActions({ page, onAction, children }: PageActionsProps): ReactNode {
  const { t } = useTranslation();
  const hasSeveralPages = useScan(({ pages }) => pages.length > 1);
  const layoutProps = { isCompact: hasSeveralPages, hitSlop: 0, style: styles.button };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
      <View style={styles.buttons}>
        <Button
          {...layoutProps}
          label={t('camera.editText')}
          icon="create-outline"
          variant={page.editedText === null ? 'neutral' : 'active'}
          isDisabled={page.recognition.kind === 'recognizing'}
          onPress={() => onAction('edit')}
        />
        <Button
          {...layoutProps}
          label={t('camera.translatePage')}
          variant={hasSeveralPages ? 'tonal' : 'filled'}
          isDisabled={getPageText(page).trim() === ''}
          onPress={() => onAction('translate-page')}
        />
        {hasSeveralPages && (
          <Button
            {...layoutProps}
            label={t('camera.translateAll')}
            onPress={() => onAction('translate-all')}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE },
});
