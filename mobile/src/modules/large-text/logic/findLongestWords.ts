import { findLanguage, isWrittenWithoutSpaces } from '@mafhoom/common/languages';

/** The longest word is not always the widest, so several are measured. */
const MAX_WORD_COUNT = 40;
/** Thai puts spaces between clauses only, and its words are rarely longer than this. */
const MAX_THAI_WORD_LENGTH = 14;

/** Returns the longest parts of `text` that must not be broken across lines. */
export function findLongestWords(text: string, language: string): string[] {
  if (isWrittenWithoutSpaces(language)) return [];
  const maxLength = findLanguage(language)?.script === 'Thai' ? MAX_THAI_WORD_LENGTH : Infinity;
  // No-break spaces, as before French punctuation, belong to the word.
  return [...new Set(text.split(/[ \t\r\n]+/))]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, maxLength));
}
