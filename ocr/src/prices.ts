import { hasLetter } from '@mafhoom/common/text/scripts';

import { UNREAD_NUMBER } from './constants';

const CURRENCY_NAMES = 'ريال|درهم|دراهم|دينار|دنانير|جني[هة]|لير[ةه]|دولار|يورو|شيكل';
const ARABIC_ABBREVIATIONS = '[رجدل]\\.? ?[سمإاكقعبلتج]?|فلس|قرش';
const LATIN_ABBREVIATIONS = 'SA?R|AED|DHS?|EGP|L\\.?E|QA?R|KW?D|BH?D|OMR|JO?D|MAD|USD|EUR|GBP|TL';
const CURRENCY_NAME_PATTERN = new RegExp(`^(?:${CURRENCY_NAMES})$`, 'u');
const CURRENCY_PATTERN = new RegExp(
  `(?<!\\p{L})(?:${CURRENCY_NAMES}|${ARABIC_ABBREVIATIONS}|${LATIN_ABBREVIATIONS}|[円元원])(?!\\p{L})`,
  'giu',
);

export function hasNumber(text: string): boolean {
  return /\p{Nd}/u.test(text) || text.includes(UNREAD_NUMBER);
}

/** True if `text` is a number with at most a currency beside it. */
export function isPrice(text: string): boolean {
  return hasNumber(text) && !hasLetter(text.replace(CURRENCY_PATTERN, ''));
}

export function isCurrencyName(word: string): boolean {
  return CURRENCY_NAME_PATTERN.test(word);
}
