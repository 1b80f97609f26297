import { UNREAD_NUMBER } from '../constants';
import {
  convertBoxToFrame,
  getArea,
  getIntersectionArea,
  uniteBoxes,
  type RotatedBox,
} from '../geometry';
import { sumBy } from '../statistics';
import type { TextLine } from '../types';
import { getSubstringBox, positionLines, type PositionedLine } from './positionLines';

/** A word or line that is covered by more than this fraction duplicates what covers it. */
const MAX_COVERAGE = 0.4;
/** An ML Kit line that Arabic covers by more than this fraction has no word of its own. */
const MAX_LINE_COVERAGE = 0.7;

function getCoverage(box: RotatedBox, coveringLines: readonly PositionedLine[]): number {
  return sumBy(coveringLines, ({ imageBox }) => getIntersectionArea(box, imageBox)) / getArea(box);
}

/** ML Kit reads ١٥ as 10, so it may fill in unread numbers only on a page with Western digits. */
function mayUseArabicIndicDigits(lines: readonly TextLine[]): boolean {
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ text }) => pattern.test(text)).length;
  return (
    countLines(/\p{Script=Arabic}/u) > 0 && (countLines(/[٠-٩]/) > 0 || countLines(/\d/) === 0)
  );
}

function createTextLine(text: string, box: RotatedBox): TextLine {
  return { text, frame: convertBoxToFrame(box), angle: box.angle };
}

/** Returns the runs of words of `line` that lie outside `arabicLines`. */
function removeCoveredWords(
  line: PositionedLine,
  arabicLines: readonly PositionedLine[],
): TextLine[] {
  if (getCoverage(line.imageBox, arabicLines) > MAX_LINE_COVERAGE) return [];
  const runs: { text: string; box: RotatedBox }[][] = [[]];
  for (const { 0: text, index } of line.text.matchAll(/\S+/g)) {
    const box = getSubstringBox(line, index, index + text.length);
    if (getCoverage(box, arabicLines) > MAX_COVERAGE) runs.push([]);
    else runs[runs.length - 1].push({ text, box });
  }
  return runs
    .filter((words) => words.length > 0)
    .map((words) =>
      createTextLine(words.map(({ text }) => text).join(' '), {
        ...uniteBoxes(words.map(({ box }) => box)),
        angle: line.imageBox.angle,
      }),
    );
}

/**
 * Takes Arabic from Tesseract, where ML Kit emits Latin garbage, and other text from ML Kit.
 * Tesseract's other lines remain where ML Kit found nothing. Both use the same pixel coordinates.
 */
export function mergeRecognizedLines(
  tesseractLines: TextLine[],
  mlKitLines: TextLine[],
): TextLine[] {
  const isUnreadNumberArabic = mayUseArabicIndicDigits(tesseractLines);
  const isArabic = ({ text }: PositionedLine): boolean =>
    /\p{Script=Arabic}/u.test(text) || (isUnreadNumberArabic && text === UNREAD_NUMBER);
  // Positioned together, ML Kit lines without an angle take the rotation that Tesseract measured.
  const allLines = positionLines([...tesseractLines, ...mlKitLines]);
  const arabicLines = allLines.slice(0, tesseractLines.length).filter(isArabic);
  const keptMlKitLines = allLines
    .slice(tesseractLines.length)
    .flatMap((line) => removeCoveredWords(line, arabicLines));
  const coveringLines = positionLines(keptMlKitLines);
  const keptTesseractLines = tesseractLines.filter(
    (_, index) =>
      isArabic(allLines[index]) ||
      getCoverage(allLines[index].imageBox, coveringLines) <= MAX_COVERAGE,
  );
  return [...keptTesseractLines, ...keptMlKitLines];
}
