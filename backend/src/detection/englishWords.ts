import { DICTIONARY_ENTRIES } from '@mafhoom/common/content/dictionary';
import { PHRASES } from '@mafhoom/common/content/phrases';

// Chat spellings, which the phrases and the dictionary lack.
const INFORMAL_WORDS = `hi hey hello bye ok okay yeah yep yup nope thanks thx pls plz sorry wow oops
  lol omg btw idk asap bro dude guys gonna wanna gotta im ive dont cant wont didnt doesnt isnt whats
  thats youre u ur wifi app congrats tmrw chat`;

const INFLECTION_SUFFIX = /(?:'(?:s|m|d|re|ve|ll)|n't|s|ed|ing|ly)$/;
const MIN_STEM_LENGTH = 3;

const commonWords = new Set(
  [
    INFORMAL_WORDS,
    ...PHRASES.map((phrase) => phrase.en),
    ...DICTIONARY_ENTRIES.flatMap((entry) => [entry.word, entry.exampleEn]),
  ].flatMap((text) => text.toLowerCase().match(/[a-z]+(?:'[a-z]+)?/g) ?? []),
);

/** Tells whether the bundled content has `lowercaseWord` or the word that it inflects. */
export function isCommonEnglishWord(lowercaseWord: string): boolean {
  const word = lowercaseWord.replace('’', "'");
  if (commonWords.has(word)) return true;
  const stem = word.replace(INFLECTION_SUFFIX, '');
  if (stem.length < MIN_STEM_LENGTH && !word.includes("'")) return false;
  return commonWords.has(stem) || (/(?:ed|ing)$/.test(word) && commonWords.has(`${stem}e`));
}
