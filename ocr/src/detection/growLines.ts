import {
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  padBox,
  projectBox,
  uniteBoxes,
  type Box,
} from '../geometry';
import { createFragment, type Fragment } from './groupFragments';
import { SpatialIndex } from './SpatialIndex';

const MIN_SEED_HEIGHT = 8;
/** A line that widens by fewer pixels has reached its ends. */
const MIN_GROWTH = 2;
const MIN_CONTRAST_RATIO = 0.45;
const MAX_CONTRAST_RATIO = 1.8;
const MIN_SMALL_PRINT_COMPONENT_COUNT = 4;

// The remaining thresholds are fractions of the height of the line's first fragment.
const MAX_GAP = 1;
const MAX_LINE_HEIGHT = 1.6;
const MAX_SMALL_PRINT_HEIGHT = 0.45;
const MAX_MARK_HEIGHT = 0.4;
const MAX_MARK_WIDTH = 0.6;
const MAX_MARK_DISTANCE = 0.15;
const MIN_VERTICAL_OVERLAP = 0.55;
const MAX_PUNCTUATION_HEIGHT = 0.35;
const MAX_PUNCTUATION_GAP = 0.5;

function isDiacritic(lineBox: Box, box: Box, seedHeight: number): boolean {
  return (
    getHorizontalOverlap(lineBox, box) > 0 &&
    getHeight(box) < MAX_MARK_HEIGHT * seedHeight &&
    getWidth(box) < MAX_MARK_WIDTH * seedHeight &&
    -getVerticalOverlap(lineBox, box) < MAX_MARK_DISTANCE * seedHeight
  );
}

function isContinuation(lineBox: Box, box: Box, seedHeight: number): boolean {
  const maxGap =
    getHeight(box) > MAX_PUNCTUATION_HEIGHT * seedHeight ? MAX_GAP : MAX_PUNCTUATION_GAP;
  return (
    -getHorizontalOverlap(lineBox, box) <= maxGap * seedHeight &&
    getVerticalOverlap(lineBox, box) > MIN_VERTICAL_OVERLAP * Math.min(getHeight(box), seedHeight)
  );
}

function belongsToLine(line: Fragment, fragment: Fragment, seedHeight: number): boolean {
  const contrastRatio = fragment.contrast / line.contrast;
  const isSmallPrint =
    fragment.components.length >= MIN_SMALL_PRINT_COMPONENT_COUNT &&
    getHeight(fragment.box) < MAX_SMALL_PRINT_HEIGHT * seedHeight;
  if (isSmallPrint || contrastRatio < MIN_CONTRAST_RATIO || contrastRatio > MAX_CONTRAST_RATIO)
    return false;
  const box = projectBox(fragment.box, line.box.angle);
  return (
    (isDiacritic(line.box, box, seedHeight) || isContinuation(line.box, box, seedHeight)) &&
    getHeight(uniteBoxes([line.box, box])) <= MAX_LINE_HEIGHT * seedHeight
  );
}

function getSearchArea({ box }: Fragment, seedHeight: number): Box {
  return projectBox(padBox(box, MAX_GAP * seedHeight, MAX_MARK_DISTANCE * seedHeight), 0);
}

/** Extends each fragment, largest first, with the words, dots and punctuation along its baseline. */
export function growLines(fragments: readonly Fragment[]): Fragment[] {
  const spatialIndex = new SpatialIndex(fragments.map(({ box }) => projectBox(box, 0)));
  const usedFragments = new Set<Fragment>();

  function extendLine(line: Fragment, seedHeight: number): Fragment {
    const additions = [...spatialIndex.findIndexes(getSearchArea(line, seedHeight))]
      .map((index) => fragments[index])
      .filter(
        (fragment) => !usedFragments.has(fragment) && belongsToLine(line, fragment, seedHeight),
      );
    if (additions.length === 0) return line;
    additions.forEach((fragment) => usedFragments.add(fragment));
    const components = [line, ...additions].flatMap((fragment) => fragment.components);
    const extendedLine = createFragment(components, line.box.angle);
    const isWider = getWidth(extendedLine.box) > getWidth(line.box) + MIN_GROWTH;
    return isWider ? extendLine(extendedLine, seedHeight) : extendedLine;
  }

  const lines: Fragment[] = [];
  const seeds = fragments.filter(({ box }) => getHeight(box) >= MIN_SEED_HEIGHT);
  for (const seed of seeds.sort((a, b) => b.pixelCount - a.pixelCount)) {
    if (usedFragments.has(seed)) continue;
    usedFragments.add(seed);
    lines.push(extendLine(seed, getHeight(seed.box)));
  }
  return lines;
}
