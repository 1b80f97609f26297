import { createLazyTextRecognition } from '@mafhoom/mobile/src/services/recognition/createLazyTextRecognition';

/** The phone's recognizer without ML Kit, so it reads only Arabic and English. */
export const previewTextRecognition = createLazyTextRecognition(async () => {
  const { createPageRecognizer } =
    await import('@mafhoom/mobile/src/services/recognition/createPageRecognizer');
  return createPageRecognizer({
    // In a browser the DOM component is part of the page, so it can load the image's object URL.
    readDataUrl: async (uri) => uri,
    recognizeWithMlKit: async () => [],
  });
});
