import {
  alignBox,
  getHeight,
  getHeightRatio,
  getHorizontalOverlap,
  getVerticalOverlap,
  uniteBoxes,
} from '../geometry';
import { isPrice } from '../prices';
import type { PositionedLine } from './positionLines';

const MAX_HEIGHT_RATIO = 1.8;
// In line heights.
const MIN_ROW_OVERLAP = 0.4;
const MAX_WORD_GAP = 1.5;
const MAX_LINE_GAP = 1.2;

/** A gap that the line above or below spans is a wide space, not a gutter. */
function isLineContinuation(
  left: PositionedLine,
  right: PositionedLine,
  lines: readonly PositionedLine[],
): boolean {
  const height = Math.max(getHeight(left.box), getHeight(right.box));
  return (
    getVerticalOverlap(left.box, right.box) > MIN_ROW_OVERLAP * height &&
    -getHorizontalOverlap(left.box, right.box) < MAX_WORD_GAP * height &&
    getHeightRatio(left.box, right.box) < MAX_HEIGHT_RATIO &&
    left.script === right.script &&
    !isPrice(left.text) &&
    !isPrice(right.text) &&
    lines.some(
      ({ box }) =>
        box.left < left.box.right - height &&
        box.right > right.box.left + height &&
        -getVerticalOverlap(box, left.box) < MAX_LINE_GAP * height,
    )
  );
}

function joinParts(left: PositionedLine, right: PositionedLine): PositionedLine {
  const { angle } = left.imageBox;
  return {
    ...left,
    text: left.direction === 'rtl' ? `${right.text} ${left.text}` : `${left.text} ${right.text}`,
    box: uniteBoxes([left.box, right.box]),
    imageBox: { ...uniteBoxes([left.imageBox, alignBox(right.imageBox, angle)]), angle },
  };
}

/** Rejoins the lines of justified text that a recognizer has split at a wide space. */
export function joinLineParts(lines: readonly PositionedLine[]): PositionedLine[] {
  const joinedLines: PositionedLine[] = [];
  for (const line of [...lines].sort((a, b) => a.box.left - b.box.left)) {
    const index = joinedLines.findIndex((left) => isLineContinuation(left, line, lines));
    if (index < 0) joinedLines.push(line);
    else joinedLines[index] = joinParts(joinedLines[index], line);
  }
  return joinedLines;
}
