import type { LineCandidate } from '../detection/detectLines';
import type { InkContrast } from '../detection/inkContrast';
import { getCenter, getHeight, getWidth } from '../geometry';
import { clampValue } from '../statistics';
import type { ColorImage, GrayImage } from '../types';

export interface CropOptions {
  /** Height of the line in the crop, at most `CROP_HEIGHT - 2 * MARGIN`, and even. */
  textHeight: number;
  /** Horizontal scale relative to the vertical. */
  stretch: number;
  correctsSlant: boolean;
  /** Level that becomes white, from 0 for ink to 1 for background. Lower values thin the strokes. */
  whitePoint: number;
}

export interface LineCrop extends GrayImage {
  /** For each column, its horizontal position in the coordinate system of the candidate's box. */
  columnPositions: number[];
}

/** Column-major samples in units of the line's ink contrast; the background is higher. */
interface Samples {
  width: number;
  height: number;
  values: Float32Array;
}

export const DEFAULT_CROP: CropOptions = {
  textHeight: 36,
  stretch: 1,
  correctsSlant: false,
  whitePoint: 0.85,
};

/** The input height of Tesseract's Arabic network, which therefore does not resample the crop. */
const CROP_HEIGHT = 48;
const MARGIN = 2;
const MAX_SAMPLES_PER_AXIS = 3;
/** Ink and background levels are measured over this many line heights on either side. */
const LEVEL_WINDOW_RADIUS = 2;
const LEVEL_SAMPLE_STRIDE = 13;
const BACKGROUND_QUANTILE = 0.7;
const INK_QUANTILE = 0.04;
/** Keeps the noise of a blank stretch from being amplified into ink. */
const MIN_LOCAL_CONTRAST = 0.7;

/** Samples `image` bilinearly along the color axis from the text to its background. */
function sampleLevel(
  { width, height, data }: ColorImage,
  ink: InkContrast,
  imageX: number,
  imageY: number,
): number {
  const x = Math.max(0, Math.min(width - 1.001, imageX - 0.5));
  const y = Math.max(0, Math.min(height - 1.001, imageY - 0.5));
  const column = x | 0;
  const row = y | 0;
  let level = 0;
  for (let corner = 0; corner < 4; corner++) {
    const right = corner & 1;
    const below = corner >> 1;
    const weight = (right ? x - column : 1 - x + column) * (below ? y - row : 1 - y + row);
    const offset = 4 * ((row + below) * width + column + right);
    level +=
      weight *
      (ink.red * data[offset] + ink.green * data[offset + 1] + ink.blue * data[offset + 2]);
  }
  return level;
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function measureLevels(
  { height, values }: Samples,
  blockIndex: number,
): { background: number; contrast: number } {
  const blockSize = height * height;
  const window = values.subarray(
    Math.max(0, blockIndex - LEVEL_WINDOW_RADIUS) * blockSize,
    (blockIndex + LEVEL_WINDOW_RADIUS) * blockSize,
  );
  const levels = new Float32Array(Math.ceil(window.length / LEVEL_SAMPLE_STRIDE))
    .map((_, index) => window[index * LEVEL_SAMPLE_STRIDE])
    .sort();
  const background = levels[Math.floor(BACKGROUND_QUANTILE * levels.length)];
  const inkLevel = levels[Math.floor(INK_QUANTILE * levels.length)];
  return { background, contrast: Math.max(MIN_LOCAL_CONTRAST, background - inkLevel) };
}

/** Removes shadows and glare, and centers the samples in `CROP_HEIGHT` white rows. */
function normalizeLevels(samples: Samples, whitePoint: number): GrayImage {
  const { width, height, values } = samples;
  const blockLevels = Array.from({ length: Math.ceil(width / height) + 1 }, (_, index) =>
    measureLevels(samples, index),
  );
  const top = (CROP_HEIGHT - height) / 2;
  const data = new Uint8ClampedArray(width * CROP_HEIGHT).fill(255);
  for (let x = 0; x < width; x++) {
    const start = blockLevels[Math.floor(x / height)];
    const end = blockLevels[Math.floor(x / height) + 1];
    const background = interpolateValue(start.background, end.background, (x % height) / height);
    const contrast = interpolateValue(start.contrast, end.contrast, (x % height) / height);
    for (let y = 0; y < height; y++) {
      const level = 1 - (background - values[x * height + y]) / contrast;
      data[(top + y) * width + x] = (255 * level) / whitePoint;
    }
  }
  return { width, height: CROP_HEIGHT, data: new Uint8Array(data.buffer) };
}

/** Returns the candidate deskewed, evenly lit and dark on white. */
export function cropLine(
  image: ColorImage,
  { box, ink, slant }: LineCandidate,
  options: CropOptions,
): LineCrop {
  const shear = options.correctsSlant ? -Math.tan(slant) : 0;
  const stepY = getHeight(box) / options.textHeight;
  const stepX = stepY / options.stretch;
  const marginX = MARGIN + Math.round((Math.abs(shear) * options.textHeight) / 4);
  const width = Math.ceil(getWidth(box) / stepX) + 2 * marginX;
  const height = options.textHeight + 2 * MARGIN;
  const columnPositions = Array.from({ length: width }, (_, x) => box.left + (x - marginX) * stepX);
  const samplesPerAxis = clampValue(Math.round(stepY), 1, MAX_SAMPLES_PER_AXIS);
  const squaredContrast = Math.max(1, ink.red ** 2 + ink.green ** 2 + ink.blue ** 2);
  const sampleWeight = 1 / (samplesPerAxis ** 2 * squaredContrast);
  const sin = Math.sin(box.angle);
  const cos = Math.cos(box.angle);
  const centerRow = getCenter(box).y;

  const values = new Float32Array(width * height);
  for (let y = 0.5 / samplesPerAxis; y < height; y += 1 / samplesPerAxis) {
    const row = box.top + (y - MARGIN) * stepY;
    for (let x = 0.5 / samplesPerAxis; x < width; x += 1 / samplesPerAxis) {
      const column = columnPositions[0] + x * stepX + shear * (row - centerRow);
      const level = sampleLevel(image, ink, column * cos - row * sin, column * sin + row * cos);
      values[Math.floor(x) * height + Math.floor(y)] += sampleWeight * level;
    }
  }
  return { ...normalizeLevels({ width, height, values }, options.whitePoint), columnPositions };
}
