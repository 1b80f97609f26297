import type { Point, Size } from './pageGeometry';

export const MAX_ZOOM = 6;

/** Scales the content around its centre, then moves that centre `x` and `y` from the viewport's. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The size of the content at a scale of 1. */
  content: Size;
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.max(-maxOffset, Math.min(maxOffset, offset));
}

/** Keeps the content from leaving a gap at an edge of the viewport that it can cover. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  { viewport, content }: ZoomLayout,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.width * scale, viewport.width),
    y: clampOffset(y, content.height * scale, viewport.height),
  };
}

export function convertToContentPoint(
  viewportPoint: Point,
  { scale, x, y }: ZoomTransform,
  { viewport, content }: ZoomLayout,
): Point {
  'worklet';
  return {
    x: (viewportPoint.x - viewport.width / 2 - x) / scale + content.width / 2,
    y: (viewportPoint.y - viewport.height / 2 - y) / scale + content.height / 2,
  };
}

/** Multiplies the scale by `factor`, keeping the content under `viewportPoint` in position. */
export function zoomAroundPoint(
  viewportPoint: Point,
  factor: number,
  transform: ZoomTransform,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.max(1, Math.min(MAX_ZOOM, transform.scale * factor));
  const focus = convertToContentPoint(viewportPoint, transform, layout);
  const scaleChange = scale - transform.scale;
  const x = transform.x - scaleChange * (focus.x - layout.content.width / 2);
  const y = transform.y - scaleChange * (focus.y - layout.content.height / 2);
  return clampTransform({ scale, x, y }, layout);
}

/** Returns the unclamped transform that puts `contentPoint` at the centre of the viewport. */
export function centerOnPoint(contentPoint: Point, scale: number, content: Size): ZoomTransform {
  return {
    scale,
    x: (content.width / 2 - contentPoint.x) * scale,
    y: (content.height / 2 - contentPoint.y) * scale,
  };
}

/** Centres the rectangle of `size` around `contentPoint` on each axis where it is out of view. */
export function revealRectangle(
  contentPoint: Point,
  size: Size,
  { scale, x, y }: ZoomTransform,
  { viewport, content }: ZoomLayout,
): ZoomTransform {
  const centered = centerOnPoint(contentPoint, scale, content);
  // A line may be wider than the viewport, so any part of its width counts as visible.
  const isVisibleOnX = Math.abs(x - centered.x) < (viewport.width + size.width * scale) / 2;
  const isVisibleOnY = Math.abs(y - centered.y) < (viewport.height - size.height * scale) / 2;
  return { scale, x: isVisibleOnX ? x : centered.x, y: isVisibleOnY ? y : centered.y };
}
