import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const TOKENS = [
  ...['word', 'The', 'EXIT', 'Dr', 'كلمة', 'مَحَطَّة', 'ﻋﻘﺪ', 'ـ', '中文', 'e\u0301'],
  ...['.', '?', '؟', '。', ',', '،', '"', ')', '-', '•'],
  ...[' ', ' ', '. ', '\n', '\r\n', '\t', '\u00A0', '\u200F', '\uFEFF', '\0'],
  ...['7', '٣٠٧', '1,250.50', 'https://example.com/a', '😅', '👍🏽'],
];

/** Well-formed text that mixes the tokens of pasted text with arbitrary code points. */
export const arbitraryText = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...TOKENS), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 2 }), weight: 1 },
  ),
  maxLength: 60,
  size: 'max',
});

export const LONE_SURROGATE = /\p{Cs}/u;
