import type { TranslateResponse } from '@mafhoom/common/api';
import { createTranslator } from '../../src/translation/createTranslator';
import { FakeTranslationEngine, type TranslateSentence } from './FakeTranslationEngine';

interface TranslationOptions {
  source?: string;
  target?: string;
  translateSentence?: TranslateSentence;
  signal?: AbortSignal;
}

export const FROM_ARABIC = { source: 'ar', target: 'en' };

/** Translates `text` with a new `FakeTranslationEngine`, by default from English to Arabic. */
export async function runTranslation(
  text: string,
  options: TranslationOptions = {},
): Promise<TranslateResponse & { engine: FakeTranslationEngine }> {
  const { source = 'en', target = 'ar', signal = new AbortController().signal } = options;
  const engine = new FakeTranslationEngine(options.translateSentence);
  const translator = await createTranslator(engine);
  return { ...(await translator.translateText({ text, source, target }, signal)), engine };
}
