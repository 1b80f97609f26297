// Decides which model gets the next worker and which worker is evicted for it.
import type { InstalledModel } from '../models/modelFiles';
import type { ModelDemand } from './JobQueue';
import type { ModelWorker } from './ModelWorker';

export interface PoolEntry {
  model: InstalledModel;
  worker: ModelWorker;
  state: 'loading' | 'idle' | 'busy' | 'terminating';
}

export interface PoolState {
  /** Least recently used first. */
  entries: readonly PoolEntry[];
  /** The model of the oldest job first. */
  demands: readonly ModelDemand[];
  pinnedModelNames: ReadonlySet<string>;
}

/** Loading a model takes about as long as this many tokens, so fewer justify no extra worker. */
const MIN_TOKENS_PER_WORKER = 250;

/** Larger weights (Chinese, Japanese, Korean) take about 520 MiB per worker instead of 280 MiB. */
const MAX_STANDARD_WEIGHTS_BYTE_COUNT = 32_000_000;

function countWorkers(entries: readonly PoolEntry[], model: InstalledModel): number {
  return entries.filter((entry) => entry.model.name === model.name).length;
}

/** A large model counts as two workers. An empty pool accepts any model. */
export function hasCapacityFor(
  entries: readonly PoolEntry[],
  model: InstalledModel,
  workerCount: number,
): boolean {
  const requiredCapacity = [model, ...entries.map((entry) => entry.model)]
    .map(({ weightsByteCount }): number =>
      weightsByteCount > MAX_STANDARD_WEIGHTS_BYTE_COUNT ? 2 : 1,
    )
    .reduce((sum, capacity) => sum + capacity);
  return entries.length === 0 || requiredCapacity <= workerCount;
}

/** Of the models that can use another worker, returns the one with the fewest workers. */
export function selectModelToLoad(
  { entries, demands }: PoolState,
  coreCount: number,
): InstalledModel | undefined {
  return demands
    .filter(({ model, tokenCount }) => {
      const usefulWorkerCount = Math.max(1, Math.floor(tokenCount / MIN_TOKENS_PER_WORKER));
      return countWorkers(entries, model) < Math.min(usefulWorkerCount, coreCount);
    })
    .map(({ model }) => model)
    .sort((a, b) => countWorkers(entries, a) - countWorkers(entries, b))[0];
}

/** Returns the least recently used idle worker that `newModel` may replace. */
export function selectEntryToEvict(
  { entries, demands, pinnedModelNames }: PoolState,
  newModel: InstalledModel,
): PoolEntry | undefined {
  const getDemandIndex = ({ name }: InstalledModel): number =>
    demands.findIndex((demand) => demand.model.name === name);
  const isOnlyWorker = ({ model }: PoolEntry): boolean => countWorkers(entries, model) === 1;
  const isPinned = (entry: PoolEntry): boolean =>
    pinnedModelNames.has(entry.model.name) && isOnlyWorker(entry);

  // Pinned workers are evicted only from a pool that is too small for any other model.
  const hasOnlyPinnedWorkers = entries.every(isPinned);
  const candidates = entries.filter(
    (entry) => entry.state === 'idle' && (hasOnlyPinnedWorkers || !isPinned(entry)),
  );
  const unusedEntry = candidates.find(({ model }) => getDemandIndex(model) === -1);
  if (unusedEntry || countWorkers(entries, newModel) > 0) return unusedEntry;

  // A model without a worker also preempts one that is between two batches: a model's extra
  // worker or, if there is none, the worker of a model whose jobs all arrived later.
  return entries.every(isOnlyWorker)
    ? candidates.find(({ model }) => getDemandIndex(model) > getDemandIndex(newModel))
    : candidates.find((entry) => !isOnlyWorker(entry));
}
