import { router } from 'expo-router';
import type { HistoryEntry } from '../../state/historyEntry';
import { useStores } from '../../state/storeHooks';

/** Returns a function that shows a stored translation on the Translate screen. */
export function useReopenEntry(): (entry: HistoryEntry) => void {
  const { session } = useStores();
  return (entry) => {
    session.setState({ entryToReopen: entry });
    router.navigate('/');
  };
}
