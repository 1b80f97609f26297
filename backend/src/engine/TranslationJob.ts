import type { InstalledModel } from '../models/modelFiles';
import { estimateTokenCount } from '../translation/tokenBudget';

export interface Sentence {
  text: string;
  /** Index in the request. */
  index: number;
  /** An estimate, to which the duration of the translation is proportional. */
  tokenCount: number;
}

/**
 * About three sentences and 0.4 s of one core, which is how long a short request or an abort can
 * wait for a worker. Larger batches are no faster per sentence.
 */
export const MAX_BATCH_TOKEN_COUNT = 140;

/** The end token, and the fixed work per sentence. */
const SENTENCE_OVERHEAD_TOKEN_COUNT = 2;

function countTokens(sentences: Sentence[]): number {
  return sentences.reduce((sum, { tokenCount }) => sum + tokenCount, 0);
}

/** The sentences of one request for one model. Its batches may run on several workers. */
export class TranslationJob {
  /** Counts the sentences that no worker has started. */
  pendingTokenCount: number;
  /** Counts the pending and the running sentences. */
  incompleteTokenCount: number;
  readonly result: Promise<string[]>;
  reject!: (reason: unknown) => void;
  private resolve!: (translations: string[]) => void;
  private readonly pendingSentences: Sentence[];
  private readonly translations: string[] = [];

  constructor(
    readonly model: InstalledModel,
    sentences: string[],
  ) {
    // Sorted by length, because the runtime pads a batch to its longest sentence.
    this.pendingSentences = sentences
      .map((text, index) => {
        const tokenCount = Math.ceil(estimateTokenCount(text, model.pair.source));
        return { text, index, tokenCount: tokenCount + SENTENCE_OVERHEAD_TOKEN_COUNT };
      })
      .sort((a, b) => b.tokenCount - a.tokenCount);
    this.pendingTokenCount = countTokens(this.pendingSentences);
    this.incompleteTokenCount = this.pendingTokenCount;
    this.result = new Promise((resolve, reject) => {
      this.resolve = resolve;
      this.reject = reject;
    });
  }

  /** Takes the longest pending sentences, until the batch has `targetTokenCount` or is full. */
  takeBatch(targetTokenCount: number): Sentence[] {
    const batch = this.pendingSentences.splice(0, 1);
    let tokenCount = countTokens(batch);
    while (this.pendingSentences.length > 0 && tokenCount < targetTokenCount) {
      tokenCount += this.pendingSentences[0].tokenCount;
      if (tokenCount > MAX_BATCH_TOKEN_COUNT) break;
      batch.push(...this.pendingSentences.splice(0, 1));
    }
    this.pendingTokenCount -= countTokens(batch);
    return batch;
  }

  /** Resolves `result` after the last batch. */
  completeBatch(batch: Sentence[], translations: string[]): void {
    batch.forEach(({ index }, batchIndex) => {
      this.translations[index] = translations[batchIndex];
    });
    this.incompleteTokenCount -= countTokens(batch);
    if (this.incompleteTokenCount === 0) this.resolve(this.translations);
  }
}
