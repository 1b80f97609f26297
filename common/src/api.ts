import { z } from 'zod';
import { isLanguageCode } from './languages';

/** Limit of one request and of the input field, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 10_000;

export const REQUEST_TIMEOUT_MS = 15_000;

/** Value of `source` that requests language detection. */
export const AUTO_DETECT = 'auto';

/** BCP-47 code reported, with confidence 0, when no supported language is detected. */
export const UNDETERMINED_LANGUAGE = 'und';

/** Below this confidence the app asks the user for the source language. */
export const MIN_DETECTION_CONFIDENCE = 0.7;

const textSchema = z.string().refine((text) => text.length <= MAX_TEXT_LENGTH, {
  message: `must be at most ${MAX_TEXT_LENGTH} UTF-16 code units`,
  params: { errorCode: 'text_too_long' },
});

const UNSUPPORTED_LANGUAGE_ISSUE = {
  message: 'must be a supported language code',
  params: { errorCode: 'unsupported_language' },
};

const confidenceSchema = z.number().min(0).max(1);

export const translateRequestSchema = z.object({
  text: textSchema,
  source: z
    .string()
    .refine(
      (code): boolean => code === AUTO_DETECT || isLanguageCode(code),
      UNSUPPORTED_LANGUAGE_ISSUE,
    ),
  target: z.string().refine(isLanguageCode, UNSUPPORTED_LANGUAGE_ISSUE),
});

/** With an explicit `source`, `detectedLang` repeats it and `confidence` is 1. */
export const translateResponseSchema = z.object({
  text: z.string(),
  detectedLang: z.string(),
  confidence: confidenceSchema,
});

export const detectRequestSchema = z.object({ text: textSchema });

export const detectResponseSchema = z.object({ lang: z.string(), confidence: confidenceSchema });

export type TranslateRequest = z.infer<typeof translateRequestSchema>;
export type TranslateResponse = z.infer<typeof translateResponseSchema>;
export type DetectResponse = z.infer<typeof detectResponseSchema>;
