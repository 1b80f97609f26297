import type { LineReading } from '../recognition/readLines';
import type { PageContext } from '../recognition/readWords';
import { countDigits, isArabicWord, isReliableWord, trimWords } from '../recognition/words';
import { separateArabicIndicNumbers } from './separateArabicIndicNumbers';
import { verifyWesternNumber } from './verifyWesternNumber';

/** Where the digit reader found no number, a lone ٠ from Tesseract is a bullet or a speck. */
const SPECK_PATTERN = /^\P{Nd}*٠\P{Nd}*$/u;

/** Returns `line` with each of its numbers either read with confidence or marked as unread. */
export function readNumbers(
  context: PageContext,
  line: LineReading,
  isArabicPage: boolean,
): LineReading {
  const isEnglishLine = line.words.some(isReliableWord) && !line.words.some(isArabicWord);
  const { numbers, words } =
    isArabicPage && !isEnglishLine
      ? separateArabicIndicNumbers(context, line)
      : { numbers: [], words: line.words };
  const verifiedWords = words
    .map((word) =>
      SPECK_PATTERN.test(word.text) ? { ...word, text: word.text.replace('٠', '') } : word,
    )
    .filter(({ text }) => text !== '')
    .map((word) => (countDigits(word.text) > 0 ? verifyWesternNumber(context, line, word) : word));
  return {
    ...line,
    words: trimWords(
      [...verifiedWords, ...numbers].sort((a, b) => a.left + a.right - b.left - b.right),
    ),
  };
}
