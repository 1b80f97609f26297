import { AUTO_DETECT } from '@mafhoom/common/api';
import { isLanguageCode, type LanguagePair } from '@mafhoom/common/languages';
import type { Translation } from '../../../state/historyEntry';

export type TranslateStatus =
  | { kind: 'empty' }
  /** The debounce or a request is pending. `progress` is set once a chunk has arrived. */
  | { kind: 'translating'; progress?: number }
  | { kind: 'translated' }
  /** The text has no letters, or its language equals the target. */
  | { kind: 'unchanged' }
  | { kind: 'uncertain-source'; bestGuess: string }
  | { kind: 'script-mismatch'; suggestedPair: LanguagePair }
  | { kind: 'offline' }
  | { kind: 'failed' };

export interface TranslateState {
  text: string;
  /** `text` as of the last debounce, for work that should not run on every keystroke. */
  debouncedText: string;
  status: TranslateStatus;
  /** While translating, the previous result or the translated beginning of the new one. */
  translation: Translation | null;
}

export const EMPTY_STATE: TranslateState = {
  text: '',
  debouncedText: '',
  status: { kind: 'empty' },
  translation: null,
};

/** Returns null while the result is stale or no source language is known. */
export function getSwappedPair(
  { status, translation }: TranslateState,
  pair: LanguagePair,
): LanguagePair | null {
  const source = pair.source === AUTO_DETECT ? translation?.detectedLang : pair.source;
  if (status.kind === 'translating' || !source || !isLanguageCode(source)) return null;
  return { source: pair.target, target: source };
}
