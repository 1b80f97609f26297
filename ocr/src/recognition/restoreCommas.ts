import { computeLocalContrast } from '../detection/computeLocalContrast';
import { findComponents, measureElongation } from '../detection/findComponents';
import { getHeight } from '../geometry';
import { findMaxBy } from '../statistics';
import { cropLine, DEFAULT_CROP } from './cropLine';
import type { LineReading } from './readLines';
import { sliceCandidate, type PageContext } from './readWords';
import { isArabicWord, type Word } from './words';

const DEVIATION_FACTOR = 1;
/** A full stop is round, and a comma at least this much longer than wide. */
const MIN_COMMA_ELONGATION = 1.45;
/** In a line of fewer pixels, both marks blur into the same shape. */
const MIN_LINE_HEIGHT = 22;
// In line heights.
const SEARCH_MARGIN = 0.1;
const MIN_COMMA_HEIGHT = 0.16;
const MAX_MARK_HEIGHT = 0.45;

function hasCommaShape({ image }: PageContext, line: LineReading, word: Word): boolean {
  const height = getHeight(line.box);
  if (height < MIN_LINE_HEIGHT) return false;
  const wordEnd = sliceCandidate(line, word.left - SEARCH_MARGIN * height, word.left + height);
  const crop = cropLine(image, wordEnd, DEFAULT_CROP);
  const components = findComponents(crop, computeLocalContrast(crop, DEVIATION_FACTOR), false);
  const marks = components.filter(
    ({ box }) => box.left > 0 && getHeight(box) <= MAX_MARK_HEIGHT * DEFAULT_CROP.textHeight,
  );
  const mark = findMaxBy(marks, ({ box }) => -box.left);
  return (
    mark !== undefined &&
    getHeight(mark.box) >= MIN_COMMA_HEIGHT * DEFAULT_CROP.textHeight &&
    measureElongation(mark) >= MIN_COMMA_ELONGATION
  );
}

function endsWithComma(context: PageContext, line: LineReading, word: Word): boolean {
  const { text } = word;
  const isKnown = (letters: string): boolean => context.engine.isDictionaryWord(letters, 'ara');
  if (text.endsWith(',')) return true;
  if (text.endsWith('ء')) return text.length > 2 && !isKnown(text) && isKnown(text.slice(0, -1));
  const isQuotationEnd = text.endsWith('»') && line.words.some((other) => other.text.includes('«'));
  return /[^.][.»]$|^[.»]$/.test(text) && !isQuotationEnd && hasCommaShape(context, line, word);
}

/** `ara` has no Arabic comma and mostly reads it as a full stop, which would end the sentence. */
export function restoreCommas(context: PageContext, line: LineReading): LineReading {
  if (!line.words.some(isArabicWord)) return line;
  const words = line.words.map((word) =>
    word.model === 'ara' && endsWithComma(context, line, word)
      ? { ...word, text: `${word.text.slice(0, -1)}،` }
      : word,
  );
  return { ...line, words };
}
