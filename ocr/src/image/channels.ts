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
