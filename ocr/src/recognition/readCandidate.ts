import type { LineCandidate } from '../detection/detectLines';
import { getHeight } from '../geometry';
import type { CropOptions } from './cropLine';
import { readWords, sliceCandidate, type PageContext } from './readWords';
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
/** Longer words need the dictionary bonus to be beyond doubt. */
const MAX_SHORT_WORD_LENGTH = 3;
const MIN_CERTAIN_SHORT_WORD_SCORE = 80;
const MIN_CERTAIN_WORD_SCORE = 95;
/** English is tried on the words that `ara` reads below this score. */
const MIN_ARABIC_SCORE = 80;
const MIN_ENGLISH_LINE_SCORE = 70;
const MIN_CERTAIN_ENGLISH_SCORE = 90;
/** An English word inside an Arabic line needs the dictionary bonus or near-full confidence. */
const MIN_EMBEDDED_ENGLISH_SCORE = 90;
const MIN_EMBEDDED_ENGLISH_LENGTH = 3;

function isDoubtful({ letterCount, score }: Word): boolean {
  const minScore =
    letterCount > MAX_SHORT_WORD_LENGTH ? MIN_CERTAIN_WORD_SCORE : MIN_CERTAIN_SHORT_WORD_SCORE;
  return letterCount > 1 && score < minScore;
}

/** Returns the part of `candidate` with the selected words and one word of context on each side. */
function sliceAroundWords(
  candidate: LineCandidate,
  words: readonly Word[],
  isSelected: (word: Word) => boolean,
): LineCandidate {
  const selection = words.map(isSelected);
  const startIndex = selection.indexOf(true) - 1;
  const endIndex = selection.lastIndexOf(true) + 2;
  const getGapCenter = (index: number): number => (words[index - 1].right + words[index].left) / 2;
  return sliceCandidate(
    candidate,
    startIndex > 0 ? getGapCenter(startIndex) : candidate.box.left,
    endIndex < words.length ? getGapCenter(endIndex) : candidate.box.right,
  );
}

function retryDoubtfulWords(
  context: PageContext,
  candidate: LineCandidate,
  firstWords: Word[],
): Word[] {
  let words = firstWords;
  for (const options of RETRY_CROPS) {
    const isPromising =
      countLetters(words) >= MIN_RETRY_LETTER_COUNT &&
      getMeanScore(words) >= RETRY_SCORE_PER_CLUTTER * candidate.clutter;
    if (!isPromising || !words.some(isDoubtful)) break;
    const alternatives = readWords(
      context,
      sliceAroundWords(candidate, words, isDoubtful),
      'ara',
      options,
    );
    words = mergeWords(words, alternatives, getHeight(candidate.box));
  }
  return words;
}

function readEnglishWords(
  context: PageContext,
  candidate: LineCandidate,
  arabicWords: readonly Word[],
): Word[] {
  const mayBeEnglish = ({ score, text }: Word): boolean =>
    score < MIN_ARABIC_SCORE && text.length > 1;
  if (!arabicWords.some(isReliableWord)) return readWords(context, candidate, 'eng');
  if (!arabicWords.some(mayBeEnglish)) return [];
  return readWords(context, sliceAroundWords(candidate, arabicWords, mayBeEnglish), 'eng');
}

/** Returns the best reading of `candidate` from left to right, in Arabic, English or both. */
export function readCandidate(context: PageContext, candidate: LineCandidate): Word[] {
  const firstWords = readWords(context, candidate, 'ara');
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
