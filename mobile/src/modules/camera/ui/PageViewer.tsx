import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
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
import { convertToContentPoint } from '../logic/zoomTransform';
import { SentenceFrames } from './SentenceFrames';

/** Printed lines are smaller than a finger, so a tap this many dp from a frame still selects it. */
const TAP_TOLERANCE = 20;
const NO_SIZE: Size = { width: 0, height: 0 };

export interface PageSelectionProps {
  page: ScanPage;
  selectedBlock: PageBlock | null;
  onSelect: (blockId: string | null) => void;
}

/** The zoomable photo with a frame around each sentence. */
export function PageViewer({ page, selectedBlock, onSelect }: PageSelectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ viewport, imageBounds }, setSizes] = useState({
    viewport: NO_SIZE,
    imageBounds: NO_SIZE,
  });
  const pressedPoint = useRef<Point>({ x: 0, y: 0 });
  const content = fitImage(page.image, imageBounds);
  const zoom = useZoom({ viewport, content });
  const imageScale = content.width / page.image.width;
  const imageBlocks = getBlocks(page);
  const blocks = useMemo(() => layOutBlocks(imageBlocks, imageScale), [imageBlocks, imageScale]);
  const selectedOutline = blocks.find(({ id }) => id === selectedBlock?.id)?.outlines[0];

  function updateSizes({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The sentence sheet crops the photo instead of shrinking its text.
    const keepsImageSize = selectedBlock !== null && layout.width === viewport.width;
    setSizes({ viewport: layout, imageBounds: keepsImageSize ? imageBounds : layout });
  }

  function recordPressedPoint({ nativeEvent }: GestureResponderEvent): void {
    pressedPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function selectNearestBlock(): void {
    const transform = zoom.getTransform();
    const point = convertToContentPoint(pressedPoint.current, transform, { viewport, content });
    onSelect(findNearestBlock(blocks, point, TAP_TOLERANCE / transform.scale)?.id ?? null);
  }

  const centerSelection = useEffectEvent(() => {
    if (selectedOutline) zoom.centerOutlineVertically(selectedOutline);
  });
  const revealSelection = useEffectEvent(() => {
    if (selectedOutline) zoom.revealOutline(selectedOutline);
  });
  useEffect(() => centerSelection(), [viewport]);
  useEffect(() => revealSelection(), [selectedBlock]);

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          testID="page-viewport"
          collapsable={false}
          onLayout={updateSizes}
          style={styles.viewport}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPressIn={recordPressedPoint}
            onPress={selectNearestBlock}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View pointerEvents="box-none" style={[content, zoom.contentStyle]}>
            <View style={styles.photo}>
              {/* By default Android decodes a local file at the view's size, too coarse to zoom. */}
              <Image
                source={{ uri: page.image.uri }}
                resizeMethod="scale"
                style={StyleSheet.absoluteFill}
              />
            </View>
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
  photo: { flex: 1, pointerEvents: 'none', backgroundColor: colors.thumb },
  zoomButton: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    backgroundColor: colors.scrim,
  },
}));
