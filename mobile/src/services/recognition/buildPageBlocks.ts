import {
  alignBox,
  convertFrameToBox,
  getCenter,
  getHeight,
  getHorizontalOverlap,
  getIntersectionArea,
  getVerticalOverlap,
  getWidth,
  projectBox,
  uniteBoxes,
  type RotatedBox,
} from '@mafhoom/ocr/geometry';
import { buildTextBlocks } from '@mafhoom/ocr/layout/buildTextBlocks';
import { positionLines } from '@mafhoom/ocr/layout/positionLines';
import { getWeightedMedian } from '@mafhoom/ocr/statistics';
import type { Frame, TextLine } from '@mafhoom/ocr/types';
import type { Outline, PageBlock } from '../TextRecognitionService';

/** Boxes that overlap by more than this fraction of the lower one's height share a printed row. */
const MIN_ROW_OVERLAP = 0.5;

/** On a tilted page the upright frames of adjacent lines overlap, and their rotated boxes do not. */
function restoreRotation(frame: Frame, lineBoxes: readonly RotatedBox[]): RotatedBox {
  const bounds = convertFrameToBox(frame, 0);
  const angle = getWeightedMedian(
    lineBoxes.map((box) => ({ value: box.angle, weight: getIntersectionArea(bounds, box) })),
  );
  return convertFrameToBox(frame, angle);
}

function isSameRow(first: RotatedBox, second: RotatedBox, angle: number): boolean {
  const overlap = getVerticalOverlap(alignBox(first, angle), alignBox(second, angle));
  return overlap > MIN_ROW_OVERLAP * Math.min(getHeight(first), getHeight(second));
}

/** Unites the cells of a row, such as a dish and its price. */
function uniteRowCells(boxes: readonly RotatedBox[], angle: number): RotatedBox[] {
  const rows: RotatedBox[] = [];
  for (const box of boxes) {
    const row = rows.at(-1);
    if (row && isSameRow(row, box, angle)) {
      rows.pop();
      rows.push({ ...uniteBoxes([alignBox(row, angle), alignBox(box, angle)]), angle });
    } else {
      rows.push(box);
    }
  }
  return rows;
}

/** Whether one of two sentences wraps, and the second starts where the first one ends. */
function isSameParagraph(firstRows: RotatedBox[], secondRows: RotatedBox[]): boolean {
  const end = firstRows.at(-1);
  const start = secondRows.at(0);
  if (!end || !start || (firstRows.length === 1 && secondRows.length === 1)) return false;
  const gap = -getHorizontalOverlap(end, alignBox(start, end.angle));
  return isSameRow(end, start, end.angle) && gap < getHeight(end);
}

function convertBoxToOutline(box: RotatedBox): Outline {
  const { x, y } = getCenter(projectBox(box, 0));
  return { centerX: x, centerY: y, width: getWidth(box), height: getHeight(box), angle: box.angle };
}

/** Groups `lines` into blocks whose outlines follow the rotation of the printed text. */
export function buildPageBlocks(lines: TextLine[]): PageBlock[] {
  const lineBoxes = positionLines(lines).map(({ imageBox }) => imageBox);
  const pageAngle = getWeightedMedian(
    lineBoxes.map((box) => ({ value: box.angle, weight: getWidth(box) })),
  );
  let previousRows: RotatedBox[] = [];
  return buildTextBlocks(lines).map(({ frames, ...block }) => {
    const boxes = frames.map((frame) => restoreRotation(frame, lineBoxes));
    const rows = uniteRowCells(boxes, pageAngle);
    const continuesParagraph = isSameParagraph(previousRows, rows);
    previousRows = rows;
    return { ...block, outlines: rows.map(convertBoxToOutline), continuesParagraph };
  });
}
