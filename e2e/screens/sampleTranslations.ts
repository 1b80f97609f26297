import type { Page } from '@playwright/test';
import { createFavourite, createHistoryEntry, type StoredData } from '../../dev/src/sampleData';
import { createStubTranslation } from '../../dev/src/stubs/stubEngine';

const HOUR_MS = 60 * 60 * 1000;

const entries = [
  {
    sourceText: 'أين أقرب صيدلية؟',
    resultText: 'Where is the nearest pharmacy?',
    sourceLang: 'ar',
    targetLang: 'en',
  },
  { sourceText: 'The meeting starts at ten.', resultText: 'يبدأ الاجتماع في العاشرة.' },
  {
    sourceText: 'ممنوع الوقوف أمام البوابة',
    resultText: 'No parking in front of the gate',
    sourceLang: 'ar',
    targetLang: 'en',
    origin: 'image' as const,
  },
  {
    sourceText: 'When does the doctor arrive?',
    resultText: 'متى يصل الطبيب؟',
    origin: 'conversation' as const,
  },
  {
    sourceText: 'متى يفتح المتحف؟',
    resultText: 'Quand le musée ouvre-t-il ?',
    sourceLang: 'ar',
    targetLang: 'fr',
    origin: 'voice' as const,
  },
  { sourceText: 'WhatsApp is not working.', resultText: 'WhatsApp لا يعمل.' },
].map((fields, index) =>
  createHistoryEntry({
    ...fields,
    createdAt: new Date(Date.now() - index ** 3 * HOUR_MS).toISOString(),
  }),
);

export const SAMPLE_HISTORY = {
  translations: entries,
  favourites: [createFavourite('translation', entries[0].id)],
} satisfies StoredData;

/** Replaces the stub engine's output with readable text, keyed by source text or sentence. */
export async function routeTranslations(
  page: Page,
  translations: Record<string, string>,
): Promise<void> {
  await page.route('**/translate', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const request = route.request().postDataJSON();
    let text: string = translations[request.text] ?? json.text;
    for (const [sentence, translation] of Object.entries(translations)) {
      text = text.replaceAll(createStubTranslation(sentence, request.target), translation);
    }
    await route.fulfill({ response, json: { ...json, text } });
  });
}
