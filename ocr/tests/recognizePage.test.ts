import { createHash } from 'node:crypto';

import { readEngineAssets } from '../cli/readEngineAssets';
import { buildTextBlocks } from '../src/layout/buildTextBlocks';
import { createTesseractEngine, type TesseractEngine } from '../src/recognition/tesseractEngine';
import { recognizePage } from '../src/recognizePage';
import type { ColorImage, TextBlock } from '../src/types';
import { createStrokes, drawFrames, loadFixture, readExpectedLines } from './support/images';
import { createStubEngine } from './support/readings';

const SIGN_SIZE = { width: 640, height: 640, fit: 'inside' } as const;

let engine: TesseractEngine;

beforeAll(async () => {
  engine = await createTesseractEngine(readEngineAssets());
});

function getFrozenTimeMs(): number {
  return 0;
}

function readBlocks(image: ColorImage): TextBlock[] {
  return buildTextBlocks(recognizePage(engine, image, getFrozenTimeMs).lines);
}

function readTexts(image: ColorImage): string[] {
  return readBlocks(image).map(({ text }) => text);
}

function extractWords(texts: string[]): string[] {
  return texts.join(' ').match(/\p{L}+/gu) ?? [];
}

it.each(['arabic-menu', 'english-menu', 'leader-menu', 'short-item-menu'])(
  'reads each row of %s with its price',
  async (name) => {
    expect(readTexts(await loadFixture(name))).toEqual(readExpectedLines(name));
  },
);

it('reads both languages and the prices of a bilingual menu', async () => {
  const expectedTexts = readExpectedLines('bilingual-menu').flatMap((line) =>
    line.split(/(?<=\d) /),
  );
  expect(readTexts(await loadFixture('bilingual-menu')).sort()).toEqual(expectedTexts.sort());
});

it('reads a skewed page with a shadow', async () => {
  expect(extractWords(readTexts(await loadFixture('arabic-page')))).toEqual(
    extractWords(readExpectedLines('arabic-page')),
  );
});

it('reads three columns with narrow gutters in order', async () => {
  expect(extractWords(readTexts(await loadFixture('three-column-page')))).toEqual(
    extractWords(readExpectedLines('three-column-page')),
  );
});

it('tells Arabic commas from full stops', async () => {
  expect(readTexts(await loadFixture('comma-page'))).toEqual(readExpectedLines('comma-page'));
});

it.each([0, 90, 180, 270])(
  'reads a bilingual sign that is rotated by %d degrees',
  async (degrees) => {
    const image = await loadFixture('bilingual-sign', (sign) =>
      sign.resize(SIGN_SIZE).rotate(degrees),
    );
    expect(readTexts(image)).toEqual(readExpectedLines('bilingual-sign'));
  },
);

it('returns the frames of a sideways image in its own coordinates', async () => {
  const upright = await loadFixture('bilingual-sign', (sign) => sign.resize(SIGN_SIZE));
  const sideways = await loadFixture('bilingual-sign', (sign) => sign.resize(SIGN_SIZE).rotate(90));
  const { x, y, h } = readBlocks(upright)[0].frames[0];
  expect(readBlocks(sideways)[0].frames[0]).toMatchObject({
    x: expect.closeTo(upright.height - y - h, -1),
    y: expect.closeTo(x, -1),
  });
});

it('marks a smudged price as unread', async () => {
  const priceArea = { left: 80, top: 250, width: 72, height: 40 };
  const smudge = await loadFixture('leader-menu', (menu) => menu.extract(priceArea).blur(2));
  const overlay = {
    ...priceArea,
    input: Buffer.from(smudge.data),
    raw: { ...priceArea, channels: 4 as const },
  };
  const texts = readTexts(await loadFixture('leader-menu', (menu) => menu.composite([overlay])));
  expect(texts[3]).toBe('سلطة خضراء [?]');
});

it('returns all 180 lines of a dense three-column page', () => {
  const strokes = Array.from({ length: 180 }, (_, index) =>
    createStrokes(20 + 120 * (index % 3), 10 + 26 * Math.floor(index / 3), 8),
  );
  const stubEngine = createStubEngine({ ara: [['مستشفى', 92]] }, ['مستشفى']);
  expect(
    recognizePage(stubEngine, drawFrames(360, 1600, strokes.flat()), getFrozenTimeMs).lines,
  ).toHaveLength(180);
});

it('finds no text in noise', () => {
  const bytes = createHash('shake256', { outputLength: 4 * 400 * 300 }).digest();
  expect(readTexts({ width: 400, height: 300, data: new Uint8ClampedArray(bytes) })).toEqual([]);
});

it('finds no text in an image of one pixel', () => {
  expect(readTexts(drawFrames(1, 1, []))).toEqual([]);
});
