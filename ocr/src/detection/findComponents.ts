import { getArea, getHeight, getWidth, type RotatedBox } from '../geometry';
import type { GrayImage } from '../types';
import { DisjointSets } from './DisjointSets';
import { countPixels, fitBox, type Run } from './runs';

/** 8-connected foreground pixels: a letter, a group of joined letters, or a dot. */
export interface Component {
  runs: Run[];
  box: RotatedBox;
  pixelCount: number;
  /** Mean gray level. */
  intensity: number;
  /** Mean absolute difference from the local mean. */
  contrast: number;
}

const MIN_PIXEL_COUNT = 3;
/** Taller letters are found in a downscaled pass. */
const MAX_HEIGHT = 130;
const MIN_FILL_RATIO = 0.1;
const MIN_CONTRAST = 18;
/** A shape whose principal axes differ by more than this factor is a border or an underline. */
const MAX_ELONGATION = 14;
const MIN_RULE_WIDTH = 30;

function findRuns({ width, height }: GrayImage, contrast: Int16Array, isLight: boolean): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const left = x;
      while (x < width && (isLight ? contrast[y * width + x] > 0 : contrast[y * width + x] < 0))
        x++;
      if (x > left) runs.push({ y, left, right: x });
    }
  }
  return runs;
}

/** `runs` are sorted by row, then by column. */
function groupTouchingRuns(runs: readonly Run[]): Run[][] {
  const sets = new DisjointSets(runs.length);
  let firstAbove = 0;
  runs.forEach(({ y, left, right }, index) => {
    while (runs[firstAbove].y < y - 1 || (runs[firstAbove].y < y && runs[firstAbove].right < left))
      firstAbove++;
    for (let above = firstAbove; runs[above].y < y && runs[above].left <= right; above++) {
      sets.mergeSets(above, index);
    }
  });
  return sets.groupItems(runs);
}

function createComponent(runs: Run[], { width, data }: GrayImage, contrast: Int16Array): Component {
  let intensitySum = 0;
  let contrastSum = 0;
  for (const { y, left, right } of runs) {
    for (let index = y * width + left; index < y * width + right; index++) {
      intensitySum += data[index];
      contrastSum += contrast[index];
    }
  }
  const pixelCount = countPixels(runs);
  return {
    runs,
    box: fitBox(runs, 0),
    pixelCount,
    intensity: intensitySum / pixelCount,
    contrast: Math.abs(contrastSum) / pixelCount,
  };
}

/** Returns the ratio of the component's principal axes. */
export function measureElongation({ runs, pixelCount }: Component): number {
  let [meanX, meanY, meanXX, meanYY, meanXY] = [0, 0, 0, 0, 0];
  for (const { y, left, right } of runs) {
    const x = (left + right) / 2;
    const weight = (right - left) / pixelCount;
    meanX += weight * x;
    meanY += weight * y;
    meanXX += weight * (x * x + (right - left) ** 2 / 12);
    meanYY += weight * (y * y + 1 / 12);
    meanXY += weight * x * y;
  }
  const varianceX = meanXX - meanX * meanX;
  const varianceY = meanYY - meanY * meanY;
  const spread = Math.hypot(varianceX - varianceY, 2 * (meanXY - meanX * meanY));
  return Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread));
}

function isGlyphLike(component: Component): boolean {
  const { box, pixelCount, contrast } = component;
  return (
    pixelCount >= MIN_FILL_RATIO * getArea(box) &&
    getHeight(box) <= MAX_HEIGHT &&
    contrast >= MIN_CONTRAST &&
    (getWidth(box) < MIN_RULE_WIDTH || measureElongation(component) <= MAX_ELONGATION)
  );
}

/** Returns the glyph-like components that are darker than their surroundings, or lighter. */
export function findComponents(
  image: GrayImage,
  contrast: Int16Array,
  isLight: boolean,
): Component[] {
  return groupTouchingRuns(findRuns(image, contrast, isLight))
    .filter((runs) => countPixels(runs) >= MIN_PIXEL_COUNT)
    .map((runs) => createComponent(runs, image, contrast))
    .filter(isGlyphLike);
}
