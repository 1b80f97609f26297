import { UNREAD_NUMBER } from '../constants';
import { getHeight, getIntersectionArea, padBox } from '../geometry';
import { hasNumber, isCurrencyName } from '../prices';
import { joinWords } from '../recognition/joinWords';
import type { LineReading } from '../recognition/readLines';
import { createNumberWord } from '../recognition/words';

/** A page with this many lines that end in a currency is a price list. */
const MIN_PRICE_COUNT = 3;
/** In line heights. */
const MAX_AMOUNT_DISTANCE = 2;

/** On a price list, marks the amount as unread where a currency has no number beside it. */
export function markMissingAmounts(lines: readonly LineReading[]): LineReading[] {
  const priceLines = lines.filter(({ words }) => isCurrencyName(words[0].text));
  const numberLines = lines.filter(({ words }) => hasNumber(joinWords(words)));
  return lines.map((line) => {
    if (priceLines.length < MIN_PRICE_COUNT || !priceLines.includes(line)) return line;
    const surroundings = padBox(
      line.box,
      MAX_AMOUNT_DISTANCE * getHeight(line.box),
      -getHeight(line.box) / 3,
    );
    if (numberLines.some(({ box }) => getIntersectionArea(box, surroundings) > 0)) return line;
    const [currency, ...otherWords] = line.words;
    const amount = createNumberWord(UNREAD_NUMBER, currency.right, currency.right);
    return { ...line, words: [currency, amount, ...otherWords] };
  });
}
