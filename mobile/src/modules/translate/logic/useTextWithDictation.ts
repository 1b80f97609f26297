import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import { truncateText } from '@mafhoom/common/text/truncateText';
import { useStore } from 'zustand';
import { useRecognition } from '../../../state/recognition/useRecognition';
import { appendText } from './appendText';
import type { TranslateController } from './TranslateController';

/**
 * Returns the input followed by the words being dictated. A recognizer revises them, so they are
 * neither translated nor saved until the dictation ends.
 */
export function useTextWithDictation(controller: TranslateController): string {
  const text = useStore(controller.store, (state) => state.text);
  const transcript = useRecognition((state) =>
    state.micId === 'dictation' ? state.transcript : '',
  );
  return transcript === '' ? text : truncateText(appendText(text, transcript), MAX_TEXT_LENGTH);
}
