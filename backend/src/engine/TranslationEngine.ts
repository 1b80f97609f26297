/** One model's direction. English is always the source or the target. */
export interface LanguagePair {
  source: string;
  target: string;
}

export interface TranslationEngine {
  /**
   * Returns one translation per element of `sentences`, in the same order.
   * Rejects, and drops the remaining work, when `signal` aborts.
   */
  translateSentences(
    sentences: string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<string[]>;
}
