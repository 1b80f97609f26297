import type { DictionaryEntry } from '@mafhoom/common/content/types';

type DictionaryModule = typeof import('@mafhoom/common/content/dictionary');

/** The inline `require` defers evaluating the dictionary until its first use. */
export function loadDictionary(): readonly DictionaryEntry[] {
  return (require('@mafhoom/common/content/dictionary') as DictionaryModule).DICTIONARY_ENTRIES;
}
