import { decodeNumbers } from '../../src/digits/decodeNumbers';
import { CHARACTERS, type ColumnPrediction } from '../../src/digits/network';

function createColumn(
  probabilities: Record<string, number>,
  numberProbability = 1,
): ColumnPrediction {
  return {
    numberProbability,
    characterProbabilities: Array.from(CHARACTERS, (character) => probabilities[character] ?? 0),
  };
}

const OUTSIDE = createColumn({}, 0);
const GAP = createColumn({});

function createNumber(text: string): ColumnPrediction[] {
  return Array.from(text).flatMap((character) => [GAP, createColumn({ [character]: 1 }), GAP]);
}

function decodeTexts(columns: ColumnPrediction[]): (string | null)[] {
  return decodeNumbers(columns).map(({ text }) => text);
}

describe('decodeNumbers', () => {
  it('returns each number with its range of columns', () => {
    expect(decodeNumbers([OUTSIDE, ...createNumber('٤٢'), OUTSIDE, ...createNumber('٧')])).toEqual([
      { left: 1, right: 7, text: '٤٢' },
      { left: 8, right: 11, text: '٧' },
    ]);
  });

  it('reads adjacent columns of a digit as one digit', () => {
    const center = createColumn({ '٥': 1 });

    expect(decodeTexts([GAP, center, center, GAP])).toEqual(['٥']);
  });

  it('reads a digit twice when a gap separates its columns', () => {
    expect(decodeTexts(createNumber('٥٥'))).toEqual(['٥٥']);
  });

  it('leaves a number unread when a digit has a likely alternative', () => {
    const ambiguousDigit = createColumn({ '٢': 0.6, '٣': 0.4 });

    expect(decodeTexts([...createNumber('١'), ambiguousDigit, GAP])).toEqual([null]);
  });

  it('leaves a number unread when it may have another digit', () => {
    const possibleZero = createColumn({ '٠': 0.4 }, 0.4);

    expect(decodeTexts([...createNumber('٢٥'), possibleZero])).toEqual([null]);
  });

  it('leaves a number unread when it may be two numbers', () => {
    const possibleSpace = createColumn({}, 0.4);

    expect(decodeTexts([...createNumber('٢'), possibleSpace, ...createNumber('٥')])).toEqual([
      null,
    ]);
  });

  it('leaves a number unread when a separator has no digit after it', () => {
    expect(decodeTexts(createNumber('٨:'))).toEqual([null]);
  });

  it('ignores columns that only resemble a digit', () => {
    expect(decodeTexts([OUTSIDE, createColumn({ '١': 0.6 }, 0.6), OUTSIDE])).toEqual([]);
  });

  it('reads a comma before two digits as the decimal separator', () => {
    expect(decodeTexts(createNumber('٣,٧٥'))).toEqual(['٣٫٧٥']);
  });

  it('keeps a comma before three digits, where it may separate thousands', () => {
    expect(decodeTexts(createNumber('٣,٧٥٠'))).toEqual(['٣,٧٥٠']);
  });
});
