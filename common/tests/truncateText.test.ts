import fc from 'fast-check';
import { truncateText } from '../src/text/truncateText';
import { arbitraryText, LONE_SURROGATE, PROPERTY_OPTIONS } from './arbitraryText';

test('counts UTF-16 code units', () => {
  expect(truncateText('a😅b', 3)).toBe('a😅');
});

test('returns the longest prefix that fits, or one code unit less', () => {
  fc.assert(
    fc.property(arbitraryText, fc.integer({ min: 1, max: 80 }), (text, maxLength) => {
      const prefixes = [text.slice(0, maxLength), text.slice(0, maxLength - 1)];
      expect(prefixes).toContain(truncateText(text, maxLength));
    }),
    PROPERTY_OPTIONS,
  );
});

test('never splits a surrogate pair', () => {
  fc.assert(
    fc.property(arbitraryText, fc.nat(80), (text, maxLength) => {
      expect(truncateText(text, maxLength)).not.toMatch(LONE_SURROGATE);
    }),
    PROPERTY_OPTIONS,
  );
});
