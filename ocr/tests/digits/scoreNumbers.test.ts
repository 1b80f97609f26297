import type { NumberSpan } from '../../src/digits/decodeNumbers';
import { scoreNumbers } from '../../training/scoreNumbers';

const EXPECTED: NumberSpan = { left: 10, right: 40, text: '١٫٥' };

describe('scoreNumbers', () => {
  it.each([
    ['١٫٥', 'exact'],
    ['١,٥', 'exact'],
    ['١٠٥', 'wrong'],
    [null, 'unread'],
  ])('scores the text %s as %s', (text, expectedOutcome) => {
    expect(scoreNumbers([EXPECTED], [{ ...EXPECTED, text }])).toEqual([expectedOutcome]);
  });

  it('scores a number that is split in two as wrong', () => {
    const parts = [
      { left: 10, right: 20, text: '١' },
      { left: 30, right: 40, text: '٥' },
    ];

    expect(scoreNumbers([EXPECTED], parts)).toEqual(['wrong']);
  });

  it('does not match the same text at another position', () => {
    const actual = { ...EXPECTED, left: 40, right: 70 };

    expect(scoreNumbers([EXPECTED], [actual])).toEqual(['missed', 'spurious']);
  });
});
