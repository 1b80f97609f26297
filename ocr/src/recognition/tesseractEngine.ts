import createTesseractCore, {
  type TessBaseApi,
  type TesseractCore,
} from 'tesseract.js-core/tesseract-core-simd-lstm.js';

import type { GrayImage } from '../types';

export type ModelName = 'ara' | 'eng';
export type EngineAssets = Record<'wasm' | ModelName, Uint8Array>;

/** `left` and `right` are pixel columns of the recognized image; `confidence` is 0 to 100. */
export interface TesseractWord {
  text: string;
  confidence: number;
  left: number;
  right: number;
}

const PAGE_SEGMENTATION_MODES = { page: 3, rawLine: 13 };
export type SegmentationMode = keyof typeof PAGE_SEGMENTATION_MODES;

export interface TesseractEngine {
  /** Returns the words of a dark-on-light `image` in logical order. */
  recognizeWords(image: GrayImage, model: ModelName, mode: SegmentationMode): TesseractWord[];
  isDictionaryWord(word: string, model: ModelName): boolean;
}

const LSTM_ENGINE_MODE = 1;
const UPRIGHT_EXIF_ORIENTATION = 1;
const TSV_WORD_LEVEL = '5';

function ignoreOutput(): void {}

function createApi(core: TesseractCore, model: ModelName, modelData: Uint8Array): TessBaseApi {
  const modelPath = `${model}.traineddata`;
  core.FS.writeFile(modelPath, modelData);
  const api = new core.TessBaseAPI();
  const status = api.Init(null, model, LSTM_ENGINE_MODE);
  core.FS.unlink(modelPath);
  if (status !== 0) throw new Error(`TessBaseAPI.Init returned ${status} for model=${model}`);
  api.SetVariable('tessedit_do_invert', '0');
  api.SetVariable('user_defined_dpi', '200');
  return api;
}

function encodePgm({ width, height, data }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

function parseWords(tsv: string): TesseractWord[] {
  return tsv.split('\n').flatMap((row) => {
    const columns = row.split('\t');
    if (columns[0] !== TSV_WORD_LEVEL) return [];
    const [left, , width, , confidence] = columns.slice(6, 11).map(Number);
    const text = columns[11].replace(/[\s\p{Cf}]/gu, '');
    return text === '' ? [] : { text, confidence, left, right: left + width };
  });
}

export async function createTesseractEngine(assets: EngineAssets): Promise<TesseractEngine> {
  const core = await createTesseractCore({
    wasmBinary: assets.wasm,
    print: ignoreOutput,
    printErr: ignoreOutput,
    TesseractProgress: ignoreOutput,
  });
  // One instance per model, because `ara+eng` in one instance replaces Arabic words with Latin.
  const apis = { ara: createApi(core, 'ara', assets.ara), eng: createApi(core, 'eng', assets.eng) };
  return {
    recognizeWords(image, model, mode) {
      const api = apis[model];
      core.FS.writeFile('/input', encodePgm(image));
      api.SetPageSegMode(PAGE_SEGMENTATION_MODES[mode]);
      api.SetImageFile(UPRIGHT_EXIF_ORIENTATION, 0);
      api.Recognize(null);
      return parseWords(api.GetTSVText(0));
    },
    isDictionaryWord: (word, model) => apis[model].IsValidWord(word) !== 0,
  };
}
