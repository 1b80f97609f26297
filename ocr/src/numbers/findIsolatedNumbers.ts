import { UNREAD_NUMBER } from '../constants';
import type { LineCandidate } from '../detection/detectLines';
import { getInkDifference } from '../detection/inkContrast';
import {
  alignBox,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
} from '../geometry';
import { hasNumber } from '../prices';
import { joinWords } from '../recognition/joinWords';
import type { LineReading } from '../recognition/readLines';
import { readDefaultWords, type PageContext } from '../recognition/readWords';
import { areOverlapping } from '../recognition/selectLines';
import { countDigits, createNumberWord, getMeanScore, type Word } from '../recognition/words';
import { getWeightedMedian } from '../statistics';
import { readNumbers } from './readNumbers';

const MAX_CLUTTER = 0.2;
const MAX_ASPECT_RATIO = 14;
/** Height of a price relative to its item, whose box includes ascenders and descenders. */
const MIN_RELATIVE_HEIGHT = 0.33;
const MAX_RELATIVE_HEIGHT = 1.6;
const MAX_INK_DIFFERENCE = 0.8;
/** Away from any row of text, only prominent candidates are read. */
const MIN_STANDALONE_PRIORITY = 600;
const MIN_STANDALONE_HEIGHT = 12;
const MAX_STANDALONE_CLUTTER = 0.03;
const MIN_WESTERN_NUMBER_SCORE = 90;
/** Bars and dots resemble these digits. */
const AMBIGUOUS_DIGITS = /[01٠١]/g;
/** A column of prices has at least this many numbers. */
const MIN_COLUMN_NUMBER_COUNT = 2;

function isOnTextRow(
  { box, ink }: LineCandidate,
  lines: readonly LineReading[],
  pageAngle: number,
): boolean {
  return lines.some((line) => {
    const relativeHeight = getHeight(box) / getHeight(line.box);
    return (
      getInkDifference(ink, line.ink) < MAX_INK_DIFFERENCE &&
      relativeHeight >= MIN_RELATIVE_HEIGHT &&
      relativeHeight <= MAX_RELATIVE_HEIGHT &&
      getVerticalOverlap(alignBox(line.box, pageAngle), alignBox(box, pageAngle)) > 0
    );
  });
}

/** True if `reading` is a number even without other numbers above or below it. */
function isEvidentNumber(reading: LineReading, isOnRow: boolean): boolean {
  const text = joinWords(reading.words);
  const hasSeveralDigits = countDigits(text) > 1;
  const hasDistinctDigit = countDigits(text.replace(AMBIGUOUS_DIGITS, '')) > 0;
  return [isOnRow, hasSeveralDigits, hasDistinctDigit].filter(Boolean).length >= 2;
}

/** `eng` is the better reader of Western digits, also on an Arabic page. */
function readShortText(
  context: PageContext,
  candidate: LineCandidate,
  isArabicPage: boolean,
): Word[] {
  const words = readDefaultWords(context, candidate, 'eng');
  const isWesternNumber =
    hasNumber(joinWords(words)) && getMeanScore(words) >= MIN_WESTERN_NUMBER_SCORE;
  return isArabicPage && !isWesternNumber ? readDefaultWords(context, candidate, 'ara') : words;
}

function markAsUnread(reading: LineReading): LineReading {
  const { left, right } = reading.box;
  return { ...reading, words: [createNumberWord(UNREAD_NUMBER, left, right)] };
}

/** Among Arabic-Indic numbers, 1, 0 and 9 are more likely a misread ١, ٥ and ٩. */
function markLookalikesAsUnread(numbers: LineReading[]): LineReading[] {
  const texts = numbers.map(({ words }) => joinWords(words));
  if (
    texts.filter((text) => /[٠-٩]/.test(text)).length <=
    texts.filter((text) => /\d/.test(text)).length
  )
    return numbers;
  return numbers.map((number, index) =>
    /^[019.]+$/.test(texts[index]) ? markAsUnread(number) : number,
  );
}

/**
 * Returns the prices and other numbers among `candidates` that stand apart from `lines`. Anything
 * unreadable in a column of prices is returned as `UNREAD_NUMBER`.
 */
export function findIsolatedNumbers(
  context: PageContext,
  candidates: readonly LineCandidate[],
  lines: readonly LineReading[],
  isArabicPage: boolean,
): LineReading[] {
  const pageAngle = getWeightedMedian(
    lines.map(({ box }) => ({ value: box.angle, weight: getWidth(box) })),
  );
  const isOnRow = (candidate: LineCandidate): boolean => isOnTextRow(candidate, lines, pageAngle);
  const numbers: LineReading[] = [];
  const otherMarks: LineReading[] = [];
  for (const candidate of candidates) {
    const { box, clutter, priority } = candidate;
    if (clutter > MAX_CLUTTER || getWidth(box) > MAX_ASPECT_RATIO * getHeight(box)) continue;
    const isProminent =
      clutter <= MAX_STANDALONE_CLUTTER &&
      priority >= MIN_STANDALONE_PRIORITY &&
      getHeight(box) >= MIN_STANDALONE_HEIGHT;
    if (!isProminent && !isOnRow(candidate)) continue;
    if ([...lines, ...numbers].some((line) => areOverlapping(line.box, box))) continue;
    if (context.budget.checkExpired()) break;
    // Until one number is found, a cluttered mark is more likely texture than a smudged price.
    if (
      numbers.length === 0 &&
      clutter > MAX_STANDALONE_CLUTTER &&
      priority < MIN_STANDALONE_PRIORITY
    )
      continue;
    const words = readShortText(context, candidate, isArabicPage);
    const reading = readNumbers(context, { ...candidate, words }, isArabicPage);
    (hasNumber(joinWords(reading.words)) ? numbers : otherMarks).push(reading);
  }

  const results = numbers.filter((number) => isEvidentNumber(number, isOnRow(number)));
  const prices = numbers.filter(isOnRow);
  const isInPriceColumn = (reading: LineReading): boolean =>
    prices.filter(
      (price) =>
        getVerticalOverlap(alignBox(price.box, pageAngle), alignBox(reading.box, pageAngle)) < 0 &&
        getInkDifference(price.ink, reading.ink) < MAX_INK_DIFFERENCE &&
        getHorizontalOverlap(alignBox(price.box, pageAngle), alignBox(reading.box, pageAngle)) > 0,
    ).length >= MIN_COLUMN_NUMBER_COUNT;
  for (const reading of [...numbers, ...otherMarks.map(markAsUnread)]) {
    const isNew = !results.some(({ box }) => areOverlapping(box, reading.box));
    if (isNew && isOnRow(reading) && isInPriceColumn(reading)) results.push(reading);
  }
  return markLookalikesAsUnread(results);
}
