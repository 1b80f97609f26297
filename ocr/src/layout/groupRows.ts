import type { TextDirection } from '@mafhoom/common/languages';

import {
  getCenter,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  uniteBoxes,
  type Box,
} from '../geometry';
import { isPrice } from '../prices';
import { findMaxBy } from '../statistics';
import type { PositionedLine } from './positionLines';

/** A line with the prices that are printed beside it. */
export interface Row {
  line: PositionedLine;
  prices: PositionedLine[];
  box: Box;
}

/** Fraction of the smaller height by which a price and its item overlap vertically. */
const MIN_ROW_OVERLAP = 0.25;
/** A vertical offset counts this many times more than a horizontal gap of the same size. */
const VERTICAL_OFFSET_WEIGHT = 10;

function isOnSameRow(first: Box, second: Box): boolean {
  const minHeight = Math.min(getHeight(first), getHeight(second));
  return getVerticalOverlap(first, second) >= MIN_ROW_OVERLAP * minHeight;
}

function findNearestRow(rows: readonly Row[], price: Box): Row | undefined {
  return findMaxBy(rows, ({ line }) => {
    const verticalOffset = Math.abs(getCenter(line.box).y - getCenter(price).y);
    return getHorizontalOverlap(line.box, price) - VERTICAL_OFFSET_WEIGHT * verticalOffset;
  });
}

/** A price follows its item, so it belongs to Arabic on its right or to English on its left. */
function findItemRow(
  rows: readonly Row[],
  price: Box,
  pageDirection: TextDirection,
): Row | undefined {
  const neighbors = rows.filter(({ line }) => isOnSameRow(line.box, price));
  const leftRow = findNearestRow(
    neighbors.filter(({ line }) => line.box.left < price.left),
    price,
  );
  const rightRow = findNearestRow(
    neighbors.filter(({ line }) => line.box.left >= price.left),
    price,
  );
  const precedingRows = {
    ltr: leftRow?.line.direction === 'ltr' ? leftRow : undefined,
    rtl: rightRow?.line.direction === 'rtl' ? rightRow : undefined,
  };
  return (
    precedingRows[pageDirection] ??
    precedingRows.rtl ??
    precedingRows.ltr ??
    findNearestRow(neighbors, price)
  );
}

function createRow(line: PositionedLine): Row {
  return { line, prices: [], box: line.box };
}

/** Attaches each price to its item. A price without an item is a row of its own. */
export function groupRows(lines: readonly PositionedLine[], pageDirection: TextDirection): Row[] {
  const itemRows = lines.filter(({ text }) => !isPrice(text)).map(createRow);
  const priceRows: Row[] = [];
  for (const price of lines.filter(({ text }) => isPrice(text))) {
    const row = findItemRow(itemRows, price.box, pageDirection);
    if (row) {
      const { left, right } = uniteBoxes([row.box, price.box]);
      row.prices.push(price);
      row.box = { ...row.box, left, right };
    } else {
      priceRows.push(createRow(price));
    }
  }
  return [...itemRows, ...priceRows];
}
