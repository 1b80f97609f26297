import { PHRASES } from '@mafhoom/common/content/phrases';
import type { DictionaryEntry, Phrase } from '@mafhoom/common/content/types';
import type { Favourite, FavouriteKind } from '../../../state/favouritesStore';
import type { HistoryEntry } from '../../../state/historyEntry';
import { loadDictionary } from '../../../state/loadDictionary';

export type KindFilter = FavouriteKind | 'all';

/** A favourite with the record that it refers to. */
export type FavouriteItem =
  | { id: string; kind: 'translation'; entry: HistoryEntry }
  | { id: string; kind: 'phrase'; phrase: Phrase }
  | { id: string; kind: 'word'; entry: DictionaryEntry };

/** Omits favourites whose record no longer exists. Loads the dictionary only for a starred word. */
export function resolveFavourites(
  favourites: readonly Favourite[],
  historyEntries: readonly HistoryEntry[],
): FavouriteItem[] {
  const historyEntriesById = new Map(historyEntries.map((entry) => [entry.id, entry]));

  function resolveFavourite({ id, kind, refId }: Favourite): FavouriteItem | undefined {
    switch (kind) {
      case 'translation': {
        const entry = historyEntriesById.get(refId);
        return entry && { id, kind, entry };
      }
      case 'phrase': {
        const phrase = PHRASES.find((candidate) => candidate.id === refId);
        return phrase && { id, kind, phrase };
      }
      case 'word': {
        const entry = loadDictionary().find((candidate) => candidate.id === refId);
        return entry && { id, kind, entry };
      }
    }
  }

  return favourites.map(resolveFavourite).filter((item) => item !== undefined);
}
