import type { LanguagePair } from '@mafhoom/common/languages';

export interface TranslationEngine {
  /**
   * Returns one translation per element of `sentences`, in the same order.
   * `pair` is one model's direction, so English is its source or its target.
   * Rejects, and drops the remaining work, when `signal` aborts.
   */
  translateSentences(
    sentences: string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<string[]>;
}
