import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { getInput, pickLanguage, typeText } from './translateSteps';

const FAILURE_MESSAGE = 'Translation failed — retry';
const OFFLINE_MESSAGE = 'No connection — text translation unavailable';

test('acceptance 1: typed English is detected, translated into Arabic and saved', async () => {
  const { services } = await renderApp();

  await typeText('Good morning');

  expect(screen.getByText('[ar] Good morning')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Detected: English' })).toBeOnTheScreen();
  await advanceTime(1400);
  expect(getStoredRecords(services)).toMatchObject([
    {
      sourceText: 'Good morning',
      sourceLang: 'auto',
      detectedLang: 'en',
      targetLang: 'ar',
      origin: 'text',
    },
  ]);
});

test('sends nothing until 600 ms after the last keystroke', async () => {
  const { proxy } = await renderApp();

  await typeText('Good', 599);
  await typeText('Good morning', 599);
  expect(proxy.translateRequests).toEqual([]);

  await advanceTime(1);
  expect(proxy.translateRequests).toEqual([{ text: 'Good morning', source: 'auto', target: 'ar' }]);
});

test('a newer request aborts the older one', async () => {
  const { proxy } = await renderApp();
  proxy.delayMs = 3000;

  await typeText('two rooms');
  await typeText('one room');

  expect(proxy.signals.map(({ aborted }) => aborted)).toEqual([true, false]);
});

test('a slow older response replaces neither the result nor the history entry', async () => {
  const { proxy, services } = await renderApp();
  proxy.delayMs = 3000;
  await typeText('two rooms');
  proxy.delayMs = 0;

  await typeText('one room', 5000);

  expect(screen.getByText('[ar] one room')).toBeOnTheScreen();
  expect(getStoredRecords(services)).toMatchObject([
    { sourceText: 'one room', resultText: '[ar] one room' },
  ]);
});

test('identical text and pair are not sent again', async () => {
  const { proxy } = await renderApp();
  await typeText('Good morning');
  await pressControl('Clear text');

  await typeText('Good morning ');

  expect(screen.getByText('[ar] Good morning')).toBeOnTheScreen();
  expect(proxy.translateRequests).toHaveLength(1);
});

test('clearing the input removes the result', async () => {
  await renderApp();
  await typeText('Good morning');

  await pressControl('Clear text');

  expect(screen.queryByText('[ar] Good morning')).toBeNull();
});

test('a new target is translated without the debounce', async () => {
  await renderApp();
  await typeText('Good morning');

  await pickLanguage('to', 'French');

  expect(screen.getByText('[fr] Good morning')).toBeOnTheScreen();
});

test('a stale result stays visible without its actions', async () => {
  await renderApp();
  await typeText('Good morning');

  await typeText('Good morning, Sara', 100);

  expect(screen.getByText('[ar] Good morning')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

test('the actions of a stale result are disabled', async () => {
  await renderApp();
  await typeText('Good morning');

  await typeText('Good morning, Sara', 100);

  expect(screen.getByLabelText('Copy', { includeHiddenElements: true })).toBeDisabled();
});

test('the result is announced', async () => {
  await renderApp();

  await typeText('Good evening');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('[ar] Good evening');
});

test('a long text shows its first chunks with progress', async () => {
  const { proxy } = await renderApp({ storedData: { settings: { lastSource: 'en' } } });
  proxy.delayMs = 1000;

  await typeText(
    Array.from({ length: 300 }, (_, index) => `Room ${index} is free.`).join(' '),
    1600,
  );

  expect(screen.getByText(/^\[ar\] Room 0 is free/)).not.toHaveTextContent(/Room 299/);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 57 });
});

test('a request fails after 15 s', async () => {
  const { proxy } = await renderApp();
  proxy.delayMs = 20_000;

  await typeText('Good morning', 600 + 14_999);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();

  await advanceTime(1);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a server error writes no history', async () => {
  const { proxy, services } = await renderApp();
  proxy.mode = 'server-error';

  await typeText('Good morning', 3000);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getStoredRecords(services)).toEqual([]);
});

test('retry sends the failed text again', async () => {
  const { proxy } = await renderApp();
  proxy.mode = 'server-error';
  await typeText('Good morning');
  proxy.mode = 'normal';

  await pressControl('Retry');

  expect(screen.getByText('[ar] Good morning')).toBeOnTheScreen();
});

test('offline, the banner shows and the input is kept', async () => {
  const { proxy, services } = await renderApp();
  await setOnline(services, false);

  await typeText('Good morning');

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Good morning');
  expect(proxy.translateRequests).toEqual([]);
});

test('reconnecting translates the waiting text', async () => {
  const { services } = await renderApp();
  await setOnline(services, false);
  await typeText('Good morning');

  await setOnline(services, true);

  expect(screen.getByText('[ar] Good morning')).toBeOnTheScreen();
});
