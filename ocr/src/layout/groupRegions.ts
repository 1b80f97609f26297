import {
  getCenter,
  getHeight,
  getHeightRatio,
  getHorizontalOverlap,
  uniteBoxes,
  type Box,
} from '../geometry';
import type { Row } from './groupRows';

/** Consecutive rows of one column with the same script and a similar type size. */
export interface Region {
  rows: Row[];
  box: Box;
}

/** Largest distance between the centers of consecutive rows, in line heights. */
const MAX_LINE_PITCH = 2.4;
/** Rows whose centers are nearer than this, in line heights, stand side by side. */
const MIN_LINE_PITCH = 0.5;
const MAX_HEIGHT_RATIO = 1.7;

/** Returns the nearest rows below `row` (`sign` 1) or above it (`sign` -1). */
function findAdjacentRows(row: Row, rows: readonly Row[], sign: 1 | -1): Row[] {
  const getPitch = (other: Row): number =>
    (sign * (getCenter(other.box).y - getCenter(row.box).y)) /
    Math.max(getHeight(row.box), getHeight(other.box));
  const nearbyRows = rows.filter(
    (other) =>
      getHorizontalOverlap(row.box, other.box) > 0 &&
      getPitch(other) >= MIN_LINE_PITCH &&
      getPitch(other) <= MAX_LINE_PITCH,
  );
  const minPitch = Math.min(...nearbyRows.map(getPitch));
  return nearbyRows.filter((other) => getPitch(other) < minPitch + MIN_LINE_PITCH);
}

/** A row above two columns, or below them, continues neither. */
function findNextRow(row: Row, rows: readonly Row[]): Row | undefined {
  const rowsBelow = findAdjacentRows(row, rows, 1);
  if (rowsBelow.length !== 1) return undefined;
  const [nextRow] = rowsBelow;
  const rowsAbove = findAdjacentRows(nextRow, rows, -1);
  const isContinuation =
    rowsAbove.length === 1 &&
    rowsAbove[0] === row &&
    nextRow.line.script === row.line.script &&
    getHeightRatio(row.box, nextRow.box) <= MAX_HEIGHT_RATIO;
  return isContinuation ? nextRow : undefined;
}

export function groupRegions(rows: readonly Row[]): Region[] {
  const nextRows = new Map(rows.map((row) => [row, findNextRow(row, rows)]));
  const continuationRows = new Set(nextRows.values());
  return rows
    .filter((row) => !continuationRows.has(row))
    .map((firstRow) => {
      const regionRows: Row[] = [];
      for (let row: Row | undefined = firstRow; row; row = nextRows.get(row)) regionRows.push(row);
      return { rows: regionRows, box: uniteBoxes(regionRows.map(({ box }) => box)) };
    });
}
