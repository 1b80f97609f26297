import type { ColorImage, GrayImage } from '../types';

/** A linear combination of red, green and blue. */
export interface Channel {
  red: number;
  green: number;
  blue: number;
  offset: number;
}

export const LUMINANCE: Channel = { red: 0.3, green: 0.59, blue: 0.11, offset: 0 };
export const RED_GREEN: Channel = { red: 0.5, green: -0.5, blue: 0, offset: 127.5 };
export const BLUE_YELLOW: Channel = { red: -0.25, green: -0.25, blue: 0.5, offset: 127.5 };

const SAMPLE_STRIDE = 37;
const OUTLIER_FRACTION = 0.001;
/** A higher gain turns sensor noise into components. */
const MAX_GAIN = 2.5;

export function extractChannel(
  { width, height, data }: ColorImage,
  { red, green, blue, offset }: Channel,
): GrayImage {
  const values = new Uint8Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] =
      red * data[4 * index] +
      green * data[4 * index + 1] +
      blue * data[4 * index + 2] +
      offset +
      0.5;
  }
  return { width, height, data: values };
}

/** Spreads the gray levels over the full range, so that fixed thresholds also suit dim photos. */
export function stretchContrast(image: GrayImage): GrayImage {
  const samples = new Uint8Array(Math.ceil(image.data.length / SAMPLE_STRIDE))
    .map((_, index) => image.data[index * SAMPLE_STRIDE])
    .sort();
  const outlierCount = Math.floor(OUTLIER_FRACTION * samples.length);
  const low = samples[outlierCount];
  const high = samples[samples.length - 1 - outlierCount];
  const gain = Math.min(MAX_GAIN, 255 / (high - low + 1));
  const levels = new Uint8ClampedArray(256).map(
    (_, level) => 128 + (level - (low + high) / 2) * gain,
  );
  const data = new Uint8Array(image.data.length);
  for (let index = 0; index < data.length; index++) data[index] = levels[image.data[index]];
  return { ...image, data };
}
