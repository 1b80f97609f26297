import { useState } from 'react';
import { useIsTwoColumn } from '../../theme/useIsTwoColumn';

interface DetailSelection<Item> {
  selectedItem?: Item;
  selectItem?: (id: string) => void;
}

/**
 * The selection of a list whose detail exists only in two columns. It is the first item while the
 * selected one is not among `items`. One column has no selection, but retains it for a rotation.
 */
export function useDetailSelection<Item extends { id: string }>(
  items: readonly Item[],
): DetailSelection<Item> {
  const isTwoColumn = useIsTwoColumn();
  const [selectedId, setSelectedId] = useState<string>();
  if (!isTwoColumn) return {};
  return {
    selectedItem: items.find(({ id }) => id === selectedId) ?? items.at(0),
    selectItem: setSelectedId,
  };
}
