import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { useIsTwoColumn } from '../../theme/useIsTwoColumn';

interface ListSelection {
  selectedId: string | undefined;
  selectItem: (id: string) => void;
  /** Set while the detail covers the list, after a rotation from two columns to one. */
  closeDetail: (() => void) | undefined;
}

/**
 * The selection of a list route. Two columns select in place, which keeps the list's state and
 * the back stack. One column calls `openDetailRoute`.
 */
export function useListSelection(openDetailRoute: (id: string) => void): ListSelection {
  const isTwoColumn = useIsTwoColumn();
  const [selectedId, setSelectedId] = useState<string>();
  const isListCovered = !isTwoColumn && selectedId !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isListCovered) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedId(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isListCovered]),
  );

  return {
    selectedId,
    selectItem: isTwoColumn || isListCovered ? setSelectedId : openDetailRoute,
    closeDetail: isListCovered ? () => setSelectedId(undefined) : undefined,
  };
}
