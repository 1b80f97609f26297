import { isWrittenWithoutSpaces, type LanguagePair } from '@mafhoom/common/languages';
import { createCharacterMapper } from '@mafhoom/common/text/characters';
import { getScript } from './languageScripts';
import {
  findLostSpans,
  findProtectedSpans,
  getTextAroundSpans,
  hasTranslatableText,
  type ProtectedSpan,
} from './protectedSpans';
import {
  createLiteral,
  fillMissingTranslations,
  type Segment,
  separateWhitespace,
  type TranslateBatch,
  translateSegments,
} from './segments';

// A longer span costs many tokens, and a model is unlikely to copy it.
const MAX_INLINE_SPAN_LENGTH = 60;
const LEADING_PUNCTUATION = /^["']?[\s\p{Terminal_Punctuation}\p{Pe}\p{Pf}]*/u;
const TRAILING_OPENER = /(?:[\p{Ps}\p{Pi}#]| ["'])$/u;

const convertToAsciiPunctuation = createCharacterMapper({
  '؟': '?',
  '،': ',',
  '؛': ';',
  '۔': '.',
  '।': '.',
  '。': '.',
  '，': ',',
  '、': ',',
  '？': '?',
  '！': '!',
});
const convertToArabicPunctuation = createCharacterMapper({ '?': '؟', ',': '،', ';': '؛' });

function translatePunctuation(punctuation: string, target: string): string {
  if (isWrittenWithoutSpaces(target) && /[。，、？！]/.test(punctuation)) return punctuation;
  const asciiPunctuation = convertToAsciiPunctuation(punctuation);
  return getScript(target) === 'Arabic'
    ? convertToArabicPunctuation(asciiPunctuation)
    : asciiPunctuation;
}

function splitAtSpans(sentence: string, spans: ProtectedSpan[], pair: LanguagePair): Segment[] {
  return getTextAroundSpans(sentence, spans).flatMap((fragment, index) => {
    const punctuation = index === 0 ? '' : (LEADING_PUNCTUATION.exec(fragment)?.[0] ?? '');
    const remainder = fragment.slice(punctuation.length);
    const prose = index === spans.length ? remainder : remainder.replace(TRAILING_OPENER, '');
    return [
      createLiteral(translatePunctuation(punctuation, pair.target)),
      ...(hasTranslatableText(prose, pair.source)
        ? separateWhitespace(prose)
        : [createLiteral(prose)]),
      createLiteral(remainder.slice(prose.length) + (spans[index]?.text ?? '')),
    ];
  });
}

/**
 * Separates what never reaches a model: emoji, long spans, and text without a letter in the script
 * of the source language.
 */
export function isolateUntranslatableText(sentence: string, pair: LanguagePair): Segment[] {
  const spans = findProtectedSpans(sentence, pair.source).filter(
    ({ kind, text }) => kind === 'emoji' || text.length > MAX_INLINE_SPAN_LENGTH,
  );
  return splitAtSpans(sentence, spans, pair);
}

/**
 * Translates each sentence whole, which reads best. If a translation lacks a protected span, the
 * text on either side of that span is translated separately. A second loss splits at every span,
 * so `translateBatch` is called at most three times.
 */
export async function translatePreservingSpans(
  sentences: string[],
  pair: LanguagePair,
  translateBatch: TranslateBatch,
  isRetry = false,
): Promise<string[]> {
  const translations = await translateBatch(sentences);
  const attempts = sentences.map((sentence, index) => {
    const spans = findProtectedSpans(sentence, pair.source);
    return { sentence, spans, lostSpans: findLostSpans(spans, translations[index], pair) };
  });
  const intactTranslations = translations.map((translation, index) =>
    attempts[index].lostSpans.length === 0 ? translation : undefined,
  );
  const translateFragments: TranslateBatch = isRetry
    ? translateBatch
    : (fragments) => translatePreservingSpans(fragments, pair, translateBatch, true);
  return fillMissingTranslations(attempts, intactTranslations, (failedAttempts) => {
    const segmentLists = failedAttempts.map(({ sentence, spans, lostSpans }) =>
      splitAtSpans(sentence, isRetry ? spans : lostSpans, pair),
    );
    return translateSegments(segmentLists, pair.target, translateFragments);
  });
}
