import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { screen } from '@testing-library/react-native';
import { setAppState, WINDOW_SIZES } from '../../../../tests/support/device';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { getInput, typeText } from './translateSteps';

test('an entry is written once the input has been idle for 2 s', async () => {
  const { services } = await renderApp();

  await typeText('Good morning', 1999);
  expect(getStoredRecords(services)).toHaveLength(0);

  await advanceTime(1);
  expect(getStoredRecords(services)).toHaveLength(1);
});

test('a sentence typed with pauses is one entry', async () => {
  const { services } = await renderApp();

  await typeText('I need', 3000);
  await typeText('I need a doctor', 3000);
  await typeText('I need a doctor tonight', 3000);

  expect(getStoredRecords(services)).toMatchObject([{ sourceText: 'I need a doctor tonight' }]);
});

test('clearing the input starts a new entry', async () => {
  const { services } = await renderApp();
  await typeText('I need', 3000);

  await pressControl('Clear text');
  await typeText('I need a doctor', 3000);

  expect(getStoredRecords(services)).toHaveLength(2);
});

test('the entry holds the text as it was typed', async () => {
  const { services } = await renderApp();

  await typeText('\uFEFFأَيْنَ\u00A0الْمَحَطَّةُ؟\r\n', 3000);

  expect(getStoredRecords(services)[0].sourceText).toBe('\uFEFFأَيْنَ\u00A0الْمَحَطَّةُ؟\r\n');
});

test('backgrounding the app saves the result at once', async () => {
  const { services } = await renderApp();
  await typeText('Good morning');

  await setAppState('background');

  expect(getStoredRecords(services)).toHaveLength(1);
});

test('starring saves the entry and its favourite at once', async () => {
  const { services } = await renderApp();
  await typeText('Good morning');

  await pressControl('Add to favourites');

  const [entry] = getStoredRecords(services);
  expect(getStoredRecords(services, 'favourites')).toMatchObject([
    { kind: 'translation', refId: entry.id },
  ]);
});

test('the three latest translations are listed while the input is empty', async () => {
  const translations = [1, 2, 3, 4].map((number) =>
    createHistoryEntry({ sourceText: `Room ${number}` }),
  );

  await renderApp({ storedData: { translations } });

  expect(screen.getAllByText(/^Room/).map(({ props }) => props.children)).toEqual([
    'Room 4',
    'Room 3',
    'Room 2',
  ]);
});

test('a reopened entry shows its stored result offline', async () => {
  const { services } = await renderApp({ storedData: { translations: [createHistoryEntry()] } });
  await setOnline(services, false);

  await pressControl('Good morning, صباح الخير');
  await advanceTime(3000);

  expect(getInput()).toHaveDisplayValue('Good morning');
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('untranslated text that a reopened entry replaces can be restored', async () => {
  await renderApp({
    storedData: { translations: [createHistoryEntry()] },
    windowSize: WINDOW_SIZES.tablet,
  });
  await typeText('An unsent draft', 0);
  await pressControl('Good morning, صباح الخير');

  await pressControl('Undo');

  expect(getInput()).toHaveDisplayValue('An unsent draft');
});
