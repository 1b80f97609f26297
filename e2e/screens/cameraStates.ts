import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';
import {
  getFixturePath,
  openLiveCamera,
  pickPhotos,
  tapButton,
  toggleScanMode,
} from '../support/cameraSteps';
import { PHOTO_TRANSLATIONS } from './photoTranslations';
import { routeTranslations } from './sampleTranslations';
import type { ScreenState } from './ScreenState';

const MENU_PATH = getFixturePath('arabic-menu');
const SCAN_PATHS = ['arabic-menu', 'arabic-page', 'bilingual-sign'].map(getFixturePath);

type Prepare = NonNullable<ScreenState['prepare']>;

async function reviewPhoto(page: Page, t: TFunction, path = MENU_PATH) {
  await pickPhotos(page, path, t);
  await page.getByText(t('camera.recognized')).waitFor();
}

async function scanPages(page: Page, t: TFunction) {
  await toggleScanMode(page, t);
  await pickPhotos(page, SCAN_PATHS, t);
  await page.getByText('3 / 12').waitFor();
  await page.locator('[aria-busy=true]').last().waitFor({ state: 'detached' });
}

async function reviewScan(page: Page, t: TFunction) {
  await scanPages(page, t);
  await tapButton(page, t('camera.review'));
}

function waitForResult(page: Page, t: TFunction) {
  return page
    .getByRole('button', { name: t('result.speak') })
    .first()
    .waitFor();
}

/** These start on Translate, so that the camera is set up before the tab opens. */
const viewfinderSteps: Record<string, Prepare> = {
  async 'permission-request'(page, t) {
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
    });
    await page.getByRole('tab', { name: t('titles.camera') }).tap();
    await page.getByText(t('camera.permissionTitle')).waitFor();
  },
  async unavailable(page, t) {
    await page.context().grantPermissions(['camera']);
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device in use'));
    });
    await page.getByRole('tab', { name: t('titles.camera') }).tap();
    await page.getByText(t('camera.unavailableTitle')).waitFor();
  },
  live: (page, t) => openLiveCamera(page, readFileSync(MENU_PATH), t),
  async 'scan-empty'(page, t) {
    await openLiveCamera(page, readFileSync(MENU_PATH), t);
    await page.getByRole('switch', { name: t('camera.torch') }).tap();
    await toggleScanMode(page, t);
  },
  async scan(page, t) {
    await openLiveCamera(page, readFileSync(MENU_PATH), t);
    await scanPages(page, t);
  },
};

const albumSteps: Record<string, Prepare> = {
  'permission-denied': (page, t) => page.getByText(t('camera.deniedTitle')).waitFor(),
  async 'unreadable-image'(page, t) {
    await pickPhotos(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('a') }, t);
    await page.getByText(t('camera.unreadableImage')).waitFor();
  },
  async 'discard-scan'(page, t) {
    await scanPages(page, t);
    await toggleScanMode(page, t);
    await page.getByRole('dialog').waitFor();
  },
  async recognizing(page, t) {
    await page.evaluate(() => {
      Worker.prototype.postMessage = () => {};
    });
    await pickPhotos(page, MENU_PATH, t);
    await page.getByText(t('camera.recognizing')).waitFor();
  },
  async 'recognition-failed'(page, t) {
    await page.evaluate(() => {
      Worker.prototype.postMessage = function () {
        this.dispatchEvent(new ErrorEvent('error'));
      };
    });
    await pickPhotos(page, MENU_PATH, t);
    await page.getByText(t('camera.failedTitle')).waitFor();
  },
  async 'no-text'(page, t) {
    const buffer = await sharp(MENU_PATH).blur(30).linear(0.5).toBuffer();
    await pickPhotos(page, { name: 'blurred.jpg', mimeType: 'image/jpeg', buffer }, t);
    await page.getByText(t('camera.noTextTitle')).waitFor();
  },
  review: (page, t) => reviewPhoto(page, t),
  'review-scan': reviewScan,
  async sentence(page, t) {
    await routeTranslations(page, PHOTO_TRANSLATIONS);
    await reviewPhoto(page, t);
    await tapButton(page, /^كبسة/);
    await waitForResult(page, t);
  },
  async 'sentence-longest'(page, t) {
    await routeTranslations(page, PHOTO_TRANSLATIONS);
    await reviewPhoto(page, t, getFixturePath('arabic-page'));
    await tapButton(page, t('camera.recognized'));
    await waitForResult(page, t);
  },
  async 'sentence-uncertain-source'(page, t) {
    await page.route('**/translate', (route) =>
      route.fulfill({ json: { text: 'Chicken kabsa', detectedLang: 'id', confidence: 0.4 } }),
    );
    await reviewPhoto(page, t, getFixturePath('english-menu'));
    await tapButton(page, /^Chicken/);
    await page.getByText(t('translate.uncertainTitle')).waitFor();
  },
  async offline(page, t) {
    await reviewPhoto(page, t);
    await page.context().setOffline(true);
    await page.getByText(t('result.offline')).last().waitFor();
  },
  async 'edit-text'(page, t) {
    await reviewPhoto(page, t);
    await tapButton(page, t('camera.editText'));
    await page.getByRole('dialog').waitFor();
  },
  async 'translate-page'(page, t) {
    await routeTranslations(page, PHOTO_TRANSLATIONS);
    await reviewPhoto(page, t, getFixturePath('bilingual-sign'));
    await tapButton(page, t('camera.translatePage'));
    await waitForResult(page, t);
  },
  async 'translate-all'(page, t) {
    await routeTranslations(page, PHOTO_TRANSLATIONS);
    await reviewScan(page, t);
    await tapButton(page, t('camera.translateAll'));
    await page.getByRole('button', { name: t('camera.copyAll') }).waitFor();
  },
  async 'translate-all-failed-page'(page, t) {
    await page.route('**/translate', () => {});
    await page.route('**/translate', (route) => route.fulfill({ status: 500 }), { times: 1 });
    await reviewScan(page, t);
    await tapButton(page, t('camera.translateAll'));
    await page.getByText(t('result.failed')).waitFor();
  },
};

function createStates(path: string, steps: Record<string, Prepare>): ScreenState[] {
  return Object.entries(steps).map(([name, prepare]) => ({
    name: `camera-${name}`,
    path,
    prepare,
  }));
}

export const cameraStates = [
  ...createStates('/', viewfinderSteps),
  ...createStates('/camera', albumSteps),
];
