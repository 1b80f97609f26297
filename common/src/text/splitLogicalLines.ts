import { removeArabicDiacritics, removeInvisibleCharacters } from './characters';
import {
  BULLETS,
  CLOSERS,
  isAbbreviationStop,
  TERMINATORS,
  UNREAD_NUMBER_PATTERN,
} from './sentencePunctuation';

/** A physical line, described without its outer whitespace and zero-width characters. */
interface Line {
  rawText: string;
  text: string;
  hasSentenceEnd: boolean;
  isParagraphEnd: boolean;
}

// Column widths, in characters.
const MIN_WRAP_WIDTH = 20;
const PROSE_WIDTH = 40;
const UNPUNCTUATED_PROSE_WIDTH = 60;
const MAX_WRAP_WIDTH = 160;
// With a proportional font, full lines differ in their character count.
const MIN_FILL_RATIO = 0.75;
// A list of short rows can be that full by chance, so a long narrow sentence needs fuller lines.
const MIN_NARROW_FILL_RATIO = 0.9;
const SHORT_SENTENCE_LINE_COUNT = 3;
const MAX_SENTENCE_LINE_COUNT = 16;

const LINE_BREAKS = /\r\n|[\n\v\f\r\u2028\u2029]/g;
const PHYSICAL_LINE = /\s*[^\n\v\f\r\u2028\u2029]*\s*/g;
const SENTENCE_END = new RegExp(`[${TERMINATORS}][${CLOSERS}]{0,3}(?:\\s|$)|[。！？]`);
const FINAL_PUNCTUATION = new RegExp(`[${TERMINATORS}:：][${CLOSERS}]{0,3}$`);
const FINAL_EMOJI = /[\u2600-\u27BF\u{1F000}-\u{1FAFF}]\uFE0F?$/u;
const FINAL_HYPHEN = /\p{Ll}[-\u2010]$/u;
const FINAL_PRICE = /\p{Nd} ?(?:\p{Sc}|[A-Z]{2,3}|ريال|درهم|دينار|جنيه|ليرة|دولار)?$/u;
const LIST_MARKER = new RegExp(
  `^(?:[${BULLETS}]|[-–—*+>#]+\\s|\\(?(?:\\p{Nd}{1,3}|\\p{L}) ?[.)-]\\s)`,
  'u',
);
// "Name: Sara", and the timestamp or sender that starts a copied chat message.
const FIELD_LABEL = /^(?:\[\p{Nd}|[\p{Nd}/.]{6,10}[,،] \p{Nd}|[^\s:]{1,20}(?: [^\s:]{1,20})?:\s)/u;
// The greetings that open an Arabic letter are as wide as a wrapped line.
const FINAL_SALUTATION = /(?:وبركاته|ورحمة الله|طيبة وبعد|المحترم(?:ة|ين)?)[ ،,]{0,4}$/;
const ADDRESS_ROW = /^(?:https?:\/\/|www\.|[\w.+-]{1,64}@)\S*[^\s.]$/;
// Words that cannot end a list item. "in" and "on" can: "Check in".
const FINAL_CONNECTIVE =
  /\s(?:the|an?|of|to|and|or|with|for|from|by|at|your|their|في|من|[إا]لى|على|عن|مع|[أاإ]ن|[أا]و|و|التي|الذي)$/;

function splitPhysicalLines(text: string): Line[] {
  const rawLines = (text.match(PHYSICAL_LINE) ?? []).filter((rawText) => rawText !== '');
  return rawLines.map((rawText, index) => {
    const lineBreaks = rawText.slice(rawText.trimEnd().length).match(LINE_BREAKS) ?? [];
    // An unread number counts as a price, not as a question mark.
    const text = removeArabicDiacritics(removeInvisibleCharacters(rawText))
      .replace(UNREAD_NUMBER_PATTERN, '0')
      .trim();
    return {
      rawText,
      text,
      hasSentenceEnd: SENTENCE_END.test(text),
      isParagraphEnd: lineBreaks.length > 1 || index === rawLines.length - 1,
    };
  });
}

/** Returns the lines from `index` to the next sentence end, or none if the paragraph has no end. */
function getLinesToSentenceEnd(lines: Line[], index: number): string[] {
  const nextLines = lines.slice(index, index + MAX_SENTENCE_LINE_COUNT);
  const endIndex = nextLines.findIndex((line) => line.hasSentenceEnd || line.isParagraphEnd);
  return nextLines[endIndex]?.hasSentenceEnd
    ? nextLines.slice(0, endIndex + 1).map((line) => line.text)
    : [];
}

function isRowBoundary(previousLine: string, line: string, nextLine: string): boolean {
  return (
    LIST_MARKER.test(nextLine) ||
    FINAL_EMOJI.test(line) ||
    FINAL_SALUTATION.test(line) ||
    [line, nextLine].some((text) => text === '' || text.includes('\t')) ||
    (FIELD_LABEL.test(line) && FIELD_LABEL.test(nextLine)) ||
    (FINAL_PRICE.test(line) && [previousLine, nextLine].some((text) => FINAL_PRICE.test(text)))
  );
}

/** Returns the width that `line` would have with the first word of `nextLine`. */
function getWidthWithNextWord(line: string, nextLine: string): number {
  return line.length + 1 + nextLine.slice(0, MIN_WRAP_WIDTH).split(' ')[0].length;
}

function isFullLine(previousLine: string, line: string, nextLine: string): boolean {
  const columnWidth = Math.max(previousLine.length, line.length, nextLine.length);
  return (
    line.length >= MIN_WRAP_WIDTH &&
    columnWidth <= MAX_WRAP_WIDTH &&
    getWidthWithNextWord(line, nextLine) >= columnWidth * MIN_FILL_RATIO
  );
}

/** Tells whether the lines from `index` on have the shape of a sentence with final punctuation. */
function isPunctuatedProse(lines: Line[], index: number): boolean {
  const sentenceLines = getLinesToSentenceEnd(lines, index);
  if (sentenceLines.length <= SHORT_SENTENCE_LINE_COUNT) return sentenceLines.length > 0;
  if (sentenceLines[0].length >= PROSE_WIDTH) return true;
  const minWidth = Math.max(...sentenceLines.map((line) => line.length)) * MIN_NARROW_FILL_RATIO;
  return sentenceLines
    .slice(1)
    .every((nextLine, offset) => getWidthWithNextWord(sentenceLines[offset], nextLine) >= minWidth);
}

/** Tells whether two lowercase rows follow `lines[index]`. Keyboards capitalize only a first row. */
function isFirstListRow(lines: Line[], index: number): boolean {
  const nextLine = lines[index + 1];
  if (nextLine.isParagraphEnd || FINAL_CONNECTIVE.test(nextLine.text)) return false;
  return /^\p{Ll}/u.test(lines[index + 2].text);
}

/** Tells whether the sentence at the end of `lines[index]` continues on the next line. */
function isWrappedLine(lines: Line[], index: number, isPreviousLineWrapped: boolean): boolean {
  if (lines[index].isParagraphEnd) return false;
  const line = lines[index].text;
  const nextLine = lines[index + 1].text;
  const previousLine = index === 0 || lines[index - 1].isParagraphEnd ? '' : lines[index - 1].text;
  if (isRowBoundary(previousLine, line, nextLine)) return false;

  const isFull = isFullLine(previousLine, line, nextLine);
  if (FINAL_PUNCTUATION.test(line)) {
    return isFull && line.endsWith('.') && isAbbreviationStop(line.slice(0, -1), nextLine);
  }
  if (FINAL_CONNECTIVE.test(line) || FINAL_HYPHEN.test(line)) return true;
  if (ADDRESS_ROW.test(nextLine)) return false;

  const isWide = line.length >= PROSE_WIDTH;
  const isPunctuated = isPunctuatedProse(lines, index);
  if (/^\p{Ll}/u.test(nextLine) && line.includes(' ')) {
    // A list or chat typed in lowercase has neither capitals nor sentence punctuation.
    const isSentenceStart = /^\p{Lu}/u.test(line) && (isFull || !isFirstListRow(lines, index));
    return isPunctuated || isSentenceStart || (isFull && (isWide || isPreviousLineWrapped));
  }
  if (/^\p{Lu}/u.test(nextLine) && /\p{Ll}/u.test(nextLine)) {
    return isFull && isPunctuated && (isWide || isPreviousLineWrapped);
  }
  // Without letter case, as in Arabic or ALL CAPS, only the shape of the paragraph is evidence.
  return isFull && (isPunctuated || line.length >= UNPUNCTUATED_PROSE_WIDTH);
}

/**
 * Splits `text` after each line break that its author intended: between paragraphs, headings, list
 * items and menu rows, but not where prose was hard-wrapped. The concatenation equals `text`.
 */
export function splitLogicalLines(text: string): string[] {
  const lines = splitPhysicalLines(text);
  const logicalLines: string[] = [];
  let pendingText = '';
  lines.forEach((line, index) => {
    const isPreviousLineWrapped = pendingText !== '';
    pendingText += line.rawText;
    if (isWrappedLine(lines, index, isPreviousLineWrapped)) return;
    logicalLines.push(pendingText);
    pendingText = '';
  });
  return logicalLines;
}
