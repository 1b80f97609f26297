import { useMemo } from 'react';
import type { ListSection } from '../../../components/lists/listSections';
import { useSearchResults } from '../../../components/lists/useSearchResults';
import { historySearch, type HistoryEntry } from '../../../state/historyEntry';
import { useHistory } from '../../../state/storeHooks';
import { filterEntries, getPairKey, groupByDay, type HistoryFilters } from './historyFilters';
import { useTodayStartTime } from './useTodayStartTime';

export interface HistoryResults {
  entries: readonly HistoryEntry[];
  /** One per day or, during a search, a single section with the best matches first. */
  sections: readonly ListSection<HistoryEntry>[];
  isSearching: boolean;
  /** Whether the pair or date filter hides an entry that matches the query. */
  hasHiddenMatches: boolean;
  filterKey: string;
}

export function useHistoryResults(query: string, filters: HistoryFilters): HistoryResults {
  const allEntries = useHistory((state) => state.entries);
  const { matches, isSearching } = useSearchResults(historySearch, allEntries, query);
  const todayStartTime = useTodayStartTime();
  return useMemo(() => {
    const entries = filterEntries(matches, filters, todayStartTime);
    return {
      entries,
      sections: isSearching ? [{ items: entries }] : groupByDay(entries),
      isSearching,
      hasHiddenMatches: entries.length < matches.length,
      filterKey: [filters.dateRange, getPairKey(filters.pair), query].join('/'),
    };
  }, [matches, isSearching, query, filters, todayStartTime]);
}
