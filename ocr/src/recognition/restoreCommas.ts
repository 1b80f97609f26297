import { computeLocalContrast } from '../detection/computeLocalContrast';
import { findComponents } from '../detection/findComponents';
import { getHeight, getWidth } from '../geometry';
import { findMaxBy } from '../statistics';
import { cropLine, DEFAULT_CROP } from './cropLine';
import type { LineReading } from './readLines';
import { sliceCandidate, type PageContext } from './readWords';
import { isArabicWord, type Word } from './words';

const DEVIATION_FACTOR = 1;
/** A full stop is round, and a comma at least this much taller than wide. */
const MIN_COMMA_ASPECT_RATIO = 1.3;

function hasCommaShape({ image }: PageContext, line: LineReading, word: Word): boolean {
  const crop = cropLine(
    image,
    sliceCandidate(line, word.left, word.left + getHeight(line.box)),
    DEFAULT_CROP,
  );
  const components = findComponents(crop, computeLocalContrast(crop, DEVIATION_FACTOR), false);
  const mark = findMaxBy(components, ({ box }) => -box.left);
  return mark !== undefined && getHeight(mark.box) >= MIN_COMMA_ASPECT_RATIO * getWidth(mark.box);
}

function endsWithComma(context: PageContext, line: LineReading, word: Word): boolean {
  const { text } = word;
  const isKnown = (letters: string): boolean => context.engine.isDictionaryWord(letters, 'ara');
  if (text.endsWith(',')) return true;
  if (text.endsWith('ء')) return text.length > 2 && !isKnown(text) && isKnown(text.slice(0, -1));
  const isQuotationEnd = text.endsWith('»') && line.words.some((other) => other.text.includes('«'));
  return /[.»]$/.test(text) && !isQuotationEnd && hasCommaShape(context, line, word);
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
