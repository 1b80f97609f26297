import type { Page } from '@playwright/test';
import { openLargeText } from '../support/largeText';
import { SAMPLE_HISTORY } from './sampleTranslations';
import type { ScreenState } from './ScreenState';

const ARABIC_REQUEST = 'من فضلك خذني إلى المطار';

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export const settingsStates: ScreenState[] = [
  { name: 'more-first-use', path: '/more' },
  { name: 'more-with-items', path: '/more', storedData: SAMPLE_HISTORY },
  { name: 'settings', path: '/more/settings' },
  {
    name: 'settings-language-question',
    path: '/',
    async prepare(page, t) {
      await page.getByRole('textbox', { name: t('translate.inputLabel') }).fill('Good morning');
      await page.getByRole('tab', { name: t('titles.more') }).tap();
      await tapButton(page, t('titles.settings'));
      await page.getByRole('radio', { checked: false }).first().tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'settings-erase-first-question',
    path: '/more/settings',
    async prepare(page, t) {
      await tapButton(page, t('settings.erase'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'settings-erase-final-question',
    path: '/more/settings',
    async prepare(page, t) {
      await tapButton(page, t('settings.erase'));
      await tapButton(page, t('settings.eraseContinue'));
      await page.getByRole('dialog', { name: t('settings.eraseFinalTitle') }).waitFor();
    },
  },
  {
    name: 'settings-erase-failed',
    path: '/more/settings',
    async prepare(page, t) {
      await page.evaluate(() => {
        Storage.prototype.removeItem = (key) => {
          throw new Error(`Removing key "${key}" failed`);
        };
      });
      await tapButton(page, t('settings.erase'));
      await tapButton(page, t('settings.eraseContinue'));
      await tapButton(page, t('settings.eraseConfirm'));
      await page.getByText(t('settings.eraseFinalTitle')).waitFor({ state: 'hidden' });
      await page.getByText(t('settings.eraseFailed')).waitFor();
    },
  },
  { name: 'settings-privacy', path: '/more/settings/privacy' },
  {
    name: 'settings-privacy-consent',
    path: '/more/settings/privacy',
    storedData: { settings: { isRemoteRecognitionAccepted: true } },
    prepare: (page, t) =>
      page.getByText(t('privacy.audioDetail')).evaluate((element) => element.scrollIntoView()),
  },
  { name: 'settings-licences', path: '/more/settings/licences' },
  {
    name: 'settings-licence-text',
    path: '/more/settings/licences',
    async prepare(page) {
      await tapButton(page, 'Apache License 2.0');
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'large-text', path: '/', prepare: (page, t) => openLargeText(page, t, ARABIC_REQUEST) },
  {
    name: 'large-text-flipped',
    path: '/',
    async prepare(page, t) {
      await openLargeText(page, t, ARABIC_REQUEST);
      await tapButton(page, t('largeText.flip'));
    },
  },
  {
    name: 'large-text-long-word',
    path: '/',
    storedData: { settings: { lastTarget: 'en' } },
    prepare: (page, t) => openLargeText(page, t, 'Is accommodation included?'),
  },
  {
    name: 'large-text-longest',
    path: '/',
    prepare: (page, t) =>
      openLargeText(page, t, `${ARABIC_REQUEST}. هل الفطور مشمول؟ `.repeat(230)),
  },
];
