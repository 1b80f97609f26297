import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { ListSearchField } from '../../../components/lists/ListSearchField';
import { SPACING } from '../../../theme/tokens';
import type { HistoryFilters } from '../logic/historyFilters';
import { PairFilter } from './PairFilter';

const DATE_RANGES = [
  { value: 'today', labelKey: 'common.today' },
  { value: 'week', labelKey: 'history.week' },
  { value: 'month', labelKey: 'history.month' },
  { value: 'all', labelKey: 'history.allDates' },
] as const;

/** Fits the placeholder at the default font size. */
const MIN_SEARCH_FIELD_WIDTH = 170;

interface HistoryToolbarProps {
  query: string;
  filters: HistoryFilters;
  onChangeQuery: (query: string) => void;
  onChangeFilters: (filters: HistoryFilters) => void;
}

export function HistoryToolbar({
  query,
  filters,
  onChangeQuery,
  onChangeFilters,
}: HistoryToolbarProps): ReactNode {
  const { t } = useTranslation();
  const flexBasis = MIN_SEARCH_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <View style={styles.row}>
        <ListSearchField
          label={t('history.search')}
          query={query}
          onChangeQuery={onChangeQuery}
          style={[styles.searchField, { flexBasis }]}
        />
        <PairFilter
          selectedPair={filters.pair}
          onSelect={(pair) => onChangeFilters({ ...filters, pair })}
        />
      </View>
      <SegmentedControl
        label={t('history.dateFilter')}
        options={DATE_RANGES.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
        value={filters.dateRange}
        onChange={(dateRange) => onChangeFilters({ ...filters, dateRange })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The pair filter grows noticeably only when it wraps onto its own line.
  searchField: { flexGrow: 100, flexShrink: 1 },
});
