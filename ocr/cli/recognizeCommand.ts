import { resolve } from 'node:path';

import { buildTextBlocks } from '../src/layout/buildTextBlocks';
import { createTesseractEngine } from '../src/recognition/tesseractEngine';
import { recognizePage } from '../src/recognizePage';
import { decodeImageFile } from './decodeImageFile';
import { readEngineAssets } from './readEngineAssets';

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function recognizeFiles(paths: string[]): Promise<void> {
  const engine = await createTesseractEngine(readEngineAssets());
  for (const path of paths) {
    // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
    const image = await decodeImageFile(resolve(process.env.INIT_CWD ?? '', path)).catch(
      (error: Error) => reportFailure(`Cannot read image "${path}": ${error.message}`),
    );
    if (!image) continue;
    const { lines, isComplete } = recognizePage(engine, image);
    const text = buildTextBlocks(lines)
      .map((block) => block.text)
      .join('\n');
    console.log(JSON.stringify({ path, text }));
    if (!isComplete) console.error(`Recognition of "${path}" timed out; lines may be missing.`);
  }
}

const imagePaths = process.argv.slice(2);
if (imagePaths.length === 0) reportFailure('Usage: npm run ocr:recognize -- <image…>');
else void recognizeFiles(imagePaths);
