import type { Page } from '@playwright/test';
import { createFavourite } from '../dev/src/sampleData';
import { VIEWPORTS } from './support/browser';
import { openApp } from './support/openApp';
import { getUtterances } from './support/speechSynthesis';
import { expect, test } from './support/test';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

test('acceptance 4: offline, a search for "airport" lists phrases that can be spoken', async ({
  page,
}) => {
  await openApp(page);
  await page.context().setOffline(true);
  await expect(page.getByText('No connection — text translation unavailable')).toBeVisible();

  await page.getByRole('tab', { name: 'Phrases' }).tap();
  await page.getByRole('searchbox').fill('airport');
  await expect(page.getByText('How do I get to the airport?')).toBeInViewport();
  await getButton(page, 'Listen in Arabic').first().tap();

  await expect.poll(() => getUtterances(page)).toMatchObject([{ text: 'كيف أصل إلى المطار؟' }]);
});

test('acceptance 10: a starred word is listed, and unstarring it empties the list', async ({
  page,
}) => {
  await openApp(page, '/more/dictionary');
  await page.getByRole('searchbox').fill('journey');
  await getButton(page, 'journey, noun').tap();
  await getButton(page, 'Add to favourites').tap();
  await page.getByRole('tab', { name: 'More' }).tap();
  await page.getByRole('button', { name: 'Favourites', exact: true }).tap();
  await expect(getButton(page, 'journey')).toBeVisible();

  await getButton(page, 'Remove from favourites').tap();

  await expect(page.getByText('No favourites yet')).toBeVisible();
  await expect(getButton(page, 'journey')).toBeHidden();
});

test('a starred phrase at the end of its category opens in view', async ({ page }) => {
  const favourites = [createFavourite('phrase', 'airport-wheelchair')];
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp(page, '/more/favourites', { favourites });

  await getButton(page, 'I need a wheelchair.').tap();

  await expect(page.getByText('ahtaaj ilaa kursee mutaharrik.')).toBeInViewport({ ratio: 1 });
});

test.describe('in two columns', () => {
  test.use({ viewport: VIEWPORTS.tabletLandscape });

  test('selecting a word keeps the scroll position of the list', async ({ page }) => {
    await openApp(page, '/more/dictionary/journey-noun');
    const row = getButton(page, 'juice, noun');
    await row.tap({ trial: true });
    const expectedBox = await row.boundingBox();

    await row.tap();

    await expect(page.getByRole('heading', { name: 'juice' })).toBeVisible();
    expect(await row.boundingBox()).toEqual(expectedBox);
  });

  test('a query returns a scrolled list to its best match', async ({ page }) => {
    await openApp(page, '/more/dictionary/journey-noun');
    await getButton(page, 'juice, noun').tap();

    await page.getByRole('searchbox').fill('a');

    await expect(page.getByRole('button', { name: /^a, other/ })).toBeInViewport();
  });

  test('rotating keeps the scroll position of the phrases', async ({ page }) => {
    await openApp(page, '/phrases/airport?phraseId=airport-visa-on-arrival');
    const phrase = page.getByText('Can I get a visa on arrival?');
    await expect(phrase).toBeInViewport();

    await page.setViewportSize({ width: 744, height: 1133 });

    await expect(getButton(page, 'Back')).toBeVisible();
    await expect(phrase).toBeInViewport();
  });
});
