import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { insertNewestFirst, type RecordCollection } from './persistence/RecordCollection';

export const favouriteSchema = z.object({
  id: z.string(),
  kind: z.enum(['translation', 'phrase', 'word']),
  /** The `id` of the history entry, phrase or dictionary entry. It may no longer exist. */
  refId: z.string(),
  createdAt: z.iso.datetime(),
});

export type Favourite = z.infer<typeof favouriteSchema>;

export type FavouriteKind = Favourite['kind'];

export interface FavouritesState {
  /** Newest first. */
  favourites: readonly Favourite[];
  loadFavourites(): Promise<void>;
  toggleFavourite(kind: FavouriteKind, refId: string): void;
  addFavourite(favourite: Favourite): void;
  removeFavourites(shouldRemove: (favourite: Favourite) => boolean): void;
}

export function findFavourite(
  { favourites }: FavouritesState,
  kind: FavouriteKind,
  refId: string,
): Favourite | undefined {
  return favourites.find((favourite) => favourite.refId === refId && favourite.kind === kind);
}

export function createFavouritesStore(
  collection: RecordCollection<Favourite>,
  createId: () => string,
): StoreApi<FavouritesState> {
  return createStore<FavouritesState>((set, get) => ({
    favourites: [],

    async loadFavourites() {
      set({ favourites: await collection.loadRecords() });
    },

    toggleFavourite(kind, refId) {
      if (findFavourite(get(), kind, refId)) {
        get().removeFavourites((favourite) => favourite.refId === refId && favourite.kind === kind);
      } else {
        get().addFavourite({ id: createId(), kind, refId, createdAt: new Date().toISOString() });
      }
    },

    addFavourite(favourite) {
      collection.putRecord(favourite);
      set({ favourites: insertNewestFirst(get().favourites, favourite) });
    },

    removeFavourites(shouldRemove) {
      const { favourites } = get();
      const ids = new Set(favourites.filter(shouldRemove).map(({ id }) => id));
      collection.removeRecords(ids);
      set({ favourites: favourites.filter(({ id }) => !ids.has(id)) });
    },
  }));
}
