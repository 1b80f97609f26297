import { convertBoxToFrame } from './geometry';
import { findIsolatedNumbers } from './numbers/findIsolatedNumbers';
import { markMissingAmounts } from './numbers/markMissingAmounts';
import { readNumbers } from './numbers/readNumbers';
import { detectOrientedLines } from './recognition/detectOrientedLines';
import { joinWords } from './recognition/joinWords';
import { readLines, type LineReading } from './recognition/readLines';
import type { PageContext } from './recognition/readWords';
import { restoreCommas } from './recognition/restoreCommas';
import { selectLines } from './recognition/selectLines';
import type { TesseractEngine } from './recognition/tesseractEngine';
import { TimeBudget } from './recognition/TimeBudget';
import { isArabicWord } from './recognition/words';
import type { ColorImage, RecognizedPage, TextLine } from './types';

function readPage(context: PageContext): LineReading[] {
  const candidates = detectOrientedLines(context);
  const textLines = selectLines(readLines(context, candidates));
  if (textLines.length === 0) return [];
  const isArabicPage = textLines.some(({ words }) => words.some(isArabicWord));
  const numberLines = findIsolatedNumbers(context, candidates, textLines, isArabicPage);
  const finalLines = textLines
    .map((line) => restoreCommas(context, readNumbers(context, line, isArabicPage)))
    .filter(({ words }) => words.length > 0);
  return markMissingAmounts([...finalLines, ...numberLines]);
}

function createTextLine({ words, box }: LineReading): TextLine {
  const textBox = { ...box, left: words[0].left, right: words[words.length - 1].right };
  return { text: joinWords(words), frame: convertBoxToFrame(textBox), angle: box.angle };
}

/** Reads the Arabic and English lines of `image`, in no particular order. */
export function recognizePage(
  engine: TesseractEngine,
  image: ColorImage,
  getTimeMs: () => number = () => performance.now(),
): RecognizedPage {
  const budget = new TimeBudget(getTimeMs);
  const lines = readPage({ engine, image, budget }).map(createTextLine);
  return { width: image.width, height: image.height, lines, isComplete: !budget.hasExpired };
}
