import type { ColorImage, GrayImage } from '../types';

/** Averages blocks of `factor` by `factor` pixels. `factor` is an integer. */
export function downscaleImage(image: GrayImage, factor: number): GrayImage {
  if (factor === 1) return image;
  const width = Math.floor(image.width / factor);
  const height = Math.floor(image.height / factor);
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const startIndex = row * image.width + x * factor;
        for (let index = startIndex; index < startIndex + factor; index++) sum += image.data[index];
      }
      data[y * width + x] = sum / (factor * factor);
    }
  }
  return { width, height, data };
}

export function rotateCounterclockwise({ width, height, data }: ColorImage): ColorImage {
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const rotatedPixels = new Uint32Array(pixels.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      rotatedPixels[(width - 1 - x) * height + y] = pixels[y * width + x];
  }
  return { width: height, height: width, data: new Uint8ClampedArray(rotatedPixels.buffer) };
}
