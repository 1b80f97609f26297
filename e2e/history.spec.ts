import type { Page } from '@playwright/test';
import { createHistoryEntry } from '../dev/src/sampleData';
import { I18N_INSTANCES } from '../mobile/src/i18n/i18nInstances';
import { openApp } from './support/openApp';
import { swipeRow } from './support/swipeRow';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

const translations = [
  createHistoryEntry({ sourceText: 'Mint tea', createdAt: '2025-01-01T12:00:00.000Z' }),
  createHistoryEntry({ sourceText: 'Black coffee' }),
  createHistoryEntry({ sourceText: 'Green tea' }),
];

function getRow(page: Page, sourceText: string) {
  return page.getByRole('button', { name: `${sourceText},` });
}

for (const [uiLang, startSign] of [
  ['en', -1],
  ['ar', 1],
] as const) {
  test.describe(`${uiLang} interface`, () => {
    const { t } = I18N_INSTANCES[uiLang];

    test.beforeEach(({ page }) =>
      openApp(page, '/more/history', { translations, settings: { uiLang } }),
    );

    test('acceptance 11: "Today" and a search leave only matches, and a deletion lasts', async ({
      page,
    }) => {
      await page.getByRole('radio', { name: t('common.today') }).tap();
      await page.getByRole('searchbox').fill('tea');
      await expect(getRow(page, 'Black coffee')).toBeHidden();
      await expect(getRow(page, 'Mint tea')).toBeHidden();

      await swipeRow(getRow(page, 'Green tea'), startSign * 110);
      await page
        .getByRole('button', { name: t('history.delete') })
        .first()
        .tap();
      await expect(page.getByText(t('history.deleted'))).toBeVisible();
      await page.reload();

      await expect(getRow(page, 'Mint tea')).toBeVisible();
      await expect(getRow(page, 'Green tea')).toBeHidden();
    });

    test('Undo restores a row that a long swipe deleted', async ({ page }) => {
      await swipeRow(getRow(page, 'Green tea'), startSign * 300);
      await expect(getRow(page, 'Green tea')).toBeHidden();

      await page.getByRole('button', { name: t('common.undo') }).tap();

      await expect(getRow(page, 'Green tea')).toBeInViewport({ ratio: 0.99 });
    });

    test('swiping a second row closes the first', async ({ page }) => {
      await swipeRow(getRow(page, 'Green tea'), startSign * 110);
      await expect(getRow(page, 'Green tea')).not.toBeInViewport({ ratio: 0.9 });

      await swipeRow(getRow(page, 'Black coffee'), startSign * 110);

      await expect(getRow(page, 'Green tea')).toBeInViewport({ ratio: 0.99 });
    });
  });
}

test('a vertical drag on a row scrolls the list', async ({ page }) => {
  const rooms = Array.from({ length: 30 }, (_, index) =>
    createHistoryEntry({ sourceText: `Room ${index + 1}` }),
  );
  await openApp(page, '/more/history', { translations: rooms });
  await expect(getRow(page, 'Room 30')).toBeInViewport();

  await dragByTouch(page, { x: 200, y: 700 }, { x: 190, y: 300 });

  await expect(getRow(page, 'Room 30')).not.toBeInViewport();
});

test('rotating right after a keystroke still shows its results', async ({ page }) => {
  await openApp(page, '/more/history', { translations });

  for (let repetition = 0; repetition < 5; repetition++) {
    await page.getByRole('searchbox').fill('coffee');
    await page.setViewportSize({ width: 390, height: 844 });
    await expect(getRow(page, 'Green tea')).toBeHidden();
    await page.getByRole('searchbox').clear();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(getRow(page, 'Green tea')).toBeVisible();
  }
});
