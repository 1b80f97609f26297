import { DICTIONARY_ENTRIES } from '@mafhoom/common/content/dictionary';
import { PHRASES } from '@mafhoom/common/content/phrases';

// Chat spellings, which the phrases and the dictionary lack.
const INFORMAL_WORDS = `hi hey hello bye ok okay yeah yep yup nope thanks thx pls plz sorry wow oops
  lol omg btw idk asap bro dude guys gonna wanna gotta im ive dont cant wont didnt doesnt isnt whats
  thats youre u ur wifi app congrats tmrw chat`;

const CONTRACTION = /(?:'(?:s|m|d|re|ve|ll)|n't)$/;
// Each rule restores the stem: "cities", "baked", "running", "unkind".
const STEMMING_RULES: [affix: RegExp, replacement: string][] = [
  [/(?:s|ed|ings?|ly|ness|less|ful)$/, ''],
  [/(?<=[sxh])es$/, ''],
  [/i(?:es|ed|ly|ness)$/, 'y'],
  [/(?:ed|ings?)$/, 'e'],
  [/(.)\1(?:ed|ings?|ers?)$/, '$1'],
  [/(?<=.{4})(?:ers?|est|y)$/, ''],
  [/^un(?=.{4})/, ''],
];
const MIN_STEM_LENGTH = 3;
// Shorter words of other languages often split into two English words by chance.
const MIN_COMPOUND_LENGTH = 7;
const MAX_WORD_LENGTH = 30;

const commonWords = new Set(
  [
    INFORMAL_WORDS,
    ...PHRASES.map((phrase) => phrase.en),
    ...DICTIONARY_ENTRIES.flatMap((entry) => [entry.word, entry.exampleEn]),
  ].flatMap((text) => text.toLowerCase().match(/[a-z]+(?:'[a-z]+)?/g) ?? []),
);

function isCommonStem(stem: string): boolean {
  return stem.length >= MIN_STEM_LENGTH && commonWords.has(stem);
}

function isCompound(word: string): boolean {
  return (
    word.length >= MIN_COMPOUND_LENGTH &&
    [...word].some(
      (_, index) => isCommonStem(word.slice(0, index)) && isCommonStem(word.slice(index)),
    )
  );
}

/** Tells whether `lowercaseWord` is in the bundled content or is formed from words in it. */
export function isCommonEnglishWord(lowercaseWord: string): boolean {
  if (lowercaseWord.length > MAX_WORD_LENGTH) return false;
  const word = lowercaseWord.replace('’', "'");
  if (commonWords.has(word) || commonWords.has(word.replace(CONTRACTION, ''))) return true;
  const stems = STEMMING_RULES.map(([affix, replacement]) => word.replace(affix, replacement));
  return [...new Set(stems)].some((stem) => isCommonStem(stem) || isCompound(stem));
}
