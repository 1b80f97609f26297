import { isBlankQuery, type Search } from '@mafhoom/common/search/createSearch';
import { useEffect, useMemo } from 'react';

/** Half a frame, so that indexing does not delay scrolling or the screen's transition. */
const INDEX_BATCH_DURATION_MS = 8;

interface SearchResults<Item> {
  matches: readonly Item[];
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

/** Also indexes `items` in the background, so that the first keystroke does not have to. */
export function useSearchResults<Item>(
  search: Search<Item>,
  items: readonly Item[],
  query: string,
): SearchResults<Item> {
  useEffect(() => indexInBatches(search, items), [search, items]);
  return useMemo(() => {
    const isSearching = !isBlankQuery(query);
    const matches = isSearching ? search.findMatches(items, query) : items;
    return { matches, isSearching };
  }, [search, items, query]);
}
