import { memo, type ReactNode } from 'react';
import {
  DictionaryEntryRow,
  HistoryEntryRow,
  PhraseRow,
} from '../../../components/translation/ContentRows';
import type { FavouriteItem } from '../logic/resolveFavourites';

interface FavouriteRowProps {
  item: FavouriteItem;
  isSelected: boolean;
  /** Without it, a press opens the item's source. */
  onSelect?: (id: string) => void;
}

export const FavouriteRow = memo(function FavouriteRow({
  item,
  isSelected,
  onSelect,
}: FavouriteRowProps): ReactNode {
  const selectionProps = onSelect && {
    accessibilityState: { selected: isSelected },
    onPress: () => onSelect(item.id),
  };
  switch (item.kind) {
    case 'translation':
      return <HistoryEntryRow entry={item.entry} captionIcon="language" {...selectionProps} />;
    case 'phrase':
      return <PhraseRow phrase={item.phrase} captionIcon="albums-outline" {...selectionProps} />;
    case 'word':
      return (
        <DictionaryEntryRow entry={item.entry} captionIcon="book-outline" {...selectionProps} />
      );
  }
});
