import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { createFavourite, createHistoryEntry, type StoredData } from '@mafhoom/dev/src/sampleData';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import { I18N_INSTANCES } from '../../../i18n/i18nInstances';
import type { InterfaceLanguage } from '../../../state/settings';
import { openSettingsWithDraft } from './settingsSteps';

const FAILURE_MESSAGE = 'Some data could not be erased and is still on this device. Try again.';

const url = '/more/settings';
const entry = createHistoryEntry();
const storedData: StoredData = {
  translations: [entry],
  favourites: [createFavourite('translation', entry.id)],
  settings: { theme: 'dark' },
};

async function confirmErase(language: InterfaceLanguage = 'en') {
  const { t } = I18N_INSTANCES[language];
  await pressControl(t('settings.erase'));
  await pressControl(t('settings.eraseContinue'));
  await pressControl(t('settings.eraseConfirm'));
}

async function failToErase() {
  const { services } = await renderApp({ url, storedData });
  services.storage.remainingWriteCount = 0;
  await confirmErase();
  return services;
}

test('acceptance 12: erasing empties History and Favourites and resets the theme', async () => {
  const { services } = await renderApp({ url, storedData });

  await confirmErase();

  expect(services.layoutDirection.reloadCount).toBe(1);
  await renderApp({ url, services });
  expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
  await pressControl('Back');
  await pressControl('History');
  expect(screen.getByText('Your translations will appear here.')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('cancelling the second question erases nothing', async () => {
  const { services } = await renderApp({ url, storedData });

  await pressControl('Erase all data');
  await pressControl('Continue');
  await pressControl('Cancel');

  expect(await services.storage.getAllKeys()).toEqual(Object.keys(storedData));
});

test('after a cancellation it starts again from the first question', async () => {
  await renderApp({ url, storedData });
  await pressControl('Erase all data');
  await pressControl('Continue');
  await pressControl('Cancel');

  await pressControl('Erase all data');

  expect(screen.getByRole('heading', { name: 'Erase all data?' })).toBeOnTheScreen();
});

test('leaves no key, not even an unreadable one', async () => {
  const services = new FakeServices();
  services.storage.values.set('translations:1', '{"version":');
  await renderApp({ url, storedData, services });

  await confirmErase();
  await renderApp({ services });

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a draft on Translate is not saved again after erasing', async () => {
  const { services } = await openSettingsWithDraft();

  await confirmErase();
  await advanceTime(5000);
  await renderApp({ services });

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test("returns to the direction of the device's language without storing a key", async () => {
  const services = new FakeServices();
  services.layoutDirection.nativeDirection = 'rtl';
  await renderApp({ url, services, storedData: { settings: { uiLang: 'ar' } } });

  await confirmErase('ar');
  await renderApp({ services });

  expect(services.layoutDirection).toMatchObject({ nativeDirection: 'ltr', reloadCount: 1 });
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('leaves no cached image', async () => {
  const { services } = await renderApp({ url });
  services.pageImages.fileUris.add('file:///cache/page.jpg');

  await confirmErase();

  expect([...services.pageImages.fileUris]).toEqual([]);
});

test('a failed erase is shown and announced instead of reloading', async () => {
  const services = await failToErase();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(FAILURE_MESSAGE);
  expect(services.layoutDirection.reloadCount).toBe(0);
});

test('an image that cannot be deleted fails the erase', async () => {
  const { services } = await renderApp({ url });
  jest.spyOn(services.pageImages, 'deleteAllImages').mockRejectedValueOnce(new Error('Locked'));

  await confirmErase();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a failed erase can be repeated', async () => {
  const services = await failToErase();
  services.storage.remainingWriteCount = Infinity;

  await confirmErase();

  expect(await services.storage.getAllKeys()).toEqual([]);
});
