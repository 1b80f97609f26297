import fc from 'fast-check';
import { normalizeForSearch } from '../src/text/normalizeForSearch';
import { arbitraryText, PROPERTY_OPTIONS } from './arbitraryText';

test.each([
  ['hamza', 'اسعاف', 'إسعاف'],
  ['alef maksura', 'مستشفي', 'مستشفى'],
  ['teh marbuta', 'صيدليه', 'صيدلية'],
  ['a Persian keyboard', 'تذ\u06A9رة', 'تذكرة'],
  ['Arabic diacritics', 'الْمَحَطَّةُ', 'المحطة'],
  ['tatweel', 'مطـــار', 'مطار'],
  ['presentation forms', 'ﻋﻘﺪ ﺍﻹﻳﺠﺎﺭ', 'عقد الإيجار'],
  ['numeral script', '٣٠٧ ۴۵', '307 45'],
  ['case and outer spaces', ' AIRPORT ', 'airport'],
  ['inner whitespace', 'mint\u00A0tea \r\n\tplease', 'mint tea please'],
  ['Latin diacritics', 'Café İstanbul Straße', 'cafe istanbul strasse'],
  ['curly apostrophes', 'o’clock', "o'clock"],
  ['invisible characters', '\uFEFFمط\u200Dار\u200F', 'مطار'],
])('ignores %s', (_name, variant, cleanText) => {
  expect(normalizeForSearch(variant)).toBe(normalizeForSearch(cleanText));
});

test('keeps Devanagari vowel signs, which distinguish words', () => {
  expect(normalizeForSearch('काम')).not.toBe(normalizeForSearch('कम'));
});

test('is idempotent', () => {
  fc.assert(
    fc.property(arbitraryText, (text) => {
      const key = normalizeForSearch(text);
      expect(normalizeForSearch(key)).toBe(key);
    }),
    PROPERTY_OPTIONS,
  );
});
