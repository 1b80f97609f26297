import { createStore, type StoreApi } from 'zustand';
import { findFavourite, type FavouritesState } from './favouritesStore';
import { hasSameTextAndPair, type HistoryEntry, type Translation } from './historyEntry';
import { insertNewestFirst, type RecordCollection } from './persistence/RecordCollection';

/** The same text and pair within this interval updates the earlier entry. */
const DUPLICATE_INTERVAL_MS = 10 * 60 * 1000;

export interface HistoryState {
  /** Newest first. */
  entries: readonly HistoryEntry[];
  loadHistory(): Promise<void>;
  findEntry(id: string): HistoryEntry | undefined;
  /** If `translation` extends the text of the unstarred entry `previousEntryId`, it replaces it. */
  saveTranslation(translation: Translation, previousEntryId?: string): HistoryEntry;
  /** Removes the entry and its favourite. Returns a function that restores both. */
  deleteEntry(entry: HistoryEntry): () => void;
  clearHistory(options: { shouldKeepStarred: boolean }): void;
}

export function createHistoryStore(
  collection: RecordCollection<HistoryEntry>,
  favouritesStore: StoreApi<FavouritesState>,
  createId: () => string,
): StoreApi<HistoryState> {
  const { addFavourite, removeFavourites } = favouritesStore.getState();

  function findExtendedEntry(translation: Translation, entryId?: string): HistoryEntry | undefined {
    const entry = entryId === undefined ? undefined : collection.findRecord(entryId);
    const isExtended =
      entry?.sourceLang === translation.sourceLang &&
      entry.targetLang === translation.targetLang &&
      translation.sourceText.startsWith(entry.sourceText.trimEnd()) &&
      !findFavourite(favouritesStore.getState(), 'translation', entry.id);
    return isExtended ? entry : undefined;
  }

  return createStore<HistoryState>((set, get) => {
    function findRecentDuplicate(translation: Translation): HistoryEntry | undefined {
      const earliestTime = new Date(Date.now() - DUPLICATE_INTERVAL_MS).toISOString();
      return get().entries.find(
        (entry) => entry.createdAt >= earliestTime && hasSameTextAndPair(entry, translation),
      );
    }

    function putEntry(entry: HistoryEntry): void {
      collection.putRecord(entry);
      set({ entries: insertNewestFirst(get().entries, entry) });
    }

    function removeEntries(shouldRemove: (entry: HistoryEntry) => boolean): void {
      const { entries } = get();
      const ids = new Set(entries.filter(shouldRemove).map(({ id }) => id));
      collection.removeRecords(ids);
      set({ entries: entries.filter(({ id }) => !ids.has(id)) });
    }

    return {
      entries: [],

      async loadHistory() {
        set({ entries: await collection.loadRecords() });
      },

      findEntry: (id) => collection.findRecord(id),

      saveTranslation(translation, previousEntryId) {
        const extendedEntry = findExtendedEntry(translation, previousEntryId);
        const id = (findRecentDuplicate(translation) ?? extendedEntry)?.id ?? createId();
        const entry = { ...translation, id, createdAt: new Date().toISOString() };
        putEntry(entry);
        if (extendedEntry && extendedEntry.id !== id) {
          removeEntries((candidate) => candidate.id === extendedEntry.id);
        }
        return entry;
      },

      deleteEntry(entry) {
        const favourite = findFavourite(favouritesStore.getState(), 'translation', entry.id);
        removeEntries(({ id }) => id === entry.id);
        removeFavourites((candidate) => candidate === favourite);
        return () => {
          putEntry(entry);
          if (favourite) addFavourite(favourite);
        };
      },

      clearHistory({ shouldKeepStarred }) {
        if (shouldKeepStarred) {
          const starredIds = new Set(
            favouritesStore.getState().favourites.map(({ refId }) => refId),
          );
          removeEntries(({ id }) => !starredIds.has(id));
        } else {
          removeEntries(() => true);
          collection.removeUnreadableData();
          removeFavourites(({ kind }) => kind === 'translation');
        }
      },
    };
  });
}
