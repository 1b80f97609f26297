import { UNREAD_NUMBER } from '../constants';
import type { LineCandidate } from '../detection/detectLines';
import { findArabicIndicNumbers } from '../digits/findArabicIndicNumbers';
import { getHeight, getHorizontalOverlap, padBox } from '../geometry';
import { getColumnPosition } from '../recognition/cropColumns';
import { cropLine, DEFAULT_CROP, type CropOptions } from '../recognition/cropLine';
import { readCandidate } from '../recognition/readCandidate';
import type { LineReading } from '../recognition/readLines';
import { sliceCandidate, type PageContext } from '../recognition/readWords';
import {
  countDigits,
  createNumberWord,
  isReliableWord,
  mergeWords,
  type Word,
} from '../recognition/words';
import { measureSharpness } from './measureSharpness';

// In line heights.
/** The digit ٠ is a dot, which detection can leave outside the line's box. */
const SEARCH_PADDING = 1.5;
const MIN_TEXT_WIDTH = 0.3;
const NUMBER_MARGIN = 0.06;

/** Each number is read from all of these crops. */
const NUMBER_CROPS: Partial<CropOptions>[] = [{ stretch: 1.25 }, { whitePoint: 0.6 }];

/** Blur removes a decimal point or a ٠ before it makes the other digits illegible. */
const MIN_SHARPNESS = 50;
/** Some fonts draw a decimal point like ٠, so that ١٣٠٢٥ may be 13.25. ٢٠٢٥ is a year. */
const AMBIGUOUS_ZERO_PATTERN = /^(?!٢٠٢٥)[١-٩][٠-٩]?٠(?:٢٥|٥٠|٧٥|٩٥|٩٩)$/;

function findNumbersInCrop(
  { image }: PageContext,
  area: LineCandidate,
  options: Partial<CropOptions>,
): Word[] {
  const box = padBox(area.box, SEARCH_PADDING * getHeight(area.box), 0);
  const crop = cropLine(image, { ...area, box }, { ...DEFAULT_CROP, ...options });
  return findArabicIndicNumbers(crop)
    .map(({ left, right, text }) =>
      createNumberWord(
        text ?? UNREAD_NUMBER,
        getColumnPosition(crop, left),
        getColumnPosition(crop, right),
      ),
    )
    .filter((word) => getHorizontalOverlap(word, area.box) > 0);
}

/**
 * A number is unread unless the crops in which it is legible agree. An illegible one that only one
 * crop shows is an icon.
 */
function findNumberWords(context: PageContext, line: LineReading): Word[] {
  return findNumbersInCrop(context, line, {}).flatMap((number) => {
    const area = sliceCandidate(line, number.left, number.right);
    const otherReadings = NUMBER_CROPS.map((options) =>
      findNumbersInCrop(context, area, options)
        .map(({ text }) => text)
        .join(' '),
    );
    if (number.text === UNREAD_NUMBER && otherReadings.every((text) => text === '')) return [];
    const texts = [number.text, ...otherReadings].filter((text) => /^[٠-٩]\S*$/.test(text));
    const isSharp = measureSharpness(cropLine(context.image, area, DEFAULT_CROP)) >= MIN_SHARPNESS;
    const isCertain =
      isSharp && new Set(texts).size === 1 && !AMBIGUOUS_ZERO_PATTERN.test(texts[0]);
    return { ...number, text: isCertain ? texts[0] : UNREAD_NUMBER };
  });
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
