import type { TranslationEngine } from '@mafhoom/backend/engine/TranslationEngine';

export function createStubTranslation(text: string, target: string): string {
  return `[${target}] ${text}`;
}

export const stubEngine: TranslationEngine = {
  translateSentences: async (sentences, { target }) =>
    sentences.map((sentence) => createStubTranslation(sentence, target)),
};
