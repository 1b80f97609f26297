import { UNREAD_NUMBER } from '../constants';
import type { LineCandidate } from '../detection/detectLines';
import { getHeight } from '../geometry';
import type { CropOptions } from '../recognition/cropLine';
import { readWords, sliceCandidate, type PageContext } from '../recognition/readWords';
import type { Word } from '../recognition/words';

const NUMBER_PATTERN = /\p{Nd}(?:\P{L}*\p{Nd})?/gu;
/** `ara` lacks these symbols. */
const SYMBOL_PATTERN = /[%$€£]/;
/** Confidence at which one reading by `eng` suffices. */
const MIN_SINGLE_CONFIDENCE = 90;
/** Confidence that the better of two equal readings needs. */
const MIN_CONFIRMED_CONFIDENCE = 80;
const VERIFICATION_CROPS: Partial<CropOptions>[] = [
  { textHeight: 32 },
  { textHeight: 24, stretch: 1.1 },
];
/** In line heights. */
const PADDING = 0.1;

function extractNumbers(text: string): string {
  return (text.match(NUMBER_PATTERN) ?? []).join(' ');
}

/**
 * Replaces the digits of `word` with `UNREAD_NUMBER` unless they are certain. `ara` reads ٢ to ٩ as
 * Western digits with high confidence, so its digits always need confirmation by `eng`.
 */
export function verifyWesternNumber(context: PageContext, line: LineCandidate, word: Word): Word {
  if (word.model === 'eng' && word.confidence >= MIN_SINGLE_CONFIDENCE) return word;
  const padding = PADDING * getHeight(line.box);
  const area = sliceCandidate(line, word.left - padding, word.right + padding);
  const confidentTexts: string[] = [];
  for (const options of VERIFICATION_CROPS) {
    const words = readWords(context, area, 'eng', options);
    const text = words.map((other) => other.text).join('');
    const confidence = Math.min(...words.map((other) => other.confidence));
    const isConfirmed = extractNumbers(text) === extractNumbers(word.text);
    if (
      isConfirmed &&
      !SYMBOL_PATTERN.test(text) &&
      Math.max(confidence, word.confidence) >= MIN_CONFIRMED_CONFIDENCE
    )
      return word;
    if (confidence < MIN_CONFIRMED_CONFIDENCE || extractNumbers(text) === '') continue;
    if (isConfirmed || (confidentTexts.includes(text) && confidence >= MIN_SINGLE_CONFIDENCE))
      return { ...word, text };
    confidentTexts.push(text);
  }
  return { ...word, text: word.text.replace(NUMBER_PATTERN, UNREAD_NUMBER) };
}
