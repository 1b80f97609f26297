import { createStore, type StoreApi } from 'zustand';
import type { StorageService } from '../services/Services';
import type { StorageWriter } from './persistence/StorageWriter';
import { readDocument, serializeDocument } from './persistence/storedDocument';
import { parseStoredSettings, type Settings } from './settings';

const SETTINGS_KEY = 'settings';
const MAX_RECENT_LANGUAGE_COUNT = 5;

export interface SettingsState {
  settings: Settings;
  isUnreadable: boolean;
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  addRecentLanguage(code: string): void;
}

export function createSettingsStore(
  defaults: Settings,
  storage: StorageService,
  writer: StorageWriter,
): StoreApi<SettingsState> {
  // Only changed fields are stored, so the others keep following the device's language.
  let overrides: Partial<Settings> = {};

  return createStore<SettingsState>((set, get) => ({
    settings: defaults,
    isUnreadable: false,

    async loadSettings() {
      const result = await readDocument(storage, SETTINGS_KEY);
      overrides = result.status === 'loaded' ? parseStoredSettings(result.data) : {};
      set({
        settings: { ...defaults, ...overrides },
        isUnreadable: result.status === 'unavailable',
      });
    },

    updateSettings(changes) {
      overrides = { ...overrides, ...changes };
      set({ settings: { ...defaults, ...overrides } });
      writer.scheduleWrite(SETTINGS_KEY, () => {
        if (get().isUnreadable)
          throw new Error(`Key "${SETTINGS_KEY}" holds a value that was not read`);
        return serializeDocument(overrides);
      });
    },

    addRecentLanguage(code) {
      const codes = new Set([code, ...get().settings.recentLanguages]);
      get().updateSettings({ recentLanguages: [...codes].slice(0, MAX_RECENT_LANGUAGE_COUNT) });
    },
  }));
}
