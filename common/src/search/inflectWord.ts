import irregularForms from '../../data/irregularForms.json';
import type { PartOfSpeech } from '../content/types';

/** Plurals of nouns, past forms of verbs, and comparatives and superlatives of adjectives. */
const IRREGULAR_FORMS: Partial<Record<PartOfSpeech, Partial<Record<string, string[]>>>> =
  irregularForms;

const SIBILANT_ENDING = /(s|x|z|ch|sh)$/;
const CONSONANT_Y_ENDING = /[^aeiou]y$/;
const SILENT_E_ENDING = /.[^e]e$/;
/** One syllable that ends in a single vowel and consonant, such as "stop". */
const SHORT_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function addS(word: string): string {
  if (CONSONANT_Y_ENDING.test(word)) return `${word.slice(0, -1)}ies`;
  return SIBILANT_ENDING.test(word) ? `${word}es` : `${word}s`;
}

function addSuffix(word: string, suffix: 'ed' | 'er' | 'est' | 'ing'): string {
  if (SHORT_SYLLABLE.test(word)) return word + word.slice(-1) + suffix;
  if (suffix === 'ing') return (SILENT_E_ENDING.test(word) ? word.slice(0, -1) : word) + suffix;
  if (CONSONANT_Y_ENDING.test(word)) return `${word.slice(0, -1)}i${suffix}`;
  return word.replace(/e$/, '') + suffix;
}

/**
 * Returns the inflected forms of an English `word`. They are for matching, not for display:
 * the rules also produce forms that do not exist, such as "informations".
 */
export function inflectWord(word: string, partOfSpeech: PartOfSpeech): string[] {
  const irregulars = IRREGULAR_FORMS[partOfSpeech]?.[word];
  switch (partOfSpeech) {
    case 'noun':
      return irregulars ?? [addS(word)];
    case 'verb':
      return [addS(word), addSuffix(word, 'ing'), ...(irregulars ?? [addSuffix(word, 'ed')])];
    case 'adjective':
      return irregulars ?? [addSuffix(word, 'er'), addSuffix(word, 'est')];
    default:
      return [];
  }
}
