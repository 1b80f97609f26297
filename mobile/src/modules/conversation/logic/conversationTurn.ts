import type { LocalizedText } from '../../../state/sessionStore';
import type { Settings } from '../../../state/settings';

/** A holds the phone; B sits opposite. */
export type Side = keyof Settings['conversationLanguages'];

export type TurnStatus =
  | { kind: 'translating' }
  | { kind: 'translated'; translatedText: string }
  | { kind: 'failed' }
  /** Listening ended early, so the transcript is translated only on request. */
  | { kind: 'interrupted' };

export interface ConversationTurn {
  id: string;
  side: Side;
  spokenText: string;
  spokenLang: string;
  targetLang: string;
  status: TurnStatus;
}

export function getOtherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getTurnTranslation({ status, targetLang }: ConversationTurn): LocalizedText | null {
  return status.kind === 'translated'
    ? { text: status.translatedText, language: targetLang }
    : null;
}

/** Returns the text that a reader sees large, then the other one if there is one. */
export function orderTurnTexts(
  turn: ConversationTurn,
  reader: { side: Side; language: string },
): [LocalizedText, LocalizedText | null] {
  const transcript = { text: turn.spokenText, language: turn.spokenLang };
  const translation = getTurnTranslation(turn);
  // After a change of language, an earlier turn may have no text in the reader's language.
  const isTranslationFirst =
    turn.side === reader.side
      ? turn.targetLang === reader.language
      : turn.spokenLang !== reader.language;
  return translation && isTranslationFirst ? [translation, transcript] : [transcript, translation];
}
