import type { InstalledModel } from '../models/modelFiles';
import { ModelLoadError, WorkerFailedError } from './errors';
import { JobQueue, type Task } from './JobQueue';
import type { ModelWorker } from './ModelWorker';
import { TranslationJob } from './TranslationJob';
import {
  hasCapacityFor,
  selectEntryToEvict,
  selectModelToLoad,
  type PoolEntry,
  type PoolState,
} from './workerAllocation';

export interface WorkerPoolOptions {
  /** Bounds the workers of all models together, and so the memory. */
  workerCount: number;
  /** Bounds the workers of one model, and the length of the queue. */
  coreCount: number;
  startWorker: (model: InstalledModel) => ModelWorker;
}

/** Runs the batches of all requests on a bounded set of workers, each holding one model. */
export class WorkerPool {
  /** Least recently used first. An entry stays until its worker has exited. */
  private readonly entries = new Set<PoolEntry>();
  private readonly pinnedModelNames = new Set<string>();
  private readonly queue: JobQueue;
  private readonly closeController = new AbortController();

  constructor(private readonly options: WorkerPoolOptions) {
    this.queue = new JobQueue(Math.min(options.coreCount, options.workerCount));
  }

  /** Exempts the last worker of the model from eviction. */
  pinModel(modelName: string): void {
    this.pinnedModelNames.add(modelName);
  }

  async translateSentences(
    sentences: string[],
    model: InstalledModel,
    signal: AbortSignal,
  ): Promise<string[]> {
    this.closeController.signal.throwIfAborted();
    signal.throwIfAborted();
    if (sentences.length === 0) return [];

    const job = new TranslationJob(model, sentences);
    const abortJob = (): void => this.queue.rejectJob(job, signal.reason);
    this.queue.addJob(job);
    signal.addEventListener('abort', abortJob);
    this.scheduleWork();
    return job.result.finally(() => signal.removeEventListener('abort', abortJob));
  }

  /** Rejects the incomplete jobs, and resolves when every worker has exited. */
  async close(): Promise<void> {
    const error = new Error('The worker pool is closed.');
    this.closeController.abort(error);
    for (const { model } of this.queue.listDemands()) this.queue.rejectModelJobs(model.name, error);
    for (const entry of this.entries) this.terminateWorker(entry);
    await Promise.all([...this.entries].map(({ worker }) => worker.exited));
  }

  /** Allocation comes first: a worker can only be evicted before it takes its next batch. */
  private scheduleWork(): void {
    this.allocateWorkers();
    // Preferring the most recently used worker lets a model's extra workers age out.
    for (const entry of [...this.entries].reverse()) {
      const task = entry.state === 'idle' && this.queue.takeTask(entry.model.name);
      if (task) void this.runTask(entry, task);
    }
  }

  private allocateWorkers(): void {
    const state: PoolState = {
      entries: [...this.entries],
      demands: this.queue.listDemands(),
      pinnedModelNames: this.pinnedModelNames,
    };
    const model = selectModelToLoad(state, this.options.coreCount);
    if (!model) return;

    if (hasCapacityFor(state.entries, model, this.options.workerCount)) {
      void this.runWorker({ model, worker: this.options.startWorker(model), state: 'loading' });
      this.allocateWorkers();
    } else if (!state.entries.some((entry) => entry.state === 'terminating')) {
      // The replacement starts when this worker has exited and released its memory.
      const entry = selectEntryToEvict(state, model);
      if (entry) this.terminateWorker(entry);
    }
  }

  private async runWorker(entry: PoolEntry): Promise<void> {
    this.entries.add(entry);
    await entry.worker.loaded.then(
      () => this.releaseWorker(entry),
      (cause: unknown) => this.handleLoadFailure(entry, cause),
    );
    await entry.worker.exited;
    this.entries.delete(entry);
    this.scheduleWork();
  }

  private handleLoadFailure(entry: PoolEntry, cause: unknown): void {
    this.terminateWorker(entry);
    const { name } = entry.model;
    const hasLoadedWorker = [...this.entries].some(
      ({ model, state }) => model.name === name && (state === 'idle' || state === 'busy'),
    );
    if (!hasLoadedWorker) this.queue.rejectModelJobs(name, new ModelLoadError(name, { cause }));
  }

  private async runTask(entry: PoolEntry, task: Task): Promise<void> {
    entry.state = 'busy';
    this.entries.delete(entry);
    this.entries.add(entry);
    try {
      const translations = await entry.worker.translateBatch(task.batch.map(({ text }) => text));
      this.queue.completeTask(task, translations);
    } catch {
      this.queue.rejectJob(task.job, new WorkerFailedError(entry.model.name));
      this.terminateWorker(entry);
    }
    this.releaseWorker(entry);
  }

  private releaseWorker(entry: PoolEntry): void {
    if (entry.state === 'terminating') return;
    entry.state = 'idle';
    this.scheduleWork();
  }

  private terminateWorker(entry: PoolEntry): void {
    entry.state = 'terminating';
    entry.worker.terminate();
  }
}
