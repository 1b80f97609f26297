import { removeArabicDiacritics, removeInvisibleCharacters } from './characters';
import { CLOSERS, isAbbreviationStop, TERMINATORS } from './sentencePunctuation';

/** A physical line, described without its outer whitespace and zero-width characters. */
interface Line {
  rawText: string;
  text: string;
  isParagraphEnd: boolean;
}

// Column widths, in characters.
const MIN_WRAP_WIDTH = 20;
const PROSE_WIDTH = 40;
const UNPUNCTUATED_PROSE_WIDTH = 60;
const MAX_WRAP_WIDTH = 160;
// With a proportional font, full lines differ in their character count.
const MIN_FILL_RATIO = 0.75;
// The number of following lines in which a wrapped sentence is expected to end.
const NARROW_LOOKAHEAD = 3;
const PROSE_LOOKAHEAD = 10;

const LINE_BREAKS = /\r\n|[\n\v\f\r\u2028\u2029]/g;
const PHYSICAL_LINE = /\s*[^\n\v\f\r\u2028\u2029]*\s*/g;
const SENTENCE_END = new RegExp(`[${TERMINATORS}][${CLOSERS}]{0,3}(?:\\s|$)|[。！？]`);
const FINAL_PUNCTUATION = new RegExp(`[${TERMINATORS}:：][${CLOSERS}]{0,3}$`);
const FINAL_EMOJI = /[\u2600-\u27BF\u{1F000}-\u{1FAFF}]\uFE0F?$/u;
const FINAL_PRICE = /\p{Nd} ?(?:\p{Sc}|[A-Z]{2,3}|ريال|درهم|دينار|جنيه|ليرة|دولار)?$/u;
const LIST_MARKER = /^(?:[•◦▪●■►·\uF0B7]|[-–—*+>#]+\s|\(?(?:\p{Nd}{1,3}|\p{L}) ?[.)-]\s)/u;
// "Name: Sara", and the timestamp or sender that starts a copied chat message.
const FIELD_LABEL = /^(?:\[\p{Nd}|[\p{Nd}/.]{6,10}[,،] \p{Nd}|[^\s:]{1,20}(?: [^\s:]{1,20})?:\s)/u;
// Words that cannot end a list item. "in" and "on" can: "Check in".
const FINAL_CONNECTIVE =
  /\s(?:the|an?|of|to|and|or|with|for|from|by|at|your|their|في|من|[إا]لى|على|عن|مع|[أاإ]ن|[أا]و|و|التي|الذي)$/;

function splitPhysicalLines(text: string): Line[] {
  const rawLines = (text.match(PHYSICAL_LINE) ?? []).filter((rawText) => rawText !== '');
  return rawLines.map((rawText, index) => {
    const lineBreaks = rawText.slice(rawText.trimEnd().length).match(LINE_BREAKS) ?? [];
    return {
      rawText,
      text: removeArabicDiacritics(removeInvisibleCharacters(rawText)).trim(),
      isParagraphEnd: lineBreaks.length > 1 || index === rawLines.length - 1,
    };
  });
}

/** Returns the text of up to `maxCount` lines after `index` in the same paragraph. */
function getFollowingLines(lines: Line[], index: number, maxCount: number): string[] {
  const followingLines: string[] = [];
  for (let offset = 0; offset < maxCount && !lines[index + offset].isParagraphEnd; offset++) {
    followingLines.push(lines[index + offset + 1].text);
  }
  return followingLines;
}

function isRowBoundary(previousLine: string, line: string, nextLine: string): boolean {
  return (
    LIST_MARKER.test(nextLine) ||
    FINAL_EMOJI.test(line) ||
    [line, nextLine].some((text) => text === '' || text.includes('\t')) ||
    (FIELD_LABEL.test(line) && FIELD_LABEL.test(nextLine)) ||
    (FINAL_PRICE.test(line) && [previousLine, nextLine].some((text) => FINAL_PRICE.test(text)))
  );
}

/** Tells whether the first word of the next line would not have fitted on `line`. */
function isFullLine(line: string, nextLine: string, previousLine: string): boolean {
  const columnWidth = Math.max(previousLine.length, line.length, nextLine.length);
  const nextWordLength = nextLine.slice(0, MIN_WRAP_WIDTH).split(' ')[0].length;
  const filledWidth = line.length + 1 + nextWordLength;
  return (
    line.length >= MIN_WRAP_WIDTH &&
    columnWidth <= MAX_WRAP_WIDTH &&
    filledWidth >= columnWidth * MIN_FILL_RATIO
  );
}

/** Tells whether the sentence at the end of `lines[index]` continues on the next line. */
function isWrappedLine(lines: Line[], index: number): boolean {
  if (lines[index].isParagraphEnd) return false;
  const line = lines[index].text;
  const nextLine = lines[index + 1].text;
  const previousLine = index === 0 || lines[index - 1].isParagraphEnd ? '' : lines[index - 1].text;
  if (isRowBoundary(previousLine, line, nextLine)) return false;

  const isFull = isFullLine(line, nextLine, previousLine);
  if (FINAL_PUNCTUATION.test(line)) {
    return isFull && line.endsWith('.') && isAbbreviationStop(line.slice(0, -1), nextLine);
  }
  if (FINAL_CONNECTIVE.test(line)) return true;

  const isProseWidth = line.length >= PROSE_WIDTH;
  const lookahead = isProseWidth ? PROSE_LOOKAHEAD : NARROW_LOOKAHEAD;
  const isPunctuated = [line, ...getFollowingLines(lines, index, lookahead)].some((text) =>
    SENTENCE_END.test(text),
  );
  if (/^\p{Ll}/u.test(nextLine) && line.includes(' ')) {
    // A list or chat typed in lowercase has neither capitals nor sentence punctuation.
    if (isPunctuated || /^\p{Lu}/u.test(line) || (isFull && isProseWidth)) return true;
  }
  if (/^\p{Lu}/u.test(nextLine) && /\p{Ll}/u.test(nextLine)) {
    return isFull && isProseWidth && isPunctuated;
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
    pendingText += line.rawText;
    if (isWrappedLine(lines, index)) return;
    logicalLines.push(pendingText);
    pendingText = '';
  });
  return logicalLines;
}
