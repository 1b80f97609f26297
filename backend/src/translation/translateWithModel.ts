import type { LanguagePair } from '@mafhoom/common/languages';
import type { TranslationEngine } from '../engine/TranslationEngine';
import { normalizeCase } from './normalizeCase';
import { isolateUntranslatableText, translatePreservingSpans } from './preserveSpans';
import { repairOutput } from './repairOutput';
import { fillMissingTranslations, separateWhitespace, translateSegments } from './segments';
import { splitOverlongSentence } from './tokenBudget';
import { copyFinalStop, findPhraseTranslation } from './translationMemory';

export interface ModelContext {
  engine: TranslationEngine;
  pair: LanguagePair;
  signal: AbortSignal;
}

/** Sends each distinct sentence once. */
async function callEngine(sentences: string[], context: ModelContext): Promise<string[]> {
  const { engine, pair, signal } = context;
  signal.throwIfAborted();
  const inputs = [...new Set(sentences)];
  const outputs = await engine.translateSentences(inputs, pair, signal);
  const outputsByInput = new Map(inputs.map((input, index) => [input, outputs[index]]));
  return sentences.map((input) =>
    repairOutput(input, outputsByInput.get(input) ?? '', pair.target),
  );
}

function translateWithEngine(sentences: string[], context: ModelContext): Promise<string[]> {
  const { source, target } = context.pair;
  const segmentLists = sentences.map((sentence) =>
    splitOverlongSentence(normalizeCase(sentence, source), source).flatMap(separateWhitespace),
  );
  return translateSegments(segmentLists, target, (parts) =>
    translatePreservingSpans(parts, context.pair, (inputs) => callEngine(inputs, context)),
  );
}

function translateWithMemory(sentences: string[], context: ModelContext): Promise<string[]> {
  const phraseTranslations = sentences.map((sentence) => {
    const translation = findPhraseTranslation(sentence, context.pair);
    const needsOwnStop = sentences.length > 1 || sentence.endsWith('!');
    return translation && needsOwnStop ? copyFinalStop(sentence, translation) : translation;
  });
  return fillMissingTranslations(sentences, phraseTranslations, (unknownSentences) =>
    translateWithEngine(unknownSentences, context),
  );
}

/** Translates `sentences` in one model's direction: a whole translation, or one leg of a pivot. */
export function translateWithModel(sentences: string[], context: ModelContext): Promise<string[]> {
  const { pair } = context;
  const segmentLists = sentences.map((sentence) => isolateUntranslatableText(sentence, pair));
  return translateSegments(segmentLists, pair.target, (texts) =>
    translateWithMemory(texts, context),
  );
}
