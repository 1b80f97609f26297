import { getScriptDirection, type TextDirection } from '@mafhoom/common/languages';
import { findLetterScript } from '@mafhoom/common/text/scripts';

const DIRECTION_MARKS: Record<TextDirection, string> = { ltr: '\u200E', rtl: '\u200F' };
const DIRECTION_SAMPLE_LENGTH = 200;

function getFirstLetterDirection(text: string): TextDirection | null {
  const script = findLetterScript(/\p{L}/u.exec(text)?.[0] ?? '');
  return script && getScriptDirection(script);
}

function getWordDirections(text: string): (TextDirection | null)[] {
  return text.split(/\s+/).map(getFirstLetterDirection);
}

/** Returns the direction of most of the first words, or null if `text` starts without letters. */
export function inferTextDirection(text: string): TextDirection | null {
  const directions = getWordDirections(text.slice(0, DIRECTION_SAMPLE_LENGTH));
  const rtlCount = directions.filter((direction) => direction === 'rtl').length;
  const ltrCount = directions.filter((direction) => direction === 'ltr').length;
  if (rtlCount + ltrCount === 0) return null;
  // Arabic quotes Latin names far more often than the reverse, so it wins a tie.
  return rtlCount >= ltrCount ? 'rtl' : 'ltr';
}

/**
 * Prefixes a direction mark to each mixed line that starts in the other direction. Android
 * ignores `writingDirection` and follows the first letter of a line.
 */
export function addDirectionMarks(text: string, direction: TextDirection): string {
  return text.replace(/^.+$/gm, (line) => {
    const needsMark =
      getFirstLetterDirection(line) !== direction && getWordDirections(line).includes(direction);
    return needsMark ? DIRECTION_MARKS[direction] + line : line;
  });
}
