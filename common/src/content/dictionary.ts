import entriesAToK from '../../data/dictionary/a-k.json';
import entriesLToZ from '../../data/dictionary/l-z.json';
import type { DictionaryEntry } from './types';

/** In alphabetical order. The app loads this module on first use, not at launch. */
export const DICTIONARY_ENTRIES = [...entriesAToK, ...entriesLToZ] as readonly DictionaryEntry[];
