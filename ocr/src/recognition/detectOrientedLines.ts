import { detectLines, detectProminentLines, type LineCandidate } from '../detection/detectLines';
import { translateBox } from '../geometry';
import { rotateCounterclockwise } from '../image/transformImage';
import { readDefaultWords, type PageContext } from './readWords';
import { countLetters, isReliableWord } from './words';

const PROBE_CANDIDATE_COUNT = 4;
const MIN_PROBE_PRIORITY = 1200;
/** Letters in reliable words that prove an orientation. Most photos are upright. */
const MIN_UPRIGHT_LETTER_COUNT = 5;
const MIN_ROTATED_LETTER_COUNT = 10;
/** A long upside-down line can contain one dictionary word by chance. */
const MIN_RELIABLE_FRACTION = 0.35;

function isReadable(
  context: PageContext,
  candidates: readonly LineCandidate[],
  minLetterCount: number,
): boolean {
  let letterCount = 0;
  for (const candidate of candidates.slice(0, PROBE_CANDIDATE_COUNT)) {
    if (candidate.priority < MIN_PROBE_PRIORITY) break;
    for (const model of ['ara', 'eng'] as const) {
      if (context.budget.checkExpired()) return false;
      const words = readDefaultWords(context, candidate, model);
      const reliableCount = countLetters(words.filter(isReliableWord));
      if (reliableCount >= MIN_RELIABLE_FRACTION * countLetters(words))
        letterCount += reliableCount;
      if (letterCount >= minLetterCount) return true;
    }
  }
  return false;
}

function rotateHalfTurn(candidate: LineCandidate): LineCandidate {
  const { angle, left, right, top, bottom } = candidate.box;
  return {
    ...candidate,
    box: { angle: angle - Math.PI, left: -right, right: -left, top: -bottom, bottom: -top },
  };
}

/** Converts a candidate of the counterclockwise-rotated image to the unrotated image. */
function rotateQuarterTurn(candidate: LineCandidate, imageWidth: number): LineCandidate {
  const angle = candidate.box.angle + Math.PI / 2;
  const origin = { x: imageWidth * Math.cos(angle), y: -imageWidth * Math.sin(angle) };
  return { ...candidate, box: translateBox({ ...candidate.box, angle }, origin) };
}

/** Returns the line candidates in the orientation in which they read as text, or else upright. */
export function detectOrientedLines(context: PageContext): LineCandidate[] {
  const { image, budget } = context;
  const isExpired = (): boolean => budget.checkExpired();
  const upright = detectLines(image, isExpired);
  if (isReadable(context, upright, MIN_UPRIGHT_LETTER_COUNT) || isExpired()) return upright;
  const upsideDown = upright.map(rotateHalfTurn);
  if (isReadable(context, upsideDown, MIN_ROTATED_LETTER_COUNT)) return upsideDown;

  const rotatedImage = rotateCounterclockwise(image);
  const probes = detectProminentLines(rotatedImage);
  const rotateDownward = (candidate: LineCandidate): LineCandidate =>
    rotateQuarterTurn(candidate, image.width);
  const rotateUpward = (candidate: LineCandidate): LineCandidate =>
    rotateHalfTurn(rotateDownward(candidate));
  const rotation = [rotateDownward, rotateUpward].find((rotateCandidate) =>
    isReadable(context, probes.map(rotateCandidate), MIN_ROTATED_LETTER_COUNT),
  );
  return rotation ? detectLines(rotatedImage, isExpired).map(rotation) : upright;
}
