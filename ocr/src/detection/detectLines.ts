import {
  getArea,
  getHeight,
  getIntersectionArea,
  getWidth,
  projectBox,
  scaleBox,
  type RotatedBox,
} from '../geometry';
import {
  BLUE_YELLOW,
  extractChannel,
  LUMINANCE,
  RED_GREEN,
  stretchContrast,
  type Channel,
} from '../image/channels';
import { downscaleImage, upscaleImage } from '../image/transformImage';
import type { ColorImage, GrayImage } from '../types';
import { computeLocalContrast } from './computeLocalContrast';
import { findComponents, type Component } from './findComponents';
import { groupFragments, type Fragment } from './groupFragments';
import { growLines } from './growLines';
import { getInkDifference, measureInkContrast, type InkContrast } from './inkContrast';
import { measureClutter } from './measureClutter';
import { removeLeaders } from './removeLeaders';
import { estimateSlant } from './runs';
import { SpatialIndex } from './SpatialIndex';
import { splitAtGutters } from './splitAtGutters';

/** An area that may be one line of text. Candidates of different passes overlap. */
export interface LineCandidate {
  box: RotatedBox;
  ink: InkContrast;
  /** Clockwise lean of the upright strokes in radians, from italics or perspective. */
  slant: number;
  /** Fraction of the surroundings that is not plain background. */
  clutter: number;
  /** Grows with contrast, length and plain surroundings. Printed lines exceed 1,000. */
  priority: number;
}

interface DetectionPass {
  /** Image pixels per pixel of the pass: 0.5 or an integer. */
  pixelSize: number;
  /** A higher factor separates letters from what they touch, and loses thin strokes. */
  deviationFactor: number;
  minHeight: number;
}

const CHROMA_PASS: DetectionPass = { pixelSize: 2, deviationFactor: 0.5, minHeight: 9 };
const BODY_TEXT_PASS: DetectionPass = { pixelSize: 1, deviationFactor: 0.45, minHeight: 9 };
const HEADING_PASS: DetectionPass = { pixelSize: 4, deviationFactor: 0.5, minHeight: 28 };
const PASSES_BY_CHANNEL = new Map<Channel, DetectionPass[]>([
  [
    LUMINANCE,
    [
      BODY_TEXT_PASS,
      { pixelSize: 2, deviationFactor: 0.85, minHeight: 12 },
      HEADING_PASS,
      { pixelSize: 1, deviationFactor: 1.1, minHeight: 9 },
      { pixelSize: 0.5, deviationFactor: 0.6, minHeight: 14 },
    ],
  ],
  [RED_GREEN, [CHROMA_PASS]],
  [BLUE_YELLOW, [CHROMA_PASS]],
]);
/** A pass with more pixels is skipped, so only small images are upscaled. */
const MAX_PASS_PIXEL_COUNT = 3_600_000;
const MIN_FILL_RATIO = 0.08;
const MAX_CLUTTER = 0.4;
/** A cluttered candidate below this priority is texture. A clean one may be a single digit. */
export const MIN_LINE_PRIORITY = 400;
export const MAX_CLEAN_CLUTTER = 0.1;
/** Longer candidates gain no further priority. */
const FULL_PRIORITY_ASPECT_RATIO = 10;
/** Fraction of the larger area that two candidates share if they are the same line. */
const MIN_DUPLICATE_OVERLAP = 0.85;
const MAX_DUPLICATE_INK_DIFFERENCE = 1;

function resizeImage(image: GrayImage, pixelSize: number): GrayImage {
  if (pixelSize === 1) return image;
  return pixelSize < 1 ? upscaleImage(image) : downscaleImage(image, pixelSize);
}

function getPriority({ box, contrast }: Fragment, clutter: number): number {
  const aspectRatio = Math.min(FULL_PRIORITY_ASPECT_RATIO, getWidth(box) / getHeight(box));
  return (contrast * aspectRatio) / (clutter + MAX_CLEAN_CLUTTER);
}

function buildLines(components: readonly Component[], pass: DetectionPass): Fragment[] {
  const lines = growLines(groupFragments(removeLeaders(components)));
  return splitAtGutters(lines, components).filter(
    ({ box, pixelCount }) =>
      getHeight(box) >= pass.minHeight && pixelCount >= MIN_FILL_RATIO * getArea(box),
  );
}

function runPass(
  image: ColorImage,
  channel: Channel,
  channelImage: GrayImage,
  pass: DetectionPass,
): LineCandidate[] {
  const passImage = resizeImage(channelImage, pass.pixelSize);
  const contrast = computeLocalContrast(passImage, pass.deviationFactor);
  return [false, true].flatMap((isLight) => {
    const lines = buildLines(findComponents(passImage, contrast, isLight), pass);
    return lines.flatMap((line) => {
      const clutter = measureClutter(passImage, line.box, isLight);
      const priority = getPriority(line, clutter);
      if (clutter >= (priority >= MIN_LINE_PRIORITY ? MAX_CLUTTER : MAX_CLEAN_CLUTTER)) return [];
      const box = scaleBox(line.box, pass.pixelSize);
      const ink = measureInkContrast(image, box, channel, isLight);
      return { box, ink, slant: estimateSlant(line.runs, box.angle), clutter, priority };
    });
  });
}

function isDuplicate(first: LineCandidate, second: LineCandidate): boolean {
  const maxArea = Math.max(getArea(first.box), getArea(second.box));
  return (
    getIntersectionArea(first.box, second.box) > MIN_DUPLICATE_OVERLAP * maxArea &&
    getInkDifference(first.ink, second.ink) < MAX_DUPLICATE_INK_DIFFERENCE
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

/**
 * Returns candidates of any color, polarity and size, highest priority first. No further pass
 * starts once `isExpired` returns true.
 */
export function detectLines(image: ColorImage, isExpired: () => boolean): LineCandidate[] {
  const candidates = [...PASSES_BY_CHANNEL].flatMap(([channel, passes]) => {
    const channelImage = stretchContrast(extractChannel(image, channel));
    return passes
      .filter(({ pixelSize }) => channelImage.data.length / pixelSize ** 2 <= MAX_PASS_PIXEL_COUNT)
      .flatMap((pass) => (isExpired() ? [] : runPass(image, channel, channelImage, pass)));
  });
  return removeDuplicates(candidates).sort((a, b) => b.priority - a.priority);
}

/** A faster subset of `detectLines` that suffices to tell the orientation of the text. */
export function detectProminentLines(image: ColorImage): LineCandidate[] {
  const luminance = stretchContrast(extractChannel(image, LUMINANCE));
  return [BODY_TEXT_PASS, HEADING_PASS]
    .flatMap((pass) => runPass(image, LUMINANCE, luminance, pass))
    .sort((a, b) => b.priority - a.priority);
}
