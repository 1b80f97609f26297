import { MIN_LINE_PRIORITY, type LineCandidate } from '../detection/detectLines';
import { getArea, getHeight, getIntersectionArea, getWidth } from '../geometry';
import { readCandidate } from './readCandidate';
import { MIN_DISTINCT_LETTER_COUNT, type PageContext } from './readWords';
import {
  countLetters,
  getMeanScore,
  isArabicWord,
  isReliableWord,
  trimWords,
  type Word,
} from './words';

export interface LineReading extends LineCandidate {
  /** From left to right. */
  words: Word[];
}

const MIN_ASPECT_RATIO = 0.8;
/** Candidates from this priority are always read. */
const STRONG_PRIORITY = 1500;
/** Weaker candidates are texture once this many of them in a row have held no text. */
const MAX_WEAK_FAILURE_COUNT = 10;
/** A candidate is skipped if one reading of this score covers it, or this many of any score. */
const MIN_FINAL_SCORE = 90;
const MAX_READING_COUNT = 2;
const MIN_COVERED_FRACTION = 0.8;

// Without a reliable word, a reading needs a mean score that is higher for a cluttered candidate
// and for a short text.
const MIN_ARABIC_SCORE = 40;
const MIN_ENGLISH_SCORE = 65;
const SCORE_PER_CLUTTER = 170;
const SHORT_TEXT_SCORE = 118;
const SHORT_TEXT_SCORE_PER_LETTER = 6;
const SHORT_TEXT_SCORE_PER_CLUTTER = 40;

/** Tells text from what Tesseract makes of texture. */
export function isPlausibleText(words: readonly Word[], clutter: number): boolean {
  if (words.some(isReliableWord)) return true;
  const distinctLetters = new Set(words.flatMap(({ text }) => text.match(/\p{L}/gu) ?? []));
  const minScore = Math.max(
    (words.some(isArabicWord) ? MIN_ARABIC_SCORE : MIN_ENGLISH_SCORE) + SCORE_PER_CLUTTER * clutter,
    SHORT_TEXT_SCORE -
      SHORT_TEXT_SCORE_PER_LETTER * countLetters(words) +
      SHORT_TEXT_SCORE_PER_CLUTTER * clutter,
  );
  return distinctLetters.size >= MIN_DISTINCT_LETTER_COUNT && getMeanScore(words) >= minScore;
}

function isAlreadyRead({ box }: LineCandidate, readings: readonly LineReading[]): boolean {
  const coveringReadings = readings.filter(
    (reading) => getIntersectionArea(reading.box, box) > MIN_COVERED_FRACTION * getArea(box),
  );
  return (
    coveringReadings.length >= MAX_READING_COUNT ||
    coveringReadings.some(({ words }) => getMeanScore(words) >= MIN_FINAL_SCORE)
  );
}

/** Reads `candidates`, which are sorted by priority, and returns those that hold text. */
export function readLines(
  context: PageContext,
  candidates: readonly LineCandidate[],
): LineReading[] {
  const readings: LineReading[] = [];
  let weakFailureCount = 0;
  for (const candidate of candidates) {
    const { box, priority, clutter } = candidate;
    if (priority < MIN_LINE_PRIORITY || weakFailureCount >= MAX_WEAK_FAILURE_COUNT) break;
    if (getWidth(box) < MIN_ASPECT_RATIO * getHeight(box) || isAlreadyRead(candidate, readings))
      continue;
    if (context.budget.checkExpired()) break;
    const expectsEnglish = readings.at(-1)?.words.some(isArabicWord) === false;
    const words = trimWords(readCandidate(context, candidate, expectsEnglish));
    if (words.some(isReliableWord)) context.budget.recordProgress();
    if (isPlausibleText(words, clutter)) {
      readings.push({ ...candidate, words });
      weakFailureCount = 0;
    } else if (priority < STRONG_PRIORITY) {
      weakFailureCount++;
    }
  }
  return readings;
}
