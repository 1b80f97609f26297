import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PhraseBrowser } from './PhraseBrowser';

type CategoryParams = { categoryId: string; phraseId?: string };

function replaceCategory(categoryId: string): void {
  router.setParams({ categoryId, phraseId: undefined });
}

export function CategoryScreen(): ReactNode {
  const { categoryId, phraseId } = useLocalSearchParams<CategoryParams>();
  const [search, setSearch] = useState({ phraseId, query: '' });
  // A link to another phrase ends the search, whose results would cover that phrase.
  if (search.phraseId !== phraseId) setSearch({ phraseId, query: '' });
  return (
    <PhraseBrowser
      categoryId={categoryId}
      highlightedId={phraseId}
      query={search.query}
      onChangeQuery={(query) => setSearch({ phraseId, query })}
      onSelectCategory={replaceCategory}
      onBack={() => router.dismissTo('/phrases')}
    />
  );
}
