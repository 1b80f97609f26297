import { LANGUAGES, type TextDirection } from '@mafhoom/common/languages';
import { splitSentences } from '@mafhoom/common/text/splitSentences';

import { convertBoxToFrame } from '../geometry';
import { sumBy } from '../statistics';
import type { TextBlock, TextLine } from '../types';
import { groupParagraphs } from './groupParagraphs';
import { groupRegions } from './groupRegions';
import { groupRows, type Row } from './groupRows';
import { joinLineParts } from './joinLineParts';
import {
  findTextScript,
  getSubstringBox,
  positionLines,
  type PositionedLine,
} from './positionLines';
import { sortInReadingOrder } from './sortInReadingOrder';
import { splitBilingualLine } from './splitBilingualLine';

type Segment = Pick<TextBlock, 'text' | 'frames'>;

interface JoinedLines {
  text: string;
  /** Index in `text` of each line's first character. */
  startIndexes: number[];
}

/** Arabic needs fewer characters than its translation, so a bilingual page is under half Arabic. */
const MIN_RTL_FRACTION = 0.3;

function getPageDirection(lines: readonly PositionedLine[]): TextDirection {
  const letterLines = lines.filter(({ script }) => script !== null);
  const rtlLength = sumBy(letterLines, ({ text, direction }) =>
    direction === 'rtl' ? text.length : 0,
  );
  return rtlLength > MIN_RTL_FRACTION * sumBy(letterLines, ({ text }) => text.length)
    ? 'rtl'
    : 'ltr';
}

function findLanguageCode(text: string): string | null {
  const script = findTextScript(text);
  // Arabic is the only language of its script that a recognizer has a model for.
  if (script === 'Arabic') return 'ar';
  const languages = LANGUAGES.filter((language) => language.script === script);
  return languages.length === 1 ? languages[0].code : null;
}

function joinLines(lines: readonly PositionedLine[]): JoinedLines {
  let text = '';
  const startIndexes = lines.map((line, index) => {
    const isHyphenated = /\p{Ll}-$/u.test(text) && /^\p{Ll}/u.test(line.text);
    const hasSpaces = line.script !== 'Han' && line.script !== 'Japanese';
    if (isHyphenated) text = text.slice(0, -1);
    else if (index > 0 && hasSpaces) text += ' ';
    text += line.text;
    return text.length - line.text.length;
  });
  return { text, startIndexes };
}

/** `splitText` returns parts whose concatenation equals its argument. */
function createSegments(
  lines: readonly PositionedLine[],
  splitText: (text: string) => string[],
): Segment[] {
  const { text, startIndexes } = joinLines(lines);
  let partIndex = 0;
  return splitText(text).map((part) => {
    const frames = lines.flatMap((line, lineIndex) => {
      const offset = partIndex - startIndexes[lineIndex];
      const startIndex = Math.max(0, offset);
      const endIndex = Math.min(line.text.length, offset + part.trimEnd().length);
      return startIndex < endIndex
        ? convertBoxToFrame(getSubstringBox(line, startIndex, endIndex))
        : [];
    });
    partIndex += part.length;
    return { text: part.trim(), frames };
  });
}

function splitParagraph(rows: readonly Row[]): Segment[] {
  if (rows.length > 1)
    return createSegments(
      rows.map(({ line }) => line),
      splitSentences,
    );
  const [{ line, prices }] = rows;
  if (prices.length === 0) {
    return createSegments([line], (text) => splitBilingualLine(text).flatMap(splitSentences));
  }
  const sign = line.direction === 'rtl' ? -1 : 1;
  const cells = [line, ...prices].sort((a, b) => sign * (a.box.left - b.box.left));
  return createSegments(cells, (text) => [text]);
}

/** Groups `lines`, given in any order, into sentences, menu rows and sign lines in reading order. */
export function buildTextBlocks(lines: TextLine[]): TextBlock[] {
  const positionedLines = positionLines(
    lines.map((line) => ({ ...line, text: line.text.trim() })).filter(({ text }) => text !== ''),
  );
  const direction = getPageDirection(positionedLines);
  const rows = groupRows(joinLineParts(positionedLines), direction);
  const regions = sortInReadingOrder(groupRegions(rows), direction);
  return groupParagraphs(regions)
    .flatMap(splitParagraph)
    .map((segment, index) => ({
      id: `block-${index}`,
      ...segment,
      lang: findLanguageCode(segment.text),
    }));
}
