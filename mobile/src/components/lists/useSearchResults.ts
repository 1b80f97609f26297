import { isBlankQuery, type Search } from '@mafhoom/common/search/createSearch';
import { useDeferredValue, useEffect, useMemo } from 'react';

/** Half a frame, so that indexing does not delay scrolling or the screen's transition. */
const INDEX_BATCH_DURATION_MS = 8;

interface SearchResults<Item> {
  matches: readonly Item[];
  /** The query that `matches` belong to. It trails the typed one while the rows render. */
  matchedQuery: string;
  isSearching: boolean;
}

/** Returns a function that cancels the remaining batches. */
function indexInBatches<Item>(search: Search<Item>, items: readonly Item[]): () => void {
  let nextIndex = 0;
  let timer = setTimeout(indexBatch);

  function indexBatch(): void {
    const deadline = Date.now() + INDEX_BATCH_DURATION_MS;
    while (nextIndex < items.length && Date.now() < deadline) {
      search.indexItems([items[nextIndex++]]);
    }
    if (nextIndex < items.length) timer = setTimeout(indexBatch);
  }

  return () => clearTimeout(timer);
}

/** Searches without delaying the keystroke, and indexes `items` before the first one. */
export function useSearchResults<Item>(
  search: Search<Item>,
  items: readonly Item[],
  query: string,
): SearchResults<Item> {
  const matchedQuery = useDeferredValue(query);
  useEffect(() => indexInBatches(search, items), [search, items]);
  return useMemo(() => {
    const isSearching = !isBlankQuery(matchedQuery);
    const matches = isSearching ? search.findMatches(items, matchedQuery) : items;
    return { matches, matchedQuery, isSearching };
  }, [search, items, matchedQuery]);
}
