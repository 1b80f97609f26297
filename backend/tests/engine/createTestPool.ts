import { EventEmitter, once } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { ModelWorker } from '../../src/engine/ModelWorker';
import { MAX_BATCH_TOKEN_COUNT } from '../../src/engine/TranslationJob';
import { WorkerPool } from '../../src/engine/WorkerPool';
import type { InstalledModel } from '../../src/models/modelFiles';

/** Changes state only when the test says so. Its translation is the sentence in upper case. */
export class FakeModelWorker implements ModelWorker {
  private readonly emitter = new EventEmitter();
  readonly loaded = once(this.emitter, 'message');
  readonly exited = new Promise((resolve) => this.emitter.once('exit', resolve));
  readonly batches: string[][] = [];
  state: 'loading' | 'idle' | 'busy' | 'terminating' | 'exited' = 'loading';

  constructor(readonly modelName: string) {}

  async translateBatch(sentences: string[]): Promise<string[]> {
    this.state = 'busy';
    this.batches.push(sentences);
    await once(this.emitter, 'message');
    return sentences.map((sentence) => sentence.toUpperCase());
  }

  terminate(): void {
    this.state = 'terminating';
  }

  get hasPendingOperation(): boolean {
    return this.state !== 'idle' && this.state !== 'exited';
  }

  /** Completes the load, the batch or the termination. */
  async completeOperation(): Promise<void> {
    if (this.state === 'terminating') return this.emitExit();
    this.state = 'idle';
    this.emitter.emit('message');
    await flushPromises();
  }

  async failOperation(): Promise<void> {
    this.emitter.emit('error', new Error('The worker failed.'));
    await flushPromises();
  }

  async emitExit(): Promise<void> {
    this.state = 'exited';
    this.emitter.emit('exit');
    await flushPromises();
  }
}

export const LARGE_MODEL_NAME = 'en-ja';

function createModel(name: string): InstalledModel {
  const [source, target] = name.split('-');
  const weightsByteCount = name === LARGE_MODEL_NAME ? 44_000_000 : 31_000_000;
  return { name, pair: { source, target }, weightsPath: '', weightsByteCount, vocabularyPaths: [] };
}

/** Returns sentences that each fill one batch. */
export function createLongText(batchCount: number): string[] {
  return Array(batchCount).fill('a '.repeat(MAX_BATCH_TOKEN_COUNT - 2));
}

export function createTestPool({ workerCount = 1, coreCount = 1 } = {}) {
  const workers: FakeModelWorker[] = [];
  const pool = new WorkerPool({
    workerCount,
    coreCount,
    startWorker: ({ name }) => {
      const worker = new FakeModelWorker(name);
      workers.push(worker);
      return worker;
    },
  });

  /** Resolves with the translations or with the error. */
  function submitJob(modelName: string, sentences: string[], signal?: AbortSignal) {
    return pool
      .translateSentences(sentences, createModel(modelName), signal ?? new AbortController().signal)
      .catch((error: unknown) => error);
  }

  async function runUntilIdle(): Promise<void> {
    while (workers.some((worker) => worker.hasPendingOperation)) {
      for (const worker of workers) {
        if (worker.hasPendingOperation) await worker.completeOperation();
      }
    }
  }

  async function runJob(modelName: string, sentences = ['hello']): Promise<unknown> {
    const result = submitJob(modelName, sentences);
    await runUntilIdle();
    return result;
  }

  function listLoadedModels(): string[] {
    return workers.filter(({ state }) => state !== 'exited').map(({ modelName }) => modelName);
  }

  return { pool, workers, submitJob, runUntilIdle, runJob, listLoadedModels };
}
