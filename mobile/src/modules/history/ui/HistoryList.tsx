import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoSearchResults } from '../../../components/feedback/NoSearchResults';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ResultCountHeading } from '../../../components/lists/ListHeading';
import { useFormatters } from '../../../i18n/formatters';
import type { HistoryEntry } from '../../../state/historyEntry';
import type { HistoryResults } from '../logic/useHistoryResults';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  toolbar: ReactNode;
  results: HistoryResults;
  selectedId: string | undefined;
  onSelect: ((entryId: string) => void) | undefined;
  onDelete: (entry: HistoryEntry) => void;
  onClearQuery: () => void;
  onResetFilters: () => void;
}

export function HistoryList({
  toolbar,
  results: { entries, sections, isSearching, hasHiddenMatches, filterKey },
  selectedId,
  onSelect,
  onDelete,
  onClearQuery,
  onResetFilters,
}: HistoryListProps): ReactNode {
  const { formatDay, formatTime } = useFormatters();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  if (swipedId !== null && !entries.some(({ id }) => id === swipedId)) setSwipedId(null);
  // Search results have no day headings, so each row names its day.
  const formatTimeLabel = isSearching ? formatDay : formatTime;

  const renderEntry = useCallback(
    (entry: HistoryEntry, isSelected: boolean) => (
      <HistoryRow
        entry={entry}
        timeLabel={formatTimeLabel(entry.createdAt)}
        isSelected={isSelected}
        isSwiped={entry.id === swipedId}
        onSwipe={setSwipedId}
        onSelect={onSelect}
        onDelete={onDelete}
      />
    ),
    [formatTimeLabel, swipedId, onSelect, onDelete],
  );

  return (
    <GroupedList
      toolbar={toolbar}
      sections={sections}
      renderItem={renderEntry}
      formatHeading={formatDay}
      selectedId={selectedId}
      filterKey={filterKey}
      onScroll={() => setSwipedId(null)}
      header={isSearching && <ResultCountHeading resultCount={entries.length} />}
      emptyState={
        hasHiddenMatches ? (
          <NoFilterMatches onResetFilters={onResetFilters} />
        ) : (
          <NoSearchResults onClearQuery={onClearQuery} />
        )
      }
    />
  );
}

function NoFilterMatches({ onResetFilters }: { onResetFilters: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('history.noFilterMatchTitle'));
  return (
    <EmptyState
      icon="funnel-outline"
      title={t('history.noFilterMatchTitle')}
      message={t('history.noFilterMatchMessage')}
      action={{ label: t('history.resetFilters'), onPress: onResetFilters }}
    />
  );
}
