// Entry point of a worker thread. It holds one model, and any exception ends it.
import { parentPort, workerData } from 'node:worker_threads';
import type { InstalledModel } from '../models/modelFiles';
import { loadModel } from './bergamotModel';
import { instantiateRuntime } from './bergamotRuntime';

export interface WorkerThreadData {
  wasmModule: WebAssembly.Module;
  model: InstalledModel;
  maxLengthFactor: number;
}

async function serveBatches(data: WorkerThreadData): Promise<void> {
  const port = parentPort;
  if (!port) throw new Error('workerThread.ts must run in a worker thread.');

  const runtime = await instantiateRuntime(data.wasmModule);
  const translateBatch = await loadModel(runtime, data.model, data.maxLengthFactor);
  port.on('message', (sentences: string[]) => port.postMessage(translateBatch(sentences)));
  port.postMessage('loaded');
}

void serveBatches(workerData);
