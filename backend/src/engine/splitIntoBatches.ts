export interface Batch {
  sentences: string[];
  /** The index of each of `sentences` in the request. */
  indexes: number[];
  /** Estimated work, in characters of English or Arabic text. */
  cost: number;
}

/**
 * About 0.3 s of one core, which is how long a short request or an abort can wait for a worker.
 * Larger batches are no faster per sentence.
 */
export const MAX_BATCH_COST = 500;

/** The end token, and the fixed work per sentence. */
const SENTENCE_OVERHEAD_COST = 8;

/** A character of these scripts is about as many tokens as three Latin letters. */
const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;

function estimateCost(sentence: string): number {
  const cjkCharacterCount = sentence.match(CJK_CHARACTER)?.length ?? 0;
  return SENTENCE_OVERHEAD_COST + sentence.length + 2 * cjkCharacterCount;
}

/**
 * Groups sentences of similar length, because the runtime pads a batch to its longest sentence.
 * The longest come first, so that the workers finish at nearly the same time.
 */
export function splitIntoBatches(sentences: string[]): Batch[] {
  const entries = sentences
    .map((sentence, index) => ({ sentence, index, cost: estimateCost(sentence) }))
    .sort((a, b) => b.cost - a.cost);

  const batches: Batch[] = [];
  for (const { sentence, index, cost } of entries) {
    const batch = batches.at(-1);
    if (batch && batch.cost + cost <= MAX_BATCH_COST) {
      batch.sentences.push(sentence);
      batch.indexes.push(index);
      batch.cost += cost;
    } else {
      batches.push({ sentences: [sentence], indexes: [index], cost });
    }
  }
  return batches;
}
