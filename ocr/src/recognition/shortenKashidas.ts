import type { LineCrop } from './cropLine';

/** A stroke keeps this many equal columns. */
const MAX_STROKE_LENGTH = 10;
// Amounts of ink in one column, in black pixels.
const MIN_STROKE_THICKNESS = 1;
const MAX_STROKE_THICKNESS = 14;
const MAX_COLUMN_DIFFERENCE = 2;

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
  const width = columns.length;
  const data = new Uint8Array(width * crop.height);
  for (let y = 0; y < crop.height; y++) {
    for (let x = 0; x < width; x++) data[y * width + x] = crop.data[y * crop.width + columns[x]];
  }
  return {
    width,
    height: crop.height,
    data,
    columnPositions: columns.map((column) => crop.columnPositions[column]),
  };
}
