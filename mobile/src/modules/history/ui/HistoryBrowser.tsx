import { useState, type ReactNode } from 'react';
import { DetailPlaceholder } from '../../../components/details/DetailPlaceholder';
import { TranslationDetail } from '../../../components/details/TranslationDetail';
import { SplitView } from '../../../components/layout/SplitView';
import { useDetailSelection } from '../../../components/lists/useDetailSelection';
import { NO_FILTERS } from '../logic/historyFilters';
import { useDeleteEntry } from '../logic/useDeleteEntry';
import { useHistoryResults } from '../logic/useHistoryResults';
import { HistoryList } from './HistoryList';
import { HistoryToolbar } from './HistoryToolbar';

export function HistoryBrowser(): ReactNode {
  const deleteEntry = useDeleteEntry();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const results = useHistoryResults(query, filters);
  const { selectedItem, selectItem } = useDetailSelection(results.entries);

  const toolbar = (
    <HistoryToolbar
      query={query}
      filters={filters}
      onChangeQuery={setQuery}
      onChangeFilters={setFilters}
    />
  );
  return (
    <SplitView
      primaryPane="list"
      list={
        <HistoryList
          toolbar={toolbar}
          results={results}
          selectedId={selectedItem?.id}
          onSelect={selectItem}
          onDelete={deleteEntry}
          onClearQuery={() => setQuery('')}
          onResetFilters={() => setFilters(NO_FILTERS)}
        />
      }
      detail={
        selectedItem ? (
          <TranslationDetail entry={selectedItem} onDelete={deleteEntry} />
        ) : (
          <DetailPlaceholder icon="time-outline" />
        )
      }
    />
  );
}
