import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, setOnline } from '../../../../tests/support/renderApp';
import { typeText } from './translateSteps';

test('offline, matches from the dictionary, phrases and history are listed', async () => {
  const translations = [createHistoryEntry({ sourceText: 'When does the doctor arrive?' })];
  const { services } = await renderApp({ storedData: { translations } });
  await setOnline(services, false);

  await typeText('doctor');

  expect(screen.getByText('Dictionary · noun')).toBeOnTheScreen();
  expect(screen.getByText('I need a doctor.')).toBeOnTheScreen();
  expect(screen.getByText('When does the doctor arrive?')).toBeOnTheScreen();
});

test('after a failure, matches on the device are listed', async () => {
  const { proxy } = await renderApp();
  proxy.mode = 'server-error';

  await typeText('where is the station');

  expect(screen.getByText('أين المحطة؟')).toBeOnTheScreen();
});

test('online, a single word shows an entry for each part of speech', async () => {
  await renderApp();

  await typeText('Book');

  expect(screen.getByText('Dictionary · noun')).toBeOnTheScreen();
  expect(screen.getByText('Dictionary · verb')).toBeOnTheScreen();
});

test('Back returns from a dictionary match to Translate', async () => {
  const { getPathname } = await renderApp();
  await typeText('doctor');
  await pressControl(/^doctor, /);
  expect(getPathname()).toMatch('/more/dictionary/');

  await pressControl('Back');

  expect(getPathname()).toBe('/');
});

test('a word of a third language shows no English entry', async () => {
  await renderApp({ storedData: { settings: { lastSource: 'fr' } } });

  await typeText('pain');

  expect(screen.queryByText('On this device')).toBeNull();
});
