import { dictionarySearch } from '@mafhoom/common/content/dictionarySearch';
import { PHRASES, phraseSearch } from '@mafhoom/common/content/phrases';
import type { DictionaryEntry, Phrase } from '@mafhoom/common/content/types';
import { hasLetter } from '@mafhoom/common/text/scripts';
import { historySearch, type HistoryEntry } from '../../../state/historyEntry';
import { loadDictionary } from '../../../state/loadDictionary';

const MAX_MATCHES_PER_KIND = 3;

export interface DeviceMatches {
  words: readonly DictionaryEntry[];
  phrases: readonly Phrase[];
  historyEntries: readonly HistoryEntry[];
}

export function findDeviceMatches(text: string, entries: readonly HistoryEntry[]): DeviceMatches {
  if (!hasLetter(text)) return { words: [], phrases: [], historyEntries: [] };
  return {
    words: dictionarySearch.findMatches(loadDictionary(), text).slice(0, MAX_MATCHES_PER_KIND),
    phrases: phraseSearch.findMatches(PHRASES, text).slice(0, MAX_MATCHES_PER_KIND),
    historyEntries: historySearch.findMatches(entries, text).slice(0, MAX_MATCHES_PER_KIND),
  };
}

/** Returns the entries for `text` if it is a single word, in either language. */
export function findWordEntries(text: string): readonly DictionaryEntry[] {
  const isSingleWord = hasLetter(text) && !/\s/.test(text.trim());
  if (!isSingleWord) return [];
  return dictionarySearch.findExactMatches(loadDictionary(), text).slice(0, MAX_MATCHES_PER_KIND);
}
