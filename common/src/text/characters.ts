// Control characters other than whitespace, soft hyphen, zero-width space, bidi controls and BOM.
// ZWJ and ZWNJ are excluded: they are part of emoji and of Persian and Indic spelling.
const INVISIBLE_CHARACTERS =
  /[^\P{Cc}\t-\r\u0085]|[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/gu;
const ARABIC_DIACRITICS_AND_TATWEEL = /[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u0640]/g;
// Latin ligatures and the Hebrew and Arabic presentation forms.
const PRESENTATION_FORMS = /[\uFB00-\uFDFF\uFE70-\uFEFC]+/g;
// NFKC puts a space before these isolated forms of Arabic diacritics, which would split the word.
const ISOLATED_DIACRITIC_FORMS = /[\uFC5E-\uFC63\uFE70-\uFE7F]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

const ARABIC_LETTERS_BY_VARIANT: Record<string, string> = {
  '\u0671': 'ا', // Alef wasla
  '\u06A9': 'ك', // Keheh
  '\u06BE': 'ه', // Heh doachashmee
  '\u06C1': 'ه', // Heh goal
  '\u06C3': 'ة', // Teh marbuta goal
  '\u06CC': 'ي', // Farsi yeh
};

/** Returns a function that replaces each single-character key of `replacements` with its value. */
export function createCharacterMapper(
  replacements: Record<string, string>,
): (text: string) => string {
  const pattern = new RegExp(`[${Object.keys(replacements).join('')}]`, 'g');
  return (text) => text.replace(pattern, (character) => replacements[character]);
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Also removes tatweel. In decomposed text, hamza and madda count as diacritics. */
export function removeArabicDiacritics(text: string): string {
  return text.replace(ARABIC_DIACRITICS_AND_TATWEEL, '');
}

/** Replaces the glyph code points of PDF text with letters. Unlike NFKC, it keeps `m²` and `½`. */
export function expandPresentationForms(text: string): string {
  return text.replace(PRESENTATION_FORMS, (forms) =>
    forms.replace(ISOLATED_DIACRITIC_FORMS, '').normalize('NFKC'),
  );
}

/** Converts Arabic-Indic and Persian digits to ASCII. */
export function convertArabicDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Replaces the look-alike letters of Persian and Urdu keyboards with the Arabic ones. */
export const convertToArabicLetters = createCharacterMapper(ARABIC_LETTERS_BY_VARIANT);
