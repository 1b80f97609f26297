import type { GrayImage } from '../types';
import type { FeatureMap } from './convolution';
import { INPUT_HEIGHT } from './network';

/** Column `x` of `ink` starts at column `left + x * step` of the line. */
export interface NormalizedLine {
  ink: FeatureMap;
  left: number;
  step: number;
}

interface InkExtent {
  top: number;
  bottom: number;
  inkLevel: number;
  paperLevel: number;
}

interface FilterTaps {
  firstIndex: number;
  weights: number[];
}

const VERTICAL_MARGIN = 2;
const HORIZONTAL_MARGIN = 24;
const MIN_CONTRAST = 32;
const MIN_INK_HEIGHT = 6;
/** The fraction of the contrast from which a pixel counts as ink. */
const MIN_INK_COVERAGE = 0.4;

function measureInkExtent({ width, height, data }: GrayImage): InkExtent {
  const rowMinimums = new Array<number>(height).fill(255);
  let paperLevel = 0;
  for (let y = 0; y < height; y++) {
    for (let index = y * width; index < (y + 1) * width; index++) {
      rowMinimums[y] = Math.min(rowMinimums[y], data[index]);
      paperLevel = Math.max(paperLevel, data[index]);
    }
  }
  const inkLevel = Math.min(...rowMinimums);
  const threshold = paperLevel - MIN_INK_COVERAGE * (paperLevel - inkLevel);
  const rowHasInk = rowMinimums.map((level) => level < threshold);
  const [top, bottom] = [rowHasInk.indexOf(true), rowHasInk.lastIndexOf(true) + 1];
  return { top, bottom, inkLevel, paperLevel };
}

/** Returns an antialiasing triangle filter at `center`, without the taps outside `sourceSize`. */
function computeFilterTaps(center: number, step: number, sourceSize: number): FilterTaps {
  const radius = Math.max(1, step);
  const startIndex = Math.round(center - radius);
  const weights: number[] = [];
  let weightSum = 0;
  for (let index = startIndex; index + 0.5 < center + radius; index++) {
    const weight = 1 - Math.abs(index + 0.5 - center) / radius;
    weightSum += weight;
    if (index >= 0 && index < sourceSize) weights.push(weight);
  }
  return {
    firstIndex: Math.max(0, startIndex),
    weights: weights.map((weight) => weight / weightSum),
  };
}

function sampleDarkness(
  { width, data }: GrayImage,
  paperLevel: number,
  rowTaps: FilterTaps,
  columnTaps: FilterTaps,
): number {
  let darkness = 0;
  for (let row = 0; row < rowTaps.weights.length; row++) {
    const offset = (rowTaps.firstIndex + row) * width + columnTaps.firstIndex;
    for (let column = 0; column < columnTaps.weights.length; column++) {
      const weight = rowTaps.weights[row] * columnTaps.weights[column];
      darkness += weight * (paperLevel - data[offset + column]);
    }
  }
  return darkness;
}

/**
 * Scales the rows of `line` that contain ink to the network's input height, with paper as 0 and
 * ink as 1. Returns null if `line` is blank or its ink is too low to be text.
 */
export function normalizeLine(line: GrayImage): NormalizedLine | null {
  const { top, bottom, inkLevel, paperLevel } = measureInkExtent(line);
  const contrast = paperLevel - inkLevel;
  if (contrast < MIN_CONTRAST || bottom - top < MIN_INK_HEIGHT) return null;

  const step = (bottom - top) / (INPUT_HEIGHT - 2 * VERTICAL_MARGIN);
  const left = -HORIZONTAL_MARGIN * step;
  const width = Math.ceil(line.width / step) + 2 * HORIZONTAL_MARGIN;
  const columnTaps = Array.from({ length: width }, (_, x) =>
    computeFilterTaps(left + (x + 0.5) * step, step, line.width),
  );
  const data = new Float64Array(width * INPUT_HEIGHT);
  for (let y = 0; y < INPUT_HEIGHT; y++) {
    const rowTaps = computeFilterTaps(top + (y - VERTICAL_MARGIN + 0.5) * step, step, line.height);
    for (let x = 0; x < width; x++) {
      data[y * width + x] = sampleDarkness(line, paperLevel, rowTaps, columnTaps[x]) / contrast;
    }
  }
  return { ink: { width, height: INPUT_HEIGHT, channelCount: 1, data }, left, step };
}
