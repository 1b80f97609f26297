import { createLazyTextRecognition } from '../recognition/createLazyTextRecognition';
import { readDataUrl } from './readDataUrl';

export const deviceTextRecognition = createLazyTextRecognition(async () => {
  const { createPageRecognizer } = await import('../recognition/createPageRecognizer');
  const { recognizeWithMlKit } = await import('./recognizeWithMlKit');
  return createPageRecognizer({ readDataUrl, recognizeWithMlKit });
});
