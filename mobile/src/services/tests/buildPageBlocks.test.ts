import { buildPageBlocks } from '../recognition/buildPageBlocks';

function createLine(text: string, x: number, y: number) {
  return { text, frame: { x, y, w: 20 * text.length, h: 40 }, angle: 0 };
}

test('a dish and its price share one outline', () => {
  const blocks = buildPageBlocks([createLine('Mint tea', 100, 100), createLine('7.50', 620, 100)]);

  expect(blocks).toMatchObject([
    { outlines: [{ centerX: 400, centerY: 120, width: 600, height: 40 }] },
  ]);
});

test('the outline of a tilted line has the height of its letters', () => {
  const line = { text: 'Emergency exit', frame: { x: 100, y: 100, w: 800, h: 120 }, angle: 0.1 };

  const [outline] = buildPageBlocks([line])[0].outlines;

  expect(outline.angle).toBe(0.1);
  expect([outline.centerX, outline.centerY, outline.height].map(Math.round)).toEqual([
    500, 160, 40,
  ]);
});

describe('wrapped prose', () => {
  const lines = [
    createLine('The tenant must return the keys before', 100, 100),
    createLine('leaving. The deposit is then paid back', 100, 150),
    createLine('within ten days.', 100, 200),
    createLine('Signature', 100, 500),
  ];

  test('a sentence has one outline for each of its lines', () => {
    expect(buildPageBlocks(lines).map(({ outlines }) => outlines.length)).toEqual([2, 2, 1]);
  });

  test('only a sentence that starts beside the previous one continues its paragraph', () => {
    expect(buildPageBlocks(lines).map((block) => block.continuesParagraph)).toEqual([
      false,
      true,
      false,
    ]);
  });
});
