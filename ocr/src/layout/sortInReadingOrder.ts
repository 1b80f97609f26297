import type { TextDirection } from '@mafhoom/common/languages';

import { getHeight, type Box } from '../geometry';
import type { Region } from './groupRegions';

/** Regions may overlap by this many line heights and still count as separate. */
const OVERLAP_TOLERANCE = 0.3;

/** Splits `regions` wherever their intervals on one axis leave a gap. */
function splitAtGaps(
  regions: readonly Region[],
  getInterval: (box: Box) => [number, number],
): Region[][] {
  const groups: Region[][] = [];
  let groupEnd = -Infinity;
  for (const region of [...regions].sort((a, b) => getInterval(a.box)[0] - getInterval(b.box)[0])) {
    const [start, end] = getInterval(region.box);
    if (start >= groupEnd - OVERLAP_TOLERANCE * getHeight(region.rows[0].box)) groups.push([]);
    groups[groups.length - 1].push(region);
    groupEnd = Math.max(groupEnd, end);
  }
  return groups;
}

function splitColumns(regions: readonly Region[], direction: TextDirection): Region[][] {
  return splitAtGaps(regions, ({ left, right }) =>
    direction === 'rtl' ? [-right, -left] : [left, right],
  );
}

/** Splits from top to bottom, except where a gutter continues across the gap. */
function splitSections(regions: readonly Region[]): Region[][] {
  const hasGutter = (group: readonly Region[]): boolean => splitColumns(group, 'ltr').length > 1;
  const sections: Region[][] = [];
  for (const band of splitAtGaps(regions, ({ top, bottom }) => [top, bottom])) {
    const section = sections[sections.length - 1];
    if (section && hasGutter(section) && hasGutter([...section, ...band])) section.push(...band);
    else sections.push(band);
  }
  return sections;
}

/** Recursive XY cut: sections from top to bottom, and their columns in `direction`. */
export function sortInReadingOrder(regions: readonly Region[], direction: TextDirection): Region[] {
  const sections = splitSections(regions);
  const groups = sections.length > 1 ? sections : splitColumns(regions, direction);
  if (groups.length <= 1) return [...regions].sort((a, b) => a.box.top - b.box.top);
  return groups.flatMap((group) => sortInReadingOrder(group, direction));
}
