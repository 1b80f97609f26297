import type { LineCandidate } from '../detection/detectLines';
import { getWidth } from '../geometry';
import { clampValue, sumBy } from '../statistics';
import type { ColorImage } from '../types';
import { cropLine, DEFAULT_CROP, type CropOptions } from './cropLine';
import { shortenKashidas } from './shortenKashidas';
import type { ModelName, TesseractEngine, TesseractWord } from './tesseractEngine';
import type { TimeBudget } from './TimeBudget';
import type { Word } from './words';

/** What every stage needs to read parts of one image. */
export interface PageContext {
  engine: TesseractEngine;
  image: ColorImage;
  budget: TimeBudget;
}

const LETTER_PATTERNS: Record<ModelName, RegExp> = {
  ara: /[\u0621-\u063a\u0641-\u064a]/g,
  eng: /\p{Script=Latin}/gu,
};
/** By word length. Most short letter sequences are in the dictionary, so they prove nothing. */
const DICTIONARY_BONUSES = [0, 0, 0, 8, 16, 24];
/** Fences and window frames decode as runs of alef and lam, some of which are in the dictionary. */
export const MIN_DISTINCT_LETTER_COUNT = 3;
// In pixels of the crop.
const MAX_WORD_OVERLAP = 8;
const MIN_CHARACTER_WIDTH = 3;
const POSITION_UNCERTAINTY = 10;

/**
 * Returns `words` from left to right. Where an underline or touching letters have corrupted their
 * boxes, positions are estimated from the text, and overlap so that the line is merged as a whole.
 */
function sortWords(words: TesseractWord[], cropWidth: number): TesseractWord[] {
  const sortedWords = [...words].sort((a, b) => a.left - b.left);
  const hasValidBoxes = sortedWords.every(
    (word, index) =>
      getWidth(word) >= MIN_CHARACTER_WIDTH * word.text.length &&
      (index === 0 || word.left >= sortedWords[index - 1].right - MAX_WORD_OVERLAP),
  );
  if (hasValidBoxes) return sortedWords;
  const isRightToLeft = words.some(({ text }) => text.match(LETTER_PATTERNS.ara));
  const characterWidth = cropWidth / sumBy(words, ({ text }) => text.length + 1);
  let right = 0;
  return (isRightToLeft ? [...words].reverse() : words).map((word) => {
    const left = right;
    right += (word.text.length + 1) * characterWidth;
    return { ...word, left: left - POSITION_UNCERTAINTY, right: right + POSITION_UNCERTAINTY };
  });
}

function getDictionaryBonus(engine: TesseractEngine, text: string, model: ModelName): number {
  const letters = text.replace(/\p{M}/gu, '').replace(/^\P{L}+|\P{L}+$/gu, '');
  const isKnown =
    /^\p{L}+$/u.test(letters) &&
    new Set(letters).size >= MIN_DISTINCT_LETTER_COUNT &&
    engine.isDictionaryWord(letters, model);
  return isKnown ? DICTIONARY_BONUSES[Math.min(letters.length, DICTIONARY_BONUSES.length - 1)] : 0;
}

/** Runs Tesseract once on `candidate` and returns its words from left to right. */
export function readWords(
  { engine, image }: PageContext,
  candidate: LineCandidate,
  model: ModelName,
  options: Partial<CropOptions> = {},
): Word[] {
  const fullCrop = cropLine(image, candidate, { ...DEFAULT_CROP, ...options });
  const crop = model === 'ara' ? shortenKashidas(fullCrop) : fullCrop;
  const getPosition = (column: number): number =>
    crop.columnPositions[clampValue(Math.round(column), 0, crop.width - 1)];
  return sortWords(engine.recognizeWords(crop, model, 'rawLine'), crop.width).map((word) => ({
    ...word,
    left: getPosition(word.left),
    right: getPosition(word.right),
    model,
    letterCount: word.text.match(LETTER_PATTERNS[model])?.length ?? 0,
    score: word.confidence + getDictionaryBonus(engine, word.text, model),
  }));
}

/** Returns the part of `candidate` between two horizontal positions. */
export function sliceCandidate(
  candidate: LineCandidate,
  left: number,
  right: number,
): LineCandidate {
  return { ...candidate, box: { ...candidate.box, left, right: Math.max(left + 1, right) } };
}
