import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { decodeImageFile } from '../../cli/decodeImageFile';
import type { ColorImage, Frame } from '../../src/types';

export type Color = [red: number, green: number, blue: number];

export const BLACK: Color = [0, 0, 0];
export const WHITE: Color = [255, 255, 255];

export function getFixturePath(fileName: string): string {
  return join(__dirname, '../fixtures', fileName);
}

/** Returns the ground truth of a fixture, with the cells of a row joined by spaces. */
export function readExpectedLines(name: string): string[] {
  return readFileSync(getFixturePath(`${name}.txt`), 'utf8')
    .trim()
    .replaceAll('\t', ' ')
    .split('\n');
}

export async function loadFixture(
  name: string,
  transformImage = (image: Sharp): Sharp => image,
): Promise<ColorImage> {
  return decodeImageFile(
    await transformImage(sharp(getFixturePath(`${name}.jpg`)))
      .png({ compressionLevel: 0 })
      .toBuffer(),
  );
}

export function drawFrames(
  width: number,
  height: number,
  frames: Frame[],
  ink = BLACK,
  background = WHITE,
): ColorImage {
  const backgroundPixel = [...background, 255];
  const data = new Uint8ClampedArray(4 * width * height).map(
    (_, index) => backgroundPixel[index % 4],
  );
  for (const { x, y, w, h } of frames) {
    for (let row = y; row < y + h; row++) {
      for (let column = x; column < x + w; column++) data.set(ink, 4 * (row * width + column));
    }
  }
  return { width, height, data };
}

/** Returns upright strokes, 20 pixels high and 10 apart, that detection takes for letters. */
export function createStrokes(x: number, y: number, count: number): Frame[] {
  return Array.from({ length: count }, (_, index) => ({ x: x + 10 * index, y, w: 4, h: 20 }));
}
