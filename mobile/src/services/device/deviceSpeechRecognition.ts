import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { LocaleService } from '../Services';
import type {
  RecognitionOutcome,
  RecognitionSupport,
  SpeechRecognitionService,
} from '../SpeechRecognitionService';
import { DeviceRecognitionSession } from './DeviceRecognitionSession';

/**
 * iOS lists every locale as installed, and its availability and on-device checks describe only
 * the device's own locale.
 */
async function getIosSupport(deviceLocale: string): Promise<RecognitionSupport> {
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const isOnDevice =
    locales.includes(deviceLocale) && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
  return {
    isAvailable: true,
    locales: locales.length > 0 ? locales : null,
    onDeviceLocales: isOnDevice ? [deviceLocale] : [],
  };
}

/** Android lists the locales of its on-device recognizer, not those of its network service. */
async function getAndroidSupport(): Promise<RecognitionSupport> {
  const onDeviceLocales = await ExpoSpeechRecognitionModule.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales,
    // A service that does not implement the query rejects it.
    () => [],
  );
  const hasNetworkService = ExpoSpeechRecognitionModule.isRecognitionAvailable();
  return {
    isAvailable: hasNetworkService || onDeviceLocales.length > 0,
    locales: hasNetworkService ? null : onDeviceLocales,
    onDeviceLocales,
  };
}

export function createDeviceSpeechRecognition(
  localeService: LocaleService,
): SpeechRecognitionService {
  /** Locales whose on-device model the system reported, but could not load. */
  const missingModelLocales = new Set<string>();

  /** A missing model is a retryable failure, because the next attempt uses the network service. */
  function recordMissingModel(locale: string, outcome: RecognitionOutcome): RecognitionOutcome {
    if (outcome.error !== 'unavailable' && outcome.error !== 'language-unsupported') return outcome;
    missingModelLocales.add(locale);
    return { ...outcome, error: 'failed' };
  }

  return {
    async getSupport() {
      const support = await (Platform.OS === 'ios'
        ? getIosSupport(localeService.getDeviceLocales()[0])
        : getAndroidSupport());
      const hasModel = (locale: string): boolean => !missingModelLocales.has(locale);
      return { ...support, onDeviceLocales: support.onDeviceLocales.filter(hasModel) };
    },

    hasPermission: async () => (await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted,

    requestPermission: async () =>
      (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted,

    startSession({ locale, isOnDevice }, onTranscript) {
      // iOS applies the option to each locale that has a model, and ignores it for the others.
      const requiresOnDeviceRecognition =
        isOnDevice || (Platform.OS === 'ios' && !missingModelLocales.has(locale));
      const session = new DeviceRecognitionSession(
        {
          lang: locale,
          requiresOnDeviceRecognition,
          continuous: true,
          interimResults: true,
          addsPunctuation: true,
          maxAlternatives: 1,
        },
        onTranscript,
      );
      return {
        outcome: session.outcome.then((outcome) =>
          requiresOnDeviceRecognition ? recordMissingModel(locale, outcome) : outcome,
        ),
        stop: () => session.stop(),
        abort: () => session.abort(),
      };
    },
  };
}
