import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import { truncateText } from '@mafhoom/common/text/truncateText';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { isTranslated } from '../../../services/translation/textTranslator';
import type { Stores } from '../../../state/createStores';
import { createTranslation } from '../../../state/historyEntry';
import { hasVoice } from '../../../state/speechStore';
import {
  getOtherSide,
  getTurnTranslation,
  type ConversationTurn,
  type Side,
} from './conversationTurn';

export interface SpeechFailure {
  /** The half that shows the failure. */
  side: Side;
  reason: 'noVoice' | 'speechFailed';
  language: string;
}

export interface ConversationState {
  /** Oldest first. */
  turns: readonly ConversationTurn[];
  /** A new object for each playback, so that the end of one does not clear the next. */
  playback: { turnId: string } | null;
  speechFailure: SpeechFailure | null;
}

const EMPTY_STATE: ConversationState = { turns: [], playback: null, speechFailure: null };

/** The course of a turn: listen, translate, speak and save. */
export class ConversationController {
  readonly store = createStore<ConversationState>(() => EMPTY_STATE);
  private pendingRequests = new AbortController();
  /** The turn to speak once it is translated. Null after the user has moved on. */
  private awaitedTurnId: string | null = null;

  constructor(
    private readonly stores: Stores,
    private readonly createId: () => string,
  ) {}

  startTurn(side: Side): void {
    const languages = this.stores.settings.getState().settings.conversationLanguages;
    this.awaitedTurnId = null;
    this.store.setState({ speechFailure: null });
    void this.stores.recognition.startListening({
      micId: side,
      language: languages[side],
      maxLength: MAX_TEXT_LENGTH,
      onResult: (transcript, isComplete) => {
        const turn: ConversationTurn = {
          id: this.createId(),
          side,
          spokenText: truncateText(transcript, MAX_TEXT_LENGTH),
          spokenLang: languages[side],
          targetLang: languages[getOtherSide(side)],
          status: { kind: isComplete ? 'translating' : 'interrupted' },
        };
        this.store.setState(({ turns }) => ({ turns: [...turns, turn] }));
        if (isComplete) void this.translateTurn(turn);
      },
    });
  }

  async translateTurn(turn: ConversationTurn): Promise<void> {
    const { history, settings, translator } = this.stores;
    const { signal } = this.pendingRequests;
    const request = { text: turn.spokenText, source: turn.spokenLang, target: turn.targetLang };
    this.awaitedTurnId = turn.id;
    this.replaceTurn({ ...turn, status: { kind: 'translating' } });

    const result = await translator.translateText(request, { signal }).catch(() => null);
    if (signal.aborted) return;
    if (!result) return this.replaceTurn({ ...turn, status: { kind: 'failed' } });

    const translatedTurn: ConversationTurn = {
      ...turn,
      status: { kind: 'translated', translatedText: result.text },
    };
    if (this.awaitedTurnId === turn.id) {
      if (settings.getState().settings.autoSpeak) void this.speakTurn(translatedTurn, turn.side);
      // A screen reader would talk over the spoken translation.
      if (!this.store.getState().playback) AccessibilityInfo.announceForAccessibility(result.text);
    }
    this.replaceTurn(translatedTurn);
    if (isTranslated(result)) {
      history.getState().saveTranslation(createTranslation(request, result, 'conversation'));
    }
  }

  /** Does nothing while someone is speaking. A failure appears in the half of `side`. */
  async speakTurn(turn: ConversationTurn, side: Side): Promise<void> {
    const speech = this.stores.speech.getState();
    const translation = getTurnTranslation(turn);
    if (!translation || this.stores.recognition.store.getState().phase !== 'idle') return;
    const showFailure = (reason: SpeechFailure['reason']): void =>
      this.store.setState({ speechFailure: { side, reason, language: translation.language } });
    if (!hasVoice(speech, translation.language)) return showFailure('noVoice');

    const playback = { turnId: turn.id };
    this.store.setState({ playback, speechFailure: null });
    await speech.speakText(translation).catch(() => showFailure('speechFailed'));
    if (this.store.getState().playback === playback) this.store.setState({ playback: null });
  }

  /** Also keeps a translation that is still pending from being spoken. */
  stopSpeech(): void {
    this.awaitedTurnId = null;
    void this.stores.speech.getState().stopSpeech();
  }

  /** Picking the other side's language swaps the two. */
  changeLanguage(side: Side, language: string): void {
    const { settings, updateSettings } = this.stores.settings.getState();
    const { A, B } = settings.conversationLanguages;
    const isSwap = language === settings.conversationLanguages[getOtherSide(side)];
    updateSettings({ conversationLanguages: isSwap ? { A: B, B: A } : { A, B, [side]: language } });
    this.store.setState({ speechFailure: null });
  }

  clearTurns(): void {
    this.pendingRequests.abort();
    this.pendingRequests = new AbortController();
    this.stopSpeech();
    this.store.setState(EMPTY_STATE);
  }

  private replaceTurn(updatedTurn: ConversationTurn): void {
    this.store.setState(({ turns }) => ({
      turns: turns.map((turn) => (turn.id === updatedTurn.id ? updatedTurn : turn)),
    }));
  }
}
