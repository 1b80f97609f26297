import { createLazyTextRecognition } from '@mafhoom/mobile/src/services/recognition/createLazyTextRecognition';

export const previewTextRecognition = createLazyTextRecognition(
  async () => (await import('./previewPageRecognizer')).previewPageRecognizer,
);
