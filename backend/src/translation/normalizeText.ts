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
const SPACES = /\p{Zs}+/gu;
const LONE_SURROGATE = /\p{Cs}/gu;
// Full-width letters and digits, and the mathematical alphabets that social media use as fonts.
const STYLED_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ\u{1D400}-\u{1D7FF}]+/gu;
const TATWEEL_AS_DASH = /(?<![\p{L}\p{M}])\u0640+(?![\p{L}\p{M}])/gu;
const JOINERS_IN_ARABIC = /(?<=\p{Script=Arabic})\p{Join_Control}+/gu;
// Farsi yeh stands for both ي and ى. In these frequent words it is ى.
const FARSI_YEH_AS_ALEF_MAKSURA = /(?<=(?<!\p{L})و?(?:عل|[إا]ل|حت|مت))\u06CC(?!\p{L})/gu;

const convertNumberSigns = createCharacterMapper({ '٫': '.', '٬': ',', '٪': '%' });
const convertToPersianLetters = createCharacterMapper({ ك: '\u06A9', ي: '\u06CC', ى: '\u06CC' });

/** Removes the differences that a text's origin causes: PDF glyphs, invisible marks, spacing. */
export function normalizeEncoding(text: string): string {
  const visibleText = removeInvisibleCharacters(text.replace(LONE_SURROGATE, ''));
  return expandPresentationForms(visibleText)
    .replace(STYLED_ALPHANUMERICS, (characters) => characters.normalize('NFKC'))
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(SPACES, ' ');
}

/** Writes numbers with ASCII digits and separators, because the models corrupt Arabic-Indic ones. */
export function normalizeNumbers(text: string): string {
  return convertNumberSigns(convertArabicDigits(text)).replace(/(?<=\d)،(?=\d{3}(?!\d))/g, ',');
}

function normalizeLetters(text: string, language: string): string {
  if (getScript(language) !== 'Arabic') return text;
  const unmarkedText = removeArabicDiacritics(text.replace(TATWEEL_AS_DASH, '-'));
  if (language === 'fa' || language === 'ur') return convertToPersianLetters(unmarkedText);
  if (language !== 'ar') return unmarkedText;
  return convertToArabicLetters(
    unmarkedText.replace(JOINERS_IN_ARABIC, '').replace(FARSI_YEH_AS_ALEF_MAKSURA, 'ى'),
  );
}

/** Rewrites the output of `normalizeEncoding` in the spelling that the model of `language` knows. */
export function normalizeSpelling(text: string, language: string): string {
  return transformOutsideAddresses(text, (prose) =>
    normalizeNumbers(normalizeLetters(prose, language)).replace(SPACES, ' '),
  );
}
