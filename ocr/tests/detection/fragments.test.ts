import { computeLocalContrast } from '../../src/detection/computeLocalContrast';
import { findComponents, type Component } from '../../src/detection/findComponents';
import { measureClutter } from '../../src/detection/measureClutter';
import { estimateSlant } from '../../src/detection/runs';
import { extractChannel, LUMINANCE } from '../../src/image/channels';
import type { Frame, GrayImage } from '../../src/types';
import { createStrokes, drawFrames } from '../support/images';

const LINE_BOX = { angle: 0, left: 20, right: 214, top: 40, bottom: 60 };
const LINE_STROKES = createStrokes(20, 40, 20);

function drawGrayFrames(frames: Frame[]): GrayImage {
  return extractChannel(drawFrames(240, 120, frames), LUMINANCE);
}

function findDarkComponents(frames: Frame[]): Component[] {
  const image = drawGrayFrames(frames);
  return findComponents(image, computeLocalContrast(image, 0.5), false);
}

it('connects pixels that touch at a corner', () => {
  expect(
    findDarkComponents([
      { x: 10, y: 10, w: 5, h: 5 },
      { x: 15, y: 15, w: 5, h: 5 },
    ]),
  ).toHaveLength(1);
});

it('measures the slant of leaning strokes', () => {
  const runs = Array.from({ length: 60 }, (_, y) => ({
    y,
    left: 30 - Math.round(y / 4),
    right: 33 - Math.round(y / 4),
  }));
  expect(estimateSlant(runs, 0)).toBeCloseTo(Math.atan(1 / 4), 1);
});

it('measures no clutter around a line on plain paper', () => {
  expect(measureClutter(drawGrayFrames(LINE_STROKES), LINE_BOX, false)).toBe(0);
});

it('measures clutter around a slice of a fence', () => {
  const fence = LINE_STROKES.map((stroke) => ({ ...stroke, y: 0, h: 120 }));
  expect(measureClutter(drawGrayFrames(fence), LINE_BOX, false)).toBeGreaterThan(0.3);
});

it('counts an underline as little clutter', () => {
  const image = drawGrayFrames([...LINE_STROKES, { x: 20, y: 61, w: 194, h: 3 }]);
  expect(measureClutter(image, LINE_BOX, false)).toBeLessThan(0.15);
});
