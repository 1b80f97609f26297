import { shortenKashidas, trimBlankColumns } from '../../src/recognition/cropColumns';
import { cropLine, DEFAULT_CROP, type LineCrop } from '../../src/recognition/cropLine';
import { positionWords } from '../../src/recognition/positionWords';
import type { Frame } from '../../src/types';
import { createStrokes, drawFrames } from '../support/images';
import { createCandidate } from '../support/readings';

/** The box is as high as the text of a crop, so one pixel of the image is one of the crop. */
const CANDIDATE = createCandidate({ left: 2, right: 198, top: 2, bottom: 38 });

function cropFrames(frames: Frame[]): LineCrop {
  return cropLine(drawFrames(200, 40, frames), CANDIDATE, DEFAULT_CROP);
}

it('crops yellow on blue as it crops black on white', () => {
  const strokes = createStrokes(10, 10, 18);
  const image = drawFrames(200, 40, strokes, [250, 220, 0], [0, 40, 160]);
  const candidate = { ...CANDIDATE, ink: { red: -250, green: -180, blue: 160 } };
  expect(cropLine(image, candidate, DEFAULT_CROP).data).toEqual(cropFrames(strokes).data);
});

it('shortens an elongated join', () => {
  expect(shortenKashidas(cropFrames([{ x: 20, y: 26, w: 110, h: 4 }])).width).toBe(100);
});

it('keeps the width of ordinary letters', () => {
  expect(shortenKashidas(cropFrames(createStrokes(10, 10, 18))).width).toBe(200);
});

it('keeps the positions of the columns that remain after trimming', () => {
  expect(trimBlankColumns(cropFrames(createStrokes(100, 10, 3)))?.columnPositions[0]).toBe(96);
});

it('ends an overlong word box at the last ink before the next word', () => {
  const crop = cropFrames([...createStrokes(10, 10, 5), ...createStrokes(100, 10, 5)]);
  const words = [
    { text: 'شوربة', confidence: 90, left: 100, right: 144 },
    { text: 'عدس', confidence: 90, left: 10, right: 144 },
  ];
  expect(positionWords(words, crop)[0]).toMatchObject({ text: 'عدس', right: 54 });
});

it('orders underlined Arabic words, whose boxes are equal, from left to right', () => {
  const words = ['شوربة', 'عدس'].map((text) => ({ text, confidence: 90, left: 0, right: 200 }));
  expect(positionWords(words, cropFrames([])).map(({ text }) => text)).toEqual(['عدس', 'شوربة']);
});
