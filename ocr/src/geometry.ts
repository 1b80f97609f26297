import type { Frame } from './types';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A box in a coordinate system that is rotated clockwise by `angle` radians about the origin. */
export interface RotatedBox extends Box {
  angle: number;
}

export function getWidth(box: Pick<Box, 'left' | 'right'>): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getArea(box: Box): number {
  return getWidth(box) * getHeight(box);
}

export function getCenter(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

/** A negative result is the size of the gap. */
export function getHorizontalOverlap(
  first: Pick<Box, 'left' | 'right'>,
  second: Pick<Box, 'left' | 'right'>,
): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** A negative result is the size of the gap. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

/** Returns the larger height divided by the smaller. */
export function getHeightRatio(first: Box, second: Box): number {
  const ratio = getHeight(first) / getHeight(second);
  return Math.max(ratio, 1 / ratio);
}

export function uniteBoxes(boxes: readonly Box[]): Box {
  const union = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    union.left = Math.min(union.left, box.left);
    union.right = Math.max(union.right, box.right);
    union.top = Math.min(union.top, box.top);
    union.bottom = Math.max(union.bottom, box.bottom);
  }
  return union;
}

/** Returns the smallest box at `angle` that contains `box`. */
export function projectBox(box: RotatedBox, angle: number): RotatedBox {
  if (box.angle === angle) return box;
  const sin = Math.sin(box.angle - angle);
  const cos = Math.cos(box.angle - angle);
  const { x, y } = getCenter(box);
  return createCenteredBox(
    { x: x * cos - y * sin, y: x * sin + y * cos },
    getWidth(box) * Math.abs(cos) + getHeight(box) * Math.abs(sin),
    getWidth(box) * Math.abs(sin) + getHeight(box) * Math.abs(cos),
    angle,
  );
}

/** Returns a box at `angle` with the same center in the image and the same size as `box`. */
export function alignBox(box: RotatedBox, angle: number): RotatedBox {
  const center = getCenter(projectBox(box, angle));
  return createCenteredBox(center, getWidth(box), getHeight(box), angle);
}

/** `center` is in the coordinate system of `angle`. */
export function createCenteredBox(
  center: Point,
  width: number,
  height: number,
  angle: number,
): RotatedBox {
  return {
    angle,
    left: center.x - width / 2,
    right: center.x + width / 2,
    top: center.y - height / 2,
    bottom: center.y + height / 2,
  };
}

/** Exact for equal angles, and an approximation for angles a few degrees apart. */
export function getIntersectionArea(first: RotatedBox, second: RotatedBox): number {
  const [wider, narrower] = getWidth(first) >= getWidth(second) ? [first, second] : [second, first];
  const aligned = alignBox(narrower, wider.angle);
  return (
    Math.max(0, getHorizontalOverlap(wider, aligned)) *
    Math.max(0, getVerticalOverlap(wider, aligned))
  );
}

export function scaleBox(box: RotatedBox, factor: number): RotatedBox {
  return {
    angle: box.angle,
    left: box.left * factor,
    right: box.right * factor,
    top: box.top * factor,
    bottom: box.bottom * factor,
  };
}

/** Moves `box` by `offset` in its own coordinate system. */
export function translateBox(box: RotatedBox, offset: Point): RotatedBox {
  const { x, y } = getCenter(box);
  return createCenteredBox(
    { x: x + offset.x, y: y + offset.y },
    getWidth(box),
    getHeight(box),
    box.angle,
  );
}

export function padBox(box: RotatedBox, paddingX: number, paddingY: number): RotatedBox {
  return createCenteredBox(
    getCenter(box),
    getWidth(box) + 2 * paddingX,
    getHeight(box) + 2 * paddingY,
    box.angle,
  );
}

/** Returns the bounding frame of `box` in whole pixels. */
export function convertBoxToFrame(box: RotatedBox): Frame {
  const bounds = projectBox(box, 0);
  const x = Math.round(bounds.left);
  const y = Math.round(bounds.top);
  return { x, y, w: Math.round(bounds.right) - x, h: Math.round(bounds.bottom) - y };
}

/** Near 45 degrees, boxes of any proportions have the same bounding frame. */
const MIN_INVERTIBLE_DETERMINANT = 0.2;

/** Returns the box at `angle` whose bounding frame is `frame`, or else the box that contains it. */
export function convertFrameToBox({ x, y, w, h }: Frame, angle: number): RotatedBox {
  const bounds = projectBox({ angle: 0, left: x, right: x + w, top: y, bottom: y + h }, angle);
  const sin = Math.abs(Math.sin(angle));
  const cos = Math.abs(Math.cos(angle));
  const determinant = cos * cos - sin * sin;
  const width = (w * cos - h * sin) / determinant;
  const height = (h * cos - w * sin) / determinant;
  const isSolvable = Math.abs(determinant) >= MIN_INVERTIBLE_DETERMINANT && width > 0 && height > 0;
  return isSolvable ? createCenteredBox(getCenter(bounds), width, height, angle) : bounds;
}
