import { sumBy } from '../statistics';
import { CHARACTERS, type ColumnPrediction } from './network';

/** A range of columns; `right` is exclusive. */
interface Span {
  left: number;
  right: number;
}

export interface NumberSpan extends Span {
  /** Arabic-Indic digits and separators in logical order, or null if the reading is uncertain. */
  text: string | null;
}

interface CharacterReading {
  character: string;
  /** Probability of `character` relative to the other characters. */
  confidence: number;
}

/** A number is read only if it has the same characters at both of these probabilities. */
const LENIENT_THRESHOLD = 0.15;
const STRICT_THRESHOLD = 0.8;
const MIN_CHARACTER_CONFIDENCE = 0.8;
/** Below this peak `numberProbability`, a span is taken for letters that resemble digits. */
const MIN_NUMBER_PROBABILITY = 0.9;

const NUMBER_PATTERN = /^[٠-٩]+(?:[.,:/][٠-٩]+)*$/;
/** Fonts draw , ٫ and ٬ alike. Unless a group of three digits follows, the mark is decimal. */
const DECIMAL_COMMA_PATTERN = /,(?![٠-٩]{3}(?![٠-٩]))/g;

function findSpansAbove(values: readonly number[], threshold: number): Span[] {
  const spans: Span[] = [];
  values.forEach((value, index) => {
    if (value <= threshold) return;
    const lastSpan = spans.at(-1);
    if (lastSpan?.right === index) lastSpan.right++;
    else spans.push({ left: index, right: index + 1 });
  });
  return spans;
}

function readCharacter(columns: readonly ColumnPrediction[]): CharacterReading {
  const scores = Array.from(CHARACTERS, (_, index) =>
    sumBy(columns, (column) => column.characterProbabilities[index]),
  );
  const bestScore = Math.max(...scores);
  return {
    character: CHARACTERS[scores.indexOf(bestScore)],
    confidence: bestScore / sumBy(scores, (score) => score),
  };
}

function readCharacters(
  columns: readonly ColumnPrediction[],
  threshold: number,
): CharacterReading[] {
  const centerProbabilities = columns.map((column) =>
    sumBy(column.characterProbabilities, (probability) => probability),
  );
  return findSpansAbove(centerProbabilities, threshold).map(({ left, right }) =>
    readCharacter(columns.slice(left, right)),
  );
}

function joinCharacters(readings: readonly CharacterReading[]): string {
  return readings.map(({ character }) => character).join('');
}

function readNumber(columns: readonly ColumnPrediction[]): string | null {
  const readings = readCharacters(columns, STRICT_THRESHOLD);
  const text = joinCharacters(readings);
  const numberProbabilities = columns.map((column) => column.numberProbability);
  const isConfident =
    findSpansAbove(numberProbabilities, STRICT_THRESHOLD).length === 1 &&
    NUMBER_PATTERN.test(text) &&
    text === joinCharacters(readCharacters(columns, LENIENT_THRESHOLD)) &&
    readings.every(({ confidence }) => confidence >= MIN_CHARACTER_CONFIDENCE);
  return isConfident ? text.replace(DECIMAL_COMMA_PATTERN, '٫') : null;
}

/** Returns the numbers in `columns` from left to right, with column indexes as their bounds. */
export function decodeNumbers(columns: readonly ColumnPrediction[]): NumberSpan[] {
  const numberProbabilities = columns.map((column) => column.numberProbability);
  return findSpansAbove(numberProbabilities, LENIENT_THRESHOLD)
    .filter(
      ({ left, right }) =>
        Math.max(...numberProbabilities.slice(left, right)) > MIN_NUMBER_PROBABILITY,
    )
    .map(({ left, right }) => ({ left, right, text: readNumber(columns.slice(left, right)) }));
}
