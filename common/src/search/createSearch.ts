import { normalizeForSearch } from '../text/normalizeForSearch';

const APOSTROPHES = /'/g;
const PUNCTUATION_AND_SPACES = /[\p{P} ]{2,}|\p{P}/gu;
/** People omit these when they type Wi-Fi, a.m. or 1,500. */
const SEPARATORS_INSIDE_WORDS = /\b[-.,]\b/g;
/** Dropped from a query term so that المطار also finds مطار. */
const DEFINITE_ARTICLE = /^ال(?=...)/;
const INITIAL_ARABIC_LETTER = /^[\u0621-\u064A]/;
const FIELD_DELIMITER = '\n';

export interface Search<T> {
  /**
   * Returns the items that contain every word of `query`: exact matches of a field first, then
   * field prefixes, word prefixes and the rest, each in the order of `items`.
   * A blank `query` returns `items`, and one with only punctuation returns none.
   */
  findMatches(items: readonly T[], query: string): readonly T[];
  /** Returns the items that have a field equal to `query`. */
  findExactMatches(items: readonly T[], query: string): readonly T[];
  /** Indexes `items` in advance. Otherwise the first query does. */
  indexItems(items: readonly T[]): void;
}

export function isBlankQuery(query: string): boolean {
  return normalizeForSearch(query) === '';
}

/** Concatenates ranked results, keeping the first occurrence of each item. */
export function mergeMatches<T>(first: readonly T[], second: readonly T[]): readonly T[] {
  return [...new Set([...first, ...second])];
}

function removePunctuation(text: string): string {
  return text.replace(APOSTROPHES, '').replace(PUNCTUATION_AND_SPACES, ' ').trim();
}

function getFieldSpellings(field: string): string[] {
  const text = normalizeForSearch(field);
  const joinedText = text.replace(SEPARATORS_INSIDE_WORDS, '');
  return (joinedText === text ? [text] : [text, joinedText]).map(removePunctuation);
}

interface ParsedQuery {
  terms: string[];
  exactPatterns: string[];
  prefixPatterns: string[];
}

/** Returns null if `query` contains no word. The patterns are substrings of a key, best first. */
function parseQuery(query: string): ParsedQuery | null {
  const phrase = removePunctuation(normalizeForSearch(query));
  if (phrase === '') return null;
  const terms = phrase.split(' ').map((term) => term.replace(DEFINITE_ARTICLE, ''));
  const barePhrase = terms.join(' ');
  const definitePhrase = barePhrase.replace(INITIAL_ARABIC_LETTER, 'ال$&');
  const spellings = [...new Set([phrase, barePhrase, definitePhrase])];
  return {
    terms,
    // Adding the article can spell another word: أن is not an exact match of الآن.
    exactPatterns: [...new Set([phrase, barePhrase])].map(
      (spelling) => FIELD_DELIMITER + spelling + FIELD_DELIMITER,
    ),
    prefixPatterns: spellings.flatMap((spelling) => [FIELD_DELIMITER + spelling, ` ${spelling}`]),
  };
}

/** Creates a search over immutable items that ignores case, diacritics and spelling variants. */
export function createSearch<T extends object>(getFields: (item: T) => string[]): Search<T> {
  const keysByItem = new WeakMap<T, string>();

  function getKey(item: T): string {
    let key = keysByItem.get(item);
    if (key === undefined) {
      key = ['', ...getFields(item).flatMap(getFieldSpellings), ''].join(FIELD_DELIMITER);
      keysByItem.set(item, key);
    }
    return key;
  }

  /** Returns the items that contain all `terms`, ordered by the first of `patterns` they contain. */
  function rankItems(items: readonly T[], terms: string[], patterns: string[]): T[] {
    const matchesByRank = patterns.map((): T[] => []);
    for (const item of items) {
      const key = getKey(item);
      if (!terms.every((term) => key.includes(term))) continue;
      const rank = patterns.findIndex((pattern) => key.includes(pattern));
      if (rank !== -1) matchesByRank[rank].push(item);
    }
    return ([] as T[]).concat(...matchesByRank);
  }

  return {
    findMatches(items, query) {
      const parsedQuery = parseQuery(query);
      if (!parsedQuery) return isBlankQuery(query) ? items : [];
      const { terms, exactPatterns, prefixPatterns } = parsedQuery;
      return rankItems(items, terms, [...exactPatterns, ...prefixPatterns, '']);
    },

    findExactMatches(items, query) {
      const parsedQuery = parseQuery(query);
      return parsedQuery ? rankItems(items, parsedQuery.terms, parsedQuery.exactPatterns) : [];
    },

    indexItems: (items) => items.forEach(getKey),
  };
}
