import fc from 'fast-check';
import { splitAtWords } from '../src/text/splitAtWords';
import { arbitraryText, LONE_SURROGATE, PROPERTY_OPTIONS } from './arbitraryText';

const arbitraryMaxLength = fc.integer({ min: 2, max: 40 });

test.each([
  ['keeps a text that fits', 20, ['one two three']],
  ['prefers clause punctuation', 20, ['one two three, ', 'four five six']],
  ['splits after the Arabic comma', 20, ['وصلت المطار، ', 'أين أنت الآن']],
  ['splits at a space, not inside a number', 14, ['Transfer ', '1,100,225 now']],
  ['splits unspaced text between characters', 3, ['今天天', '气很好']],
  ['keeps a skin tone with its emoji', 6, ['👍🏽', '👍🏽']],
  ['keeps a diacritic with its letter', 3, ['بَ', 'بَ']],
])('%s', (_name, maxLength, expected) => {
  expect(splitAtWords(expected.join(''), maxLength)).toEqual(expected);
});

test('rejects a maxLength that cannot hold a surrogate pair', () => {
  expect(() => splitAtWords('😅', 1)).toThrow(RangeError);
});

test('returns parts whose concatenation equals the text', () => {
  fc.assert(
    fc.property(arbitraryText, arbitraryMaxLength, (text, maxLength) => {
      expect(splitAtWords(text, maxLength).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns no part longer than maxLength', () => {
  fc.assert(
    fc.property(arbitraryText, arbitraryMaxLength, (text, maxLength) =>
      splitAtWords(text, maxLength).every((part) => part.length <= maxLength),
    ),
    PROPERTY_OPTIONS,
  );
});

test('never splits a surrogate pair', () => {
  fc.assert(
    fc.property(arbitraryText, arbitraryMaxLength, (text, maxLength) =>
      splitAtWords(text, maxLength).every((part) => !LONE_SURROGATE.test(part)),
    ),
    PROPERTY_OPTIONS,
  );
});
