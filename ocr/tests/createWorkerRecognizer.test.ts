import { readFileSync } from 'node:fs';

import { chromium, type Browser, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { getLaunchOptions } from '../../e2e/support/browser';
import { buildTextBlocks } from '../src/layout/buildTextBlocks';
import { getFixturePath, readExpectedLines } from './support/images';

/** The bundle's global name in the page. */
declare const client: typeof import('../src/browser/createWorkerRecognizer');

const [SIGN_URL, PAGE_URL] = ['bilingual-sign', 'comma-page'].map(
  (name) => `data:image/jpeg;base64,${readFileSync(getFixturePath(`${name}.jpg`), 'base64')}`,
);

let browser: Browser;
let page: Page;

beforeAll(async () => {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve('../src/browser/createWorkerRecognizer')],
    bundle: true,
    write: false,
    globalName: 'client',
  });
  browser = await chromium.launch(getLaunchOptions());
  page = await browser.newPage({ offline: true });
  await page.addScriptTag({ content: outputFiles[0].text });
});

afterAll(() => browser.close());

it('reads an image without a network connection', async () => {
  const { lines } = await page.evaluate(
    (url) => client.createWorkerRecognizer().recognizeImage(url),
    SIGN_URL,
  );
  expect(buildTextBlocks(lines).map(({ text }) => text)).toEqual(
    readExpectedLines('bilingual-sign'),
  );
});

it('gives each of two concurrent calls its own result', async () => {
  const results = await page.evaluate(
    (urls) => Promise.all(urls.map(client.createWorkerRecognizer().recognizeImage)),
    [SIGN_URL, PAGE_URL],
  );
  expect(results.map(({ lines }) => lines.length)).toEqual([4, 2]);
});

it('rejects an undecodable image with a distinct error', async () => {
  const errorName = await page.evaluate(() =>
    client
      .createWorkerRecognizer()
      .recognizeImage('data:image/jpeg;base64,AAAA')
      .catch((error: Error) => error.name),
  );
  expect(errorName).toBe('UndecodableImageError');
});

it('rejects a pending call when it is terminated', async () => {
  const result = page.evaluate((url) => {
    const recognizer = client.createWorkerRecognizer();
    const pendingResult = recognizer.recognizeImage(url);
    recognizer.terminate();
    return pendingResult;
  }, PAGE_URL);
  await expect(result).rejects.toThrow('terminate() was called');
});

it('starts a new worker after it was terminated', async () => {
  const { lines } = await page.evaluate((url) => {
    const recognizer = client.createWorkerRecognizer();
    return recognizer
      .recognizeImage(url)
      .then(recognizer.terminate)
      .then(() => recognizer.recognizeImage(url));
  }, PAGE_URL);
  expect(lines).toHaveLength(2);
});
