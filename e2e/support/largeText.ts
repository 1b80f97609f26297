import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** From the Translate screen, opens Large Text with `text` as the translation. */
export async function openLargeText(page: Page, t: TFunction, text: string): Promise<void> {
  await page.route('**/translate', (route) =>
    route.fulfill({ json: { text, detectedLang: 'fr', confidence: 1 } }),
  );
  await page.getByRole('textbox', { name: t('translate.inputLabel') }).fill('Un texte à montrer');
  await page.getByRole('button', { name: t('result.largeText') }).tap();
  await page.getByRole('slider').waitFor();
}
