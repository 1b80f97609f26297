import { convertBoxToFrame, convertFrameToBox } from '../../src/geometry';
import type { TextLine } from '../../src/types';

/** Returns a line 20 pixels high in a grid of rows 30 pixels apart. */
export function createLine(text: string, x: number, rowIndex: number, width: number): TextLine {
  return { text, frame: { x, y: 30 * rowIndex, w: width, h: 20 }, angle: 0 };
}

export function createColumn(
  texts: string[],
  x: number,
  firstRowIndex: number,
  width: number,
): TextLine[] {
  return texts.map((text, index) => createLine(text, x, firstRowIndex + index, width));
}

export function rotateLines(lines: TextLine[], angle: number): TextLine[] {
  return lines.map(({ text, frame }) => ({
    text,
    frame: convertBoxToFrame({ ...convertFrameToBox(frame, 0), angle }),
    angle,
  }));
}
