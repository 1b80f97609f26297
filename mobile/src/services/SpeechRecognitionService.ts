export interface RecognitionSupport {
  isAvailable: boolean;
  /** Every locale that can be recognized, or null if the device does not say. */
  locales: readonly string[] | null;
  /** The locales whose audio is known to stay on the device. */
  onDeviceLocales: readonly string[];
}

export interface RecognitionTarget {
  locale: string;
  /** If false, the system's speech service may receive the audio. */
  isOnDevice: boolean;
}

export type RecognitionError =
  | 'permission-denied'
  | 'unavailable'
  | 'language-unsupported'
  | 'network'
  | 'interrupted'
  | 'failed';

export interface RecognitionOutcome {
  /** Everything that was recognized, also after an error or an abort. */
  transcript: string;
  error: RecognitionError | null;
}

export interface RecognitionSession {
  /** Resolves once the microphone is released. Never rejects. */
  outcome: Promise<RecognitionOutcome>;
  /** Ends the recording and waits for the final result. */
  stop(): void;
  /** Ends the recording without waiting for the final result. */
  abort(): void;
}

export interface SpeechRecognitionService {
  getSupport(): Promise<RecognitionSupport>;
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it may still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Listens through pauses where the device can. `onTranscript` receives the whole text so far.
   * The previous session's `outcome` must have resolved.
   */
  startSession(
    target: RecognitionTarget,
    onTranscript: (transcript: string) => void,
  ): RecognitionSession;
}
