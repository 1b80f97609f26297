import type { ColorImage, GrayImage } from '../types';

/** Averages blocks of `factor` by `factor` pixels. `factor` is an integer. */
export function downscaleImage(image: GrayImage, factor: number): GrayImage {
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

/** Doubles the width and height with bilinear interpolation. */
export function upscaleImage(image: GrayImage): GrayImage {
  const width = 2 * image.width;
  const height = 2 * image.height;
  const source = image.data;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const nearRow = (y >> 1) * image.width;
    const farRow = getFarSourceIndex(y, image.height) * image.width;
    for (let x = 0; x < width; x++) {
      const near = x >> 1;
      const far = getFarSourceIndex(x, image.width);
      const nearRowSum = 3 * source[nearRow + near] + source[nearRow + far];
      const farRowSum = 3 * source[farRow + near] + source[farRow + far];
      data[y * width + x] = (3 * nearRowSum + farRowSum) / 16;
    }
  }
  return { width, height, data };
}

/** Returns the second nearest source pixel of `index` on an axis of twice `sourceSize`. */
function getFarSourceIndex(index: number, sourceSize: number): number {
  return index % 2 === 0
    ? Math.max(0, (index >> 1) - 1)
    : Math.min(sourceSize - 1, (index >> 1) + 1);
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
