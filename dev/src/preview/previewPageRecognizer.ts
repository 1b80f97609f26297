import { buildPageBlocks } from '@mafhoom/mobile/src/services/recognition/buildPageBlocks';
import { createTesseractClient } from '@mafhoom/mobile/src/services/recognition/createTesseractClient';
import type { PageRecognizer } from '@mafhoom/mobile/src/services/TextRecognitionService';

const tesseract = createTesseractClient();

/** The phone's Tesseract recognizer without ML Kit, so it reads only Arabic and English. */
export const previewPageRecognizer: PageRecognizer = {
  Host: tesseract.Host,

  // In a browser the DOM component is part of the page, so it can load the image's object URL.
  async recognizePage({ uri }) {
    const { lines, isComplete } = await tesseract.recognizeImage(uri);
    return { blocks: buildPageBlocks(lines), isComplete };
  },
};
