import { detectLines, type LineCandidate } from '../detection/detectLines';
import { translateBox } from '../geometry';
import { rotateCounterclockwise } from '../image/transformImage';
import { readWords, type PageContext } from './readWords';
import { countLetters, isReliableWord } from './words';

const PROBE_CANDIDATE_COUNT = 4;
/** Letters in reliable words that prove an orientation. Most photos are upright. */
const MIN_UPRIGHT_LETTER_COUNT = 8;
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
    for (const model of ['ara', 'eng'] as const) {
      if (context.budget.checkExpired()) return false;
      const words = readWords(context, candidate, model);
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

/** Returns candidates that run from top to bottom, in the coordinates of the unrotated image. */
function detectVerticalLines({ image, budget }: PageContext): LineCandidate[] {
  return detectLines(rotateCounterclockwise(image), () => budget.checkExpired()).map(
    (candidate) => {
      const angle = candidate.box.angle + Math.PI / 2;
      const origin = { x: image.width * Math.cos(angle), y: -image.width * Math.sin(angle) };
      return { ...candidate, box: translateBox({ ...candidate.box, angle }, origin) };
    },
  );
}

/** Returns the line candidates in the orientation in which they read as text, or else upright. */
export function detectOrientedLines(context: PageContext): LineCandidate[] {
  const upright = detectLines(context.image, () => context.budget.checkExpired());
  if (isReadable(context, upright, MIN_UPRIGHT_LETTER_COUNT)) return upright;
  const vertical = detectVerticalLines(context);
  const rotations = [vertical, vertical.map(rotateHalfTurn), upright.map(rotateHalfTurn)];
  return (
    rotations.find((candidates) => isReadable(context, candidates, MIN_ROTATED_LETTER_COUNT)) ??
    upright
  );
}
