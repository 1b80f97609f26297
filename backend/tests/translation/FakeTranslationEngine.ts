import type { LanguagePair } from '@mafhoom/common/languages';
import type { TranslationEngine } from '../../src/engine/TranslationEngine';

export type TranslateSentence = (sentence: string, pair: LanguagePair) => string;

/** Wraps a sentence in ‹ ›, which shows in a result what passed through the engine. */
export const markSentence: TranslateSentence = (sentence) => `‹${sentence}›`;

/** Makes the models' mistakes: drops digits, emoji and superscripts, and translates addresses. */
export const corruptSpans: TranslateSentence = (sentence, pair) =>
  markSentence(
    sentence
      .normalize('NFKC')
      .replace(/\d(\d+)/g, '$1')
      .replace(/\p{Extended_Pictographic}/gu, '')
      .replaceAll('example', 'مثال'),
    pair,
  );

export class FakeTranslationEngine implements TranslationEngine {
  readonly calls: { sentences: string[]; pair: LanguagePair }[] = [];

  constructor(private readonly translateSentence: TranslateSentence = markSentence) {}

  get inputs(): string[] {
    return this.calls.flatMap((call) => call.sentences);
  }

  async translateSentences(sentences: string[], pair: LanguagePair): Promise<string[]> {
    this.calls.push({ sentences, pair });
    return sentences.map((sentence) => this.translateSentence(sentence, pair));
  }
}
