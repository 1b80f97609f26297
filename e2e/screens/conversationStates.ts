import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getHalf, getMic, openLanguagePicker, speakNextLine } from '../support/conversationSteps';
import { routeTranslations } from './sampleTranslations';
import type { ScreenState } from './ScreenState';

const CONSENT_GIVEN = { settings: { isRemoteRecognitionAccepted: true } };
const FIRST_LINE = /Where is the station\?|إلى الأمام مباشرة/;
const LONG_TURN_TRANSLATIONS = {
  ['إلى الأمام مباشرة إلى اليمين على الرحب والسعة '.repeat(4).trim()]:
    'Straight ahead, to the right. You are welcome. '.repeat(4).trim(),
};

function createState(
  name: string,
  prepare?: ScreenState['prepare'],
  scenario = 'script',
): ScreenState {
  const path = `/conversation?recognition=${scenario}`;
  return { name: `conversation-${name}`, path, storedData: CONSENT_GIVEN, prepare };
}

async function holdButton(button: Locator) {
  await button.hover();
  await button.page().mouse.down();
}

async function exchangeTurns(page: Page) {
  await speakNextLine(page, 'A');
  await page.waitForFunction(() => window.recordedUtterances.length === 1);
  await speakNextLine(page, 'B');
  await page.waitForFunction(() => window.recordedUtterances.length === 2);
}

function waitForBanner(page: Page) {
  return getHalf(page, 'A').getByRole('alert').first().waitFor();
}

function getDictationButton(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('microphone.dictate', { language: '' }) });
}

export const conversationStates: ScreenState[] = [
  createState('first-use'),
  createState('turns', exchangeTurns),
  createState(
    'longest',
    async (page) => {
      await routeTranslations(page, LONG_TURN_TRANSLATIONS);
      await exchangeTurns(page);
    },
    'long',
  ),
  createState('short-landscape', async (page) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await exchangeTurns(page);
  }),
  createState('listening', async (page) => {
    await holdButton(getMic(page, 'A'));
    await getHalf(page, 'A').getByText(FIRST_LINE).waitFor();
  }),
  createState('translating', async (page) => {
    await page.route('**/translate', () => {});
    await Promise.all([page.waitForRequest('**/translate'), speakNextLine(page, 'B')]);
  }),
  createState('speaking', async (page, t) => {
    await page.evaluate(() => void (speechSynthesis.speak = () => {}));
    await speakNextLine(page, 'B');
    await getHalf(page, 'A').getByText(t('conversation.speaking')).waitFor();
  }),
  createState('failed', async (page) => {
    await page.route('**/translate', (route) => route.fulfill({ status: 500 }));
    await speakNextLine(page, 'A');
    await waitForBanner(page);
  }),
  createState('interrupted', async (page, t) => {
    await holdButton(getMic(page, 'A'));
    await getHalf(page, 'A').getByText(FIRST_LINE).waitFor();
    await page.getByRole('tab', { name: t('titles.translate') }).dispatchEvent('click');
    await page.mouse.up();
    await page.getByRole('tab', { name: t('titles.conversation') }).tap();
    await waitForBanner(page);
  }),
  createState('offline', async (page) => {
    await page.context().setOffline(true);
    await waitForBanner(page);
  }),
  createState('no-voice', async (page) => {
    await page.evaluate(() => {
      speechSynthesis.getVoices = () => [{ lang: 'fr-FR' } as SpeechSynthesisVoice];
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await speakNextLine(page, 'A');
    await waitForBanner(page);
  }),
  createState(
    'nothing-heard',
    async (page) => {
      await speakNextLine(page, 'A');
      await waitForBanner(page);
    },
    'silent',
  ),
  createState(
    'permission-denied',
    async (page) => {
      await getMic(page, 'A').tap();
      await waitForBanner(page);
    },
    'denied',
  ),
  createState('no-recognizer', waitForBanner, 'unavailable'),
  {
    ...createState('unsupported-language', waitForBanner),
    storedData: { settings: { conversationLanguages: { A: 'id', B: 'fr' } } },
  },
  createState('rotated-picker', (page) => openLanguagePicker(page, 'B')),
  {
    ...createState('consent', async (page) => {
      await getMic(page, 'A').tap();
      await page.getByRole('dialog').waitFor();
    }),
    storedData: { settings: { conversationLanguages: { A: 'ar', B: 'en' } } },
  },
  createState('clear', async (page, t) => {
    await exchangeTurns(page);
    await page.getByRole('button', { name: t('conversation.clear') }).tap();
    await page.getByRole('dialog').waitFor();
  }),
  {
    name: 'dictation-listening',
    path: '/',
    async prepare(page, t) {
      await holdButton(getDictationButton(page, t));
      await page.getByText(FIRST_LINE).waitFor();
    },
  },
  {
    name: 'dictation-permission-denied',
    path: '/?recognition=denied',
    async prepare(page, t) {
      await getDictationButton(page, t).tap();
      await page.getByRole('alert').waitFor();
    },
  },
];
