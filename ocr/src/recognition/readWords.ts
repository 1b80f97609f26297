import type { LineCandidate } from '../detection/detectLines';
import type { ColorImage } from '../types';
import { getColumnPosition, shortenKashidas, trimBlankColumns } from './cropColumns';
import { cropLine, DEFAULT_CROP, type CropOptions } from './cropLine';
import { positionWords } from './positionWords';
import type { ModelName, TesseractEngine } from './tesseractEngine';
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

const defaultReadings: Record<ModelName, WeakMap<LineCandidate, Word[]>> = {
  ara: new WeakMap(),
  eng: new WeakMap(),
};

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
  options: Partial<CropOptions>,
): Word[] {
  const fullCrop = trimBlankColumns(cropLine(image, candidate, { ...DEFAULT_CROP, ...options }));
  if (!fullCrop) return [];
  const crop = model === 'ara' ? shortenKashidas(fullCrop) : fullCrop;
  return positionWords(engine.recognizeWords(crop, model, 'rawLine'), crop).map((word) => ({
    ...word,
    left: getColumnPosition(crop, word.left),
    right: getColumnPosition(crop, word.right),
    model,
    letterCount: word.text.match(LETTER_PATTERNS[model])?.length ?? 0,
    score: word.confidence + getDictionaryBonus(engine, word.text, model),
  }));
}

/** Like `readWords` with the default crop, but cached, because several stages start from it. */
export function readDefaultWords(
  context: PageContext,
  candidate: LineCandidate,
  model: ModelName,
): Word[] {
  const words = defaultReadings[model].get(candidate) ?? readWords(context, candidate, model, {});
  defaultReadings[model].set(candidate, words);
  return words;
}

/** Returns the part of `candidate` between two horizontal positions. */
export function sliceCandidate(
  candidate: LineCandidate,
  left: number,
  right: number,
): LineCandidate {
  return { ...candidate, box: { ...candidate.box, left, right: Math.max(left + 1, right) } };
}
