import { mergeRecognizedLines } from '@mafhoom/ocr/layout/mergeRecognizedLines';
import { File } from 'expo-file-system';
import { buildPageBlocks } from '../recognition/buildPageBlocks';
import { createTesseractClient } from '../recognition/createTesseractClient';
import type { PageRecognizer } from '../TextRecognitionService';
import { recognizeWithMlKit } from './recognizeWithMlKit';

const tesseract = createTesseractClient();

/** Reads Arabic with Tesseract, and the other scripts with ML Kit, which has no Arabic model. */
export const devicePageRecognizer: PageRecognizer = {
  Host: tesseract.Host,

  async recognizePage({ uri }) {
    const file = new File(uri);
    const dataUrl = `data:${file.type};base64,${await file.base64()}`;
    const { lines, isComplete } = await tesseract.recognizeImage(dataUrl);
    const mlKitLines = await recognizeWithMlKit(uri, lines);
    return { blocks: buildPageBlocks(mergeRecognizedLines(lines, mlKitLines)), isComplete };
  },
};
