import { normalizeForSearch } from '../text/normalizeForSearch';

const APOSTROPHES = /'/g;
const PUNCTUATION_AND_SPACES = /[\p{P} ]{2,}|\p{P}/gu;
/** Dropped from a query term so that المطار also finds مطار. */
const DEFINITE_ARTICLE = /^ال(?=...)/;
const FIELD_DELIMITER = '\n';

export interface Search<T> {
  /**
   * Returns the items that contain every word of `query`: exact matches of a field first, then
   * field prefixes, word prefixes and the rest, each in the order of `items`.
   * A blank `query` returns `items`.
   */
  findMatches(items: readonly T[], query: string): readonly T[];
  /** Returns the items that have a field equal to `query`. */
  findExactMatches(items: readonly T[], query: string): readonly T[];
  /** Indexes `items` in advance. Otherwise the first query does. */
  indexItems(items: readonly T[]): void;
}

function normalizeField(text: string): string {
  return normalizeForSearch(text)
    .replace(APOSTROPHES, '')
    .replace(PUNCTUATION_AND_SPACES, ' ')
    .trim();
}

/** Creates a search over immutable items that ignores case, diacritics and spelling variants. */
export function createSearch<T extends object>(getFields: (item: T) => string[]): Search<T> {
  const keysByItem = new WeakMap<T, string>();

  function getKey(item: T): string {
    let key = keysByItem.get(item);
    if (key === undefined) {
      key = ['', ...getFields(item).map(normalizeField), ''].join(FIELD_DELIMITER);
      keysByItem.set(item, key);
    }
    return key;
  }

  return {
    findMatches(items, query) {
      const phrase = normalizeField(query);
      if (phrase === '') return items;
      const terms = phrase.split(' ').map((term) => term.replace(DEFINITE_ARTICLE, ''));
      const rankPatterns = [createExactPattern(phrase), FIELD_DELIMITER + phrase, ` ${phrase}`, ''];
      const matchesByRank = rankPatterns.map((): T[] => []);
      for (const item of items) {
        const key = getKey(item);
        if (terms.every((term) => key.includes(term))) {
          matchesByRank[rankPatterns.findIndex((pattern) => key.includes(pattern))].push(item);
        }
      }
      return ([] as T[]).concat(...matchesByRank);
    },

    findExactMatches(items, query) {
      const pattern = createExactPattern(normalizeField(query));
      return items.filter((item) => getKey(item).includes(pattern));
    },

    indexItems: (items) => items.forEach(getKey),
  };
}

function createExactPattern(phrase: string): string {
  return FIELD_DELIMITER + phrase + FIELD_DELIMITER;
}
