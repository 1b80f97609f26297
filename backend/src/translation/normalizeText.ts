import {
  convertArabicDigits,
  convertToArabicLetters,
  createCharacterMapper,
  expandPresentationForms,
  removeArabicDiacritics,
  removeInvisibleCharacters,
} from '@mafhoom/common/text/characters';
import { transformOutsideAddresses } from './addresses';
import { getScript } from './languageScripts';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SOFT_HYPHEN_AT_LINE_END = /\u00AD\r?\n/g;
const SPACE_CHARACTER = /\p{Zs}/gu;
// Excludes indentation, which is layout.
const REPEATED_SPACES = /(?<=\S) {2,}/g;
const LONE_SURROGATE = /\p{Cs}/gu;
// Full-width letters and digits, and the mathematical alphabets that social media use as fonts.
const STYLED_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ\u{1D400}-\u{1D7FF}]+/gu;
const TATWEEL_AS_DASH = /(?<![\p{L}\p{M}])\u0640+(?![\p{L}\p{M}])/gu;
const JOINERS_IN_ARABIC = /(?<=\p{Script=Arabic})\p{Join_Control}+/gu;
// Farsi yeh stands for both ي and ى. In these frequent words it is ى.
const FARSI_YEH_AS_ALEF_MAKSURA = /(?<=(?<!\p{L})و?(?:عل|[إا]ل|حت|مت))\u06CC(?!\p{L})/gu;
// Arabic typists often put the space before the punctuation, or omit it. "د.أحمد" is not affected.
const SPACE_BEFORE_PUNCTUATION = /(?<=\p{L}) (?=[.!?،؛؟](?!\d))/gu;
const PUNCTUATION_WITHOUT_SPACE = /(?<=[ء-ي]{2})[.!?,،؛]+(?=[ء-ي]{2})/g;
const REPEATED_PUNCTUATION = /([?؟،])\1+/g;
// "شكرااا", "مبروووك"
const ELONGATED_VOWEL = /([اوي])\1{2,}/g;
// "I came home.Are you late?", but not the user name "Ahmed.Ali".
const SENTENCE_END_WITHOUT_SPACE = /(?<= \p{Ll}{2,20})[.!?](?=\p{Lu}\p{Ll}{0,20} )/gu;
// The abbreviation for a Hijri year is spelled with a tatweel.
const HIJRI_ERA_LETTER = /(?<=\p{Nd} ?)ه(?!\p{L})/gu;

const convertNumberSigns = createCharacterMapper({ '٫': '.', '٬': ',', '٪': '%' });
const convertToPersianLetters = createCharacterMapper({ ك: '\u06A9', ي: '\u06CC', ى: '\u06CC' });

/** Removes the differences that a text's origin causes: PDF glyphs, invisible marks, spacing. */
export function normalizeEncoding(text: string): string {
  const visibleText = removeInvisibleCharacters(
    text.replace(LONE_SURROGATE, '').replace(SOFT_HYPHEN_AT_LINE_END, ''),
  );
  return expandPresentationForms(visibleText)
    .replace(STYLED_ALPHANUMERICS, (characters) => characters.normalize('NFKC'))
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_CHARACTER, ' ')
    .replace(REPEATED_SPACES, ' ');
}

/** Writes numbers with ASCII digits and separators, because the models corrupt Arabic-Indic ones. */
export function normalizeNumbers(text: string): string {
  return convertNumberSigns(convertArabicDigits(text)).replace(/(?<=\d)،(?=\d)/g, ',');
}

/** Replaces the kaf, yeh and heh of a neighbouring language's keyboard with those of `language`. */
export function convertKeyboardLetters(text: string, language: string): string {
  if (language === 'fa' || language === 'ur') return convertToPersianLetters(text);
  if (language !== 'ar') return text;
  return convertToArabicLetters(text.replace(FARSI_YEH_AS_ALEF_MAKSURA, 'ى'));
}

function normalizeArabicScript(text: string, language: string): string {
  if (getScript(language) !== 'Arabic') return text;
  const unmarkedText = removeArabicDiacritics(text.replace(TATWEEL_AS_DASH, '-'));
  const convertedText = convertKeyboardLetters(unmarkedText, language);
  if (language !== 'ar') return convertedText;
  return convertedText
    .replace(JOINERS_IN_ARABIC, '')
    .replace(ELONGATED_VOWEL, '$1')
    .replace(SPACE_BEFORE_PUNCTUATION, '')
    .replace(PUNCTUATION_WITHOUT_SPACE, '$& ')
    .replace(HIJRI_ERA_LETTER, 'هـ');
}

/** Rewrites the output of `normalizeEncoding` in the spelling that the model of `language` knows. */
export function normalizeSpelling(text: string, language: string): string {
  return transformOutsideAddresses(text, (prose) =>
    normalizeNumbers(normalizeArabicScript(prose, language))
      .replace(REPEATED_PUNCTUATION, '$1')
      .replace(SENTENCE_END_WITHOUT_SPACE, '$& ')
      .replace(REPEATED_SPACES, ' '),
  );
}
