import { UNREAD_NUMBER } from '../constants';
import { findArabicIndicNumbers } from '../digits/findArabicIndicNumbers';
import { getHeight, getHorizontalOverlap, padBox } from '../geometry';
import { cropLine, DEFAULT_CROP } from '../recognition/cropLine';
import { readCandidate } from '../recognition/readCandidate';
import type { LineReading } from '../recognition/readLines';
import { sliceCandidate, type PageContext } from '../recognition/readWords';
import { countDigits, isReliableWord, mergeWords, type Word } from '../recognition/words';

// In line heights.
/** The digit ٠ is a dot, which detection can leave outside the line's box. */
const SEARCH_PADDING = 1.5;
const MIN_TEXT_WIDTH = 0.3;
const NUMBER_MARGIN = 0.06;

function findNumberWords({ image }: PageContext, line: LineReading): Word[] {
  const box = padBox(line.box, SEARCH_PADDING * getHeight(line.box), 0);
  const crop = cropLine(image, { ...line, box }, DEFAULT_CROP);
  return findArabicIndicNumbers(crop)
    .map(({ left, right, text }): Word => ({
      text: text ?? UNREAD_NUMBER,
      left: crop.columnPositions[Math.min(left, crop.width - 1)],
      right: crop.columnPositions[Math.min(right, crop.width - 1)],
      model: 'ara',
      letterCount: 0,
      confidence: 100,
      score: 100,
    }))
    .filter((word) => getHorizontalOverlap(word, line.box) > 0);
}

/** Reads the text between `left` and `right` again, because unknown digits corrupt their neighbors. */
function readTextBetween(
  context: PageContext,
  line: LineReading,
  left: number,
  right: number,
): Word[] {
  const height = getHeight(line.box);
  if (right - left < MIN_TEXT_WIDTH * height) return [];
  const previousWords = line.words.filter(
    (word) =>
      word.left >= left &&
      word.right <= right &&
      word.letterCount > 1 &&
      countDigits(word.text) === 0,
  );
  return mergeWords(
    readCandidate(context, sliceCandidate(line, left, right)),
    previousWords,
    height,
  );
}

/**
 * Returns the Arabic-Indic numbers of `line` and its other words, both from left to right. Letters
 * that only resemble digits, such as ا and ه, stay in their word.
 */
export function separateArabicIndicNumbers(
  context: PageContext,
  line: LineReading,
): { numbers: Word[]; words: Word[] } {
  const margin = NUMBER_MARGIN * getHeight(line.box);
  const readOtherWords = (numbers: Word[]): Word[] => {
    if (numbers.length === 0) return line.words;
    const lefts = [line.box.left - margin, ...numbers.map(({ right }) => right + margin)];
    const rights = [...numbers.map(({ left }) => left - margin), line.box.right + margin];
    return lefts.flatMap((left, index) => readTextBetween(context, line, left, rights[index]));
  };
  const foundNumbers = findNumberWords(context, line);
  const words = readOtherWords(foundNumbers);
  const lostWords = line.words.filter(
    (word) =>
      isReliableWord(word) &&
      countDigits(word.text) === 0 &&
      !words.some(
        (other) => getHorizontalOverlap(word, other) > 0 && other.letterCount >= word.letterCount,
      ),
  );
  const numbers = foundNumbers.filter(
    (number) => !lostWords.some((word) => getHorizontalOverlap(word, number) > margin),
  );
  return {
    numbers,
    words: numbers.length === foundNumbers.length ? words : readOtherWords(numbers),
  };
}
