import {
  convertBoxToFrame,
  convertFrameToBox,
  getHeight,
  getIntersectionArea,
} from '../src/geometry';

it.each([0, 0.2, -0.3, Math.PI / 2, Math.PI])(
  'recovers the height of a line at angle %d from its frame',
  (angle) => {
    const frame = convertBoxToFrame({ angle, left: 100, right: 500, top: 50, bottom: 90 });
    expect(getHeight(convertFrameToBox(frame, angle))).toBeCloseTo(40, -0.5);
  },
);

it('finds no intersection between parallel tilted lines', () => {
  const upperBox = { angle: 0.3, left: 0, right: 400, top: 0, bottom: 20 };
  expect(getIntersectionArea(upperBox, { ...upperBox, top: 25, bottom: 45 })).toBe(0);
});
