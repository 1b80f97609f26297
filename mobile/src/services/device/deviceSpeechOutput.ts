import { splitAtWords } from '@mafhoom/common/text/splitAtWords';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { getLanguageSubtag, getLocaleLanguage, selectLocale } from '../selectLocale';
import type { LocaleService, SpeechOutputService } from '../Services';

/** Android rejects an utterance of more than 4,000 characters without calling `onError`. */
const MAX_UTTERANCE_LENGTH = 3_000;

/** The silent switch mutes other categories, and recognition leaves a quiet measurement mode. */
function selectPlaybackAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: [],
    mode: 'spokenAudio',
  });
}

export function createDeviceSpeechOutput(locale: LocaleService): SpeechOutputService {
  let voiceLocales: string[] = [];
  let activePlayback: AbortController | null = null;

  function getVoiceLocale(language: string): string {
    const voiceLocale = selectLocale(language, voiceLocales, locale.getDeviceLocales()) ?? language;
    // Android passes the value to `Locale(language)`, which does not parse a region.
    return Platform.OS === 'android' ? getLanguageSubtag(voiceLocale) : voiceLocale;
  }

  return {
    async getVoiceLanguages() {
      // Android rejects while its engine has no voice list.
      const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
      voiceLocales = voices.map((voice) => voice.language);
      return voices.length > 0 ? [...new Set(voiceLocales.map(getLocaleLanguage))] : null;
    },

    async speakText(text, { language, rate }) {
      const previousPlayback = activePlayback;
      const playback = new AbortController();
      activePlayback = playback;
      // Otherwise nothing is awaited, so the speech starts before the caller's next render.
      if (previousPlayback) {
        previousPlayback.abort();
        await Speech.stop();
      }
      for (const utterance of splitAtWords(text, MAX_UTTERANCE_LENGTH)) {
        if (playback.signal.aborted) break;
        selectPlaybackAudioSession();
        await speakUtterance(utterance, { language: getVoiceLocale(language), rate }, playback);
      }
      if (activePlayback === playback) activePlayback = null;
    },

    async stopSpeech() {
      activePlayback?.abort();
      await Speech.stop();
    },
  };
}

function speakUtterance(
  utterance: string,
  options: Speech.SpeechOptions,
  playback: AbortController,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // iOS emits no event for an utterance that is stopped before it starts.
    playback.signal.addEventListener('abort', () => resolve());
    Speech.speak(utterance, {
      ...options,
      onDone: () => resolve(),
      onStopped: () => playback.abort(),
      onError: reject,
    });
  });
}
