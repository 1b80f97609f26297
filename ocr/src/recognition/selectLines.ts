import { MIN_GUTTER_WIDTH } from '../detection/splitAtGutters';
import {
  alignBox,
  getArea,
  getCenter,
  getHeight,
  getHeightRatio,
  getHorizontalOverlap,
  getIntersectionArea,
  getVerticalOverlap,
  type RotatedBox,
} from '../geometry';
import type { LineReading } from './readLines';
import { countLetters, getMeanScore, getTotalScore, isReliableWord, mergeWords } from './words';

/** An image has text only if one of its readings meets one of these. */
const TEXT_CRITERIA = [
  { minLetterCount: 3, minScore: 98 },
  { minLetterCount: 6, minScore: 90 },
  { minLetterCount: 10, minScore: 72 },
];
/** Fraction of the smaller area. */
const MAX_OVERLAP = 0.5;
const MAX_HEIGHT_RATIO = 1.8;
// Fractions of the smaller height.
const MIN_ROW_OVERLAP = 0.7;
const MIN_ROW_OFFSET = 0.4;

function provesText({ words }: LineReading): boolean {
  return TEXT_CRITERIA.some(
    ({ minLetterCount, minScore }) =>
      countLetters(words) >= minLetterCount && getMeanScore(words) >= minScore,
  );
}

function isSameLine(first: RotatedBox, second: RotatedBox): boolean {
  const aligned = alignBox(second, first.angle);
  const minHeight = Math.min(getHeight(first), getHeight(second));
  return (
    getVerticalOverlap(first, aligned) > MIN_ROW_OVERLAP * minHeight &&
    -getHorizontalOverlap(first, aligned) < MIN_GUTTER_WIDTH * minHeight &&
    getHeightRatio(first, second) < MAX_HEIGHT_RATIO
  );
}

export function areOverlapping(first: RotatedBox, second: RotatedBox): boolean {
  return (
    getIntersectionArea(first, second) > MAX_OVERLAP * Math.min(getArea(first), getArea(second))
  );
}

/** The boxes of curved or tightly set lines overlap, but their reliable words differ. */
function isDisplacedBy(reading: LineReading, line: LineReading): boolean {
  if (!areOverlapping(line.box, reading.box)) return false;
  const offset = getCenter(alignBox(reading.box, line.box.angle)).y - getCenter(line.box).y;
  const reliableWords = reading.words.filter(isReliableWord);
  return (
    Math.abs(offset) < MIN_ROW_OFFSET * Math.min(getHeight(line.box), getHeight(reading.box)) ||
    reliableWords.length === 0 ||
    reliableWords.some(({ text }) => line.words.some((word) => word.text.includes(text)))
  );
}

function mergeReadings(line: LineReading, other: LineReading): LineReading {
  const offset = alignBox(other.box, line.box.angle).left - other.box.left;
  const alternatives = other.words.map((word) => ({
    ...word,
    left: word.left + offset,
    right: word.right + offset,
  }));
  const words = mergeWords(line.words, alternatives, getHeight(line.box));
  const left = Math.min(line.box.left, words[0].left);
  const right = Math.max(line.box.right, words[words.length - 1].right);
  return { ...line, words, box: { ...line.box, left, right } };
}

/** Reduces overlapping `readings` to one per printed line. Returns none for an image without text. */
export function selectLines(readings: readonly LineReading[]): LineReading[] {
  if (!readings.some(provesText)) return [];
  let lines: LineReading[] = [];
  for (const reading of [...readings].sort(
    (a, b) => getTotalScore(b.words) - getTotalScore(a.words),
  )) {
    const parts = lines.filter(({ box }) => isSameLine(box, reading.box));
    const otherLines = lines.filter((line) => !parts.includes(line));
    if (otherLines.some((line) => isDisplacedBy(reading, line))) continue;
    lines = [...otherLines, [...parts, reading].reduce(mergeReadings)];
  }
  return lines;
}
