import { availableParallelism } from 'node:os';
import type { LanguagePair } from '@mafhoom/common/languages';
import { findInstalledModel, getModelName } from '../models/modelFiles';
import type { Settings } from '../settings';
import { compileRuntime } from './bergamotRuntime';
import { ModelNotInstalledError } from './errors';
import { startThreadWorker } from './ModelWorker';
import type { TranslationEngine } from './TranslationEngine';
import { WorkerPool } from './WorkerPool';
import type { WorkerThreadData } from './workerThread';

export type EngineSettings = Pick<Settings, 'modelsDirectory' | 'workerCount' | 'maxLengthFactor'>;

export interface BergamotEngine extends TranslationEngine {
  /** Loads the model for `pair` now, and keeps one of its workers when others are evicted. */
  preloadModel(pair: LanguagePair): Promise<void>;
  /** Ends the worker threads, which otherwise keep the process alive. */
  close(): Promise<void>;
}

/** Looks for a model on each request, so one that is installed later needs no restart. */
export async function createBergamotEngine(settings: EngineSettings): Promise<BergamotEngine> {
  const { modelsDirectory, workerCount, maxLengthFactor } = settings;
  const wasmModule = await compileRuntime();
  const pool = new WorkerPool({
    workerCount,
    coreCount: availableParallelism(),
    startWorker: (model) => {
      const data: WorkerThreadData = { wasmModule, model, maxLengthFactor };
      return startThreadWorker(require.resolve('./workerThread'), data);
    },
  });

  async function translateSentences(
    sentences: string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<string[]> {
    const model = await findInstalledModel(modelsDirectory, pair);
    if (!model) throw new ModelNotInstalledError(pair.source, pair.target);
    return pool.translateSentences(sentences, model, signal);
  }

  async function preloadModel(pair: LanguagePair): Promise<void> {
    pool.pinModel(getModelName(pair));
    await translateSentences(['a'], pair, new AbortController().signal);
  }

  return { translateSentences, preloadModel, close: () => pool.close() };
}
