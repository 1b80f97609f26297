import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { readEngineAssets } from '../cli/readEngineAssets';

const OUTPUT_DIRECTORY = join(__dirname, '../generated');

const inlineAssets = Object.fromEntries(
  Object.entries(readEngineAssets()).map(([name, bytes]) => [
    name,
    gzipSync(bytes).toString('base64'),
  ]),
);

const { outputFiles } = buildSync({
  entryPoints: [join(__dirname, '../src/browser/worker.ts')],
  bundle: true,
  minify: true,
  write: false,
  // The first versions with WebAssembly SIMD.
  target: ['safari16.4', 'chrome91'],
  // tesseract.js-core requires these only under Node.
  external: ['fs', 'crypto'],
  define: { INLINE_ASSETS: JSON.stringify(inlineAssets) },
});

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Metro includes JSON without passing it through Babel.
writeFileSync(
  join(OUTPUT_DIRECTORY, 'workerBundle.json'),
  JSON.stringify({ source: outputFiles[0].text }),
);
