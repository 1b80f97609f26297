import { getHeight, getWidth, padBox, type RotatedBox } from '../geometry';
import { clampValue, getQuantile } from '../statistics';
import type { GrayImage } from '../types';

const SAMPLES_PER_ROW = 48;
const INTERIOR_ROW_FRACTIONS = [0.15, 0.3, 0.4, 0.5, 0.6, 0.7, 0.85];
const INK_QUANTILE = 0.04;
const BACKGROUND_QUANTILE = 0.75;
/** Gray levels between ink and background. */
const MIN_INK_CONTRAST = 30;
/** Pixels between the box and the sampled border rows. */
const BORDER_DISTANCE = 1.5;
/** Fraction of the ink's contrast by which a background sample may deviate. */
const BACKGROUND_TOLERANCE = 0.35;
/** One border row may be an underline or a sign's edge, which counts as this much clutter. */
const RULE_CLUTTER = 0.2;

function sampleRows(
  { width, height, data }: GrayImage,
  box: RotatedBox,
  rows: number[],
  isLight: boolean,
): Uint8Array {
  const sin = Math.sin(box.angle);
  const cos = Math.cos(box.angle);
  const samples = new Uint8Array(rows.length * SAMPLES_PER_ROW);
  for (let index = 0; index < samples.length; index++) {
    const row = rows[Math.floor(index / SAMPLES_PER_ROW)];
    const column = box.left + (((index % SAMPLES_PER_ROW) + 0.5) / SAMPLES_PER_ROW) * getWidth(box);
    const x = clampValue(Math.floor(column * cos - row * sin), 0, width - 1);
    const y = clampValue(Math.floor(column * sin + row * cos), 0, height - 1);
    samples[index] = isLight ? 255 - data[y * width + x] : data[y * width + x];
  }
  return samples;
}

/**
 * Returns the fraction of the rows just above and below `box` that is not background. It is near 0
 * for text, and high for texture and for the gaps between letters of the opposite polarity.
 */
export function measureClutter(image: GrayImage, lineBox: RotatedBox, isLight: boolean): number {
  // The box of a single stroke, such as ١, contains no background.
  const box = padBox(lineBox, Math.max(0, getHeight(lineBox) - getWidth(lineBox)) / 2, 0);
  const interiorRows = INTERIOR_ROW_FRACTIONS.map(
    (fraction) => box.top + fraction * getHeight(box),
  );
  const interior = sampleRows(image, box, interiorRows, isLight).sort();
  const background = interior[Math.floor(BACKGROUND_QUANTILE * interior.length)];
  const inkContrast = background - interior[Math.floor(INK_QUANTILE * interior.length)];
  if (inkContrast < MIN_INK_CONTRAST) return 1;

  const getOutlierFraction = (samples: Uint8Array, level: number): number =>
    samples.filter((value) => Math.abs(value - level) > BACKGROUND_TOLERANCE * inkContrast).length /
    samples.length;
  const [above, below] = [box.top - BORDER_DISTANCE, box.bottom + BORDER_DISTANCE].map((row) => {
    const samples = sampleRows(image, box, [row], isLight);
    return {
      asBackground: getOutlierFraction(samples, background),
      asRule: getOutlierFraction(samples, getQuantile(samples, 0.5)) + RULE_CLUTTER,
    };
  });
  return (
    Math.min(
      above.asBackground + below.asBackground,
      above.asBackground + below.asRule,
      above.asRule + below.asBackground,
    ) / 2
  );
}
