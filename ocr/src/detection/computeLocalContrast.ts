import type { GrayImage } from '../types';

/** Pixels in one square cell share a local mean and deviation. */
const CELL_SIZE = 4;
const WINDOW_RADIUS_IN_CELLS = 6;
/** Smaller differences from the local mean, in gray levels, are sensor noise. */
const MIN_DIFFERENCE = 12;

/** Summed-area tables over cells, with a leading row and column of zeros. */
interface IntegralTables {
  stride: number;
  sums: Float64Array;
  squares: Float64Array;
}

function computeIntegralTables({ width, height, data }: GrayImage): IntegralTables {
  const stride = Math.ceil(width / CELL_SIZE) + 1;
  const sums = new Float64Array(stride * (Math.ceil(height / CELL_SIZE) + 1));
  const squares = new Float64Array(sums.length);
  for (let top = 0; top < height; top += CELL_SIZE) {
    const bottom = Math.min(height, top + CELL_SIZE);
    let rowSum = 0;
    let rowSquares = 0;
    let index = (top / CELL_SIZE + 1) * stride + 1;
    for (let left = 0; left < width; left += CELL_SIZE, index++) {
      const right = Math.min(width, left + CELL_SIZE);
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const value = data[y * width + x];
          rowSum += value;
          rowSquares += value * value;
        }
      }
      sums[index] = sums[index - stride] + rowSum;
      squares[index] = squares[index - stride] + rowSquares;
    }
  }
  return { stride, sums, squares };
}

function sumWindow(
  table: Float64Array,
  topOffset: number,
  bottomOffset: number,
  left: number,
  right: number,
): number {
  return (
    table[bottomOffset + right] -
    table[bottomOffset + left] -
    table[topOffset + right] +
    table[topOffset + left]
  );
}

function measureWindow(
  { width, height }: GrayImage,
  { stride, sums, squares }: IntegralTables,
  column: number,
  row: number,
): { mean: number; deviation: number } {
  const left = Math.max(0, column - WINDOW_RADIUS_IN_CELLS);
  const right = Math.min(stride - 1, column + WINDOW_RADIUS_IN_CELLS + 1);
  const top = Math.max(0, row - WINDOW_RADIUS_IN_CELLS);
  const bottom = Math.min(Math.ceil(height / CELL_SIZE), row + WINDOW_RADIUS_IN_CELLS + 1);
  const pixelCount =
    (Math.min(width, right * CELL_SIZE) - left * CELL_SIZE) *
    (Math.min(height, bottom * CELL_SIZE) - top * CELL_SIZE);
  const mean = sumWindow(sums, top * stride, bottom * stride, left, right) / pixelCount;
  const meanSquare = sumWindow(squares, top * stride, bottom * stride, left, right) / pixelCount;
  return { mean, deviation: Math.sqrt(Math.max(0, meanSquare - mean * mean)) };
}

/**
 * Niblack thresholding. Returns each pixel's signed difference from the local mean, or 0 where it
 * is within `deviationFactor` local standard deviations.
 */
export function computeLocalContrast(image: GrayImage, deviationFactor: number): Int16Array {
  const { width, height, data } = image;
  const tables = computeIntegralTables(image);
  const contrast = new Int16Array(data.length);
  for (let top = 0; top < height; top += CELL_SIZE) {
    const bottom = Math.min(height, top + CELL_SIZE);
    for (let left = 0; left < width; left += CELL_SIZE) {
      const right = Math.min(width, left + CELL_SIZE);
      const { mean, deviation } = measureWindow(image, tables, left / CELL_SIZE, top / CELL_SIZE);
      const threshold = Math.max(MIN_DIFFERENCE, deviationFactor * deviation);
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const difference = data[y * width + x] - mean;
          if (Math.abs(difference) > threshold) contrast[y * width + x] = difference;
        }
      }
    }
  }
  return contrast;
}
