import {
  getArea,
  getHeight,
  getIntersectionArea,
  getWidth,
  projectBox,
  scaleBox,
  type RotatedBox,
} from '../geometry';
import { extractChannel, LUMINANCE } from '../image/channels';
import { downscaleImage } from '../image/transformImage';
import type { ColorImage, GrayImage } from '../types';
import { computeLocalContrast } from './computeLocalContrast';
import { findComponents } from './findComponents';
import { groupFragments, type Fragment } from './groupFragments';
import { growLines } from './growLines';
import { measureClutter } from './measureClutter';
import { SpatialIndex } from './SpatialIndex';

/** An area that may be one line of text. Candidates of different passes overlap. */
export interface LineCandidate {
  box: RotatedBox;
  /** The full-size channel in which the line was found. */
  channelImage: GrayImage;
  /** True if the text is lighter than its background in `channelImage`. */
  isLight: boolean;
  /** Higher for candidates that are more likely to be text. */
  priority: number;
}

interface DetectionPass {
  downscaleFactor: number;
  deviationFactor: number;
  minHeight: number;
}

const PASSES: DetectionPass[] = [
  { downscaleFactor: 1, deviationFactor: 0.45, minHeight: 10 },
  { downscaleFactor: 2, deviationFactor: 0.85, minHeight: 14 },
  { downscaleFactor: 4, deviationFactor: 0.5, minHeight: 14 },
];
const MIN_ASPECT_RATIO = 0.8;
const MIN_FILL_RATIO = 0.08;
const MAX_FILL_RATIO = 0.65;
const MAX_CLUTTER = 0.22;
/** Fraction of the larger area that two candidates share if they are the same line. */
const MIN_DUPLICATE_OVERLAP = 0.85;
/** Longer or taller candidates gain no further priority. */
const FULL_PRIORITY_ASPECT_RATIO = 6;
const FULL_PRIORITY_HEIGHT = 30;

function hasLineShape({ box, pixelCount, components }: Fragment, minHeight: number): boolean {
  const fillRatio = pixelCount / getArea(box);
  return (
    components.length > 1 &&
    getHeight(box) >= minHeight &&
    getWidth(box) > MIN_ASPECT_RATIO * getHeight(box) &&
    fillRatio > MIN_FILL_RATIO &&
    fillRatio < MAX_FILL_RATIO
  );
}

function getPriority({ box, contrast }: Fragment): number {
  const aspectRatio = Math.min(FULL_PRIORITY_ASPECT_RATIO, getWidth(box) / getHeight(box));
  return contrast * aspectRatio * Math.min(FULL_PRIORITY_HEIGHT, getHeight(box));
}

function runPass(channelImage: GrayImage, pass: DetectionPass): LineCandidate[] {
  const image = downscaleImage(channelImage, pass.downscaleFactor);
  const contrast = computeLocalContrast(image, pass.deviationFactor);
  return [false, true].flatMap((isLight) =>
    growLines(groupFragments(findComponents(image, contrast, isLight)))
      .filter(
        (line) =>
          hasLineShape(line, pass.minHeight) &&
          measureClutter(image, line.box, isLight) < MAX_CLUTTER,
      )
      .map((line) => ({
        box: scaleBox(line.box, pass.downscaleFactor),
        channelImage,
        isLight,
        priority: getPriority(line) / Math.sqrt(pass.downscaleFactor),
      })),
  );
}

function isDuplicate(first: LineCandidate, second: LineCandidate): boolean {
  const maxArea = Math.max(getArea(first.box), getArea(second.box));
  return (
    first.isLight === second.isLight &&
    getIntersectionArea(first.box, second.box) > MIN_DUPLICATE_OVERLAP * maxArea
  );
}

function removeDuplicates(candidates: readonly LineCandidate[]): LineCandidate[] {
  const bounds = candidates.map(({ box }) => projectBox(box, 0));
  const spatialIndex = new SpatialIndex(bounds);
  return candidates.filter(
    (candidate, index) =>
      ![...spatialIndex.findIndexes(bounds[index])].some(
        (otherIndex) => otherIndex < index && isDuplicate(candidates[otherIndex], candidate),
      ),
  );
}

/** Returns candidates of both polarities and every size, highest priority first. */
export function detectLines(image: ColorImage): LineCandidate[] {
  const luminance = extractChannel(image, LUMINANCE);
  return removeDuplicates(PASSES.flatMap((pass) => runPass(luminance, pass))).sort(
    (a, b) => b.priority - a.priority,
  );
}
