import { CATEGORIES, findCategory, PHRASES, phraseSearch } from '@mafhoom/common/content/phrases';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/details/Badge';
import { NoSearchResults } from '../../../components/feedback/NoSearchResults';
import { Screen } from '../../../components/layout/Screen';
import { SplitView } from '../../../components/layout/SplitView';
import { ResultCountHeading } from '../../../components/lists/ListHeading';
import { ListSearchField } from '../../../components/lists/ListSearchField';
import { useSearchResults } from '../../../components/lists/useSearchResults';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/tokens';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { filterByCategory } from '../logic/filterByCategory';
import { CategoryGrid } from './CategoryGrid';
import { ALL_RESULTS_ID, CategoryList } from './CategoryList';
import { CategoryPhrases } from './CategoryPhrases';
import { PhraseList } from './PhraseList';

interface PhraseBrowserProps {
  /** Without a known category, one column shows the grid and two show the first category. */
  categoryId: string | undefined;
  highlightedId?: string;
  onSelectCategory: (categoryId: string) => void;
  onBack: (() => void) | undefined;
}

/** During a search in two columns, selecting a category narrows the results to it. */
export function PhraseBrowser({
  categoryId,
  highlightedId,
  onSelectCategory,
  onBack,
}: PhraseBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const isTwoColumn = useIsTwoColumn();
  const [query, setQuery] = useState('');
  const { matches, isSearching } = useSearchResults(phraseSearch, PHRASES, query);
  const [resultFilterId, setResultFilterId] = useState(ALL_RESULTS_ID);
  const resultCategory = isTwoColumn ? findCategory(resultFilterId) : undefined;
  const results = useMemo(() => {
    if (!isSearching) return [];
    return resultCategory ? filterByCategory(matches, resultCategory) : matches;
  }, [isSearching, matches, resultCategory]);
  const category = findCategory(categoryId) ?? CATEGORIES[0];
  const isDetailOnly = !isTwoColumn && !isSearching && category.id === categoryId;

  function changeQuery(newQuery: string): void {
    setResultFilterId(ALL_RESULTS_ID);
    setQuery(newQuery);
  }

  const searchField = (
    <ListSearchField
      label={t('lists.searchBothLanguages')}
      query={query}
      onChangeQuery={changeQuery}
    />
  );
  const resultList = (
    <PhraseList
      phrases={results}
      filterKey={`${resultFilterId}/${query}`}
      toolbar={!isTwoColumn && searchField}
      header={
        <View style={isTwoColumn && styles.detailHeader}>
          <ResultCountHeading resultCount={results.length} />
        </View>
      }
      // The grid is part of this list so that the search field stays mounted as typing starts.
      emptyState={
        isSearching ? (
          <NoSearchResults onClearQuery={() => changeQuery('')} />
        ) : (
          <CategoryGrid onSelect={onSelectCategory} />
        )
      }
    />
  );
  const categoryList = (
    <CategoryList
      toolbar={searchField}
      phrases={matches}
      isSearching={isSearching}
      filterKey={query}
      selectedId={isSearching ? resultFilterId : category.id}
      onSelect={isSearching ? setResultFilterId : onSelectCategory}
    />
  );
  const categoryPhrases = <CategoryPhrases category={category} highlightedId={highlightedId} />;
  const offlineBadge = (
    <Badge label={t('phrases.worksOffline')} icon="cloud-offline-outline" style={styles.badge} />
  );
  const headerProps = isDetailOnly
    ? { title: formatName(category), onBack }
    : { title: t('titles.phrases'), actions: offlineBadge };

  return (
    <Screen {...headerProps}>
      <SplitView
        primaryPane={isDetailOnly ? 'detail' : 'list'}
        list={isTwoColumn ? categoryList : resultList}
        detail={isSearching ? resultList : categoryPhrases}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  detailHeader: { paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  badge: { marginEnd: SPACING.sm },
});
