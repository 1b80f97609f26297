import { clampValue } from '../statistics';
import type { GrayImage } from '../types';
import type { LineCrop } from './cropLine';

const MAX_INK_LEVEL = 170;
const BLANK_MARGIN = 4;

/** A stroke keeps this many equal columns. */
const MAX_STROKE_LENGTH = 10;
// Amounts of ink in one column, in black pixels.
const MIN_STROKE_THICKNESS = 1;
const MAX_STROKE_THICKNESS = 14;
const MAX_COLUMN_DIFFERENCE = 2;

/** Returns the position of `column` in the coordinate system of the cropped box. */
export function getColumnPosition({ width, columnPositions }: LineCrop, column: number): number {
  return columnPositions[clampValue(Math.round(column), 0, width - 1)];
}

export function hasInk({ width, height, data }: GrayImage, column: number): boolean {
  for (let y = 0; y < height; y++) if (data[y * width + column] < MAX_INK_LEVEL) return true;
  return false;
}

function selectColumns(crop: LineCrop, columns: readonly number[]): LineCrop {
  const width = columns.length;
  const data = new Uint8Array(width * crop.height);
  for (let y = 0; y < crop.height; y++) {
    for (let x = 0; x < width; x++) data[y * width + x] = crop.data[y * crop.width + columns[x]];
  }
  const columnPositions = columns.map((column) => crop.columnPositions[column]);
  return { width, height: crop.height, data, columnPositions };
}

/** Tesseract reads a blank end as punctuation. Returns null if the whole crop is blank. */
export function trimBlankColumns(crop: LineCrop): LineCrop | null {
  const columns = crop.columnPositions.map((_, column) => column);
  const inkColumns = columns.filter((column) => hasInk(crop, column));
  if (inkColumns.length === 0) return null;
  const startColumn = Math.max(0, inkColumns[0] - BLANK_MARGIN);
  return selectColumns(
    crop,
    columns.slice(startColumn, inkColumns[inkColumns.length - 1] + BLANK_MARGIN + 1),
  );
}

function continuesStroke(
  { width, height, data }: LineCrop,
  startColumn: number,
  column: number,
): boolean {
  let thickness = 0;
  let difference = 0;
  for (let y = 0; y < height; y++) {
    thickness += 1 - data[y * width + column] / 255;
    difference += Math.abs(data[y * width + column] - data[y * width + startColumn]) / 255;
  }
  return (
    thickness >= MIN_STROKE_THICKNESS &&
    thickness <= MAX_STROKE_THICKNESS &&
    difference <= MAX_COLUMN_DIFFERENCE
  );
}

/** Shortens the elongated joins of justified Arabic, which Tesseract reads as extra letters. */
export function shortenKashidas(crop: LineCrop): LineCrop {
  const columns: number[] = [];
  let startColumn = 0;
  for (let column = 0; column < crop.width; column++) {
    if (!continuesStroke(crop, startColumn, column)) startColumn = column;
    if (column - startColumn < MAX_STROKE_LENGTH) columns.push(column);
  }
  return selectColumns(crop, columns);
}
