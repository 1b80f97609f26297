import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useListSelection } from '../../../components/lists/useListSelection';
import { PhraseBrowser } from './PhraseBrowser';

function openCategory(categoryId: string): void {
  router.navigate(`/phrases/${categoryId}`);
}

export function PhrasesScreen(): ReactNode {
  const { selectedId, selectItem, closeDetail } = useListSelection(openCategory);
  return (
    <PhraseBrowser categoryId={selectedId} onSelectCategory={selectItem} onBack={closeDetail} />
  );
}
