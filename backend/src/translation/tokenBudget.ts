import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import type { LanguagePair } from '@mafhoom/common/languages';
import { splitAtWords } from '@mafhoom/common/text/splitAtWords';
import { TextTooComplexError } from './errors';
import { defineScriptPattern } from './languageScripts';
import { isolateUntranslatableText } from './preserveSpans';

// Ligatures such as ﷺ expand to several words. Real text does not grow by half.
const MAX_NORMALIZED_LENGTH = MAX_TEXT_LENGTH * 1.5;
// Admits MAX_TEXT_LENGTH characters of Chinese, which has the most tokens per character.
const MAX_REQUEST_TOKENS = 14_000;
// The runtime cuts a sentence after 128 tokens, also inside a word.
const MAX_SENTENCE_TOKENS = 120;
const MIN_PART_LENGTH = 80;
const TOKENS_PER_SENTENCE = 2;
const TOKENS_PER_LETTER = 0.35;
// A longer run of letters is not a word of the vocabulary.
const MAX_WORD_LENGTH = 30;

const SYLLABIC_CHARACTER =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

const getKnownWordPattern = defineScriptPattern(
  (scriptClass) => String.raw`[${scriptClass}\p{Script=Latin}\p{Lm}]+|\p{P}`,
);

function estimateWordTokens(word: string): number {
  const isTokenPerCharacter =
    SYLLABIC_CHARACTER.test(word) ||
    (word.length > MAX_WORD_LENGTH && !/\p{Script=Thai}/u.test(word));
  return isTokenPerCharacter ? word.length : Math.max(1, word.length * TOKENS_PER_LETTER);
}

/** Errs on the high side. A character outside the vocabulary takes one token per UTF-8 byte. */
export function estimateTokenCount(sentence: string, language: string): number {
  const wordPattern = getKnownWordPattern(language);
  const words = sentence.match(wordPattern) ?? [];
  const otherCharacters = sentence.replace(wordPattern, '').replaceAll(' ', '');
  return sum(words.map(estimateWordTokens)) + Buffer.byteLength(otherCharacters);
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Splits a sentence that exceeds the runtime's token limit. The concatenation is unchanged. */
export function splitOverlongSentence(sentence: string, language: string): string[] {
  const tokenCount = estimateTokenCount(sentence, language);
  if (tokenCount <= MAX_SENTENCE_TOKENS || sentence.length <= MIN_PART_LENGTH) return [sentence];
  const maxLength = Math.floor((sentence.length * MAX_SENTENCE_TOKENS) / tokenCount);
  // Tokens are unevenly distributed, so a part can still be too long.
  return splitAtWords(sentence, Math.max(maxLength, MIN_PART_LENGTH)).flatMap((part) =>
    splitOverlongSentence(part, language),
  );
}

export function assertNormalizedLength(normalizedText: string): void {
  if (normalizedText.length > MAX_NORMALIZED_LENGTH) throw new TextTooComplexError();
}

/** Counts only the text that reaches the model of `pair`. */
export function assertTokenBudget(sentences: string[], pair: LanguagePair): void {
  const tokenCounts = sentences
    .flatMap((sentence) => isolateUntranslatableText(sentence, pair))
    .filter(({ isTranslatable }) => isTranslatable)
    .map(({ text }) => estimateTokenCount(text, pair.source) + TOKENS_PER_SENTENCE);
  if (sum(tokenCounts) > MAX_REQUEST_TOKENS) throw new TextTooComplexError();
}
