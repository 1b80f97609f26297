import { getHeight } from '../geometry';
import type { LineReading } from '../recognition/readLines';
import type { PageContext } from '../recognition/readWords';
import {
  countDigits,
  isArabicWord,
  isReliableWord,
  trimWords,
  type Word,
} from '../recognition/words';
import { separateArabicIndicNumbers } from './separateArabicIndicNumbers';
import { verifyWesternNumber } from './verifyWesternNumber';

/** Where the digit reader found no number, a lone ٠ from Tesseract is a bullet or a speck. */
const SPECK_PATTERN = /^\P{Nd}*٠\P{Nd}*$/u;

/** Tesseract reads Arabic-Indic digits below this score, or skips them and leaves a gap. */
const MIN_LETTERS_ONLY_SCORE = 80;
/** In line heights. */
const MAX_WORD_GAP = 0.6;
const MAX_END_GAP = 0.15;

function hasOnlyLetters({ box, words }: LineReading): boolean {
  if (!words.some(isReliableWord)) return false;
  const height = getHeight(box);
  const endGap = Math.max(words[0].left - box.left, box.right - words[words.length - 1].right);
  return (
    endGap <= MAX_END_GAP * height &&
    words.every(
      (word, index) =>
        word.letterCount > 1 &&
        word.score >= MIN_LETTERS_ONLY_SCORE &&
        countDigits(word.text) === 0 &&
        (index === 0 || word.left - words[index - 1].right <= MAX_WORD_GAP * height),
    )
  );
}

function removeSpeck(word: Word, isRightmost: boolean): Word {
  if (!SPECK_PATTERN.test(word.text)) return word;
  return { ...word, text: word.text.replace('٠', isRightmost && word.text === '٠' ? '-' : '') };
}

/** Returns `line` with each of its numbers either read with confidence or marked as unread. */
export function readNumbers(
  context: PageContext,
  line: LineReading,
  isArabicPage: boolean,
): LineReading {
  const isEnglishLine = line.words.some(isReliableWord) && !line.words.some(isArabicWord);
  const { numbers, words } =
    isArabicPage && !isEnglishLine && !hasOnlyLetters(line)
      ? separateArabicIndicNumbers(context, line)
      : { numbers: [], words: line.words };
  const verifiedWords = words
    .map((word, index) => removeSpeck(word, index > 0 && index === words.length - 1))
    .filter(({ text }) => text !== '')
    .map((word) => (countDigits(word.text) > 0 ? verifyWesternNumber(context, line, word) : word));
  const allWords = [...verifiedWords, ...numbers].sort(
    (a, b) => a.left + a.right - b.left - b.right,
  );
  return { ...line, words: trimWords(allWords) };
}
