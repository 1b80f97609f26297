import {
  alignBox,
  getCenter,
  getHeight,
  getHorizontalOverlap,
  getWidth,
  padBox,
  type RotatedBox,
} from '../geometry';
import type { LineReading } from './readLines';
import type { Word } from './words';

// In line heights.
const MIN_GUTTER_WIDTH = 0.5;
const MIN_COLUMN_WIDTH = 2;
const SEARCH_DISTANCE = 7;
/** Word gaps line up by chance in fewer consecutive lines. */
const MIN_ADJACENT_LINE_COUNT = 3;

/** True if `gap` continues through the lines below it (`sign` 1) or above it (`sign` -1). */
function continuesGap(gap: RotatedBox, lines: readonly LineReading[], sign: 1 | -1): boolean {
  const height = getHeight(gap);
  const core = padBox(gap, (MIN_GUTTER_WIDTH * height - 2 * getWidth(gap)) / 4, 0);
  const adjacentLines = lines.filter((line) => {
    const box = alignBox(line.box, gap.angle);
    const distance = (sign * (getCenter(box).y - getCenter(gap).y)) / height;
    return distance > 0.5 && distance < SEARCH_DISTANCE && getHorizontalOverlap(box, gap) > -height;
  });
  const crossesGap = ({ box, words }: LineReading): boolean =>
    words.some((word) => getHorizontalOverlap(word, alignBox(core, box.angle)) > 0);
  return adjacentLines.length >= MIN_ADJACENT_LINE_COUNT && !adjacentLines.some(crossesGap);
}

function splitLine(line: LineReading, lines: readonly LineReading[]): LineReading[] {
  const { box, words } = line;
  const height = getHeight(box);
  const followsGutter = (word: Word, index: number): boolean => {
    if (index === 0) return false;
    const gap = { ...box, left: words[index - 1].right, right: word.left };
    return (
      getWidth(gap) >= MIN_GUTTER_WIDTH * height &&
      Math.min(gap.left - box.left, box.right - gap.right) >= MIN_COLUMN_WIDTH * height &&
      (continuesGap(gap, lines, 1) || continuesGap(gap, lines, -1))
    );
  };
  const splitIndex = words.findIndex(followsGutter);
  if (splitIndex < 0) return [line];
  const leftPart = {
    ...line,
    words: words.slice(0, splitIndex),
    box: { ...box, right: words[splitIndex - 1].right },
  };
  const rightPart = {
    ...line,
    words: words.slice(splitIndex),
    box: { ...box, left: words[splitIndex].left },
  };
  return [leftPart, ...splitLine(rightPart, lines)];
}

/** Splits the lines that detection has joined across a narrow gutter between columns. */
export function splitAtGutters(lines: readonly LineReading[]): LineReading[] {
  return lines.flatMap((line) => splitLine(line, lines));
}
