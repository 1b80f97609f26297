import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useListSelection } from '../../../components/lists/useListSelection';
import { openDictionaryEntry } from '../../../components/translation/contentLinks';
import { useStores } from '../../../state/storeHooks';
import { DictionaryBrowser } from './DictionaryBrowser';

export function DictionaryScreen(): ReactNode {
  const { session } = useStores();
  const { selectedId, selectItem, closeDetail } = useListSelection(openDictionaryEntry);
  const [query, setQuery] = useState('');

  useEffect(() => {
    session.setState({ dictionaryQuery: query });
    return () => session.setState({ dictionaryQuery: '' });
  }, [session, query]);

  return (
    <DictionaryBrowser
      query={query}
      onChangeQuery={setQuery}
      selectedId={selectedId}
      onSelect={selectItem}
      onBack={closeDetail ?? router.back}
    />
  );
}
