import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
    <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width="100%" height="100%" style={styles.drawing}>
        {blocks.map((block) => (
          <BlockFrames key={block.id} block={block} isSelected={block.id === selectedBlockId} />
        ))}
      </Svg>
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

/** Every line of a sentence selects it. A screen reader reaches the sentence by its first line. */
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
      tabIndex={index > 0 ? -1 : 0}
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
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
