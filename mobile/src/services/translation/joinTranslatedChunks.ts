import { isWrittenWithoutSpaces } from '@mafhoom/common/languages';

/** Joins `translations` up to the first null, keeping the line breaks between `sourceChunks`. */
export function joinTranslatedChunks(
  sourceChunks: readonly string[],
  translations: readonly (string | null)[],
  target: string,
): string {
  const sentenceSeparator = isWrittenWithoutSpaces(target) ? '' : ' ';
  let joinedText = '';
  for (const [index, translation] of translations.entries()) {
    if (translation === null) break;
    if (index > 0) {
      const whitespace = getWhitespaceBetween(sourceChunks[index - 1], sourceChunks[index]);
      joinedText += /[\n\t]/.test(whitespace) ? whitespace : sentenceSeparator;
    }
    joinedText += translation;
  }
  return joinedText;
}

function getWhitespaceBetween(previousChunk: string, nextChunk: string): string {
  const trailing = previousChunk.slice(previousChunk.trimEnd().length);
  const leading = nextChunk.slice(0, nextChunk.length - nextChunk.trimStart().length);
  return (trailing + leading).replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
}
