import { open } from 'node:fs/promises';
import type { InstalledModel } from '../models/modelFiles';
import type { AlignedMemory, BergamotRuntime } from './bergamotTypes';

/** Blocks the thread. After an exception the runtime is unusable and the thread must end. */
export type TranslateBatch = (sentences: string[]) => string[];

const WEIGHTS_ALIGNMENT_BYTES = 256;
const DEFAULT_ALIGNMENT_BYTES = 64;

/** The runtime cuts a longer sentence, even inside a word. The translator stays well below it. */
const MAX_SENTENCE_TOKEN_COUNT = 256;

function createConfigYaml(maxLengthFactor: number): string {
  const config = {
    'beam-size': 1,
    normalize: 1,
    'word-penalty': 0,
    'skip-cost': true,
    'cpu-threads': 0,
    workspace: 128,
    'gemm-precision': 'int8shiftAlphaAll',
    alignment: 'soft',
    quiet: true,
    'quiet-translation': true,
    // The caller segments the text: the built-in splitter ignores the Arabic question mark.
    'ssplit-mode': 'sentence',
    'max-length-break': MAX_SENTENCE_TOKEN_COUNT,
    'max-length-factor': maxLengthFactor,
    // The runtime aborts unless the longest possible output fits into one mini-batch.
    'mini-batch-words': Math.max(1024, Math.ceil(MAX_SENTENCE_TOKEN_COUNT * maxLengthFactor)),
  };
  return Object.entries(config)
    .map(([key, value]) => `${key}: ${value}\n`)
    .join('');
}

/** Reads directly into the WebAssembly heap, which avoids a second copy of the file. */
async function readAlignedFile(
  runtime: BergamotRuntime,
  path: string,
  alignmentBytes: number,
): Promise<AlignedMemory> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const memory = new runtime.AlignedMemory(size, alignmentBytes);
    const { bytesRead } = await file.read(memory.getByteArrayView(), 0, size);
    if (bytesRead !== size) throw new Error(`Read ${bytesRead} of ${size} bytes from ${path}.`);
    return memory;
  } finally {
    await file.close();
  }
}

/** The model stays in memory until the thread ends. */
export async function loadModel(
  runtime: BergamotRuntime,
  { weightsPath, vocabularyPaths }: InstalledModel,
  maxLengthFactor: number,
): Promise<TranslateBatch> {
  const weights = await readAlignedFile(runtime, weightsPath, WEIGHTS_ALIGNMENT_BYTES);
  const vocabularies = new runtime.AlignedMemoryList();
  for (const path of vocabularyPaths) {
    vocabularies.push_back(await readAlignedFile(runtime, path, DEFAULT_ALIGNMENT_BYTES));
  }
  // A shortlist lowers the quality of short translations.
  const noShortlist = new runtime.AlignedMemory(0, DEFAULT_ALIGNMENT_BYTES);
  const configYaml = createConfigYaml(maxLengthFactor);
  const model = new runtime.TranslationModel(configYaml, weights, noShortlist, vocabularies, null);
  const service = new runtime.BlockingService({ cacheSize: 0 });

  const translateBatch: TranslateBatch = (sentences) => {
    const texts = new runtime.VectorString();
    const options = new runtime.VectorResponseOptions();
    for (const sentence of sentences) {
      texts.push_back(sentence);
      options.push_back({ alignment: false, html: false, qualityScores: false });
    }
    const responseVector = service.translate(model, texts, options);
    const responses = sentences.map((_, index) => responseVector.get(index));
    const translations = responses.map((response) => response.getTranslatedText());
    for (const object of [texts, options, responseVector, ...responses]) object.delete();
    return translations;
  };

  // The runtime parses the weights during the first translation.
  translateBatch(['a']);
  return translateBatch;
}
