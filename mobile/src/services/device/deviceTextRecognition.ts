import { createLazyTextRecognition } from '../recognition/createLazyTextRecognition';

export const deviceTextRecognition = createLazyTextRecognition(
  async () => (await import('./devicePageRecognizer')).devicePageRecognizer,
);
