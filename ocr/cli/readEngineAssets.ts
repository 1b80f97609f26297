import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { EngineAssets, ModelName } from '../src/recognition/tesseractEngine';

function readModel(name: ModelName): Uint8Array {
  const modelPath = require.resolve(
    `@tesseract.js-data/${name}/4.0.0_best_int/${name}.traineddata.gz`,
  );
  return gunzipSync(readFileSync(modelPath));
}

/** Reads the WebAssembly module and the models from their packages. */
export function readEngineAssets(): EngineAssets {
  return {
    wasm: readFileSync(require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm')),
    ara: readModel('ara'),
    eng: readModel('eng'),
  };
}
