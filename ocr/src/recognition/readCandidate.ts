import type { LineCandidate } from '../detection/detectLines';
import { getHeight } from '../geometry';
import type { CropOptions } from './cropLine';
import { readDefaultWords, readWords, sliceCandidate, type PageContext } from './readWords';
import {
  countLetters,
  getMeanScore,
  getTotalScore,
  isReliableWord,
  mergeWords,
  type Word,
} from './words';

/** Crops for leaning, condensed and heavy type, tried in turn while a word is doubtful. */
const RETRY_CROPS: Partial<CropOptions>[] = [
  { correctsSlant: true, textHeight: 42 },
  { stretch: 1.35 },
  { whitePoint: 0.5, stretch: 1.15 },
];
const MIN_RETRY_LETTER_COUNT = 3;
/** A reading is retried only if its mean score exceeds the candidate's clutter times this. */
const RETRY_SCORE_PER_CLUTTER = 200;
const MIN_WORD_LENGTH = 5;
const MIN_SHORT_WORD_SCORE = 60;
const MIN_CERTAIN_SCORE = 85;
/** `ara` reads English as a mix of letters, digits and punctuation, or with very low confidence. */
const MIXED_CHARACTERS_PATTERN = /[^\p{L}\p{M}].|.\p{Nd}/u;
const MIN_ARABIC_SCORE = 40;
const MAX_ENGLISH_CLUTTER = 0.25;
const MIN_ENGLISH_LINE_SCORE = 70;
const MIN_CERTAIN_ENGLISH_SCORE = 90;
/** An English word inside an Arabic line needs the dictionary bonus or near-full confidence. */
const MIN_EMBEDDED_ENGLISH_SCORE = 90;
const MIN_EMBEDDED_ENGLISH_LENGTH = 3;

/** Returns the parts of `candidate` that hold the selected words and their neighbors as context. */
function sliceAroundWords(
  candidate: LineCandidate,
  words: readonly Word[],
  isSelected: (word: Word) => boolean,
): LineCandidate[] {
  const inclusions = words.map((_, index) =>
    words.slice(Math.max(0, index - 1), index + 2).some(isSelected),
  );
  const gapCenters = words.slice(1).map((word, index) => (words[index].right + word.left) / 2);
  const boundaries = [candidate.box.left, ...gapCenters, candidate.box.right];
  return inclusions.flatMap((isIncluded, index) => {
    if (!isIncluded || inclusions[index - 1]) return [];
    const endIndex = [...inclusions, false].indexOf(false, index);
    return sliceCandidate(candidate, boundaries[index], boundaries[endIndex]);
  });
}

function retryDoubtfulWords(
  context: PageContext,
  candidate: LineCandidate,
  firstWords: Word[],
): Word[] {
  const confirmedTexts = new Set<string>();
  const isDoubtful = ({ letterCount, score, text }: Word): boolean =>
    letterCount > 1 && score < MIN_CERTAIN_SCORE && !confirmedTexts.has(text);
  let words = firstWords;
  for (const options of RETRY_CROPS) {
    const isPromising =
      countLetters(words) >= MIN_RETRY_LETTER_COUNT &&
      getMeanScore(words) >= RETRY_SCORE_PER_CLUTTER * candidate.clutter;
    if (!isPromising) break;
    const alternatives = sliceAroundWords(candidate, words, isDoubtful).flatMap((slice) =>
      readWords(context, slice, 'ara', options),
    );
    for (const { text } of alternatives) {
      if (words.some((word) => word.text === text)) confirmedTexts.add(text);
    }
    words = mergeWords(words, alternatives, getHeight(candidate.box));
    // Texture stays a few scattered letters in every crop.
    if (
      words.every(
        ({ letterCount, score }) => letterCount < MIN_WORD_LENGTH && score < MIN_SHORT_WORD_SCORE,
      )
    )
      break;
  }
  return words;
}

function mayBeEnglish({ score, text }: Word): boolean {
  return score < (MIXED_CHARACTERS_PATTERN.test(text) ? MIN_CERTAIN_SCORE : MIN_ARABIC_SCORE);
}

function readEnglishWords(
  context: PageContext,
  candidate: LineCandidate,
  arabicWords: readonly Word[],
): Word[] {
  if (candidate.clutter > MAX_ENGLISH_CLUTTER) return [];
  if (!arabicWords.some(isReliableWord) && getMeanScore(arabicWords) < MIN_CERTAIN_SCORE) {
    return readDefaultWords(context, candidate, 'eng');
  }
  return sliceAroundWords(candidate, arabicWords, mayBeEnglish).flatMap((slice) =>
    readDefaultWords(context, slice, 'eng'),
  );
}

/**
 * Returns the best reading of `candidate` from left to right, in Arabic, English or both.
 * `expectsEnglish` only changes which model runs first.
 */
export function readCandidate(
  context: PageContext,
  candidate: LineCandidate,
  expectsEnglish = false,
): Word[] {
  if (expectsEnglish) {
    const words = readDefaultWords(context, candidate, 'eng');
    if (words.some(isReliableWord) && words.every(({ score }) => score >= MIN_CERTAIN_SCORE))
      return words;
  }
  const firstWords = readDefaultWords(context, candidate, 'ara');
  const englishWords = readEnglishWords(context, candidate, firstWords);
  const isEnglishLine = (arabicWords: Word[], minScore: number): boolean =>
    !firstWords.some(isReliableWord) &&
    getMeanScore(englishWords) >= minScore &&
    getTotalScore(englishWords) > getTotalScore(arabicWords);
  if (isEnglishLine(firstWords, MIN_CERTAIN_ENGLISH_SCORE)) return englishWords;

  const words = retryDoubtfulWords(context, candidate, firstWords);
  if (isEnglishLine(words, MIN_ENGLISH_LINE_SCORE)) return englishWords;
  const embeddedWords = englishWords.filter(
    ({ letterCount, score }) =>
      letterCount >= MIN_EMBEDDED_ENGLISH_LENGTH && score >= MIN_EMBEDDED_ENGLISH_SCORE,
  );
  return mergeWords(words, embeddedWords, getHeight(candidate.box));
}
