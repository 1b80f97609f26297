import type { LineCandidate } from '../detection/detectLines';
import { getHeight, getWidth } from '../geometry';
import { clampValue, getQuantile } from '../statistics';
import type { GrayImage } from '../types';

const TEXT_HEIGHT = 36;
const MARGIN = 2;
const MAX_SAMPLES_PER_AXIS = 4;
const BACKGROUND_QUANTILE = 0.7;
const INK_QUANTILE = 0.04;
const WHITE_POINT = 0.85;

function samplePixel({ width, height, data }: GrayImage, sourceX: number, sourceY: number): number {
  const x = clampValue(sourceX - 0.5, 0, width - 1.001);
  const y = clampValue(sourceY - 0.5, 0, height - 1.001);
  const index = Math.floor(y) * width + Math.floor(x);
  const fractionX = x - Math.floor(x);
  const upper = data[index] + (data[index + 1] - data[index]) * fractionX;
  const lower = data[index + width] + (data[index + width + 1] - data[index + width]) * fractionX;
  return upper + (lower - upper) * (y - Math.floor(y));
}

/** Returns the line deskewed, dark on white, evenly lit and scaled to `TEXT_HEIGHT`. */
export function cropLine(
  { box, channelImage, isLight }: LineCandidate,
  padding: number,
): GrayImage {
  const step = getHeight(box) / TEXT_HEIGHT;
  const width = Math.ceil(getWidth(box) / step) + 2 * MARGIN;
  const height = TEXT_HEIGHT + 2 * MARGIN;
  const [sin, cos] = [Math.sin(box.angle), Math.cos(box.angle)];
  const sampleCount = Math.min(MAX_SAMPLES_PER_AXIS, Math.ceil(step));
  const columns = new Float32Array(width * height).map((_, index) => {
    let sum = 0;
    for (let sample = 0; sample < sampleCount ** 2; sample++) {
      const x =
        box.left +
        (Math.floor(index / height) - MARGIN + ((sample % sampleCount) + 0.5) / sampleCount) * step;
      const y =
        box.top +
        ((index % height) - MARGIN + (Math.floor(sample / sampleCount) + 0.5) / sampleCount) * step;
      sum += samplePixel(channelImage, x * cos - y * sin, x * sin + y * cos);
    }
    return isLight ? 255 - sum / sampleCount ** 2 : sum / sampleCount ** 2;
  });
  const backgrounds = Array.from({ length: Math.ceil(width / height) + 1 }, (_, index) =>
    Math.max(
      1,
      getQuantile(
        columns.subarray(Math.max(0, index - 2) * height ** 2, (index + 2) * height ** 2),
        BACKGROUND_QUANTILE,
      ),
    ),
  );
  const levels = columns.map(
    (value, index) => value / backgrounds[Math.round(index / height ** 2)],
  );
  const inkLevel = getQuantile(levels, INK_QUANTILE);
  const outputWidth = width + 2 * padding;
  const data = new Uint8Array(outputWidth * (height + 2 * padding)).fill(255);
  levels.forEach((level, index) => {
    data[((index % height) + padding) * outputWidth + Math.floor(index / height) + padding] =
      255 * clampValue((level - inkLevel) / ((1 - inkLevel) * WHITE_POINT), 0, 1);
  });
  return { width: outputWidth, height: height + 2 * padding, data };
}
