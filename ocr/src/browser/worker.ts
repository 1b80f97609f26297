import {
  createTesseractEngine,
  type EngineAssets,
  type TesseractEngine,
} from '../recognition/tesseractEngine';
import { recognizePage } from '../recognizePage';
import type { WorkerRequest, WorkerResponse } from './workerMessages';

/** Gzipped and base64-encoded by scripts/buildWorker.ts: a release WebView cannot fetch files. */
declare const INLINE_ASSETS: Record<keyof EngineAssets, string>;

async function decodeAsset(base64: string): Promise<Uint8Array> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  const stream = new Response(bytes).body?.pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

async function loadEngine(): Promise<TesseractEngine> {
  const { wasm, ara, eng } = INLINE_ASSETS;
  return createTesseractEngine({
    wasm: await decodeAsset(wasm),
    ara: await decodeAsset(ara),
    eng: await decodeAsset(eng),
  });
}

const enginePromise = loadEngine();

async function handleRequest({ requestId, image }: WorkerRequest): Promise<WorkerResponse> {
  try {
    return { requestId, page: recognizePage(await enginePromise, image) };
  } catch (error) {
    return { requestId, errorMessage: String(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  self.postMessage(await handleRequest(data));
};
