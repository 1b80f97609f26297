import { createFavourite, createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { State } from 'react-native-gesture-handler';
import { WINDOW_SIZES } from '../../../../tests/support/device';
import { getRowTexts, searchFor } from '../../../../tests/support/listSteps';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { renderHistory, swipeRow } from './historySteps';

const SHORT_SWIPE = 100;
const LONG_SWIPE = 260;
const COFFEE = createHistoryEntry({ sourceText: 'Coffee', resultText: 'قهوة' });
const TEA = createHistoryEntry({ sourceText: 'Tea', resultText: 'شاي' });
const UNSTARRED = { translations: [COFFEE, TEA] };
const TEA_STARRED = { ...UNSTARRED, favourites: [createFavourite('translation', TEA.id)] };

function queryDeleteButtons() {
  return screen.queryAllByRole('button', { name: 'Delete' });
}

test('acceptance 11: "Today" and a search leave only matches, and a deletion lasts', async () => {
  const createdAt = subDays(Date.now(), 1).toISOString();
  const olderTea = createHistoryEntry({ sourceText: 'Mint tea', createdAt });
  const { services } = await renderHistory({ translations: [olderTea, COFFEE, TEA] });
  await pressControl('Today', 'radio');
  await searchFor('tea');
  expect(getRowTexts()).toEqual(['Tea']);

  await swipeRow(TEA, -SHORT_SWIPE);
  await pressControl('Delete');
  await renderApp({ url: '/more/history', services });

  expect(getRowTexts()).toEqual(['Coffee', 'Mint tea']);
});

describe.each([
  ['en', -1],
  ['ar', 1],
] as const)('in the %s interface', (uiLang, startSign) => {
  test('a long swipe towards the start edge deletes at once', async () => {
    await renderHistory({ ...UNSTARRED, settings: { uiLang } });

    await swipeRow(TEA, startSign * LONG_SWIPE);

    expect(getRowTexts()).toEqual(['Coffee']);
  });

  test('a swipe towards the end edge deletes nothing', async () => {
    await renderHistory({ ...UNSTARRED, settings: { uiLang } });

    await swipeRow(TEA, -startSign * LONG_SWIPE);

    expect(getRowTexts()).toEqual(['Coffee', 'Tea']);
  });
});

test('a long swipe that the system cancels deletes nothing', async () => {
  await renderHistory(UNSTARRED);

  await swipeRow(TEA, -LONG_SWIPE, State.CANCELLED);

  expect(getRowTexts()).toEqual(['Coffee', 'Tea']);
});

test('swiping a second row closes the first', async () => {
  await renderHistory(UNSTARRED);

  await swipeRow(TEA, -SHORT_SWIPE);
  await swipeRow(COFFEE, -SHORT_SWIPE);

  expect(queryDeleteButtons()).toHaveLength(1);
});

test('pressing a swiped row closes it', async () => {
  await renderHistory(UNSTARRED);
  await swipeRow(TEA, -SHORT_SWIPE);

  await pressControl('Cancel');

  expect(queryDeleteButtons()).toHaveLength(0);
});

test('a screen reader deletes through an accessibility action', async () => {
  await renderHistory(UNSTARRED);
  const row = screen.getByRole('button', { name: /^Tea/ });
  const [{ name: actionName }] = row.props.accessibilityActions;

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);

  expect(getRowTexts()).toEqual(['Coffee']);
});

test('the detail column deletes the selected entry', async () => {
  await renderHistory(UNSTARRED, WINDOW_SIZES.tablet);
  await pressControl(/^Coffee/);

  await pressControl('Delete');

  expect(getRowTexts()).toEqual(['Tea']);
});

test('deleting an entry removes its favourite', async () => {
  const { services } = await renderHistory(TEA_STARRED);

  await swipeRow(TEA, -LONG_SWIPE);

  expect(getStoredRecords(services, 'favourites')).toEqual([]);
});

test('Undo restores the entry and its favourite', async () => {
  const { services } = await renderHistory(TEA_STARRED);
  await swipeRow(TEA, -LONG_SWIPE);

  await pressControl('Undo');

  expect(getRowTexts()).toEqual(['Coffee', 'Tea']);
  expect(getStoredRecords(services, 'favourites')).toEqual(TEA_STARRED.favourites);
});

describe('Clear history', () => {
  test.each([
    ['Clear all', []],
    ['Keep starred', [TEA]],
    ['Cancel', [COFFEE, TEA]],
  ])('"%s" leaves the expected entries', async (buttonName, expectedEntries) => {
    const { services } = await renderHistory(TEA_STARRED);
    await pressControl('Clear history');

    await pressControl(buttonName);

    expect(getStoredRecords(services)).toEqual(expectedEntries);
  });

  test('warns that some entries are starred', async () => {
    await renderHistory(TEA_STARRED);

    await pressControl('Clear history');

    expect(screen.getByText(/Some translations are starred/)).toBeOnTheScreen();
  });

  test('does not mention stars when only a word is starred', async () => {
    await renderHistory({ ...UNSTARRED, favourites: [createFavourite('word', 'book-noun')] });

    await pressControl('Clear history');

    expect(screen.queryByText(/starred/)).toBeNull();
  });
});
