import { CATEGORIES } from '@mafhoom/common/content/phrases';
import type { Phrase } from '@mafhoom/common/content/types';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { GroupedList } from '../../../components/lists/GroupedList';
import { useFormatters } from '../../../i18n/formatters';
import { getCategoryIcon } from '../logic/categoryIcons';
import { filterByCategory } from '../logic/filterByCategory';

export const ALL_RESULTS_ID = 'all-results';

type CategoryOption = ReturnType<typeof getCategoryIcon> & {
  id: string;
  title: string;
  phraseCount: number;
};

interface CategoryListProps {
  toolbar: ReactNode;
  /** Only their categories are listed. */
  phrases: readonly Phrase[];
  /** Adds the row `ALL_RESULTS_ID`. */
  isSearching: boolean;
  filterKey: string;
  selectedId: string;
  onSelect: (id: string) => void;
}

export function CategoryList({
  phrases,
  isSearching,
  onSelect,
  ...listProps
}: CategoryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();

  const sections = useMemo(() => {
    const options: CategoryOption[] = CATEGORIES.map((category) => ({
      ...getCategoryIcon(category),
      id: category.id,
      title: formatName(category),
      phraseCount: filterByCategory(phrases, category).length,
    })).filter(({ phraseCount }) => phraseCount > 0);
    const allResultsOption: CategoryOption = {
      id: ALL_RESULTS_ID,
      icon: 'search-outline',
      tone: 'primary',
      title: t('phrases.allResults'),
      phraseCount: phrases.length,
    };
    return [{ items: isSearching ? [allResultsOption, ...options] : options }];
  }, [phrases, isSearching, formatName, t]);

  const renderOption = useCallback(
    ({ id, phraseCount, ...rowProps }: CategoryOption, isSelected: boolean) => (
      <NavigationRow
        {...rowProps}
        value={String(phraseCount)}
        isSelected={isSelected}
        onPress={() => onSelect(id)}
      />
    ),
    [onSelect],
  );

  return <GroupedList sections={sections} renderItem={renderOption} {...listProps} />;
}
