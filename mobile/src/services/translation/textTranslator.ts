import {
  AUTO_DETECT,
  MIN_DETECTION_CONFIDENCE,
  UNDETERMINED_LANGUAGE,
  type DetectResponse,
  type TranslateRequest,
  type TranslateResponse,
} from '@mafhoom/common/api';
import { getPartnerLanguage, isArabicOrEnglish } from '@mafhoom/common/languages';
import { hasLetter } from '@mafhoom/common/text/scripts';
import { joinTranslatedChunks } from './joinTranslatedChunks';
import type { ProxyClient } from './proxyClient';
import { ResponseCache } from './ResponseCache';
import { runConcurrently } from './runConcurrently';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from './splitIntoChunks';

/** If `source` equals `target` or is undetermined, `text` is the unchanged input. */
export interface TranslationResult {
  text: string;
  /** The requested or detected language. */
  source: string;
  target: string;
  /** Whether `source` is a detection that the user should confirm. */
  isSourceUncertain: boolean;
}

export interface TranslateOptions {
  signal: AbortSignal;
  /** Whether detected Arabic or English that equals the target goes into the other of the two. */
  canSwitchTarget?: boolean;
  /** Called for a long text with its translated beginning and the completed fraction. */
  onProgress?: (partialResult: TranslationResult, completedFraction: number) => void;
}

export interface TextTranslator {
  /** Translates text of any length. Text and chunks that were translated before are not re-sent. */
  translateText(request: TranslateRequest, options: TranslateOptions): Promise<TranslationResult>;
}

/** Whether `result` is a translation, as opposed to the unchanged input. */
export function isTranslated({ source, target }: TranslationResult): boolean {
  return source !== target && source !== UNDETERMINED_LANGUAGE;
}

export function createTextTranslator(proxy: ProxyClient): TextTranslator {
  const translationCache = new ResponseCache<TranslateResponse>();
  const detectionCache = new ResponseCache<DetectResponse>();

  function fetchTranslation(
    request: TranslateRequest,
    signal: AbortSignal,
  ): Promise<TranslateResponse> {
    return translationCache.getOrFetch(getCacheKeyPrefix(request) + request.text, () =>
      proxy.translateText({ ...request, text: request.text.trim() }, signal),
    );
  }

  async function translateShortText(
    request: TranslateRequest,
    options: TranslateOptions,
  ): Promise<TranslationResult> {
    const { text, detectedLang, confidence } = await fetchTranslation(request, options.signal);
    const result = resolveLanguages(request, { lang: detectedLang, confidence }, options);
    if (!isTranslated(result)) return result;
    if (result.target === request.target) return { ...result, text };
    const response = await fetchTranslation({ ...request, target: result.target }, options.signal);
    return { ...result, text: response.text };
  }

  async function translateLongText(
    request: TranslateRequest,
    options: TranslateOptions,
  ): Promise<TranslationResult> {
    const result = resolveLanguages(request, await detectSource(request, options.signal), options);
    if (!isTranslated(result)) return result;

    const pair = { source: result.source, target: result.target };
    const chunks = splitIntoChunks(
      request.text,
      translationCache.getKeySuffixes(getCacheKeyPrefix(pair)),
    );
    const translations = chunks.map((): string | null => null);
    await runConcurrently(chunks, options.signal, async (text, index, signal) => {
      translations[index] = (await fetchTranslation({ ...pair, text }, signal)).text;
      if (signal.aborted) return;
      const completedCount = translations.filter((translation) => translation !== null).length;
      options.onProgress?.(
        { ...result, text: joinTranslatedChunks(chunks, translations, result.target) },
        completedCount / chunks.length,
      );
    });
    return { ...result, text: joinTranslatedChunks(chunks, translations, result.target) };
  }

  async function detectSource(
    { text, source }: TranslateRequest,
    signal: AbortSignal,
  ): Promise<DetectResponse> {
    if (source !== AUTO_DETECT) return { lang: source, confidence: 1 };
    const sample = sampleForDetection(text);
    return detectionCache.getOrFetch(sample, () => proxy.detectLanguage(sample, signal));
  }

  return {
    async translateText({ text, source, target }, options) {
      const request = { text: text.trim(), source, target };
      if (!hasLetter(text)) {
        return { ...request, source: UNDETERMINED_LANGUAGE, isSourceUncertain: false };
      }
      if (source === target) return { ...request, isSourceUncertain: false };
      return request.text.length <= MAX_CHUNK_LENGTH
        ? translateShortText(request, options)
        : translateLongText(request, options);
    },
  };
}

function getCacheKeyPrefix({ source, target }: Omit<TranslateRequest, 'text'>): string {
  return `${source}>${target}:`;
}

/** Takes the start, middle and end, so that a header or footer in another language is outvoted. */
function sampleForDetection(text: string): string {
  const chunks = splitIntoChunks(text);
  const indexes = new Set([0, Math.floor(chunks.length / 2), chunks.length - 1]);
  return [...indexes].map((index) => chunks[index]).join('');
}

/** Returns the untranslated text with its resolved languages. */
function resolveLanguages(
  { text, source, target }: TranslateRequest,
  detection: DetectResponse,
  { canSwitchTarget }: TranslateOptions,
): TranslationResult {
  if (source !== AUTO_DETECT) return { text, source, target, isSourceUncertain: false };
  const shouldSwitch = canSwitchTarget && detection.lang === target && isArabicOrEnglish(target);
  return {
    text,
    source: detection.lang,
    target: shouldSwitch ? getPartnerLanguage(target) : target,
    isSourceUncertain: detection.confidence < MIN_DETECTION_CONFIDENCE,
  };
}
