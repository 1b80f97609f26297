import { createSearch } from '../search/createSearch';
import type { DictionaryEntry } from './types';

export const dictionarySearch = createSearch<DictionaryEntry>(({ word, meaningAr }) => [
  word,
  ...meaningAr.split('،'),
]);
