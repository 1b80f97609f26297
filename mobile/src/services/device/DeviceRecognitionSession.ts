import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import type {
  RecognitionError,
  RecognitionOutcome,
  RecognitionSession,
} from '../SpeechRecognitionService';

/** iOS emits no `end` if it cannot create its recognizer, nor does a stalled Android service. */
const END_TIMEOUT_MS = 4_000;

const ERRORS_BY_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionError>> = {
  interrupted: 'interrupted',
  'language-not-supported': 'language-unsupported',
  network: 'network',
  'not-allowed': 'permission-denied',
  'service-not-allowed': 'unavailable',
};

/** Reduces the native events from one `start` call to a transcript and an outcome. */
export class DeviceRecognitionSession implements RecognitionSession {
  private resolveOutcome: (outcome: RecognitionOutcome) => void = () => {};
  readonly outcome = new Promise<RecognitionOutcome>((resolve) => {
    this.resolveOutcome = resolve;
  });
  private readonly subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', () => this.handleStart()),
    ExpoSpeechRecognitionModule.addListener('result', (event) => this.handleResult(event)),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => this.handleError(error)),
    ExpoSpeechRecognitionModule.addListener('end', () => this.handleEnd()),
  ];
  private phase: 'starting' | 'running' | 'failing' | 'ended' = 'starting';
  private endRequest: 'stop' | 'abort' | null = null;
  private endTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly finalSegments: string[] = [];
  private interimSegment = '';
  private error: RecognitionError | null = null;

  constructor(
    options: ExpoSpeechRecognitionOptions,
    private readonly onTranscript: (transcript: string) => void,
  ) {
    ExpoSpeechRecognitionModule.start(options);
  }

  stop(): void {
    if (this.endRequest === null) this.requestEnd('stop');
  }

  abort(): void {
    if (this.endRequest !== 'abort') this.requestEnd('abort');
  }

  private requestEnd(endRequest: 'stop' | 'abort'): void {
    if (this.phase === 'ended') return;
    this.endRequest = endRequest;
    this.startEndTimer();
    // Before `start`, iOS answers either call with `end` and then opens the microphone anyway.
    if (this.phase === 'running') ExpoSpeechRecognitionModule[endRequest]();
  }

  private handleStart(): void {
    if (this.phase !== 'starting') return;
    this.phase = 'running';
    if (this.endRequest) ExpoSpeechRecognitionModule[this.endRequest]();
  }

  /** Android 13 and iOS 18 finalize a segment at each pause; later results do not include it. */
  private handleResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): void {
    const segment = results.at(0)?.transcript.trim() || this.interimSegment;
    const isRedelivered = this.interimSegment === '' && segment === this.finalSegments.at(-1);
    if (isFinal && !isRedelivered) this.finalSegments.push(segment);
    this.interimSegment = isFinal ? '' : segment;
    this.onTranscript(this.getTranscript());
  }

  private handleError(code: ExpoSpeechRecognitionErrorCode): void {
    if (code === 'aborted') return;
    // An Android service may answer `stop` with a client error instead of a result.
    const isNormalEnd =
      code === 'no-speech' ||
      code === 'speech-timeout' ||
      (code === 'client' && this.endRequest !== null);
    if (!isNormalEnd) this.error ??= ERRORS_BY_CODE[code] ?? 'failed';
    this.phase = 'failing';
    this.startEndTimer();
  }

  private handleEnd(): void {
    // Android can emit `end` twice, so one that precedes `start` is the previous session's.
    if (this.phase !== 'starting') this.closeSession();
  }

  private startEndTimer(): void {
    this.endTimer ??= setTimeout(() => {
      if (this.phase === 'starting') this.error = 'failed';
      this.closeSession();
      ExpoSpeechRecognitionModule.abort();
    }, END_TIMEOUT_MS);
  }

  private closeSession(): void {
    this.phase = 'ended';
    clearTimeout(this.endTimer);
    for (const subscription of this.subscriptions) subscription.remove();
    this.resolveOutcome({ transcript: this.getTranscript(), error: this.error });
  }

  private getTranscript(): string {
    return [...this.finalSegments, this.interimSegment].filter(Boolean).join(' ');
  }
}
