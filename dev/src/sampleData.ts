import { randomUUID } from 'node:crypto';
import type { Favourite } from '@mafhoom/mobile/src/state/favouritesStore';
import type { HistoryEntry } from '@mafhoom/mobile/src/state/historyEntry';
import { serializeDocument } from '@mafhoom/mobile/src/state/persistence/storedDocument';
import type { Settings } from '@mafhoom/mobile/src/state/settings';

/** What an earlier launch left on the device, by storage key. */
export interface StoredData {
  translations?: HistoryEntry[];
  favourites?: Favourite[];
  settings?: Partial<Settings>;
}

export function createHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: randomUUID(),
    sourceText: 'Good morning',
    resultText: 'صباح الخير',
    sourceLang: 'en',
    detectedLang: null,
    targetLang: 'ar',
    origin: 'text',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createFavourite(kind: Favourite['kind'], refId: string): Favourite {
  return { id: randomUUID(), kind, refId, createdAt: new Date().toISOString() };
}

export function serializeStoredData(data: StoredData): [key: string, value: string][] {
  return Object.entries(data).map(([key, value]) => [key, serializeDocument(value)]);
}
