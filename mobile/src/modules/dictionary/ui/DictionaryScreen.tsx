import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useListSelection } from '../../../components/lists/useListSelection';
import { openDictionaryEntry } from '../../../components/translation/contentLinks';
import { useSession, useStores } from '../../../state/storeHooks';
import { DictionaryBrowser } from './DictionaryBrowser';

export function DictionaryScreen(): ReactNode {
  const { session } = useStores();
  const { selectedId, selectItem, closeDetail } = useListSelection(openDictionaryEntry);
  const query = useSession(({ dictionaryQuery }) => dictionaryQuery);
  useEffect(() => () => session.setState({ dictionaryQuery: '' }), [session]);
  return (
    <DictionaryBrowser
      query={query}
      onChangeQuery={(dictionaryQuery) => session.setState({ dictionaryQuery })}
      selectedId={selectedId}
      onSelect={selectItem}
      onBack={closeDetail ?? router.back}
    />
  );
}
