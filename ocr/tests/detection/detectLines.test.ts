import {
  detectLines,
  MIN_LINE_PRIORITY,
  type LineCandidate,
} from '../../src/detection/detectLines';
import { convertBoxToFrame, getWidth } from '../../src/geometry';
import type { Frame } from '../../src/types';
import { BLACK, createStrokes, drawFrames, WHITE, type Color } from '../support/images';

function detectFrames(frames: Frame[], ink?: Color, background?: Color): LineCandidate[] {
  return detectLines(drawFrames(480, 240, frames, ink, background), () => false).filter(
    ({ priority }) => priority >= MIN_LINE_PRIORITY,
  );
}

function getMaxWidth(candidates: LineCandidate[]): number {
  return Math.max(...candidates.map(({ box }) => getWidth(box)));
}

it.each<[string, Color, Color]>([
  ['black on white', BLACK, WHITE],
  ['white on black', WHITE, BLACK],
  ['red on a green of the same luminance', [220, 40, 40], [20, 145, 20]],
  ['a dim photo', [10, 10, 10], [32, 32, 32]],
])('finds a line in %s', (_, ink, background) => {
  const { x, y, w, h } = convertBoxToFrame(
    detectFrames(createStrokes(40, 100, 20), ink, background)[0].box,
  );
  expect([x, y, w, h]).toEqual([40, 100, 194, 20].map((value) => expect.closeTo(value, -1)));
});

it('finds letters that fill the image', () => {
  const strokes = createStrokes(4, 4, 6).map(({ x, y, w, h }) => ({
    x: 16 * x,
    y: 16 * y,
    w: 16 * w,
    h: 16 * h,
  }));
  const candidates = detectLines(drawFrames(1000, 450, strokes), () => false);
  expect(getMaxWidth(candidates)).toBeCloseTo(864, -1);
});

it('measures the angle of a tilted line', () => {
  const strokes = createStrokes(40, 60, 30).map((stroke, index) => ({
    ...stroke,
    y: stroke.y + 2 * index,
  }));
  expect(detectFrames(strokes)[0].box.angle).toBeCloseTo(Math.atan(0.2), 1);
});

it('includes the dots above a line in its box', () => {
  const candidates = detectFrames([...createStrokes(40, 100, 20), { x: 105, y: 94, w: 4, h: 4 }]);
  expect(Math.min(...candidates.map(({ box }) => convertBoxToFrame(box).y))).toBeLessThan(96);
});

it('ignores a horizontal rule', () => {
  expect(detectFrames([{ x: 40, y: 100, w: 400, h: 12 }])).toEqual([]);
});

it('ends a line where its dot leader starts', () => {
  const dots = createStrokes(142, 116, 25).map((stroke) => ({ ...stroke, h: 4 }));
  expect(getMaxWidth(detectFrames([...createStrokes(40, 100, 10), ...dots]))).toBeCloseTo(94, -1);
});

it('joins words across a gap narrower than the line is high', () => {
  expect(
    getMaxWidth(detectFrames([...createStrokes(40, 100, 15), ...createStrokes(200, 100, 15)])),
  ).toBeCloseTo(304, -1);
});

it('splits lines where that gap is a gutter between columns', () => {
  const strokes = [30, 62, 94, 126, 158, 190].flatMap((y) => [
    ...createStrokes(40, y, 15),
    ...createStrokes(200, y, 15),
  ]);
  expect(getMaxWidth(detectFrames(strokes))).toBeCloseTo(144, -1);
});

it('starts no pass after the time budget has expired', () => {
  expect(detectLines(drawFrames(480, 240, createStrokes(40, 100, 20)), () => true)).toEqual([]);
});
