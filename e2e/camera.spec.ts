import { readFileSync } from 'node:fs';
import type { Locator, Page, Request } from '@playwright/test';
import sharp from 'sharp';
import { I18N_INSTANCES } from '../mobile/src/i18n/i18nInstances';
import {
  getFixturePath,
  openLiveCamera,
  pickPhotos,
  tapButton,
  toggleScanMode,
} from './support/cameraSteps';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const ARABIC_MENU_PATH = getFixturePath('arabic-menu');
const MENU_TITLE = 'قائمة الطعام';
/** The centre of the printed title, as fractions of the image's width and height. */
const TITLE_POSITION = { x: expect.closeTo(0.523, 1.7), y: expect.closeTo(0.155, 1.7) };

function getFrame(page: Page, text: string) {
  return page.getByTestId('page-viewport').getByRole('button', { name: text });
}

function getBounds(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x, y, width, height, centerX: x + width / 2, centerY: y + height / 2 };
  });
}

function getImageBounds(page: Page) {
  return getBounds(page.getByTestId('page-viewport').locator('img'));
}

async function getTitlePosition(page: Page) {
  const frame = await getBounds(getFrame(page, MENU_TITLE));
  const image = await getImageBounds(page);
  return {
    x: (frame.centerX - image.x) / image.width,
    y: (frame.centerY - image.y) / image.height,
  };
}

async function reviewMenu(page: Page) {
  await openApp(page, '/camera');
  await pickPhotos(page, ARABIC_MENU_PATH);
  await getFrame(page, MENU_TITLE).waitFor();
}

async function spreadFingers(page: Page, x: number, y: number) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 20; distance <= 120; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - distance, y },
        { id: 1, x: x + distance, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 5: a denied permission is explained, and the album still works', async ({
  page,
}) => {
  await openApp(page, '/camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await pickPhotos(page, ARABIC_MENU_PATH);

  await expect(getFrame(page, MENU_TITLE)).toBeVisible();
});

for (const { fixture, dish, otherDish, target } of [
  { fixture: 'arabic-menu', dish: 'مشاوي مشكلة', otherDish: 'شوربة', target: 'en' },
  { fixture: 'english-menu', dish: 'Fried fish with rice', otherDish: 'soup', target: 'ar' },
]) {
  test(`acceptance 6: a frame on a photo of ${fixture} translates only its row`, async ({
    page,
  }) => {
    await openApp(page);
    await openLiveCamera(page, readFileSync(getFixturePath(fixture)));
    await tapButton(page, 'Take photo');

    await getFrame(page, dish).tap();

    const sheet = page.getByRole('region', { name: 'Translation' });
    await expect(sheet).toContainText(`[${target}] ${dish}`);
    await expect(sheet).not.toContainText(otherDish);
    await expect(getFrame(page, otherDish)).toBeVisible();
  });
}

test('acceptance 7: a scan stops at 12 pages, and Translate all returns each', async ({ page }) => {
  test.slow();
  const title = sharp(ARABIC_MENU_PATH)
    .resize(900, 1200)
    .extract({ left: 300, top: 130, width: 360, height: 110 });
  await openApp(page);
  await openLiveCamera(page, await title.toBuffer());
  await toggleScanMode(page);
  for (let pageCount = 1; pageCount <= 12; pageCount++) {
    await tapButton(page, 'Take photo');
    await page.getByText(`${pageCount} / 12`).waitFor();
  }

  await tapButton(page, 'Take photo');
  await expect(page.getByText('A scan is limited to 12 pages')).toBeVisible();
  await tapButton(page, 'Review');
  await tapButton(page, 'Translate all');

  await page.getByRole('button', { name: 'Copy the whole translation' }).waitFor();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Back-translate' }),
  ).toHaveCount(12);
});

test('no request carries image data', async ({ page, context }) => {
  await openApp(page);
  await openLiveCamera(page, readFileSync(ARABIC_MENU_PATH));
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Edit text');
  const text = await page.getByRole('textbox', { name: 'Text of the page' }).inputValue();
  await tapButton(page, 'Done');

  await tapButton(page, 'Translate page');
  await page.getByRole('button', { name: 'Listen' }).waitFor();

  const networkRequests = requests.filter(
    (request) => !/^(blob|data):/.test(request.url()) && request.resourceType() !== 'script',
  );
  expect(networkRequests).not.toHaveLength(0);
  for (const request of networkRequests) {
    expect(request.url()).toMatch(/\/translate$/);
    expect(Object.keys(request.postDataJSON()).sort()).toEqual(['source', 'target', 'text']);
    expect(text).toContain(request.postDataJSON().text);
  }
});

test('launch loads no recognition code', async ({ page }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() !== 'script') return;
    scripts.push(page.request.get(response.url()).then((script) => script.text()));
  });
  const isRecognizerLoaded = async () =>
    (await Promise.all(scripts)).some((script) => script.includes('createWorkerRecognizer'));

  await openApp(page);
  expect(await isRecognizerLoaded()).toBe(false);

  await page.getByRole('tab', { name: 'Camera' }).tap();
  await expect.poll(isRecognizerLoaded).toBe(true);
});

test('recognition works offline', async ({ page }) => {
  await reviewMenu(page);
  await tapButton(page, 'Back');
  await page.context().setOffline(true);

  await pickPhotos(page, getFixturePath('english-menu'));

  await expect(getFrame(page, 'Dinner Menu')).toBeVisible();
});

test('a tap just outside a frame selects its sentence', async ({ page }) => {
  await reviewMenu(page);
  const { centerX, y } = await getBounds(getFrame(page, MENU_TITLE));

  await page.touchscreen.tap(centerX, y - 12);

  await expect(page.getByRole('region', { name: 'Translation' })).toContainText(MENU_TITLE);
});

test.describe('a frame stays on its text', () => {
  test('in the Arabic interface', async ({ page }) => {
    await openApp(page, '/camera', { settings: { uiLang: 'ar' } });

    await pickPhotos(page, ARABIC_MENU_PATH, I18N_INSTANCES.ar.t);

    expect(await getTitlePosition(page)).toEqual(TITLE_POSITION);
  });

  test('in a photo with an EXIF rotation', async ({ page }) => {
    const buffer = await sharp(ARABIC_MENU_PATH)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await openApp(page, '/camera');

    await pickPhotos(page, { name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });

    expect(await getTitlePosition(page)).toEqual(TITLE_POSITION);
  });

  test('after the window rotates', async ({ page }) => {
    await reviewMenu(page);

    await page.setViewportSize({ width: 844, height: 390 });

    await expect.poll(async () => (await getImageBounds(page)).height).toBeLessThan(390);
    expect(await getTitlePosition(page)).toEqual(TITLE_POSITION);
  });

  test('after a pinch', async ({ page }) => {
    await reviewMenu(page);
    const { centerX, centerY, width } = await getImageBounds(page);

    await spreadFingers(page, centerX, centerY);

    await expect.poll(async () => (await getImageBounds(page)).width).toBeGreaterThan(2 * width);
    expect(await getTitlePosition(page)).toEqual(TITLE_POSITION);
  });
});
