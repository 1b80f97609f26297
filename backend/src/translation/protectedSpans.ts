import { isArabicOrEnglish, type LanguagePair } from '@mafhoom/common/languages';
import { UNREAD_NUMBER_PATTERN } from '@mafhoom/common/text/sentencePunctuation';
import { ADDRESS_PATTERN } from './addresses';
import { defineScriptPattern } from './languageScripts';
import { normalizeNumbers } from './normalizeText';

type SpanKind = 'address' | 'emoji' | 'foreignScript' | 'code' | 'number';

/** A part of a sentence that its translation must contain. */
export interface ProtectedSpan {
  kind: SpanKind;
  text: string;
  index: number;
}

// ©, ® and ™ are pictographs too, but belong to the words around them.
const EMOJI = String.raw`(?:[\d#*]\uFE0F?\u20E3|(?![©®™](?!\uFE0F))[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}])`;
const EMOJI_PATTERN = new RegExp(
  String.raw`(?:${EMOJI}[\uFE0E\uFE0F\u200D\u{E0020}-\u{E007F}]*)+`,
  'gu',
);

const GROUPED_IBAN = String.raw`\b[A-Z]{2}\d{2} [A-Z\d]{4}(?: \d{4}){2,6}(?: \d{1,3})?\b`;
// Flight numbers, booking references and IBANs without spaces.
const UPPERCASE_CODE = String.raw`\b(?=[A-Z]{0,33}\d)(?!\d+[A-Z]{0,3}\b)[A-Z\d]{5,34}\b`;
// Room numbers, user names and passwords: A307, Guest2027.
const LETTERS_WITH_NUMBER = String.raw`\b[A-Za-z]{1,20}\d{3}[A-Za-z\d]{0,20}\b`;
// 80 m², 10⁶ and 1½, which the models' own NFKC step would turn into other numbers.
const SUPERSCRIPT_OR_FRACTION = String.raw`(?<![A-Za-z\d])(?:\d[\d.,]{0,15} ?)?[A-Za-z]{0,3}[²³¹⁰⁴-⁹⁻¼-¾⅐-⅞]+`;
const CODE_PATTERN = new RegExp(
  [
    GROUPED_IBAN,
    UPPERCASE_CODE,
    LETTERS_WITH_NUMBER,
    SUPERSCRIPT_OR_FRACTION,
    UNREAD_NUMBER_PATTERN.source,
  ].join('|'),
  'g',
);

const PHONE_NUMBER = String.raw`(?:\+\d|0\d)\d*(?:[ -]\d{2,}){1,6}`;
const SPACE_GROUPED_NUMBER = String.raw`\d{1,3}(?: \d{3}(?!\d))+(?:[.,]\d+)?`;
const PUNCTUATED_NUMBER = String.raw`\d+(?:[.,:/-]\d+)*`;
const NUMBER_PATTERN = new RegExp(
  String.raw`${PHONE_NUMBER}(?![.,:/]?\d)|(?:(?<!\S)[-+−.])?\p{Sc}?(?:${SPACE_GROUPED_NUMBER}|${PUNCTUATED_NUMBER})(?:[%\p{Sc}]|(?:s|st|nd|rd|th)\b)?`,
  'gu',
);
// A correct translation may spell out an integer under 100: "2 nights" is ليلتين.
const SMALL_INTEGER_OR_RANGE = /^[^\d.]*(?:0|[1-9]\d?)(?:-[1-9]\d?)?\D*$/;

const ANY_FORMAT = {
  sourceGroupSeparator: /(?<=\d)(?<!^0)[., ](?=\d{3}(?!\d))/g,
  groupSeparator: String.raw`[.,'\s]`,
  decimalMark: '[.,]',
};
// Dinar prices have three decimals, so 1.500 is neither 1500 nor 1,500.
const DECIMAL_POINT_FORMAT = {
  sourceGroupSeparator: /(?<=\d)(?<!^0)[, ](?=\d{3}(?!\d))/g,
  groupSeparator: String.raw`[,'\s]`,
  decimalMark: String.raw`(?:\.|,(?!\d{3}))`,
};

const getScriptLetterPattern = defineScriptPattern(
  (scriptClass) => String.raw`(?=\p{L})[${scriptClass}]`,
);

// Every model's vocabulary has Latin letters.
const getForeignScriptPattern = defineScriptPattern((scriptClass) => {
  const word = String.raw`(?:[^\P{L}${scriptClass}\p{Script=Latin}\p{Script=Common}][\p{M}\p{Lm}]*)+`;
  return String.raw`${word}(?:[ \u200C،、，]{1,2}${word})*`;
});

/** Returns the spans of `sentence` in text order. They do not overlap. */
export function findProtectedSpans(sentence: string, language: string): ProtectedSpan[] {
  const patternsByPriority: [SpanKind, RegExp][] = [
    ['address', ADDRESS_PATTERN],
    ['emoji', EMOJI_PATTERN],
    ['foreignScript', getForeignScriptPattern(language)],
    ['code', CODE_PATTERN],
    ['number', NUMBER_PATTERN],
  ];
  const spans: ProtectedSpan[] = [];
  let unmatchedText = sentence;
  for (const [kind, pattern] of patternsByPriority) {
    unmatchedText = unmatchedText.replace(pattern, (text: string, index: number) => {
      spans.push({ kind, text, index });
      return '\n'.repeat(text.length);
    });
  }
  return spans
    .filter(({ kind, text }) => kind !== 'number' || !SMALL_INTEGER_OR_RANGE.test(text))
    .sort((a, b) => a.index - b.index);
}

/** Returns the text before, between and after `spans`: one element more than `spans` has. */
export function getTextAroundSpans(sentence: string, spans: ProtectedSpan[]): string[] {
  const startIndexes = [0, ...spans.map(({ index, text }) => index + text.length)];
  return startIndexes.map((startIndex, index) => sentence.slice(startIndex, spans[index]?.index));
}

/** Tells whether `sentence` has a letter in the script of `language` outside its spans. */
export function hasTranslatableText(sentence: string, language: string): boolean {
  const prose = getTextAroundSpans(sentence, findProtectedSpans(sentence, language)).join('');
  return prose.search(getScriptLetterPattern(language)) !== -1;
}

/** Accepts other thousands separators and decimal marks, "9 h 30" for "9:30", and "150-". */
function createNumberPattern(numberText: string, { source, target }: LanguagePair): RegExp {
  const { sourceGroupSeparator, groupSeparator, decimalMark } =
    isArabicOrEnglish(source) && isArabicOrEnglish(target) ? DECIMAL_POINT_FORMAT : ANY_FORMAT;
  const digits = numberText
    .replace(/^[^\d.]+|\D+$/g, '')
    .replace(sourceGroupSeparator, '')
    .replace(/\d+|\D/g, (token) => {
      if (/\d/.test(token)) return token.replace(/\B(?=(?:\d{3}){1,6}$)/g, `${groupSeparator}?`);
      return /[.,]/.test(token) ? decimalMark : '\\D{1,4}';
    });
  const magnitude = String.raw`(?<!\d[.,]?)${digits}(?![.,]?\d)`;
  const isNegative = /^[-−]/.test(numberText);
  return new RegExp(isNegative ? String.raw`[-−–]\D?${magnitude}|${magnitude}-` : magnitude);
}

function createLiteralPattern(text: string): RegExp {
  const source = normalizeNumbers(text).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(String.raw`(?<!\w)${source}(?![./-]?\w)`);
}

/** Returns the `spans` that `translation` lacks. A span that occurs twice must be there twice. */
export function findLostSpans(
  spans: ProtectedSpan[],
  translation: string,
  pair: LanguagePair,
): ProtectedSpan[] {
  let unmatchedText = normalizeNumbers(translation);
  return spans.filter(({ kind, text }) => {
    const pattern =
      kind === 'number' ? createNumberPattern(text, pair) : createLiteralPattern(text);
    const isLost = !pattern.test(unmatchedText);
    unmatchedText = unmatchedText.replace(pattern, '\n');
    return isLost;
  });
}
