import { useStore } from 'zustand';
import { useStores } from '../storeHooks';
import type { RecognitionState } from './recognitionState';

export function useRecognition<T>(selector: (state: RecognitionState) => T): T {
  return useStore(useStores().recognition.store, selector);
}
