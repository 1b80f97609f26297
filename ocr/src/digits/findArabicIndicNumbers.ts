import { clampValue } from '../statistics';
import type { GrayImage } from '../types';
import { decodeNumbers, type NumberSpan } from './decodeNumbers';
import { classifyColumns } from './network';
import { normalizeLine } from './normalizeLine';

/**
 * Returns the Arabic-Indic numbers in a deskewed, dark-on-light `line`, ordered from left to right,
 * with bounds in its pixels. Tesseract's Arabic data lacks the digits ٢ to ٩.
 */
export function findArabicIndicNumbers(line: GrayImage): NumberSpan[] {
  const normalizedLine = normalizeLine(line);
  if (!normalizedLine) return [];
  const convertColumn = (column: number): number =>
    clampValue(Math.round(normalizedLine.left + column * normalizedLine.step), 0, line.width);
  return decodeNumbers(classifyColumns(normalizedLine.ink)).map(({ left, right, text }) => ({
    left: convertColumn(left),
    right: convertColumn(right),
    text,
  }));
}
