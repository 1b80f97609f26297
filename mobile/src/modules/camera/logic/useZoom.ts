import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Outline } from '../../../services/TextRecognitionService';
import type { Point } from './pageGeometry';
import {
  centerOnPoint,
  clampTransform,
  convertToContentPoint,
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
  /** Zooms in on `outline`, or out to the whole content. */
  toggleZoom(outline: Outline): void;
  revealOutline(outline: Outline): void;
}

/** Pinch to zoom and drag to pan. `onTap` receives a point on the content, and the scale. */
export function useZoom(layout: ZoomLayout, onTap: (point: Point, scale: number) => void): Zoom {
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

  const tap = Gesture.Tap().onStart(({ x, y }) => {
    const currentTransform = getTransform();
    const point = convertToContentPoint({ x, y }, currentTransform, layout);
    scheduleOnRN(onTap, point, currentTransform.scale);
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    contentStyle,
    isZoomed,
    toggleZoom({ centerX: x, centerY: y }) {
      transform.set(centerOnPoint({ x, y }, isZoomed ? 1 : BUTTON_ZOOM, layout.content));
      setIsZoomed(!isZoomed);
    },
    revealOutline(outline) {
      const center = { x: outline.centerX, y: outline.centerY };
      transform.set(revealRectangle(center, outline, getTransform(), layout));
    },
  };
}
