import { UNREAD_NUMBER } from '../constants';
import { getWidth } from '../geometry';
import { sumBy } from '../statistics';
import type { ModelName, TesseractWord } from './tesseractEngine';

/** `left` and `right` are in the coordinate system of the line's box. */
export interface Word extends TesseractWord {
  model: ModelName;
  letterCount: number;
  /** `confidence` plus a bonus for a dictionary word, so it can exceed 100. */
  score: number;
}

/** Texture does not produce a dictionary word of this length and score. */
const MIN_RELIABLE_SCORE = 103;
const MIN_RELIABLE_LETTER_COUNT = 4;
/** A word below this score is more likely noise than text. `eng` is the more confident on noise. */
const NEUTRAL_SCORES: Record<ModelName, number> = { ara: 40, eng: 55 };
const PUNCTUATION_WEIGHT = 0.3;
/** Words may overlap by this fraction of the line's height and still be neighbors. */
const OVERLAP_TOLERANCE = 0.2;
/** Lowest score of a word at either end of a line, by its number of letters. */
const MIN_END_SCORES = [Infinity, 90, 62, 30];
/** Lowest score of a single digit or punctuation mark at either end of a line. */
const MIN_END_MARK_SCORE = 60;

export function createNumberWord(text: string, left: number, right: number): Word {
  return { text, left, right, model: 'ara', letterCount: 0, confidence: 100, score: 100 };
}

export function countDigits(text: string): number {
  return text.match(/\p{Nd}/gu)?.length ?? 0;
}

export function countLetters(words: readonly Word[]): number {
  return sumBy(words, (word) => word.letterCount);
}

export function isReliableWord({ score, letterCount }: Word): boolean {
  return letterCount >= MIN_RELIABLE_LETTER_COUNT && score >= MIN_RELIABLE_SCORE;
}

export function isArabicWord({ model, letterCount }: Word): boolean {
  return model === 'ara' && letterCount > 0;
}

function getWeight(word: Word): number {
  return word.letterCount || countDigits(word.text) || PUNCTUATION_WEIGHT;
}

/** Returns the score per character, or 0 if there are no words. */
export function getMeanScore(words: readonly Word[]): number {
  return words.length === 0
    ? 0
    : sumBy(words, (word) => word.score * getWeight(word)) / sumBy(words, getWeight);
}

/** Compares readings of the same pixels: confident characters add to it, doubtful ones subtract. */
export function getTotalScore(words: readonly Word[]): number {
  return sumBy(words, (word) => (word.score - NEUTRAL_SCORES[word.model]) * getWeight(word));
}

/**
 * Combines two readings of one line, both from left to right. Between the word gaps that they
 * share, it keeps the reading with the higher total score.
 */
export function mergeWords(
  words: readonly Word[],
  alternatives: readonly Word[],
  lineHeight: number,
): Word[] {
  const clusters: Set<Word>[] = [];
  let clusterRight = -Infinity;
  for (const word of [...words, ...alternatives].sort((a, b) => a.left - b.left)) {
    const tolerance = Math.min(OVERLAP_TOLERANCE * lineHeight, getWidth(word) / 2);
    if (word.left >= clusterRight - tolerance) clusters.push(new Set());
    clusters[clusters.length - 1].add(word);
    clusterRight = Math.max(clusterRight, word.right);
  }
  return clusters.flatMap((cluster) => {
    const current = words.filter((word) => cluster.has(word));
    const alternative = alternatives.filter((word) => cluster.has(word));
    return alternative.length > 0 && getTotalScore(alternative) > getTotalScore(current)
      ? alternative
      : current;
  });
}

function canEndLine({ text, letterCount, score }: Word): boolean {
  const digitCount = countDigits(text);
  const isNumber = digitCount > 1 && 2 * digitCount >= text.length;
  const isMark = /^[-.:؟]$/.test(text) || (digitCount === 1 && text.length <= 2);
  if (isNumber || text.includes(UNREAD_NUMBER) || (isMark && score >= MIN_END_MARK_SCORE))
    return true;
  return score >= MIN_END_SCORES[Math.min(letterCount, MIN_END_SCORES.length - 1)];
}

/** Removes what Tesseract makes of icons, arrows and borders at the ends of a line. */
export function trimWords(words: readonly Word[]): Word[] {
  const validEnds = words.map(canEndLine);
  return words.slice(Math.max(0, validEnds.indexOf(true)), validEnds.lastIndexOf(true) + 1);
}
