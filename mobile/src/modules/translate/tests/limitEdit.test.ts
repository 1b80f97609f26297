import fc from 'fast-check';
import { limitEdit } from '../logic/limitEdit';

test('an edit within the limit is unchanged', () => {
  expect(limitEdit('ab', 'abc', 3)).toBe('abc');
});

test('typing in the middle of a full field changes nothing', () => {
  expect(limitEdit('abcde', 'abXcde', 5)).toBe('abcde');
});

test('a paste in the middle is cut, and the text after it is kept', () => {
  expect(limitEdit('abc', 'aWXYZbc', 5)).toBe('aWXbc');
});

test('the result fits the limit and has no lone surrogate', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'ب', '😀', '🈀', '😅'), maxLength: 5 });
  fc.assert(
    fc.property(text, text, text, text, (before, replaced, inserted, after) => {
      const previousText = before + replaced + after;
      const maxLength = previousText.length + 1;
      const result = limitEdit(previousText, before + inserted + after, maxLength);
      return result.length <= maxLength && result.isWellFormed();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
