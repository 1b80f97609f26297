import type { InstalledModel } from '../models/modelFiles';
import { splitIntoBatches, type Batch } from './splitIntoBatches';

/** The sentences of one request for one model. Its batches may run on several workers. */
export class TranslationJob {
  /** Batches that no worker has started. */
  readonly pendingBatches: Batch[];
  readonly translations: string[] = [];
  /** Counts pending and running batches. */
  incompleteBatchCount: number;
  readonly result: Promise<string[]>;
  resolve!: (translations: string[]) => void;
  reject!: (reason: unknown) => void;

  constructor(
    readonly model: InstalledModel,
    sentences: string[],
  ) {
    this.pendingBatches = splitIntoBatches(sentences, model.pair.source);
    this.incompleteBatchCount = this.pendingBatches.length;
    this.result = new Promise((resolve, reject) => {
      this.resolve = resolve;
      this.reject = reject;
    });
  }

  get pendingTokenCount(): number {
    return this.pendingBatches.reduce((sum, { tokenCount }) => sum + tokenCount, 0);
  }

  recordTranslations(batch: Batch, translations: string[]): void {
    batch.indexes.forEach((requestIndex, batchIndex) => {
      this.translations[requestIndex] = translations[batchIndex];
    });
    this.incompleteBatchCount--;
  }
}
