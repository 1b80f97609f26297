import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhraseBrowser } from './PhraseBrowser';

type CategoryParams = { categoryId: string; phraseId?: string; openedAt?: string };

function replaceCategory(categoryId: string): void {
  router.setParams({ categoryId, phraseId: undefined });
}

export function CategoryScreen(): ReactNode {
  const { categoryId, phraseId, openedAt } = useLocalSearchParams<CategoryParams>();
  return (
    <PhraseBrowser
      // Each link ends the search and scrolls to its phrase.
      key={openedAt}
      categoryId={categoryId}
      highlightedId={phraseId}
      onSelectCategory={replaceCategory}
      onBack={() => router.dismissTo('/phrases')}
    />
  );
}
