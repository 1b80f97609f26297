import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Outline } from '../../../services/TextRecognitionService';
import {
  centerOnPoint,
  clampTransform,
  revealRectangle,
  zoomAroundPoint,
  type ZoomLayout,
  type ZoomTransform,
} from './zoomTransform';

const BUTTON_ZOOM = 2.5;

export interface Zoom {
  /** For the viewport. */
  gesture: ComposedGesture;
  /** For the content, which the viewport centres. */
  contentStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  getTransform(): ZoomTransform;
  /** Zooms in on `outline`, or out to the whole content. */
  toggleZoom(outline: Outline): void;
  /** Pans only if `outline` is out of view. */
  revealOutline(outline: Outline): void;
  centerOutlineVertically(outline: Outline): void;
}

/** Pinch to zoom and drag to pan. */
export function useZoom(layout: ZoomLayout): Zoom {
  const transform = useSharedValue<ZoomTransform>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  // Rotation or an opening sheet changes the layout under the stored transform.
  const getTransform = (): ZoomTransform => {
    'worklet';
    return clampTransform(transform.get(), layout);
  };

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = clampTransform(transform.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      transform.set(zoomAroundPoint({ x: focalX, y: focalY }, scaleChange, getTransform(), layout));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = getTransform();
      transform.set({ scale, x: x + changeX, y: y + changeY });
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    contentStyle,
    isZoomed,
    getTransform,
    toggleZoom({ centerX: x, centerY: y }) {
      transform.set(centerOnPoint({ x, y }, isZoomed ? 1 : BUTTON_ZOOM, layout.content));
      setIsZoomed(!isZoomed);
    },
    centerOutlineVertically({ centerY }) {
      const { scale, x } = getTransform();
      transform.set({ ...centerOnPoint({ x: 0, y: centerY }, scale, layout.content), x });
    },
    revealOutline(outline) {
      const center = { x: outline.centerX, y: outline.centerY };
      transform.set(revealRectangle(center, outline, getTransform(), layout));
    },
  };
}
