import { createStore, type StoreApi } from 'zustand';
import { selectRecognitionTarget } from '../../services/selectRecognitionTarget';
import type { Services } from '../../services/Services';
import type {
  RecognitionOutcome,
  RecognitionSession,
  RecognitionSupport,
  RecognitionTarget,
} from '../../services/SpeechRecognitionService';
import type { SettingsState } from '../settingsStore';
import type { SpeechState } from '../speechStore';
import {
  findSupportFailure,
  type MicId,
  type RecognitionFailure,
  type RecognitionState,
} from './recognitionState';

const FIRST_WORD_TIMEOUT_MS = 8_000;
const SILENCE_TIMEOUT_MS = 1_800;

export interface ListeningRequest {
  micId: MicId;
  language: string;
  /** Listening stops once the transcript reaches this length. */
  maxLength: number;
  /** Receives a non-empty transcript. `isComplete` is false after a cancellation or an error. */
  onResult(transcript: string, isComplete: boolean): void;
}

type FailureReason = RecognitionFailure['reason'];

/** The app's one microphone: permission, consent to remote recognition, and when to stop. */
export class RecognitionController {
  readonly store = createStore<RecognitionState>(() => ({
    support: null,
    micId: null,
    phase: 'idle',
    transcript: '',
    failure: null,
  }));
  private session: RecognitionSession | null = null;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;
  private closeConsentPrompt: (() => void) | null = null;
  private isCancelled = false;
  private isHeld = false;

  constructor(
    private readonly services: Pick<Services, 'locale' | 'speechRecognition'>,
    private readonly settings: StoreApi<SettingsState>,
    private readonly speech: StoreApi<SpeechState>,
  ) {
    // The microphone would transcribe the app's own speech.
    speech.subscribe(({ activeUtterance }) => {
      if (activeUtterance) this.cancelListening();
    });
  }

  async refreshSupport(): Promise<RecognitionSupport> {
    const support = await this.services.speechRecognition.getSupport();
    this.store.setState({ support });
    return support;
  }

  /** Does nothing while any microphone is active. */
  async startListening(request: ListeningRequest): Promise<void> {
    if (this.store.getState().phase !== 'idle') return;
    const { micId, language } = request;
    this.isCancelled = false;
    this.isHeld = false;
    this.store.setState({ micId, phase: 'preparing', failure: null });

    const reason = await this.prepareAndListen(request).catch(() => 'failed' as const);
    const { transcript } = this.store.getState();
    const failure = reason && !this.isCancelled ? { reason, language } : null;
    this.store.setState({ phase: 'idle', transcript: '', failure });
    if (transcript !== '') request.onResult(transcript, !reason && !this.isCancelled);
  }

  /** Ends the recording; the final result follows. */
  stopListening(): void {
    const { phase } = this.store.getState();
    if (phase !== 'preparing' && phase !== 'listening') return;
    this.store.setState({ phase: 'finishing' });
    this.session?.stop();
  }

  cancelListening(): void {
    const { phase } = this.store.getState();
    // Android's permission prompt backgrounds the app, which must not cancel the request.
    if (phase === 'idle' || phase === 'requesting-permission') return;
    this.isCancelled = true;
    this.store.setState({ phase: 'finishing' });
    this.closeConsentPrompt?.();
    this.session?.abort();
  }

  /** Silence does not stop a microphone while it is held. */
  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.restartSilenceTimer();
  }

  acceptRemoteRecognition(): void {
    this.settings.getState().updateSettings({ isRemoteRecognitionAccepted: true });
    this.closeConsentPrompt?.();
  }

  /** Clears the last failure, unless it is a permission that is still denied. */
  async clearStaleFailure(): Promise<void> {
    const isStillDenied =
      this.store.getState().failure?.reason === 'permission-denied' &&
      !(await this.services.speechRecognition.hasPermission());
    if (!isStillDenied) this.store.setState({ failure: null });
  }

  private async prepareAndListen(request: ListeningRequest): Promise<FailureReason | null> {
    const { language, maxLength } = request;
    await this.speech.getState().stopSpeech();
    const support = await this.getSupport(language);
    const deviceLocales = this.services.locale.getDeviceLocales();
    const target = selectRecognitionTarget(language, support, deviceLocales);
    if (!target) return support.isAvailable ? 'language-unsupported' : 'unavailable';
    if (!(await this.obtainPermission())) return 'permission-denied';
    if (!target.isOnDevice) await this.obtainConsent();
    if (this.store.getState().phase === 'finishing') return 'nothing-heard';

    this.store.setState({ phase: 'listening' });
    let outcome: RecognitionOutcome;
    do outcome = await this.runSession(target, maxLength);
    while (this.shouldResume(outcome));
    // The failure may have changed which locales count as on-device.
    if (outcome.error === 'failed') await this.refreshSupport();
    return outcome.error ?? (this.store.getState().transcript === '' ? 'nothing-heard' : null);
  }

  /** Asks again after a negative answer, because the user may have installed a recognizer. */
  private async getSupport(language: string): Promise<RecognitionSupport> {
    const { support } = this.store.getState();
    return support && !findSupportFailure(support, language) ? support : this.refreshSupport();
  }

  private async obtainPermission(): Promise<boolean> {
    const { speechRecognition } = this.services;
    if (await speechRecognition.hasPermission()) return true;
    if (this.isCancelled) return false;
    this.showPrompt('requesting-permission');
    return speechRecognition.requestPermission();
  }

  /** Resolves when the user has accepted, or the request is cancelled. */
  private async obtainConsent(): Promise<void> {
    if (this.isCancelled || this.settings.getState().settings.isRemoteRecognitionAccepted) return;
    this.showPrompt('requesting-consent');
    await new Promise<void>((resolve) => {
      this.closeConsentPrompt = resolve;
    });
  }

  /** The user lets go in order to answer, so listening continues as after a tap. */
  private showPrompt(phase: 'requesting-permission' | 'requesting-consent'): void {
    this.isHeld = false;
    this.store.setState({ phase });
  }

  private async runSession(
    target: RecognitionTarget,
    maxLength: number,
  ): Promise<RecognitionOutcome> {
    const earlierTranscript = this.store.getState().transcript;
    const showTranscript = (sessionTranscript: string): void => {
      const transcript = `${earlierTranscript} ${sessionTranscript}`.trim();
      if (transcript === this.store.getState().transcript) return;
      this.store.setState({ transcript });
      this.restartSilenceTimer();
      if (transcript.length >= maxLength) this.stopListening();
    };
    this.session = this.services.speechRecognition.startSession(target, showTranscript);
    this.restartSilenceTimer();
    const outcome = await this.session.outcome;
    this.session = null;
    clearTimeout(this.silenceTimer);
    showTranscript(outcome.transcript);
    return outcome;
  }

  /** Up to Android 12, a session ends at the first pause, also while the microphone is held. */
  private shouldResume({ transcript, error }: RecognitionOutcome): boolean {
    const isListening = this.store.getState().phase === 'listening';
    return isListening && this.isHeld && transcript !== '' && error === null;
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    if (!this.session || this.isHeld) return;
    const hasTranscript = this.store.getState().transcript !== '';
    this.silenceTimer = setTimeout(
      () => this.stopListening(),
      hasTranscript ? SILENCE_TIMEOUT_MS : FIRST_WORD_TIMEOUT_MS,
    );
  }
}
