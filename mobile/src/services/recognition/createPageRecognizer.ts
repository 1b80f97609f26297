import { mergeRecognizedLines } from '@mafhoom/ocr/layout/mergeRecognizedLines';
import type { TextLine } from '@mafhoom/ocr/types';
import type { PageRecognizer } from '../TextRecognitionService';
import { buildPageBlocks } from './buildPageBlocks';
import { createTesseractClient } from './createTesseractClient';

interface PageRecognizerOptions {
  /** Returns the image in a form that the WebView can load. */
  readDataUrl: (uri: string) => Promise<string>;
  recognizeWithMlKit: (uri: string, tesseractLines: readonly TextLine[]) => Promise<TextLine[]>;
}

/** Reads Arabic with Tesseract, and the other scripts with ML Kit, which has no Arabic model. */
export function createPageRecognizer({
  readDataUrl,
  recognizeWithMlKit,
}: PageRecognizerOptions): PageRecognizer {
  const tesseract = createTesseractClient();
  return {
    Host: tesseract.Host,
    async recognizePage({ uri }) {
      const { lines, isComplete } = await tesseract.recognizeImage(await readDataUrl(uri));
      const mlKitLines = await recognizeWithMlKit(uri, lines);
      return { blocks: buildPageBlocks(mergeRecognizedLines(lines, mlKitLines)), isComplete };
    },
  };
}
