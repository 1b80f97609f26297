import { findDominantScript } from '@mafhoom/common/text/scripts';

/** Two runs of at least this many words each are two labels, not one label with a foreign name. */
const MIN_RUN_WORD_COUNT = 2;

/**
 * Splits a label that is printed beside its translation, such as `مخرج Exit`. The concatenation of
 * the result equals `text`.
 */
export function splitBilingualLine(text: string): string[] {
  const runs: { isArabic: boolean; startIndex: number; wordCount: number }[] = [];
  for (const word of text.matchAll(/\S*\p{L}\S*/gu)) {
    const isArabic = findDominantScript(word[0]) === 'Arabic';
    const run = runs[runs.length - 1];
    if (run?.isArabic === isArabic) run.wordCount++;
    else runs.push({ isArabic, startIndex: word.index, wordCount: 1 });
  }
  if (runs.length !== 2) return [text];
  const [first, second] = runs;
  const parts = [text.slice(0, second.startIndex), text.slice(second.startIndex)];
  const isBalanced =
    first.wordCount === second.wordCount ||
    Math.min(first.wordCount, second.wordCount) >= MIN_RUN_WORD_COUNT;
  // A letter code, as in `بوابة B`, is not a translation.
  return isBalanced && parts.every((part) => /\p{L}{3}/u.test(part)) ? parts : [text];
}
