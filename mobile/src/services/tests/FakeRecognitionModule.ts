import { Platform } from 'react-native';

type Listener = (event: unknown) => void;

/**
 * The native module of expo-speech-recognition. Its event sequences follow
 * ExpoSpeechRecognitionModule.swift, ExpoSpeechRecognizer.swift and ExpoSpeechService.kt.
 */
export class FakeRecognitionModule {
  isMicrophoneOpen = false;
  readonly listeners = new Map<Listener, string>();
  readonly getPermissionsAsync = jest.fn(async () => ({ granted: false }));
  readonly requestPermissionsAsync = jest.fn(async () => ({ granted: false }));
  readonly getSupportedLocales = jest.fn(async () => ({
    locales: ['ar-SA', 'en-US'],
    installedLocales: Platform.OS === 'ios' ? ['ar-SA', 'en-US'] : ['en-US'],
  }));
  readonly isRecognitionAvailable = jest.fn(() => true);
  readonly supportsOnDeviceRecognition = jest.fn(() => true);
  /** The recognizer starts asynchronously; `completeStart` stands for that moment. */
  readonly start = jest.fn();

  addListener(eventName: string, listener: Listener) {
    this.listeners.set(listener, eventName);
    return { remove: () => this.listeners.delete(listener) };
  }

  stop() {
    if (Platform.OS === 'ios' && !this.isMicrophoneOpen) this.emitEvent('end');
    this.isMicrophoneOpen = false;
  }

  abort() {
    this.endWithError('aborted');
  }

  completeStart() {
    this.isMicrophoneOpen = true;
    const eventNames = Platform.OS === 'ios' ? ['start', 'audiostart'] : ['audiostart', 'start'];
    for (const eventName of eventNames) this.emitEvent(eventName);
  }

  emitInterimResult(transcript: string) {
    this.emitEvent('result', { isFinal: false, results: [{ transcript }] });
  }

  emitFinalResult(transcript: string) {
    this.emitEvent('result', { isFinal: true, results: [{ transcript }] });
  }

  endSession() {
    this.isMicrophoneOpen = false;
    this.emitEvent('audioend');
    this.emitEvent('end');
  }

  endWithError(error: string) {
    this.emitEvent('error', { error });
    this.endSession();
  }

  emitEvent(eventName: string, event: unknown = null) {
    for (const [listener, name] of [...this.listeners]) if (name === eventName) listener(event);
  }
}
