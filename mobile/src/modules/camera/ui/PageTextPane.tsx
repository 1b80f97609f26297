import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { TextSkeleton } from '../../../components/feedback/TextSkeleton';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyButton } from '../../../components/translation/CopyButton';
import type { PageBlock } from '../../../services/TextRecognitionService';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { getBlocks, getPageText } from '../logic/scanState';
import type { PageSelectionProps } from './PageViewer';
import { SourceText } from './SourceText';

/** The text beside the photo: its sentences, which can be selected, or the edited text. */
export function PageTextPane({ page, selectedBlock, onSelect }: PageSelectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = getPageText(page);
  const isEdited = page.editedText !== null;
  const listRef = useRef<FlatList<PageBlock>>(null);

  useEffect(() => {
    if (selectedBlock)
      listRef.current?.scrollToItem({ item: selectedBlock, viewOffset: 2 * TOUCH_TARGET_SIZE });
  }, [selectedBlock]);

  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <SectionHeader
          title={isEdited ? t('camera.editedText') : t('camera.pageText')}
          action={text !== '' && <CopyButton label={t('camera.copyPageText')} text={text} />}
        />
      </View>
      {isEdited ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.paragraphs}>
          {text.split('\n').map((line, index) => (
            <SourceText key={index} text={line} />
          ))}
        </ScrollView>
      ) : (
        <FlatList
          ref={listRef}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            listRef.current?.scrollToOffset({ offset: index * averageItemLength })
          }
          data={getBlocks(page)}
          initialNumToRender={20}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <View style={styles.row}>
              <TextSkeleton label={t('camera.recognizing')} />
            </View>
          }
          renderItem={({ item: block, index }) => (
            <Touchable
              label={t('camera.sentenceRow', { number: index + 1, text: block.text })}
              accessibilityState={{ selected: block === selectedBlock }}
              onPress={() => onSelect(block.id)}
              style={[styles.row, block === selectedBlock && styles.selectedRow]}
            >
              <SourceText text={block.text} language={block.lang} />
            </Touchable>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.sm, paddingTop: SPACING.xs },
  paragraphs: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  row: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selectedRow: { backgroundColor: colors.accentContainer },
}));
