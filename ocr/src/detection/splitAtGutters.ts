import {
  alignBox,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  padBox,
  projectBox,
  type RotatedBox,
} from '../geometry';
import type { Component } from './findComponents';
import { createFragment, type Fragment } from './groupFragments';
import { SpatialIndex } from './SpatialIndex';

// In line heights.
export const MIN_GUTTER_WIDTH = 0.4;
const MIN_GUTTER_LENGTH = 4.5;
const FLANK_WIDTH = 1;
const MIN_LETTER_HEIGHT = 0.25;
/** A shorter part is a list marker. */
const MIN_PART_WIDTH = 1.5;
/** A shorter line above a gutter is a centered heading. */
const MIN_LINE_WIDTH = 10;

/** Without this many letters beside it, a blank strip is only the margin of the text. */
const MIN_FLANK_LETTER_COUNT = 5;

type BoxFinder = (area: RotatedBox) => RotatedBox[];

/** Returns the horizontal ranges of `area`, at least `minWidth` wide, that no box reaches into. */
function findGaps(area: RotatedBox, boxes: readonly RotatedBox[], minWidth: number): RotatedBox[] {
  const gaps: RotatedBox[] = [];
  let left = area.left;
  for (const box of [...boxes].sort((a, b) => a.left - b.left)) {
    if (box.left > left) gaps.push({ ...area, left, right: Math.min(box.left, area.right) });
    left = Math.max(left, box.right);
  }
  return [...gaps, { ...area, left }].filter((gap) => getWidth(gap) >= minWidth);
}

function isGutter(gap: RotatedBox, findBoxes: BoxFinder): boolean {
  const height = getHeight(gap);
  const length = MIN_GUTTER_LENGTH * height;
  const strips = [0, 0.5, 1].map((fractionAbove) => ({
    ...gap,
    top: gap.top - fractionAbove * length,
    bottom: gap.bottom + (1 - fractionAbove) * length,
  }));
  return strips.some((strip) => {
    const letters = findBoxes(padBox(strip, FLANK_WIDTH * height, 0)).filter(
      (box) =>
        getHeight(box) >= MIN_LETTER_HEIGHT * height &&
        getVerticalOverlap(box, strip) > 0 &&
        getVerticalOverlap(box, gap) <= 0,
    );
    return findGaps(strip, letters, MIN_GUTTER_WIDTH * height).some(
      (gutter) =>
        letters.filter((box) => getHorizontalOverlap(box, gutter) > -FLANK_WIDTH * height).length >=
        MIN_FLANK_LETTER_COUNT,
    );
  });
}

function splitLine(line: Fragment, findBoxes: BoxFinder): Fragment[] {
  const { box, components } = line;
  const height = getHeight(box);
  if (getWidth(box) < MIN_LINE_WIDTH * height) return [line];
  const boxes = components.map((component) => alignBox(component.box, box.angle));
  const gaps = findGaps(padBox(box, -MIN_PART_WIDTH * height, 0), boxes, MIN_GUTTER_WIDTH * height);
  const gutter = gaps.find((gap) => isGutter(gap, findBoxes));
  if (!gutter) return [line];
  return [
    components.filter((_, index) => boxes[index].left < gutter.left),
    components.filter((_, index) => boxes[index].left >= gutter.left),
  ].flatMap((part) => splitLine(createFragment(part, box.angle), findBoxes));
}

/** Splits the `lines` that cross a gutter between columns. `components` are those of the image. */
export function splitAtGutters(
  lines: readonly Fragment[],
  components: readonly Component[],
): Fragment[] {
  const spatialIndex = new SpatialIndex(components.map(({ box }) => box));
  const findBoxes: BoxFinder = (area) =>
    [...spatialIndex.findIndexes(projectBox(area, 0))].map((index) =>
      alignBox(components[index].box, area.angle),
    );
  return lines.flatMap((line) => splitLine(line, findBoxes));
}
