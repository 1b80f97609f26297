import { truncateText } from './truncateText';

// ASCII punctuation needs a following space, so that 1,000 and 9:30 stay whole.
const CLAUSE_END = /[,;:.!?–—]\s+|[،؛؟۔।，、；：。！？](?!\d)\s*/g;
const WORD_END = /\s+/g;
// A code point with the marks, skin tone and ZWJ sequence that belong to it, or a flag.
const CHARACTER_END = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D[^]?)*/gu;

/** Returns the last index, up to `maxIndex`, at which a match of `pattern` ends, or 0. */
function findLastMatchEnd(text: string, pattern: RegExp, maxIndex: number): number {
  let lastEndIndex = 0;
  for (const match of text.matchAll(pattern)) {
    const endIndex = match.index + match[0].length;
    if (endIndex <= maxIndex) lastEndIndex = endIndex;
  }
  return lastEndIndex;
}

function findPartLength(text: string, maxLength: number): number {
  const head = truncateText(text, maxLength);
  const clauseEndIndex = findLastMatchEnd(head, CLAUSE_END, maxLength);
  if (clauseEndIndex >= maxLength / 3) return clauseEndIndex;
  return (
    findLastMatchEnd(head, WORD_END, maxLength) ||
    // Two more code units show whether the last character continues past the limit.
    findLastMatchEnd(text.slice(0, maxLength + 2), CHARACTER_END, maxLength) ||
    head.length
  );
}

/**
 * Splits `text` into parts of at most `maxLength` UTF-16 code units whose concatenation equals
 * `text`. A part ends at clause punctuation, else at whitespace, else between two characters.
 */
export function splitAtWords(text: string, maxLength: number): string[] {
  if (!(maxLength >= 2)) {
    throw new RangeError(`maxLength must be at least 2 to hold a surrogate pair, got ${maxLength}`);
  }
  const parts: string[] = [];
  let remainingText = text;
  while (remainingText.length > maxLength) {
    const partLength = findPartLength(remainingText, maxLength);
    parts.push(remainingText.slice(0, partLength));
    remainingText = remainingText.slice(partLength);
  }
  return remainingText === '' ? parts : [...parts, remainingText];
}
