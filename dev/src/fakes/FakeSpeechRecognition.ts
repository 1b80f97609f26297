import type {
  RecognitionError,
  RecognitionOutcome,
  RecognitionSession,
  RecognitionSupport,
  RecognitionTarget,
  SpeechRecognitionService,
} from '@mafhoom/mobile/src/services/SpeechRecognitionService';

interface ActiveSession {
  transcript: string;
  onTranscript(transcript: string): void;
  resolveOutcome(outcome: RecognitionOutcome): void;
}

/** A session hears what `emitTranscript` is given, until it is stopped or `endSession` is called. */
export class FakeSpeechRecognition implements SpeechRecognitionService {
  support: RecognitionSupport = {
    isAvailable: true,
    locales: null,
    onDeviceLocales: ['ar-SA', 'en-US'],
  };
  isPermissionGranted = true;
  /** The user's answer to the system prompt. A pending promise keeps the prompt open. */
  permissionAnswer: boolean | Promise<boolean> = true;
  permissionRequestCount = 0;
  /** If false, a stopped session waits for `endSession`, as for a late final result. */
  shouldEndOnStop = true;
  readonly targets: RecognitionTarget[] = [];
  private activeSession: ActiveSession | null = null;

  get isListening(): boolean {
    return this.activeSession !== null;
  }

  async getSupport(): Promise<RecognitionSupport> {
    return this.support;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount++;
    this.isPermissionGranted = await this.permissionAnswer;
    return this.isPermissionGranted;
  }

  startSession(
    target: RecognitionTarget,
    onTranscript: (transcript: string) => void,
  ): RecognitionSession {
    this.targets.push(target);
    return {
      outcome: new Promise((resolveOutcome) => {
        this.activeSession = { transcript: '', onTranscript, resolveOutcome };
      }),
      stop: () => {
        if (this.shouldEndOnStop) this.endSession();
      },
      abort: () => this.endSession(),
    };
  }

  emitTranscript(transcript: string): void {
    if (!this.activeSession) throw new Error('emitTranscript requires an active session');
    this.activeSession.transcript = transcript;
    this.activeSession.onTranscript(transcript);
  }

  endSession(error: RecognitionError | null = null): void {
    this.activeSession?.resolveOutcome({ transcript: this.activeSession.transcript, error });
    this.activeSession = null;
  }
}
