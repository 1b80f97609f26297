import type { DictionaryEntry } from '@mafhoom/common/content/types';
import { inflectWord } from '@mafhoom/common/search/inflectWord';

/** Splits the English example around the first form of the headword, which is empty if absent. */
export function splitAtHeadword({
  word,
  pos,
  exampleEn,
}: DictionaryEntry): [before: string, headword: string, after: string] {
  // The full stop of "a.m." is the only regular expression syntax in a headword.
  const alternatives = [word, ...inflectWord(word, pos)].join('|').replaceAll('.', '\\.');
  const match = new RegExp(`^(.*?)\\b(${alternatives})(?!\\w)(.*)$`, 'i').exec(exampleEn);
  return match ? [match[1], match[2], match[3]] : [exampleEn, '', ''];
}
