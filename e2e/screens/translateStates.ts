import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { routeTranslations, SAMPLE_HISTORY } from './sampleTranslations';
import type { ScreenState } from './ScreenState';

const QUESTION = 'Could you recommend a good restaurant near the hotel?';
const ARABIC_QUESTION = 'هل يمكنك أن ترشّح لي مطعمًا جيدًا بالقرب من الفندق؟';
const ARABIC_SENTENCES = 'هل الفطور مشمول؟ أين المحطة؟ ';
const KEYBOARD_HEIGHT = 320;

function enterText(page: Page, t: TFunction, text: string) {
  return page.getByRole('textbox', { name: t('translate.inputLabel') }).fill(text);
}

async function translateText(page: Page, t: TFunction, text: string) {
  await enterText(page, t, text);
  await page.getByRole('button', { name: t('result.copy') }).waitFor();
}

async function translateQuestion(page: Page, t: TFunction) {
  await routeTranslations(page, {
    [QUESTION]: ARABIC_QUESTION,
    [ARABIC_QUESTION]: 'Can you recommend a good restaurant close to the hotel?',
  });
  await translateText(page, t, QUESTION);
}

export const translateStates: ScreenState[] = [
  { name: 'translate-first-use', path: '/' },
  { name: 'translate-recent', path: '/', storedData: SAMPLE_HISTORY },
  {
    name: 'translate-result',
    path: '/',
    storedData: SAMPLE_HISTORY,
    async prepare(page, t) {
      await translateQuestion(page, t);
      await page.getByRole('button', { name: t('translate.backTranslate') }).tap();
      await page.getByText('Can you recommend').waitFor();
    },
  },
  {
    name: 'translate-single-word',
    path: '/',
    prepare: (page, t) => translateText(page, t, 'hello'),
  },
  {
    name: 'translate-longest',
    path: '/',
    prepare: (page, t) => translateText(page, t, ARABIC_SENTENCES.repeat(400)),
  },
  {
    name: 'translate-loading',
    path: '/',
    async prepare(page, t) {
      await page.route('**/translate', () => {});
      await enterText(page, t, QUESTION);
    },
  },
  {
    name: 'translate-stale-result',
    path: '/',
    async prepare(page, t) {
      await translateQuestion(page, t);
      await page.route('**/translate', () => {});
      await enterText(page, t, 'Could you recommend a good café?');
      await page.locator('[aria-busy=true]').waitFor();
    },
  },
  {
    name: 'translate-chunk-progress',
    path: '/',
    async prepare(page, t) {
      const lastSentence = 'شكرًا على مساعدتك.';
      await page.route('**/translate', async (route) => {
        if (!route.request().postDataJSON().text.endsWith(lastSentence)) await route.continue();
      });
      await enterText(page, t, ARABIC_SENTENCES.repeat(40) + lastSentence);
      await page.locator('[role=progressbar][aria-valuenow="50"]').waitFor();
    },
  },
  {
    name: 'translate-keyboard-open',
    path: '/',
    async prepare(page, t) {
      const { width, height } = await page.evaluate(() => ({
        width: innerWidth,
        height: innerHeight,
      }));
      await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
      await translateQuestion(page, t);
    },
  },
  {
    name: 'translate-same-language',
    path: '/',
    storedData: { settings: { lastSource: 'ar' } },
    prepare: (page, t) => translateText(page, t, ARABIC_QUESTION),
  },
  {
    name: 'translate-uncertain-source',
    path: '/',
    async prepare(page, t) {
      await page.route('**/translate', (route) =>
        route.fulfill({ json: { text: 'gare', detectedLang: 'fr', confidence: 0.4 } }),
      );
      await enterText(page, t, 'gare');
      await page.getByText(t('translate.uncertainTitle')).waitFor();
    },
  },
  {
    name: 'translate-script-mismatch',
    path: '/',
    storedData: { settings: { lastSource: 'ar', lastTarget: 'en' } },
    async prepare(page, t) {
      await enterText(page, t, QUESTION);
      await page.getByText(t('translate.mismatchMessage')).waitFor();
    },
  },
  {
    name: 'translate-failed',
    path: '/',
    async prepare(page, t) {
      await page.route('**/translate', (route) => route.fulfill({ status: 500 }));
      await enterText(page, t, 'passport');
      await page.getByText(t('result.failed')).waitFor();
    },
  },
  {
    name: 'translate-offline',
    path: '/',
    storedData: SAMPLE_HISTORY,
    async prepare(page, t) {
      await page.context().setOffline(true);
      await enterText(page, t, 'doctor');
      await page.getByText(t('translate.onThisDevice')).waitFor();
    },
  },
  {
    name: 'translate-offline-no-match',
    path: '/',
    async prepare(page, t) {
      await page.context().setOffline(true);
      await enterText(page, t, QUESTION);
      await page.getByText(t('translate.noDeviceMatchTitle')).waitFor();
    },
  },
  {
    name: 'translate-language-picker',
    path: '/',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('languages.translateFrom') }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
];
