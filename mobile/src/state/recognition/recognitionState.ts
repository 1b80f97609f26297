import { selectRecognitionTarget } from '../../services/selectRecognitionTarget';
import type { RecognitionError, RecognitionSupport } from '../../services/SpeechRecognitionService';

/** The microphone button on Translate, or that of a side of the Conversation screen. */
export type MicId = 'dictation' | 'A' | 'B';

export type RecognitionPhase =
  | 'idle'
  | 'preparing'
  | 'requesting-permission'
  | 'requesting-consent'
  | 'listening'
  /** The recording has ended and the final result is pending. */
  | 'finishing';

export interface RecognitionFailure {
  reason: RecognitionError | 'nothing-heard';
  language: string;
}

export interface RecognitionState {
  /** Null until the device has been asked. */
  support: RecognitionSupport | null;
  /** The microphone that the other fields describe: the active one, or else the last one used. */
  micId: MicId | null;
  phase: RecognitionPhase;
  transcript: string;
  failure: RecognitionFailure | null;
}

export function getMicPhase({ micId, phase }: RecognitionState, id: MicId): RecognitionPhase {
  return micId === id ? phase : 'idle';
}

/** Whether the microphone `id` is recording or waiting for its final result. */
export function isTranscribing(state: RecognitionState, id: MicId): boolean {
  const phase = getMicPhase(state, id);
  return phase === 'listening' || phase === 'finishing';
}

/** Returns the last failure of the microphone `id`, unless its language has changed since. */
export function getMicFailure(
  { micId, failure }: RecognitionState,
  id: MicId,
  language: string,
): RecognitionFailure | null {
  return micId === id && failure?.language === language ? failure : null;
}

/** Returns why `language` cannot be recognized. Unknown support counts as supported. */
export function findSupportFailure(
  support: RecognitionSupport | null,
  language: string,
): RecognitionFailure | null {
  if (!support || selectRecognitionTarget(language, support, [])) return null;
  return { reason: support.isAvailable ? 'language-unsupported' : 'unavailable', language };
}
