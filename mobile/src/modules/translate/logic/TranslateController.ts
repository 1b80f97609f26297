import { MAX_TEXT_LENGTH, type TranslateRequest } from '@mafhoom/common/api';
import {
  getPartnerLanguage,
  isArabicOrEnglish,
  type LanguagePair,
} from '@mafhoom/common/languages';
import { createStore } from 'zustand';
import { isTranslated, type TranslationResult } from '../../../services/translation/textTranslator';
import type { Stores } from '../../../state/createStores';
import {
  createTranslation,
  type HistoryEntry,
  type TranslationOrigin,
} from '../../../state/historyEntry';
import { findScriptMismatch } from './findScriptMismatch';
import { HistoryRecorder } from './HistoryRecorder';
import { limitEdit } from './limitEdit';
import {
  EMPTY_STATE,
  getSwappedPair,
  type TranslateState,
  type TranslateStatus,
} from './translateState';

const DEBOUNCE_MS = 600;

/** One instance, so that a keystroke does not re-render the components that show the status. */
const TRANSLATING: TranslateStatus = { kind: 'translating' };

/** The rules of the Translate screen: debounce, cancellation, language changes and history. */
export class TranslateController {
  readonly store = createStore<TranslateState>(() => EMPTY_STATE);
  private readonly recorder: HistoryRecorder;
  private origin: TranslationOrigin = 'text';
  /** A result that a swap made the input. Its language is known, whatever its script. */
  private swappedText: string | undefined;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private activeRequest: AbortController | undefined;

  constructor(
    private readonly stores: Stores,
    private readonly onTruncate: () => void,
  ) {
    this.recorder = new HistoryRecorder(stores.history.getState().saveTranslation);
  }

  editText(editedText: string, origin: TranslationOrigin = 'text'): void {
    const previousText = this.store.getState().text;
    const text = limitEdit(previousText, editedText, MAX_TEXT_LENGTH);
    if (text !== editedText) this.onTruncate();
    if (text === previousText) return;

    this.origin = origin;
    this.cancelTranslation();
    this.recorder.recordEdit();
    if (text.trim() === '') {
      this.recorder.startNewEntry();
      this.store.setState({ ...EMPTY_STATE, text });
    } else {
      this.store.setState({ text, status: TRANSLATING });
      this.debounceTimer = setTimeout(() => void this.translateNow(), DEBOUNCE_MS);
    }
  }

  changePair(changes: Partial<LanguagePair>): void {
    this.recorder.flushSave();
    this.savePair({ ...this.getPair(), ...changes });
    void this.translateNow();
  }

  /** Answers the low-confidence prompt, with the target that a confident detection would give. */
  confirmSource(source: string): void {
    const { target } = this.getPair();
    const shouldSwitchTarget = source === target && isArabicOrEnglish(source);
    this.changePair({ source, target: shouldSwitchTarget ? getPartnerLanguage(source) : target });
  }

  swapLanguages(): void {
    const state = this.store.getState();
    const swappedPair = getSwappedPair(state, this.getPair());
    if (!swappedPair) return;
    this.recorder.flushSave();
    this.swappedText = state.translation?.resultText;
    if (this.swappedText) this.editText(this.swappedText);
    this.changePair(swappedPair);
  }

  /** Shows a stored translation without a request. */
  showEntry(entry: HistoryEntry): void {
    this.cancelTranslation();
    this.recorder.flushSave();
    this.recorder.startNewEntry();
    this.origin = entry.origin;
    this.savePair({ source: entry.sourceLang, target: entry.targetLang });
    const text = entry.sourceText;
    this.store.setState({
      text,
      debouncedText: text,
      status: { kind: 'translated' },
      translation: entry,
    });
  }

  /** Saves the current result without waiting for the input to be idle. */
  saveResult(): void {
    this.recorder.flushSave();
  }

  async translateNow(): Promise<void> {
    const request = { text: this.store.getState().text, ...this.getPair() };
    if (request.text.trim() === '') return;
    this.cancelTranslation();
    this.store.setState({ debouncedText: request.text, status: TRANSLATING });

    const suggestedPair = request.text === this.swappedText ? null : findScriptMismatch(request);
    if (!this.stores.session.getState().isOnline && request.source !== request.target) {
      this.endWithoutResult({ kind: 'offline' });
    } else if (suggestedPair) {
      this.endWithoutResult({ kind: 'script-mismatch', suggestedPair });
    } else {
      await this.sendRequest(request);
    }
  }

  /** Stops the debounce, the request, and the speech of the result that they replace. */
  cancelTranslation(): void {
    clearTimeout(this.debounceTimer);
    this.activeRequest?.abort();
    void this.stores.speech.getState().stopSpeech();
  }

  private async sendRequest(request: TranslateRequest): Promise<void> {
    this.activeRequest = new AbortController();
    const { signal } = this.activeRequest;
    try {
      const result = await this.stores.translator.translateText(request, {
        signal,
        canSwitchTarget: true,
        onProgress: (partialResult, progress) =>
          this.showProgress(request, partialResult, progress),
      });
      if (!signal.aborted) this.showResult(request, result);
    } catch {
      if (signal.aborted) return;
      this.endWithoutResult({
        kind: this.stores.session.getState().isOnline ? 'failed' : 'offline',
      });
    }
  }

  private showProgress(
    request: TranslateRequest,
    partialResult: TranslationResult,
    progress: number,
  ): void {
    if (partialResult.text === '' || partialResult.isSourceUncertain) return;
    const translation = createTranslation(request, partialResult, this.origin);
    this.savePair({ source: request.source, target: partialResult.target });
    this.store.setState({ status: { kind: 'translating', progress }, translation });
  }

  private showResult(request: TranslateRequest, result: TranslationResult): void {
    const translation = createTranslation(request, result, this.origin);
    if (result.isSourceUncertain) {
      this.endWithoutResult({ kind: 'uncertain-source', bestGuess: result.source });
    } else if (isTranslated(result)) {
      this.savePair({ source: request.source, target: result.target });
      this.store.setState({ status: { kind: 'translated' }, translation });
      this.recorder.scheduleSave(translation);
    } else {
      this.store.setState({ status: { kind: 'unchanged' }, translation });
    }
  }

  private endWithoutResult(status: TranslateStatus): void {
    this.store.setState({ status, translation: null });
  }

  private getPair(): LanguagePair {
    const { lastSource, lastTarget } = this.stores.settings.getState().settings;
    return { source: lastSource, target: lastTarget };
  }

  private savePair({ source, target }: LanguagePair): void {
    const savedPair = this.getPair();
    if (savedPair.source === source && savedPair.target === target) return;
    this.stores.settings.getState().updateSettings({ lastSource: source, lastTarget: target });
  }
}
