import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStores } from '../../../state/storeHooks';
import { DictionaryBrowser } from './DictionaryBrowser';

function replaceEntry(entryId: string): void {
  router.setParams({ entryId });
}

export function DictionaryEntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { session } = useStores();
  const [query, setQuery] = useState(session.getState().dictionaryQuery);
  return (
    <DictionaryBrowser
      query={query}
      onChangeQuery={setQuery}
      selectedId={entryId}
      onSelect={replaceEntry}
      onBack={router.back}
    />
  );
}
