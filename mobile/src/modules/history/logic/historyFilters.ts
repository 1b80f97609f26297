import type { LanguagePair } from '@mafhoom/common/languages';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { groupIntoSections, type ListSection } from '../../../components/lists/listSections';
import { getSourceLanguage, type HistoryEntry } from '../../../state/historyEntry';

/** Local calendar days, including today. */
const DAY_COUNTS = { today: 1, week: 7, month: 30 };

export type DateRange = keyof typeof DAY_COUNTS | 'all';

export interface HistoryFilters {
  /** Null for all pairs. */
  pair: LanguagePair | null;
  dateRange: DateRange;
}

export const NO_FILTERS: HistoryFilters = { pair: null, dateRange: 'all' };

export function getPairKey(pair: LanguagePair | null): string {
  return pair ? `${pair.source}>${pair.target}` : 'all';
}

export function filterEntries(
  entries: readonly HistoryEntry[],
  { pair, dateRange }: HistoryFilters,
  todayStartTime: number,
): HistoryEntry[] {
  const earliestTime =
    dateRange === 'all' ? '' : subDays(todayStartTime, DAY_COUNTS[dateRange] - 1).toISOString();
  return entries.filter(
    (entry) =>
      entry.createdAt >= earliestTime &&
      (!pair || (getSourceLanguage(entry) === pair.source && entry.targetLang === pair.target)),
  );
}

/** Returns each pair once, in the order of its first entry. */
export function listPairs(entries: readonly HistoryEntry[]): LanguagePair[] {
  const pairs = entries.map((entry) => ({
    source: getSourceLanguage(entry),
    target: entry.targetLang,
  }));
  return [...new Map(pairs.map((pair) => [getPairKey(pair), pair])).values()];
}

/** Groups newest-first `entries` under the start of their local day, parsing one date per day. */
export function groupByDay(entries: readonly HistoryEntry[]): ListSection<HistoryEntry>[] {
  return groupIntoSections(entries, ({ createdAt }, dayStart) =>
    dayStart !== undefined && createdAt >= dayStart
      ? dayStart
      : startOfDay(createdAt).toISOString(),
  );
}
