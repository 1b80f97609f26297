import type { Page } from '@playwright/test';
import { I18N_INSTANCES } from '../mobile/src/i18n/i18nInstances';
import type { Settings } from '../mobile/src/state/settings';
import { openLargeText } from './support/largeText';
import { openApp } from './support/openApp';
import { dragSlider } from './support/slider';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

const TEXT = 'من فضلك خذني إلى المطار';
const HALF_TURN_MATRIX = 'matrix(-1, 0, 0, -1, 0, 0)';

async function showText(page: Page, text: string, settings: Partial<Settings> = {}) {
  await openApp(page, '/', { settings });
  await openLargeText(page, I18N_INSTANCES[settings.uiLang ?? 'en'].t, text);
  return page.getByTestId('text-pane');
}

/** Runs in the page. A word that spans two lines has two client rectangles. */
function findBrokenWords(element: Element): string[] {
  return [...element.textContent.matchAll(/\S+/g)]
    .filter((match) => {
      const range = new Range();
      range.setStart(element.firstChild!, match.index);
      range.setEnd(element.firstChild!, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    })
    .map(([word]) => word);
}

for (const [uiLang, maximumEdge] of [
  ['en', 'right'],
  ['ar', 'left'],
] as const) {
  test(`acceptance 9: sliding ${maximumEdge} and flipping shows 120 pt rotated by 180° (${uiLang})`, async ({
    page,
  }) => {
    const pane = await showText(page, TEXT, { uiLang });

    await dragSlider(page, maximumEdge);
    await page.getByRole('button', { name: I18N_INSTANCES[uiLang].t('largeText.flip') }).tap();

    await expect(pane.getByText(TEXT)).toHaveCSS('font-size', '120px');
    await expect(pane).toHaveCSS('transform', HALF_TURN_MATRIX);
  });
}

test('a tap on the start of the track selects 24 pt', async ({ page }) => {
  const pane = await showText(page, TEXT);

  await page.getByRole('slider').tap({ position: { x: 10, y: 24 } });

  await expect(pane.getByText(TEXT)).toHaveCSS('font-size', '24px');
});

for (const [lastTarget, text] of [
  ['ar', 'وبالمستشفيات والصيدليات'],
  ['en', 'Is ACCOMMODATION included?'],
  ['de', 'Meine Krankenversicherung'],
]) {
  test(`opens at a size at which no word breaks (${lastTarget})`, async ({ page }) => {
    const pane = await showText(page, text, { lastTarget });

    await expect.poll(() => pane.getByText(text).evaluate(findBrokenWords)).toEqual([]);
  });
}

test('scrolling a long text does not close it', async ({ page }) => {
  const pane = await showText(page, `مرحبًا. ${`${TEXT}. `.repeat(100)}`);
  await expect(pane.getByText('مرحبًا.')).toBeInViewport();

  await dragByTouch(page, { x: 200, y: 600 }, { x: 200, y: 200 });

  await expect(pane.getByText('مرحبًا.')).not.toBeInViewport();
  await expect(pane).toBeVisible();
});

test('a tap on the text closes it without pressing the control below', async ({ page }) => {
  await showText(page, TEXT);
  await page.getByRole('button', { name: 'Close' }).tap();
  const starButton = page.getByRole('button', { name: 'Add to favourites' }).first();
  const box = (await starButton.boundingBox())!;
  await page.getByRole('button', { name: 'Large text' }).tap();
  await page.getByRole('slider').waitFor();

  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);

  await expect(page).toHaveURL('/');
  await expect(starButton).toBeVisible();
});

test('without content it redirects to Translate', async ({ page }) => {
  await openApp(page, '/large-text');

  await expect(page.getByRole('textbox', { name: 'Text to translate' })).toBeVisible();
});
