import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { useBackButton } from '../../../components/layout/useBackButton';
import { SheetPanel } from '../../../components/overlays/BottomSheet';
import type { PageBlock } from '../../../services/TextRecognitionService';
import { SHADOW, SPACING } from '../../../theme/tokens';
import { useWindowLayout } from '../logic/useWindowLayout';
import { SentenceTranslation } from './SentenceTranslation';

const MAX_SHORT_SENTENCE_LENGTH = 40;
/** The height depends on the page, not the sentence, so that the photo stays still between taps. */
const SHEET_HEIGHTS = { shortSentences: 276, longSentences: 380 };

interface SentenceSheetProps {
  blocks: readonly PageBlock[];
  block: PageBlock;
  onSelect: (blockId: string | null) => void;
}

/** Shows the translation of `block` without covering the photo, so another frame can be tapped. */
export function SentenceSheet({ blocks, block, onSelect }: SentenceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isSideBySide, isTall } = useWindowLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const [lastPickedSource, setLastPickedSource] = useState<string | null>(null);
  const index = blocks.indexOf(block);
  const hasLongSentence = blocks.some(({ text }) => text.length > MAX_SHORT_SENTENCE_LENGTH);
  const baseHeight = hasLongSentence ? SHEET_HEIGHTS.longSentences : SHEET_HEIGHTS.shortSentences;
  const closeSheet = (): void => onSelect(null);
  useBackButton(closeSheet);

  const stepButtons = (
    <>
      <IconButton
        label={t('camera.previousSentence')}
        icon="chevron-up"
        isDisabled={index === 0}
        onPress={() => onSelect(blocks[index - 1].id)}
      />
      <IconButton
        label={t('camera.nextSentence')}
        icon="chevron-down"
        isDisabled={index === blocks.length - 1}
        onPress={() => onSelect(blocks[index + 1].id)}
      />
    </>
  );

  return (
    <View
      role="region"
      aria-label={t('camera.translation')}
      // A view that is flattened out of the native tree receives no escape gesture.
      collapsable={false}
      onAccessibilityEscape={closeSheet}
      style={[
        styles.region,
        isSideBySide && !isTall
          ? styles.fill
          : { height: baseHeight * Math.max(1, fontScale) + bottomInset },
      ]}
    >
      <SheetPanel
        title={t('camera.sentencePosition', { number: index + 1, total: blocks.length })}
        actions={stepButtons}
        isFullHeight
        onClose={closeSheet}
        style={styles.panel}
      >
        <ScrollView key={block.id} contentContainerStyle={styles.content}>
          <SentenceTranslation
            block={block}
            fallbackSource={lastPickedSource}
            onPickSource={setLastPickedSource}
          />
        </ScrollView>
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { flexShrink: 1 },
  fill: { flex: 1, paddingTop: SPACING.sm },
  panel: { maxWidth: '100%', boxShadow: SHADOW.raised },
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
});
