import type { Page } from '@playwright/test';
import { openApp } from './support/openApp';
import { FIXTURE_ENGINE_URL } from './support/servers';
import { expect, test } from './support/test';

test.use({ baseURL: FIXTURE_ENGINE_URL, permissions: ['clipboard-read', 'clipboard-write'] });

const getInput = (page: Page) => page.getByRole('textbox', { name: 'Text to translate' });

test.beforeEach(({ page }) => openApp(page));

test('acceptance 1: typed English gets an Arabic result and one history entry', async ({
  page,
}) => {
  await getInput(page).pressSequentially('Good morning');
  await expect(page.getByText('صباح الخير').first()).toBeVisible();

  await page.getByRole('button', { name: 'History' }).tap();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Good/ })).toHaveCount(1);
});

test('acceptance 2: a paste of 12,000 characters is cut to 10,000 with a toast', async ({
  page,
}) => {
  await page.evaluate(() => navigator.clipboard.writeText('Hello '.repeat(2000)));

  await page.getByRole('button', { name: 'Paste' }).tap();

  await expect(page.getByText('Text is limited to 10,000 characters')).toBeVisible();
  await expect(page.getByText('10,000 / 10,000')).toBeVisible();
  expect(await getInput(page).inputValue()).toHaveLength(10_000);
});

test('acceptance 3: swap translates the Arabic result back into English', async ({ page }) => {
  await getInput(page).fill('Good morning');

  await page.getByRole('button', { name: 'Swap languages' }).tap();

  await expect(getInput(page)).toHaveValue('صباح الخير');
  await expect(page.getByRole('button', { name: 'Translate to: English' })).toBeVisible();
  await page.getByRole('button', { name: 'Copy' }).tap();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Good morning');
});

for (const [text, expectedTranslation] of [
  ['The cat is sleeping.', 'القطة نائمة.'],
  ['القطة نائمة.', 'The cat is sleeping.'],
]) {
  test(`the Bergamot runtime translates "${text}"`, async ({ page }) => {
    await getInput(page).pressSequentially(text);

    await expect(page.getByText(expectedTranslation).first()).toBeVisible();
  });
}
