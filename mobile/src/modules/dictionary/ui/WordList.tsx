import { dictionarySearch } from '@mafhoom/common/content/dictionarySearch';
import type { DictionaryEntry } from '@mafhoom/common/content/types';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoSearchResults } from '../../../components/feedback/NoSearchResults';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ResultCountHeading } from '../../../components/lists/ListHeading';
import { ListSearchField } from '../../../components/lists/ListSearchField';
import { groupIntoSections } from '../../../components/lists/listSections';
import { useSearchResults } from '../../../components/lists/useSearchResults';
import { loadDictionary } from '../../../state/loadDictionary';
import { WordRow } from './WordRow';

export interface WordListProps {
  query: string;
  onChangeQuery: (query: string) => void;
  selectedId: string | undefined;
  onSelect: (entryId: string) => void;
}

function getInitialLetter({ word }: DictionaryEntry): string {
  return word[0].toUpperCase();
}

export function WordList({ query, onChangeQuery, selectedId, onSelect }: WordListProps): ReactNode {
  const { t } = useTranslation();
  const entries = loadDictionary();
  const { matches, isSearching } = useSearchResults(dictionarySearch, entries, query);
  const sections = useMemo(
    () => (isSearching ? [{ items: matches }] : groupIntoSections(matches, getInitialLetter)),
    [isSearching, matches],
  );
  const renderEntry = useCallback(
    (entry: DictionaryEntry, isSelected: boolean) => (
      <WordRow entry={entry} isSelected={isSelected} onSelect={onSelect} />
    ),
    [onSelect],
  );

  return (
    <GroupedList
      sections={sections}
      renderItem={renderEntry}
      selectedId={selectedId}
      filterKey={query}
      toolbar={
        <ListSearchField
          label={t('lists.searchBothLanguages')}
          query={query}
          onChangeQuery={onChangeQuery}
        />
      }
      header={isSearching && <ResultCountHeading resultCount={matches.length} />}
      emptyState={<NoSearchResults onClearQuery={() => onChangeQuery('')} />}
    />
  );
}
