import { useState } from 'react';
import { useIsTwoColumn } from '../../theme/useIsTwoColumn';
import { useBackButton } from '../layout/useBackButton';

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
  const closeDetail = isListCovered ? () => setSelectedId(undefined) : undefined;
  useBackButton(closeDetail ?? null);
  return {
    selectedId,
    selectItem: isTwoColumn || isListCovered ? setSelectedId : openDetailRoute,
    closeDetail,
  };
}
