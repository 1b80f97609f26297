import { createStore, type StoreApi } from 'zustand';
import type { SpeechOutputService } from '../services/Services';
import type { LocalizedText } from './sessionStore';
import type { SettingsState } from './settingsStore';

export interface SpeechState {
  /** Null while unknown, in which case every language counts as available. */
  voiceLanguages: readonly string[] | null;
  activeUtterance: LocalizedText | null;
  refreshVoices(): Promise<void>;
  /** Speaks at the user's rate. Resolves when the speech ends or is stopped; rejects on an error. */
  speakText(utterance: LocalizedText): Promise<void>;
  stopSpeech(): Promise<void>;
}

export function hasVoice({ voiceLanguages }: SpeechState, language: string): boolean {
  return voiceLanguages?.includes(language) ?? true;
}

export function createSpeechStore(
  speechOutput: SpeechOutputService,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<SpeechState> {
  return createStore<SpeechState>((set, get) => ({
    voiceLanguages: null,
    activeUtterance: null,

    async refreshVoices() {
      set({ voiceLanguages: await speechOutput.getVoiceLanguages() });
    },

    async speakText({ text, language }) {
      const utterance = { text, language };
      const rate = settingsStore.getState().settings.speechRate;
      set({ activeUtterance: utterance });
      try {
        await speechOutput.speakText(text, { language, rate });
      } finally {
        if (get().activeUtterance === utterance) set({ activeUtterance: null });
      }
    },

    async stopSpeech() {
      if (!get().activeUtterance) return;
      set({ activeUtterance: null });
      await speechOutput.stopSpeech();
    },
  }));
}
