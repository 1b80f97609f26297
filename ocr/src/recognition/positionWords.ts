import { sumBy } from '../statistics';
import type { GrayImage } from '../types';
import { hasInk } from './cropColumns';
import type { TesseractWord } from './tesseractEngine';

// In pixels of the crop.
const MIN_CHARACTER_WIDTH = 3;
const MIN_WORD_GAP = 3;
const POSITION_UNCERTAINTY = 10;

function findInkEnd(crop: GrayImage, left: number, maxRight: number): number {
  let right = maxRight;
  while (right > left + 1 && !hasInk(crop, right - 1)) right--;
  return right;
}

/** The estimates overlap, so that `mergeWords` treats the line as a whole. */
function estimatePositions(words: readonly TesseractWord[], cropWidth: number): TesseractWord[] {
  const isRightToLeft = words.some(({ text }) => /[ء-ي]/.test(text));
  const characterWidth = cropWidth / sumBy(words, ({ text }) => text.length + 1);
  let right = 0;
  return (isRightToLeft ? [...words].reverse() : words).map((word) => {
    const left = right;
    right += (word.text.length + 1) * characterWidth;
    return { ...word, left: left - POSITION_UNCERTAINTY, right: right + POSITION_UNCERTAINTY };
  });
}

/**
 * Returns `words` from left to right with corrected bounds. Tesseract often extends a word to the
 * right end of the line, and gives underlined words all the same left edge.
 */
export function positionWords(words: readonly TesseractWord[], crop: GrayImage): TesseractWord[] {
  const sortedWords = [...words].sort((a, b) => a.left - b.left);
  const getNextLeft = (index: number): number => sortedWords[index + 1]?.left ?? Infinity;
  const hasValidEdges = sortedWords.every(
    ({ left, text }, index) => getNextLeft(index) - left > MIN_CHARACTER_WIDTH * text.length,
  );
  if (!hasValidEdges) return estimatePositions(words, crop.width);
  return sortedWords.map((word, index) =>
    word.right <= getNextLeft(index)
      ? word
      : { ...word, right: findInkEnd(crop, word.left, getNextLeft(index) - MIN_WORD_GAP) },
  );
}
