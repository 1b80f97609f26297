import {
  getHeight,
  getHeightRatio,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  uniteBoxes,
  type RotatedBox,
} from '../geometry';
import { getWeightedMedian, sumBy } from '../statistics';
import { DisjointSets } from './DisjointSets';
import type { Component } from './findComponents';
import { estimateAngle, fitBox, type Run } from './runs';
import { SpatialIndex } from './SpatialIndex';

/** Components that belong to one line: anything from a single dot to the whole line. */
export interface Fragment {
  components: Component[];
  runs: Run[];
  box: RotatedBox;
  pixelCount: number;
  contrast: number;
}

/** Smaller components are dots and diacritics, which join a line later. */
const MIN_LETTER_HEIGHT = 6;
const MAX_HEIGHT_RATIO = 2.4;
/** Fraction of the smaller height. */
const MIN_VERTICAL_OVERLAP = 0.55;
/** Fraction of the larger height. */
const MAX_GAP = 1;
/** Fraction of the larger contrast. */
const MAX_INTENSITY_DIFFERENCE = 0.6;
const MAX_CONTRAST_RATIO = 2;
/** The angle of a shorter fragment cannot be measured. */
const MIN_ASPECT_RATIO_FOR_ANGLE = 2.2;

function areNeighbors(first: Component, second: Component): boolean {
  const minHeight = Math.min(getHeight(first.box), getHeight(second.box));
  const maxHeight = Math.max(getHeight(first.box), getHeight(second.box));
  const maxContrast = Math.max(first.contrast, second.contrast);
  return (
    getVerticalOverlap(first.box, second.box) >= MIN_VERTICAL_OVERLAP * minHeight &&
    -getHorizontalOverlap(first.box, second.box) <= MAX_GAP * maxHeight &&
    getHeightRatio(first.box, second.box) <= MAX_HEIGHT_RATIO &&
    Math.abs(first.intensity - second.intensity) <= MAX_INTENSITY_DIFFERENCE * maxContrast &&
    maxContrast <= MAX_CONTRAST_RATIO * Math.min(first.contrast, second.contrast)
  );
}

function linkLetters(letters: readonly Component[]): Component[][] {
  const spatialIndex = new SpatialIndex(letters.map(({ box }) => box));
  const sets = new DisjointSets(letters.length);
  letters.forEach((letter, index) => {
    const { left, right, top, bottom } = letter.box;
    const maxGap = MAX_GAP * getHeight(letter.box);
    for (const otherIndex of spatialIndex.findIndexes({
      left: left - maxGap,
      right: right + maxGap,
      top,
      bottom,
    })) {
      if (areNeighbors(letter, letters[otherIndex])) sets.mergeSets(index, otherIndex);
    }
  });
  return sets.groupItems(letters);
}

function hasMeasurableAngle(components: readonly Component[]): boolean {
  const bounds = uniteBoxes(components.map(({ box }) => box));
  return components.length > 1 && getWidth(bounds) > MIN_ASPECT_RATIO_FOR_ANGLE * getHeight(bounds);
}

/** `defaultAngle` applies if the fragment is too short for its own angle to be measured. */
export function createFragment(components: Component[], defaultAngle: number): Fragment {
  const runs = ([] as Run[]).concat(...components.map((component) => component.runs));
  const pixelCount = sumBy(components, (component) => component.pixelCount);
  return {
    components,
    runs,
    box: fitBox(runs, hasMeasurableAngle(components) ? estimateAngle(runs) : defaultAngle),
    pixelCount,
    contrast:
      sumBy(components, (component) => component.contrast * component.pixelCount) / pixelCount,
  };
}

/** Links horizontally adjacent components of similar height and color. */
export function groupFragments(components: readonly Component[]): Fragment[] {
  const letters = components.filter(({ box }) => getHeight(box) >= MIN_LETTER_HEIGHT);
  const marks = components.filter(({ box }) => getHeight(box) < MIN_LETTER_HEIGHT);
  const groups = [...linkLetters(letters), ...marks.map((mark) => [mark])];
  const longFragments = groups.filter(hasMeasurableAngle).map((group) => createFragment(group, 0));
  const pageAngle = getWeightedMedian(
    longFragments.map((fragment) => ({
      value: fragment.box.angle,
      weight: fragment.components.length * fragment.contrast,
    })),
  );
  const shortFragments = groups
    .filter((group) => !hasMeasurableAngle(group))
    .map((group) => createFragment(group, pageAngle));
  return [...longFragments, ...shortFragments];
}
