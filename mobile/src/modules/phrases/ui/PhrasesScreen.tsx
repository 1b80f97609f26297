import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useListSelection } from '../../../components/lists/useListSelection';
import { PhraseBrowser } from './PhraseBrowser';

function openCategory(categoryId: string): void {
  router.navigate(`/phrases/${categoryId}`);
}

export function PhrasesScreen(): ReactNode {
  const { selectedId, selectItem, closeDetail } = useListSelection(openCategory);
  const [query, setQuery] = useState('');
  return (
    <PhraseBrowser
      categoryId={selectedId}
      query={query}
      onChangeQuery={setQuery}
      onSelectCategory={selectItem}
      onBack={closeDetail}
    />
  );
}
