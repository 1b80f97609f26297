import type { Page } from '@playwright/test';
import { SAMPLE_HISTORY } from './screens/sampleTranslations';
import { openApp } from './support/openApp';
import { dragSlider } from './support/slider';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

async function eraseSampleData(page: Page) {
  await openApp(page, '/more/settings', { ...SAMPLE_HISTORY, settings: { theme: 'dark' } });
  await page.getByRole('button', { name: 'Erase all data' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  const reload = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Erase everything' }).tap();
  await reload;
  await page.getByRole('heading', { name: 'Settings', exact: true }).waitFor();
}

test('acceptance 12: erasing empties History and Favourites and resets the theme', async ({
  page,
}) => {
  await eraseSampleData(page);

  await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'History' }).tap();
  await expect(page.getByText('Your translations will appear here.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Favourites' }).tap();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('erasing leaves no key', async ({ page }) => {
  await eraseSampleData(page);

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a double tap does not answer both erase questions', async ({ page }) => {
  await openApp(page, '/more/settings', { settings: { theme: 'dark' } });
  await page.getByRole('button', { name: 'Erase all data' }).tap();

  await page.getByRole('button', { name: 'Continue' }).dblclick();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('Settings reopens in Arabic after the reload, and its back button works', async ({ page }) => {
  await openApp(page, '/more/settings');

  const reload = page.waitForEvent('load');
  await page.getByRole('radio', { name: 'العربية' }).tap();
  await reload;

  await expect(page.getByRole('radio', { name: 'العربية' })).toBeChecked();
  await page.getByRole('button', { name: 'رجوع' }).tap();
  await expect(page.getByRole('heading', { name: 'المزيد' })).toBeVisible();
});

for (const [uiLang, expectedRate] of [
  ['en', '0.5×'],
  ['ar', '1.5×'],
] as const) {
  test(`dragging the speech rate to the left selects ${expectedRate} (${uiLang})`, async ({
    page,
  }) => {
    await openApp(page, '/more/settings', { settings: { uiLang } });

    await dragSlider(page, 'left');

    await expect(page.getByText(expectedRate)).toBeVisible();
  });
}

test('a scroll that starts on the slider keeps the speech rate', async ({ page }) => {
  await openApp(page, '/more/settings');
  const { x, y } = (await page.getByRole('slider').boundingBox())!;

  await dragByTouch(page, { x: x + 30, y: y + 24 }, { x: x + 30, y: y - 200 });

  await expect(page.getByText(/Version \d/)).toBeInViewport();
  await expect(page.getByText('1.0×')).toBeVisible();
});

test('the licence page opens from Settings', async ({ page }) => {
  await openApp(page, '/more/settings');

  await page.getByRole('button', { name: 'Credits and licences' }).tap();

  await expect(page.getByText('Firefox Translations models')).toBeVisible();
});
