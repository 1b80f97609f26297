import type { NumberSpan } from '../src/digits/decodeNumbers';

/**
 * A printed number is `exact`, `wrong`, `unread` (found with a null text) or `missed`.
 * `spurious` is a result where no number is printed.
 */
export const OUTCOMES = ['exact', 'wrong', 'unread', 'missed', 'spurious'] as const;
export type Outcome = (typeof OUTCOMES)[number];

function hasOverlap(first: NumberSpan, second: NumberSpan): boolean {
  return first.left < second.right && second.left < first.right;
}

/** Many fonts draw , ٫ and ٬ with one glyph, so they compare as equal. */
function foldCommas(text: string | null): string | undefined {
  return text?.replace(/[٫٬]/g, ',');
}

function scoreNumber(expected: NumberSpan, matches: readonly NumberSpan[]): Outcome {
  if (matches.length === 0) return 'missed';
  if (matches.every(({ text }) => text === null)) return 'unread';
  const isExact = matches.length === 1 && foldCommas(matches[0].text) === foldCommas(expected.text);
  return isExact ? 'exact' : 'wrong';
}

/** Returns one outcome per expected number, followed by one per spurious number. */
export function scoreNumbers(
  expectedNumbers: readonly NumberSpan[],
  actualNumbers: readonly NumberSpan[],
): Outcome[] {
  const outcomes = expectedNumbers.map((expected) =>
    scoreNumber(
      expected,
      actualNumbers.filter((actual) => hasOverlap(expected, actual)),
    ),
  );
  for (const actual of actualNumbers) {
    if (!expectedNumbers.some((expected) => hasOverlap(expected, actual)))
      outcomes.push('spurious');
  }
  return outcomes;
}
