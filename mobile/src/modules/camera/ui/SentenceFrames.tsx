import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Touchable } from '../../../components/controls/Touchable';
import { useServices } from '../../../services/ServicesContext';
import type { PageBlock } from '../../../services/TextRecognitionService';
import { THEMES } from '../../../theme/tokens';

/** A dark stroke and a pale fill, one of which stands out on any photo. */
const FRAME_COLORS = {
  normal: { stroke: THEMES.light.colors.primary, fill: THEMES.dark.colors.primary },
  selected: { stroke: THEMES.light.colors.accent, fill: THEMES.dark.colors.accent },
};

/** The stroke and the corners grow with a frame up to this height. */
const MAX_SCALED_HEIGHT = 30;

interface SentenceFramesProps {
  /** Their outlines are in dp from the top left corner of the parent. */
  blocks: readonly PageBlock[];
  selectedBlockId?: string;
  onSelect: (blockId: string) => void;
}

export function SentenceFrames({
  blocks,
  selectedBlockId,
  onSelect,
}: SentenceFramesProps): ReactNode {
  const { DirectionView } = useServices().layoutDirection;
  return (
    <DirectionView direction="ltr" style={styles.layer}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%">
          {blocks.map((block) => (
            <BlockFrames key={block.id} block={block} isSelected={block.id === selectedBlockId} />
          ))}
        </Svg>
      </View>
      {blocks.map((block) => (
        <BlockButtons
          key={block.id}
          block={block}
          isSelected={block.id === selectedBlockId}
          onSelect={onSelect}
        />
      ))}
    </DirectionView>
  );
}

interface BlockProps {
  block: PageBlock;
  isSelected: boolean;
}

const BlockFrames = memo(function BlockFrames({ block, isSelected }: BlockProps): ReactNode {
  return block.outlines.map(({ centerX, centerY, width, height, angle }, index) => {
    const scaledHeight = Math.min(height, MAX_SCALED_HEIGHT);
    return (
      <Rect
        key={index}
        x={centerX - width / 2}
        y={centerY - height / 2}
        width={width}
        height={height}
        rx={scaledHeight / 4}
        transform={`rotate(${((angle * 180) / Math.PI).toFixed(2)} ${centerX} ${centerY})`}
        strokeWidth={scaledHeight / (isSelected ? 9 : 15)}
        fillOpacity={isSelected ? 0.3 : 0.18}
        {...FRAME_COLORS[isSelected ? 'selected' : 'normal']}
      />
    );
  });
});

/**
 * Every line of a sentence selects it, and a screen reader reaches it by its first line. Frames are
 * as small as the print, so a keyboard uses the full-size buttons that step through the sentences.
 */
const BlockButtons = memo(function BlockButtons({
  block,
  isSelected,
  onSelect,
}: BlockProps & Pick<SentenceFramesProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  return block.outlines.map(({ centerX, centerY, width, height, angle }, index) => (
    <Touchable
      key={index}
      label={block.text}
      accessibilityHint={t('camera.frameHint')}
      accessibilityLanguage={block.lang ?? undefined}
      accessibilityState={{ selected: isSelected }}
      aria-hidden={index > 0}
      tabIndex={-1}
      // Android removes the click handler of a view that is out of the tab order.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onSelect(block.id)}
      onPress={() => onSelect(block.id)}
      style={{
        position: 'absolute',
        start: centerX - width / 2,
        top: centerY - height / 2,
        width,
        height,
        transform: [{ rotate: `${angle}rad` }],
      }}
    />
  ));
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  drawing: { flex: 1, pointerEvents: 'none' },
});
