import { MIN_LINE_PRIORITY, type LineCandidate } from '../detection/detectLines';
import { getInkDifference } from '../detection/inkContrast';
import { getArea, getHeight, getHeightRatio, getIntersectionArea, getWidth } from '../geometry';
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

const MIN_ASPECT_RATIO = 0.6;
/** A candidate below this priority is weak, unless it is printed like a line that is certain. */
const STRONG_PRIORITY = 1500;
/** Weak candidates are texture once this many of them in a row have held no text. */
const MAX_WEAK_FAILURE_COUNT = 7;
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

// A short word needs less proof if it is printed like a line that is certain.
const MIN_SHORT_WORD_SCORE = 70;
const MAX_SHORT_WORD_CLUTTER = 0.03;
const MAX_STYLE_INK_DIFFERENCE = 0.25;
const MAX_STYLE_HEIGHT_RATIO = 2.2;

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

function isShortArabicWord(word: Word): boolean {
  return isArabicWord(word) && word.letterCount > 1 && word.score >= MIN_SHORT_WORD_SCORE;
}

function matchesPageStyle(
  { box, ink, clutter }: LineCandidate,
  readings: readonly LineReading[],
): boolean {
  return (
    clutter <= MAX_SHORT_WORD_CLUTTER &&
    readings.some(
      (line) =>
        line.words.some(isReliableWord) &&
        getInkDifference(line.ink, ink) <= MAX_STYLE_INK_DIFFERENCE &&
        getHeightRatio(line.box, box) <= MAX_STYLE_HEIGHT_RATIO,
    )
  );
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
    if (priority < MIN_LINE_PRIORITY) break;
    const isInPageStyle = matchesPageStyle(candidate, readings);
    const isWeak = priority < STRONG_PRIORITY && !isInPageStyle;
    if (isWeak && weakFailureCount >= MAX_WEAK_FAILURE_COUNT) continue;
    if (getWidth(box) < MIN_ASPECT_RATIO * getHeight(box)) continue;
    if (isAlreadyRead(candidate, readings)) continue;
    if (context.budget.checkExpired()) break;
    const expectsEnglish = readings.at(-1)?.words.some(isArabicWord) === false;
    const words = trimWords(readCandidate(context, candidate, expectsEnglish));
    if (words.some(isReliableWord)) context.budget.recordProgress();
    if (isPlausibleText(words, clutter) || (isInPageStyle && words.some(isShortArabicWord))) {
      readings.push({ ...candidate, words });
      weakFailureCount = 0;
    } else if (isWeak) {
      weakFailureCount++;
    }
  }
  return readings;
}
