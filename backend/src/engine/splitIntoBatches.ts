import { estimateTokenCount } from '../translation/tokenBudget';

export interface Batch {
  sentences: string[];
  /** The index of each of `sentences` in the request. */
  indexes: number[];
  /** Estimated number of source tokens, which determines the duration. */
  tokenCount: number;
}

/**
 * About four sentences and 0.4 s of one core, which is how long a short request or an abort can
 * wait for a worker. Batches of twice the size are less than 10% faster.
 */
export const MAX_BATCH_TOKEN_COUNT = 200;

/** The end token, and the fixed work per sentence. */
const SENTENCE_OVERHEAD_TOKEN_COUNT = 3;

/**
 * Groups sentences of similar length, because the runtime pads a batch to its longest sentence.
 * The longest come first, so that the workers finish at nearly the same time.
 */
export function splitIntoBatches(sentences: string[], language: string): Batch[] {
  const entries = sentences
    .map((sentence, index) => ({
      sentence,
      index,
      tokenCount: estimateTokenCount(sentence, language) + SENTENCE_OVERHEAD_TOKEN_COUNT,
    }))
    .sort((a, b) => b.tokenCount - a.tokenCount);

  const batches: Batch[] = [];
  for (const { sentence, index, tokenCount } of entries) {
    const batch = batches.at(-1);
    if (batch && batch.tokenCount + tokenCount <= MAX_BATCH_TOKEN_COUNT) {
      batch.sentences.push(sentence);
      batch.indexes.push(index);
      batch.tokenCount += tokenCount;
    } else {
      batches.push({ sentences: [sentence], indexes: [index], tokenCount });
    }
  }
  return batches;
}
