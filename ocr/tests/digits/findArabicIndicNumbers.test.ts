import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { findArabicIndicNumbers } from '../../src/digits/findArabicIndicNumbers';
import type { GrayImage } from '../../src/types';

/** The fixtures use fonts of the test split, on which the model is not trained. */
function openFixture(name: string): Sharp {
  return sharp(join(__dirname, 'fixtures', `${name}.png`));
}

async function decodeLine(image: Sharp): Promise<GrayImage> {
  const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

async function readNumbers(image: Sharp): Promise<(string | null)[]> {
  return findArabicIndicNumbers(await decodeLine(image)).map(({ text }) => text);
}

function createBlankLine(width: number, height: number): GrayImage {
  return { width, height, data: new Uint8Array(width * height).fill(255) };
}

describe('findArabicIndicNumbers', () => {
  it.each([
    ['single-digit', '٣'],
    ['price', '٤٥'],
    ['price-with-currency', '٢٠'],
    ['decimal-price', '١٢٫٥٠'],
    ['time', '٨:٣٠'],
    ['phone-number', '٠٥٩٨٧٦٤٣٢١'],
    ['repeated-digits', '١١٠٠'],
  ])('reads the number in %s', async (name, expectedText) => {
    expect(await readNumbers(openFixture(name))).toEqual([expectedText]);
  });

  it.each(['arabic-letters', 'latin-letters', 'western-digits'])(
    'finds no number in %s',
    async (name) => {
      expect(await readNumbers(openFixture(name))).toEqual([]);
    },
  );

  it('orders numbers from left to right', async () => {
    expect(await readNumbers(openFixture('two-numbers'))).toEqual(['٢٧', '٩']);
  });

  it('does not read the period of a list marker as zero', async () => {
    expect(await readNumbers(openFixture('list-item'))).toEqual(['٢']);
  });

  it('returns bounds that contain the digits and exclude the adjacent word', async () => {
    const [wordRight, digitsLeft, digitsRight] = [56, 72, 102];

    const [number] = findArabicIndicNumbers(await decodeLine(openFixture('price-with-currency')));

    expect(number.left).toBeGreaterThan(wordRight);
    expect(number.left).toBeLessThanOrEqual(digitsLeft);
    expect(number.right).toBeGreaterThanOrEqual(digitsRight);
  });

  it.each([24, 150])('reads a line with a height of %i pixels', async (height) => {
    expect(await readNumbers(openFixture('price').resize({ height }))).toEqual(['٤٥']);
  });

  it('reads a line with wide margins', async () => {
    const image = openFixture('price').extend({ top: 60, bottom: 20, background: 'white' });

    expect(await readNumbers(image)).toEqual(['٤٥']);
  });

  it('reads gray ink on gray paper', async () => {
    expect(await readNumbers(openFixture('price').linear(0.3, 110))).toEqual(['٤٥']);
  });

  it('finds no number in a blank line', () => {
    expect(findArabicIndicNumbers(createBlankLine(200, 48))).toEqual([]);
  });

  it('finds no number in an image without pixels', () => {
    expect(findArabicIndicNumbers(createBlankLine(0, 0))).toEqual([]);
  });

  it('finds no number in a horizontal rule', () => {
    const line = createBlankLine(200, 48);
    line.data.fill(0, 24 * line.width, 25 * line.width);

    expect(findArabicIndicNumbers(line)).toEqual([]);
  });
});
