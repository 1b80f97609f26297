import { resolve } from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import { I18N_INSTANCES } from '../../mobile/src/i18n/i18nInstances';

const ENGLISH = I18N_INSTANCES.en.t;

export function getFixturePath(name: string): string {
  return resolve(__dirname, `../../ocr/tests/fixtures/${name}.jpg`);
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}

export async function pickPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  t = ENGLISH,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, t('camera.album'));
  await (await fileChooser).setFiles(files);
}

export function toggleScanMode(page: Page, t = ENGLISH): Promise<void> {
  return page.getByRole('switch', { name: t('camera.scanPages') }).tap();
}

/** Opens the Camera tab with the permission granted, and with `image` in front of the lens. */
export async function openLiveCamera(page: Page, image: Buffer, t = ENGLISH): Promise<void> {
  await page.evaluate(async (base64) => {
    const scene = new Image();
    scene.src = `data:image/jpeg;base64,${base64}`;
    await scene.decode();
    const canvas = document.createElement('canvas');
    canvas.width = scene.width;
    canvas.height = scene.height;
    setInterval(() => canvas.getContext('2d')?.drawImage(scene, 0, 0), 250);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = canvas.captureStream();
      // expo-camera mirrors a stream that does not report the back camera.
      stream.getTracks()[0].getSettings = () => ({ facingMode: 'environment' });
      return stream;
    };
  }, image.toString('base64'));
  await page.getByRole('tab', { name: t('titles.camera') }).tap();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
