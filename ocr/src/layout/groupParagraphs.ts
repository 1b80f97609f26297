import { splitSentences } from '@mafhoom/common/text/splitSentences';

import { getCenter, getHeightRatio, getWidth } from '../geometry';
import { isPrice } from '../prices';
import { getQuantile } from '../statistics';
import type { Region } from './groupRegions';
import type { Row } from './groupRows';

/** Median words per line from which a region is prose, without and with sentence punctuation. */
const MIN_PROSE_WORD_COUNT = 5;
const MIN_PUNCTUATED_PROSE_WORD_COUNT = 3;
/** A line is full if it reaches this fraction of the column's width with the next word added. */
const MIN_FULL_LINE_WIDTH = 0.85;
/** A line pitch above this multiple of the region's usual pitch separates paragraphs. */
const MAX_RELATIVE_PITCH = 1.4;
/** A sentence continues into the next column only from a column of at least this many rows. */
const MIN_COLUMN_ROW_COUNT = 3;
const MAX_COLUMN_HEIGHT_RATIO = 1.5;

/** Chinese and Japanese have no spaces, and about two characters per word. */
const WORD_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]{1,2}|\S+/gu;
const SENTENCE_END_PATTERN = /[.!?؟。！？।]$/;
const LIST_MARKER_PATTERN = /^(?:[-–•*·●▪]|(?:\p{Nd}{1,2}|\[\?\]) ?[-.)](?!\p{Nd}))/u;

function splitWords(row: Row): string[] {
  return row.line.text.match(WORD_PATTERN) ?? [];
}

function hasPrice(row: Row): boolean {
  const words = splitWords(row);
  return row.prices.length > 0 || [1, 2].some((count) => isPrice(words.slice(-count).join(' ')));
}

function isProse({ rows }: Region): boolean {
  if (rows.filter(hasPrice).length > rows.length / 2) return false;
  const text = rows.map(({ line }) => line.text).join(' ');
  const isPunctuated = SENTENCE_END_PATTERN.test(text) || splitSentences(text).length > 1;
  const wordCount = getQuantile(
    rows.map((row) => splitWords(row).length),
    0.5,
  );
  return wordCount >= (isPunctuated ? MIN_PUNCTUATED_PROSE_WORD_COUNT : MIN_PROSE_WORD_COUNT);
}

/** True if the line break after `row` exists only because the next word did not fit. */
function isSoftBreak(row: Row, nextRow: Row, columnWidth: number): boolean {
  if (row.prices.length > 0 || nextRow.prices.length > 0) return false;
  if (row.line.text.endsWith(':') || LIST_MARKER_PATTERN.test(nextRow.line.text)) return false;
  const characterWidth = getWidth(nextRow.box) / nextRow.line.text.length;
  const nextWordWidth = (splitWords(nextRow)[0].length + 1) * characterWidth;
  return getWidth(row.box) + nextWordWidth >= MIN_FULL_LINE_WIDTH * columnWidth;
}

function splitRegion(region: Region): Row[][] {
  const { rows, box } = region;
  if (!isProse(region)) return rows.map((row) => [row]);
  const pitches = rows
    .slice(1)
    .map((row, index) => getCenter(row.box).y - getCenter(rows[index].box).y);
  const maxPitch = MAX_RELATIVE_PITCH * getQuantile(pitches, 0.4);
  const paragraphs = [[rows[0]]];
  rows.slice(1).forEach((row, index) => {
    const isWrapped = pitches[index] <= maxPitch && isSoftBreak(rows[index], row, getWidth(box));
    if (isWrapped) paragraphs[paragraphs.length - 1].push(row);
    else paragraphs.push([row]);
  });
  return paragraphs;
}

function isColumnContinuation(previous: Region, next: Region): boolean {
  const lastRow = previous.rows[previous.rows.length - 1];
  const [firstRow] = next.rows;
  return (
    previous.rows.length >= MIN_COLUMN_ROW_COUNT &&
    firstRow.box.bottom < lastRow.box.top &&
    firstRow.line.script === lastRow.line.script &&
    getHeightRatio(firstRow.box, lastRow.box) <= MAX_COLUMN_HEIGHT_RATIO &&
    isProse(previous) &&
    isProse(next) &&
    isSoftBreak(lastRow, firstRow, getWidth(previous.box))
  );
}

/** Joins wrapped prose; any other row is a paragraph of its own. `regions` are in reading order. */
export function groupParagraphs(regions: readonly Region[]): Row[][] {
  const paragraphs: Row[][] = [];
  regions.forEach((region, index) => {
    const [firstParagraph, ...otherParagraphs] = splitRegion(region);
    if (index > 0 && isColumnContinuation(regions[index - 1], region)) {
      paragraphs[paragraphs.length - 1].push(...firstParagraph);
    } else {
      paragraphs.push(firstParagraph);
    }
    paragraphs.push(...otherParagraphs);
  });
  return paragraphs;
}
