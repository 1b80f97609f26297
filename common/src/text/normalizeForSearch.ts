import {
  convertArabicDigits,
  convertToArabicLetters,
  createCharacterMapper,
  expandPresentationForms,
  removeArabicDiacritics,
  removeInvisibleCharacters,
} from './characters';

const NOT_PRINTABLE_ASCII = /[^ -~\n]/;
// Combining accents, Hebrew points, variation selectors, ZWNJ and ZWJ.
const ACCENTS_AND_JOINERS = /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\uFE00-\uFE0F]|\u200C|\u200D/g;

const foldSpellingVariants = createCharacterMapper({
  ى: 'ي',
  ة: 'ه',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '\u02BC': "'",
  '“': '"',
  '”': '"',
  '؟': '?',
  '،': ',',
  '؛': ';',
  '٫': '.',
  '٬': ',',
  '٪': '%',
});

function foldNonAsciiText(text: string): string {
  // NFKD also separates hamza and madda from their carrier, so أ, إ and آ fold to ا.
  const decomposedText = expandPresentationForms(removeInvisibleCharacters(text))
    .normalize('NFKD')
    .toLowerCase();
  const unmarkedText = removeArabicDiacritics(decomposedText).replace(ACCENTS_AND_JOINERS, '');
  return foldSpellingVariants(convertToArabicLetters(convertArabicDigits(unmarkedText)));
}

/**
 * Returns a comparison key that ignores case, diacritics, invisible characters, spacing, numeral
 * script and Arabic spelling variants. The key is not suitable for display.
 */
export function normalizeForSearch(text: string): string {
  const foldedText = NOT_PRINTABLE_ASCII.test(text) ? foldNonAsciiText(text) : text.toLowerCase();
  return foldedText.replace(/[\s\u0085]{2,}|[^\S ]|\u0085/g, ' ').trim();
}
