import {
  AUTO_DETECT,
  type DetectResponse,
  MIN_DETECTION_CONFIDENCE,
  type TranslateRequest,
  type TranslateResponse,
  UNDETERMINED_LANGUAGE,
} from '@mafhoom/common/api';
import type { LanguagePair } from '@mafhoom/common/languages';
import { createLanguageDetector } from '../detection/createLanguageDetector';
import { ModelNotInstalledError } from '../engine/errors';
import type { TranslationEngine } from '../engine/TranslationEngine';
import { normalizeEncoding, normalizeSpelling } from './normalizeText';
import { segmentLayout } from './segmentLayout';
import { translateSegments } from './segments';
import { assertNormalizedLength, assertTokenBudget } from './tokenBudget';
import { translateWithModel } from './translateWithModel';

export interface Translator {
  /** Rejects with `TextTooComplexError`, with the engine's error, or when `signal` aborts. */
  translateText(request: TranslateRequest, signal: AbortSignal): Promise<TranslateResponse>;
  detectLanguage(text: string): DetectResponse;
}

const PIVOT_LANGUAGE = 'en';

function getModelPairs(source: string, target: string): LanguagePair[] {
  return [
    { source, target: PIVOT_LANGUAGE },
    { source: PIVOT_LANGUAGE, target },
  ].filter((pair) => pair.source !== pair.target);
}

async function translateFromKnownSource(
  engine: TranslationEngine,
  { text, source, target }: TranslateRequest,
  signal: AbortSignal,
): Promise<string> {
  const normalizedText = normalizeEncoding(text);
  assertNormalizedLength(normalizedText);
  const segments = segmentLayout(normalizeSpelling(normalizedText, source));
  const pairs = getModelPairs(source, target);
  const [translation] = await translateSegments([segments], target, async (sourceSentences) => {
    assertTokenBudget(sourceSentences, pairs[0]);
    let sentences = sourceSentences;
    for (const pair of pairs) {
      sentences = await translateWithModel(sentences, { engine, pair, signal });
    }
    return sentences;
  });
  return translation;
}

function isSourceModelMissing(error: unknown): boolean {
  return error instanceof ModelNotInstalledError && error.source !== PIVOT_LANGUAGE;
}

export async function createTranslator(engine: TranslationEngine): Promise<Translator> {
  const detectLanguage = await createLanguageDetector();

  async function translateText(
    { text, source, target }: TranslateRequest,
    signal: AbortSignal,
  ): Promise<TranslateResponse> {
    const { lang, confidence } =
      source === AUTO_DETECT ? detectLanguage(text) : { lang: source, confidence: 1 };
    const echoResponse = { text, detectedLang: lang, confidence };
    if (lang === UNDETERMINED_LANGUAGE || lang === target) return echoResponse;
    try {
      const request = { text, source: lang, target };
      return { ...echoResponse, text: await translateFromKnownSource(engine, request, signal) };
    } catch (error) {
      // An uncertain guess must not fail the request: the app asks for the source language.
      if (confidence < MIN_DETECTION_CONFIDENCE && isSourceModelMissing(error)) return echoResponse;
      throw error;
    }
  }

  return { translateText, detectLanguage };
}
