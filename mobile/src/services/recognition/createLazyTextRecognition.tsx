import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { PageRecognizer, TextRecognitionService } from '../TextRecognitionService';

/** Defers `importRecognizer` until first use, and calls it again only if it failed. */
export function createLazyTextRecognition(
  importRecognizer: () => Promise<PageRecognizer>,
): TextRecognitionService {
  const store = createStore<{ recognizer?: PageRecognizer }>(() => ({}));
  let recognizerImport: Promise<PageRecognizer> | undefined;

  async function loadRecognizer(): Promise<PageRecognizer> {
    try {
      recognizerImport ??= importRecognizer();
      const recognizer = await recognizerImport;
      store.setState({ recognizer });
      return recognizer;
    } catch (error) {
      recognizerImport = undefined;
      throw error;
    }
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
