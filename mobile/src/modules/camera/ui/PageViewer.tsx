import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../components/controls/IconButton';
import type { PageBlock } from '../../../services/TextRecognitionService';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import {
  findNearestBlock,
  fitImage,
  layOutBlocks,
  type Point,
  type Size,
} from '../logic/pageGeometry';
import { getBlocks, type ScanPage } from '../logic/scanState';
import { useZoom } from '../logic/useZoom';
import { SentenceFrames } from './SentenceFrames';

/** Printed lines are smaller than a finger, so a tap this many dp from a frame still selects it. */
const TAP_TOLERANCE = 20;

export interface PageSelectionProps {
  page: ScanPage;
  selectedBlock: PageBlock | null;
  onSelect: (blockId: string | null) => void;
}

/** The zoomable photo with a frame around each sentence. */
export function PageViewer({ page, selectedBlock, onSelect }: PageSelectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const content = fitImage(page.image, viewport);
  const imageScale = content.width / page.image.width;
  const imageBlocks = getBlocks(page);
  const blocks = useMemo(() => layOutBlocks(imageBlocks, imageScale), [imageBlocks, imageScale]);
  const selectedOutline = blocks.find(({ id }) => id === selectedBlock?.id)?.outlines[0];

  function selectNearestBlock(point: Point, scale: number): void {
    onSelect(findNearestBlock(blocks, point, TAP_TOLERANCE / scale)?.id ?? null);
  }

  const zoom = useZoom({ viewport, content }, selectNearestBlock);
  const revealOutline = useEffectEvent(zoom.revealOutline);
  useEffect(() => {
    if (selectedOutline) revealOutline(selectedOutline);
  }, [selectedOutline, viewport]);

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          testID="page-viewport"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={styles.viewport}
        >
          <Animated.View style={[content, zoom.contentStyle]}>
            {/* By default Android decodes a local file at the view's size, too coarse to zoom. */}
            <Image source={{ uri: page.image.uri }} resizeMethod="scale" style={styles.image} />
            <SentenceFrames
              blocks={blocks}
              selectedBlockId={selectedBlock?.id}
              onSelect={onSelect}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {blocks.length > 0 && (
        <IconButton
          label={zoom.isZoomed ? t('camera.zoomOut') : t('camera.zoomIn')}
          icon={zoom.isZoomed ? 'contract-outline' : 'search-outline'}
          variant="neutral"
          onPress={() => zoom.toggleZoom(selectedOutline ?? blocks[0].outlines[0])}
          style={styles.zoomButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1 },
  viewport: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: { ...StyleSheet.absoluteFill, backgroundColor: colors.thumb },
  zoomButton: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    backgroundColor: colors.scrim,
  },
}));
