import { CLOSERS, isAbbreviationStop, TERMINATORS } from './sentencePunctuation';
import { splitLogicalLines } from './splitLogicalLines';

// Groups: terminators, closing quotes (French puts a space before »), whitespace and bidi marks.
// A terminator in its own brackets, as in [?] and (!), is an annotation.
const BOUNDARY_CANDIDATE = new RegExp(
  `(?<![[(${TERMINATORS}])([${TERMINATORS}]+)((?:[${CLOSERS}]|\\s»(?!\\p{L}))*)([\\s\\p{Cf}]*)`,
  'gu',
);
// These do not occur in numbers, URLs or abbreviations, so they need no following space.
const UNAMBIGUOUS_TERMINATOR = /[؟۔।॥。！？]/;
const LIST_NUMBER = /^[\s\p{Cf}]*(?:\p{Nd}{1,3}(?:\.\p{Nd}{1,3}){0,3}|[IVX]{1,4})?$/u;
const LOWERCASE_START = /^\s*\p{Ll}/u;
// Bounds the work per candidate, which keeps the whole split linear.
const CONTEXT_LENGTH = 32;

function isSentenceEnd(line: string, sentenceIndex: number, candidate: RegExpExecArray): boolean {
  const [candidateText, terminators, closers, spacing] = candidate;
  const endIndex = candidate.index + candidateText.length;
  const textAfter = line.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (textAfter === '' || /^[,،;؛:.、，]/.test(textAfter)) return false;
  if (!/\s/.test(spacing)) {
    // Japanese continues after a quotation with と.
    return UNAMBIGUOUS_TERMINATOR.test(terminators) && !(closers && textAfter.startsWith('と'));
  }

  const isLowercaseNext = LOWERCASE_START.test(textAfter);
  if (/(?:\.\.|…)$/.test(terminators)) return /^\p{Lu}/u.test(textAfter);
  if (terminators !== '.' || closers !== '') return !(closers !== '' && isLowercaseNext);

  const contextIndex = Math.max(sentenceIndex, candidate.index - CONTEXT_LENGTH);
  const textBefore = line.slice(contextIndex, candidate.index);
  if (LIST_NUMBER.test(textBefore) || isAbbreviationStop(textBefore, textAfter)) return false;
  // Lowercase after a full stop indicates an abbreviation, unless the writer uses no capitals.
  const sentenceStart = line.slice(sentenceIndex, sentenceIndex + CONTEXT_LENGTH);
  const isShortWord = !/\p{L}{5}$/u.test(textBefore);
  return !(isLowercaseNext && isShortWord && !LOWERCASE_START.test(sentenceStart));
}

function splitLineIntoSentences(line: string): string[] {
  const sentences: string[] = [];
  let sentenceIndex = 0;
  for (const candidate of line.matchAll(BOUNDARY_CANDIDATE)) {
    if (!isSentenceEnd(line, sentenceIndex, candidate)) continue;
    const endIndex = candidate.index + candidate[0].length;
    sentences.push(line.slice(sentenceIndex, endIndex));
    sentenceIndex = endIndex;
  }
  return [...sentences, line.slice(sentenceIndex)];
}

/**
 * Splits `text` into sentences, headings and list rows whose concatenation equals `text`. Trailing
 * whitespace stays on its segment, and a hard-wrapped sentence keeps its line breaks.
 */
export function splitSentences(text: string): string[] {
  return splitLogicalLines(text).flatMap(splitLineIntoSentences);
}
