import { createSearch, mergeMatches, type Search } from '../search/createSearch';
import { inflectWord } from '../search/inflectWord';
import type { DictionaryEntry } from './types';

const entrySearch = createSearch<DictionaryEntry>(({ word, meaningAr }) => [
  word,
  ...meaningAr.split('،'),
]);

const inflectionSearch = createSearch<DictionaryEntry>(({ word, pos }) => inflectWord(word, pos));

function findExactMatches(
  entries: readonly DictionaryEntry[],
  query: string,
): readonly DictionaryEntry[] {
  return mergeMatches(
    entrySearch.findExactMatches(entries, query),
    inflectionSearch.findExactMatches(entries, query),
  );
}

/** An inflected English word, such as "books" or "went", is an exact match of its entry. */
export const dictionarySearch: Search<DictionaryEntry> = {
  findExactMatches,

  findMatches(entries, query) {
    const matches = mergeMatches(
      findExactMatches(entries, query),
      entrySearch.findMatches(entries, query),
    );
    // Partial inflections are the last resort, because "ing" would otherwise list every verb.
    return matches.length > 0 ? matches : inflectionSearch.findMatches(entries, query);
  },

  indexItems(entries) {
    entrySearch.indexItems(entries);
    inflectionSearch.indexItems(entries);
  },
};
