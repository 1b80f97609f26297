import { getHeight, getWidth } from '../geometry';
import { createFragment, type Fragment } from './groupFragments';
import { countPixels, fitBox, type Run } from './runs';

const MIN_COMPONENT_COUNT = 4;
const MIN_LINE_HEIGHT = 9;
/** Each part has at least this fraction of the fragment's pixels. */
const MIN_PIXEL_FRACTION = 0.15;
/** A row between two lines has at most this fraction of the pixels of the weaker line's peak. */
const MAX_VALLEY_RATIO = 0.25;

/** Returns the row of the run's center, counted from the top of the deskewed fragment. */
function getRow({ box }: Fragment, { y, left, right }: Run): number {
  return Math.max(
    0,
    Math.round(y * Math.cos(box.angle) - ((left + right) / 2) * Math.sin(box.angle) - box.top),
  );
}

function findValleyRow(fragment: Fragment): number | null {
  const profile = new Array<number>(Math.ceil(getHeight(fragment.box)) + 1).fill(0);
  for (const run of fragment.runs) profile[getRow(fragment, run)] += run.right - run.left;
  const peaksBelow = [...profile];
  for (let row = profile.length - 2; row >= 0; row--)
    peaksBelow[row] = Math.max(profile[row], peaksBelow[row + 1]);

  let valley: { row: number | null; ratio: number } = { row: null, ratio: MAX_VALLEY_RATIO };
  let peakAbove = 0;
  let fractionAbove = 0;
  for (let row = 0; row < profile.length - MIN_LINE_HEIGHT; row++) {
    if (
      row >= MIN_LINE_HEIGHT &&
      Math.min(fractionAbove, 1 - fractionAbove) >= MIN_PIXEL_FRACTION
    ) {
      const level = (profile[row - 1] + profile[row] + profile[row + 1]) / 3;
      const ratio = level / Math.min(peakAbove, peaksBelow[row]);
      if (ratio < valley.ratio) valley = { row, ratio };
    }
    peakAbove = Math.max(peakAbove, profile[row]);
    fractionAbove += profile[row] / fragment.pixelCount;
  }
  return valley.row;
}

function filterRuns(fragment: Fragment, isKept: (run: Run) => boolean): Fragment {
  const components = fragment.components.flatMap((component) => {
    const runs = component.runs.filter(isKept);
    return runs.length === 0
      ? []
      : { ...component, runs, box: fitBox(runs, 0), pixelCount: countPixels(runs) };
  });
  return createFragment(components, fragment.box.angle);
}

/** Separates tightly set lines that their ascenders and descenders have linked into one fragment. */
export function splitStackedLines(fragment: Fragment): Fragment[] {
  const { box, components } = fragment;
  if (components.length < MIN_COMPONENT_COUNT || getWidth(box) < getHeight(box)) return [fragment];
  const valleyRow = findValleyRow(fragment);
  if (valleyRow === null) return [fragment];
  return [
    filterRuns(fragment, (run) => getRow(fragment, run) < valleyRow),
    filterRuns(fragment, (run) => getRow(fragment, run) >= valleyRow),
  ].flatMap(splitStackedLines);
}
