import { createPageText } from '@mafhoom/dev/src/fakes/FakeTextRecognition';
import { findNearestBlock, fitImage } from '../logic/pageGeometry';
import {
  clampTransform,
  convertToContentPoint,
  MAX_ZOOM,
  revealRectangle,
  zoomAroundPoint,
} from '../logic/zoomTransform';

const LAYOUT = { viewport: { width: 400, height: 600 }, content: { width: 400, height: 500 } };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

test.each([
  { image: { width: 1600, height: 400 }, expected: { width: 400, height: 100 } },
  { image: { width: 400, height: 1600 }, expected: { width: 150, height: 600 } },
])('an image of $image.width by $image.height keeps its aspect ratio', ({ image, expected }) => {
  expect(fitImage(image, LAYOUT.viewport)).toEqual(expected);
});

describe('findNearestBlock', () => {
  const { blocks } = createPageText(['first', 'second']);

  test('a point between two frames selects the nearer one', () => {
    expect(findNearestBlock(blocks, { x: 500, y: 155 }, 30)?.text).toBe('second');
  });

  test('a point beyond maxDistance selects nothing', () => {
    expect(findNearestBlock(blocks, { x: 500, y: 300 }, 30)).toBeNull();
  });

  test('follows the rotation of the frames', () => {
    const tiltedBlocks = blocks.map((block) => ({
      ...block,
      outlines: [{ ...block.outlines[0], angle: 0.3 }],
    }));

    expect(findNearestBlock(tiltedBlocks, { x: 830, y: 200 }, 0)?.text).toBe('first');
  });
});

describe('zoom', () => {
  const LINE_SIZE = { width: 300, height: 20 };
  const ZOOMED = { scale: 4, x: 30, y: 0 };

  test('keeps the content under the fingers', () => {
    const point = { x: 100, y: 250 };

    const transform = zoomAroundPoint(point, 3, UNZOOMED, LAYOUT);

    expect(convertToContentPoint(point, transform, LAYOUT)).toEqual({ x: 100, y: 200 });
  });

  test.each([
    [0.1, 1],
    [100, MAX_ZOOM],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(zoomAroundPoint({ x: 0, y: 0 }, factor, UNZOOMED, LAYOUT).scale).toBe(expectedScale);
  });

  test('stops panning at the edges of the content', () => {
    expect(clampTransform({ scale: 2, x: 999, y: -999 }, LAYOUT)).toEqual({
      scale: 2,
      x: 200,
      y: -200,
    });
  });

  test('centres a line that is below the viewport', () => {
    expect(revealRectangle({ x: 200, y: 400 }, LINE_SIZE, ZOOMED, LAYOUT)).toEqual({
      ...ZOOMED,
      y: -600,
    });
  });

  test('does not move for a line that is visible', () => {
    expect(revealRectangle({ x: 200, y: 280 }, LINE_SIZE, ZOOMED, LAYOUT)).toEqual(ZOOMED);
  });
});
