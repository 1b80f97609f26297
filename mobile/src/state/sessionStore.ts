import { createStore, type StoreApi } from 'zustand';
import type { HistoryEntry } from './historyEntry';

export interface LocalizedText {
  text: string;
  language: string;
}

/** Work that exists only in memory, which a reload would discard. */
export type UnsavedWorkKind = 'draft' | 'scan' | 'conversation';

/** State that modules share and that is never stored. */
export interface SessionState {
  isOnline: boolean;
  hasFailedRead: boolean;
  hasFailedWrite: boolean;
  unsavedWork: readonly UnsavedWorkKind[];
  /** The entry that Translate shows next. Translate resets it to null. */
  entryToReopen: HistoryEntry | null;
  /** The content of Large Text. It is not a route parameter, which would put user text in a URL. */
  largeText: LocalizedText | null;
  /** The open dictionary list's query, which an entry's route shows after a rotation. */
  dictionaryQuery: string;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isOnline: true,
    hasFailedRead: false,
    hasFailedWrite: false,
    unsavedWork: [],
    entryToReopen: null,
    largeText: null,
    dictionaryQuery: '',
  }));
}
