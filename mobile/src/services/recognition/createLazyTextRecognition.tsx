import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { PageRecognizer, TextRecognitionService } from '../TextRecognitionService';

/** Defers `importRecognizer`, which returns the same recognizer on each call, until first use. */
export function createLazyTextRecognition(
  importRecognizer: () => Promise<PageRecognizer>,
): TextRecognitionService {
  const store = createStore<{ recognizer?: PageRecognizer }>(() => ({}));

  async function loadRecognizer(): Promise<PageRecognizer> {
    const recognizer = await importRecognizer();
    store.setState({ recognizer });
    return recognizer;
  }

  function Host(): ReactNode {
    const recognizer = useStore(store, (state) => state.recognizer);
    return recognizer && <recognizer.Host />;
  }

  return {
    Host,
    // After a failure, `recognizePage` loads again and reports the error.
    preloadRecognizer: () => void loadRecognizer().catch(() => undefined),
    recognizePage: async (image) => (await loadRecognizer()).recognizePage(image),
  };
}
