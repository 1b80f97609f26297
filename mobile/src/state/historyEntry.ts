import { AUTO_DETECT } from '@mafhoom/common/api';
import { createSearch } from '@mafhoom/common/search/createSearch';
import { z } from 'zod';
import type { TranslationResult } from '../services/translation/textTranslator';

export const historyEntrySchema = z.object({
  id: z.string(),
  /** The text as the user entered it, before normalization. */
  sourceText: z.string(),
  resultText: z.string(),
  /** A language code, or `auto`. */
  sourceLang: z.string(),
  /** Null unless `sourceLang` is `auto`. */
  detectedLang: z.string().nullable(),
  targetLang: z.string(),
  origin: z.enum(['text', 'voice', 'image', 'conversation']),
  createdAt: z.iso.datetime(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export type TranslationOrigin = HistoryEntry['origin'];

/** A finished translation, whether or not it is in the history. */
export type Translation = Omit<HistoryEntry, 'id' | 'createdAt'>;

export function createTranslation(
  request: { text: string; source: string },
  result: TranslationResult,
  origin: TranslationOrigin,
): Translation {
  return {
    sourceText: request.text,
    resultText: result.text,
    sourceLang: request.source,
    detectedLang: request.source === AUTO_DETECT ? result.source : null,
    targetLang: result.target,
    origin,
  };
}

/** Returns the language of `sourceText`, whether picked or detected. */
export function getSourceLanguage(translation: Translation): string {
  return translation.detectedLang ?? translation.sourceLang;
}

export function hasSameTextAndPair(a: Translation, b: Translation): boolean {
  return (
    a.targetLang === b.targetLang &&
    getSourceLanguage(a) === getSourceLanguage(b) &&
    a.sourceText.trim() === b.sourceText.trim()
  );
}

export const historySearch = createSearch<HistoryEntry>(({ sourceText, resultText }) => [
  sourceText,
  resultText,
]);
