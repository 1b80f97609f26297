import { isCommonEnglishWord } from '../detection/englishWords';
import { transformOutsideAddresses } from './addresses';

const ACRONYMS = new Set(
  `AC AED AI AIDS API ASAP ATM CEO CIA COVID DNA ECG EGP ETA EU EUR FAQ FBI FIFA HDMI HIV IBAN ICU ID
  IELTS IMF IP ISBN ISO JOD KSA MBA MRI NASA NATO NGO OK OMR OPEC OTP PIN QAR SAR SIM SOS SUV TOEFL
  UAE UEFA UK UN UNESCO UNHCR UNICEF UNRWA URL USA USB USD VAT VIP WIFI II III IV VII VIII`.split(
    /\s+/,
  ),
);
// Acronyms when they stand alone, words among other uppercase words.
const AMBIGUOUS_ACRONYMS = new Set(['AM', 'IT', 'US', 'WHO', 'SAT', 'LED', 'SWIFT']);
// The longest unknown word that is taken for an acronym: NASDAQ in prose, but only RUH on a sign.
const MAX_ACRONYM_LENGTH_IN_PROSE = 6;
const MAX_ACRONYM_LENGTH_IN_UPPERCASE = 3;

// Excludes codes such as B12 and dotted acronyms such as U.S.
const UPPERCASE_WORD_PATTERN =
  /(?<![\p{L}\d]|\b\p{Lu}\.)(?!\p{Lu}\.\p{Lu})\p{Lu}+(?:['’]\p{Lu}+)?(?![\p{L}\d])/gu;
const TEXT_WITHOUT_LOWERCASE_WORDS = /(?:(?<!\p{L})[^\P{L}\p{Ll}]+(?!\p{L})|\P{L})+/gu;

function isAcronym(word: string, language: string): boolean {
  // Two-letter acronyms such as UN, EU and AI are words in other languages.
  if (language !== 'en') return word.length > 2 && ACRONYMS.has(word);
  return ACRONYMS.has(word) || /^(?!(?:MRS?|DR|ST)$)[^AEIOUY]{2,}$/.test(word);
}

function isOrdinaryWord(word: string, language: string, maxAcronymLength: number): boolean {
  if (word.length === 1 || isAcronym(word, language) || AMBIGUOUS_ACRONYMS.has(word)) return false;
  return (
    word.length > maxAcronymLength || (language === 'en' && isCommonEnglishWord(word.toLowerCase()))
  );
}

function isUppercaseInSentenceCase(word: string, textAfter: string, language: string): boolean {
  if (language === 'en' && /^[B-Z]$/.test(word)) return true;
  // A single letter is a word if another word follows, and otherwise a label: "Gate A".
  return word.length === 1 ? !/^ \p{L}/u.test(textAfter) : isAcronym(word, language);
}

function lowercaseWords(text: string, language: string): string {
  return text.replace(UPPERCASE_WORD_PATTERN, (word: string, index: number) => {
    if (isUppercaseInSentenceCase(word, text.slice(index + word.length), language)) return word;
    const lowercaseWord = word.toLocaleLowerCase(language);
    return language === 'en' ? lowercaseWord.replace(/^i(?=['’])/, 'I') : lowercaseWord;
  });
}

/** Rewrites ALL CAPS words, which the models mistranslate, in sentence case. Acronyms are kept. */
export function normalizeCase(sentence: string, language: string): string {
  if (!/\p{Lu}{2}/u.test(sentence)) return sentence;
  const hasLowercase = /\p{Ll}/u.test(sentence);
  const lowercasedSentence = transformOutsideAddresses(sentence, (prose) =>
    prose.replace(TEXT_WITHOUT_LOWERCASE_WORDS, (run) => {
      const words = run.match(UPPERCASE_WORD_PATTERN) ?? [];
      const maxAcronymLength =
        hasLowercase && words.length <= 2
          ? MAX_ACRONYM_LENGTH_IN_PROSE
          : MAX_ACRONYM_LENGTH_IN_UPPERCASE;
      const isProse = words.some((word) => isOrdinaryWord(word, language, maxAcronymLength));
      return isProse ? lowercaseWords(run, language) : run;
    }),
  );
  const [firstLetter] = /\p{L}/u.exec(sentence) ?? [''];
  return lowercasedSentence.replace(/\p{L}/u, firstLetter);
}
