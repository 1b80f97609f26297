import type { Outline, PageBlock } from '../../../services/TextRecognitionService';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The space around the letters of an outline, as fractions of its height. */
const HORIZONTAL_PADDING = 0.25;
const VERTICAL_PADDING = 0.1;

/** Returns the largest size with the aspect ratio of `image` that fits `viewport`. */
export function fitImage(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Converts the outlines from image pixels to padded frames on the image displayed at `scale`. */
export function layOutBlocks(blocks: readonly PageBlock[], scale: number): PageBlock[] {
  return blocks.map((block, index) => {
    // The sentences of a paragraph touch, so their frames would overlap with padding.
    const isInParagraph = block.continuesParagraph || blocks.at(index + 1)?.continuesParagraph;
    const horizontalPadding = isInParagraph ? 0 : HORIZONTAL_PADDING;
    const outlines = block.outlines.map(({ centerX, centerY, width, height, angle }) => ({
      centerX: centerX * scale,
      centerY: centerY * scale,
      width: (width + 2 * horizontalPadding * height) * scale,
      height: (height + 2 * VERTICAL_PADDING * height) * scale,
      angle,
    }));
    return { ...block, outlines };
  });
}

/** Returns a negative distance for a point inside `outline`. */
function getDistanceToEdge(
  { centerX, centerY, width, height, angle }: Outline,
  point: Point,
): number {
  const x = point.x - centerX;
  const y = point.y - centerY;
  return Math.max(
    Math.abs(x * Math.cos(angle) + y * Math.sin(angle)) - width / 2,
    Math.abs(y * Math.cos(angle) - x * Math.sin(angle)) - height / 2,
  );
}

export function findNearestBlock(
  blocks: readonly PageBlock[],
  point: Point,
  maxDistance: number,
): PageBlock | null {
  let nearest: { block: PageBlock | null; distance: number } = {
    block: null,
    distance: maxDistance,
  };
  for (const block of blocks) {
    const distance = Math.min(
      ...block.outlines.map((outline) => getDistanceToEdge(outline, point)),
    );
    if (distance < nearest.distance) nearest = { block, distance };
  }
  return nearest.block;
}
