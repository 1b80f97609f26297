import type { StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { createTextTranslator, type TextTranslator } from '../services/translation/textTranslator';
import { createFavouritesStore, favouriteSchema, type FavouritesState } from './favouritesStore';
import { historyEntrySchema } from './historyEntry';
import { createHistoryStore, type HistoryState } from './historyStore';
import { RecordCollection } from './persistence/RecordCollection';
import { StorageWriter } from './persistence/StorageWriter';
import { RecognitionController } from './recognition/RecognitionController';
import { createSessionStore, type SessionState } from './sessionStore';
import { createDefaultSettings } from './settings';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSpeechStore, type SpeechState } from './speechStore';

/** The state of one launch of the app. */
export interface Stores {
  favourites: StoreApi<FavouritesState>;
  history: StoreApi<HistoryState>;
  recognition: RecognitionController;
  session: StoreApi<SessionState>;
  settings: StoreApi<SettingsState>;
  speech: StoreApi<SpeechState>;
  translator: TextTranslator;
  writer: StorageWriter;
  /** Replaces the history, favourites and settings with the stored ones. Never rejects. */
  loadStoredData(): Promise<void>;
}

type StoreServices = Pick<
  Services,
  'createId' | 'locale' | 'proxy' | 'speechOutput' | 'speechRecognition' | 'storage'
>;

export function createStores({
  createId,
  locale,
  proxy,
  speechOutput,
  speechRecognition,
  storage,
}: StoreServices): Stores {
  const session = createSessionStore();
  const writer = new StorageWriter(storage, (isSaved) =>
    session.setState({ hasFailedWrite: !isSaved }),
  );
  const historyRecords = new RecordCollection('translations', historyEntrySchema, storage, writer);
  const favouriteRecords = new RecordCollection('favourites', favouriteSchema, storage, writer);
  const defaultSettings = createDefaultSettings(locale.getDeviceLocales());
  const settings = createSettingsStore(defaultSettings, storage, writer);
  const favourites = createFavouritesStore(favouriteRecords, createId);
  const history = createHistoryStore(historyRecords, favourites, createId);
  const speech = createSpeechStore(speechOutput, settings);

  return {
    favourites,
    history,
    recognition: new RecognitionController({ locale, speechRecognition }, settings, speech),
    session,
    settings,
    speech,
    translator: createTextTranslator(proxy),
    writer,
    async loadStoredData() {
      await Promise.all([
        settings.getState().loadSettings(),
        favourites.getState().loadFavourites(),
        history.getState().loadHistory(),
      ]);
      session.setState({
        hasFailedRead:
          settings.getState().isUnreadable ||
          favouriteRecords.hasUnreadableData ||
          historyRecords.hasUnreadableData,
      });
    },
  };
}
