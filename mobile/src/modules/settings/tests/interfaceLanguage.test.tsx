import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { openSettingsWithDraft } from './settingsSteps';

const url = '/more/settings';

/** A native reload starts at the first route, as `renderApp` does. */
async function switchToArabicAndReload() {
  const { services } = await renderApp({ url });
  await pressControl('العربية', 'radio');
  return renderApp({ services });
}

test('selecting Arabic reloads the app once, right to left', async () => {
  const { services } = await switchToArabicAndReload();

  expect(services.layoutDirection).toMatchObject({ nativeDirection: 'rtl', reloadCount: 1 });
});

test('Settings reopens in Arabic after the reload', async () => {
  await switchToArabicAndReload();

  expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
});

test('the back button of the reopened Settings leads to More', async () => {
  const { getPathname } = await switchToArabicAndReload();

  await pressControl('رجوع');

  expect(getPathname()).toBe('/more');
});

test("the system's back action in the reopened Settings leads to More", async () => {
  const { getPathname } = await switchToArabicAndReload();

  await act(async () => router.back());

  expect(getPathname()).toBe('/more');
});

test('a later launch starts on Translate again', async () => {
  const { services } = await switchToArabicAndReload();

  const { getPathname } = await renderApp({ services });

  expect(getPathname()).toBe('/');
});

test('selecting the current language does not reload', async () => {
  const { services } = await renderApp({ url });

  await pressControl('English', 'radio');

  expect(services.layoutDirection.reloadCount).toBe(0);
});

test('names the draft that a reload would discard, and waits for an answer', async () => {
  const { services } = await openSettingsWithDraft();

  await pressControl('العربية', 'radio');

  expect(screen.getByText(/The text you typed/)).toBeOnTheScreen();
  expect(services.layoutDirection.reloadCount).toBe(0);
});

test('cancelling the question keeps the language', async () => {
  await openSettingsWithDraft();
  await pressControl('العربية', 'radio');

  await pressControl('Cancel');

  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('confirming the question reloads', async () => {
  const { services } = await openSettingsWithDraft();
  await pressControl('العربية', 'radio');

  await pressControl('Restart and change');

  expect(services.layoutDirection).toMatchObject({ nativeDirection: 'rtl', reloadCount: 1 });
});

test('on a full disk it reports the unsaved change instead of reloading', async () => {
  const { services } = await renderApp({ url });
  services.storage.remainingWriteCount = 0;

  await pressControl('العربية', 'radio');

  expect(screen.getByText(/لم تُحفظ آخر تغييراتك/)).toBeOnTheScreen();
  expect(services.layoutDirection.reloadCount).toBe(0);
});
