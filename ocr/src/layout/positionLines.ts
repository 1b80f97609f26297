import { getScriptDirection, type TextDirection } from '@mafhoom/common/languages';
import { findDominantScript, type Script } from '@mafhoom/common/text/scripts';

import { alignBox, convertFrameToBox, getWidth, type Box, type RotatedBox } from '../geometry';
import { getWeightedMedian } from '../statistics';
import type { TextLine } from '../types';

export interface PositionedLine {
  text: string;
  script: Script | null;
  direction: TextDirection;
  /** The line's outline in the image. */
  imageBox: RotatedBox;
  /** The line's position on the deskewed page, where rows are horizontal. */
  box: Box;
}

export function positionLines(lines: readonly TextLine[]): PositionedLine[] {
  const pageAngle = getWeightedMedian(
    lines.flatMap(({ angle, text }) =>
      angle === undefined ? [] : { value: angle, weight: text.length },
    ),
  );
  return lines.map(({ text, frame, angle = pageAngle }) => {
    const script = findTextScript(text);
    const direction = script ? getScriptDirection(script) : 'ltr';
    const imageBox = convertFrameToBox(frame, angle);
    return { text, script, direction, imageBox, box: alignBox(imageBox, pageAngle) };
  });
}

/** Any kana marks `text` as Japanese, even where Han characters outnumber it. */
export function findTextScript(text: string): Script | null {
  const script = findDominantScript(text);
  return script === 'Han' && /[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text)
    ? 'Japanese'
    : script;
}

/** Estimates the outline of `line.text.slice(startIndex, endIndex)` from equal character widths. */
export function getSubstringBox(
  line: PositionedLine,
  startIndex: number,
  endIndex: number,
): RotatedBox {
  const { imageBox } = line;
  const characterWidth = getWidth(imageBox) / line.text.length;
  const left =
    line.direction === 'rtl'
      ? imageBox.right - endIndex * characterWidth
      : imageBox.left + startIndex * characterWidth;
  return { ...imageBox, left, right: left + (endIndex - startIndex) * characterWidth };
}
