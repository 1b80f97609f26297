import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { setAppState, WINDOW_SIZES } from '../../../../tests/support/device';
import {
  getRowTexts,
  getSearchField,
  resizeWindow,
  searchFor,
} from '../../../../tests/support/listSteps';
import { advanceTime, pressControl } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { renderHistory } from './historySteps';

const GREETING = createHistoryEntry();
const QUESTION = createHistoryEntry({
  sourceText: 'هل الفطور مشمول؟',
  resultText: 'Is breakfast included?',
  sourceLang: 'auto',
  detectedLang: 'ar',
  targetLang: 'en',
  createdAt: subDays(Date.now(), 1).toISOString(),
});
const TWO_ENTRIES = { translations: [QUESTION, GREETING] };

test('an empty history says what will appear, and has nothing to clear', async () => {
  await renderHistory({});

  expect(screen.getByText('Your translations will appear here.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear history' })).toBeNull();
});

test('each day has one heading', async () => {
  await renderHistory({ translations: [QUESTION, GREETING, createHistoryEntry()] });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'History',
    'Today',
    'Yesterday',
  ]);
});

test.each(['en', 'ar'] as const)(
  'in the %s interface, each text of a row follows its own direction',
  async (uiLang) => {
    await renderHistory({ translations: [QUESTION], settings: { uiLang } });

    expect(screen.getByText(QUESTION.sourceText)).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getByText(QUESTION.resultText)).toHaveStyle({ writingDirection: 'ltr' });
  },
);

test.each([
  ['Today', 1],
  ['7 days', 7],
  ['30 days', 30],
])('the filter "%s" starts at local midnight', async (filterName, dayCount) => {
  const firstTime = startOfDay(subDays(Date.now(), dayCount - 1)).toISOString();
  const earlierTime = endOfDay(subDays(Date.now(), dayCount)).toISOString();
  await renderHistory({
    translations: [
      createHistoryEntry({ sourceText: 'outside', createdAt: earlierTime }),
      createHistoryEntry({ sourceText: 'inside', createdAt: firstTime }),
    ],
  });

  await pressControl(filterName, 'radio');

  expect(getRowTexts()).toEqual(['inside']);
});

test('"Today" follows the calendar when the app returns on the next day', async () => {
  await renderHistory(TWO_ENTRIES);
  await pressControl('Today', 'radio');

  jest.setSystemTime(addDays(Date.now(), 1));
  await setAppState('active');

  expect(getRowTexts()).toEqual([]);
});

test('the pair filter uses the detected language', async () => {
  await renderHistory(TWO_ENTRIES);

  await pressControl('Language pair: All pairs');
  await pressControl('Arabic → English', 'radio');

  expect(getRowTexts()).toEqual([QUESTION.sourceText]);
});

test.each(['BREAKFAST', 'الفُطور'])('the query "%s" finds its entry', async (query) => {
  await renderHistory(TWO_ENTRIES);

  await searchFor(query);

  expect(getRowTexts()).toEqual([QUESTION.sourceText]);
});

test('a search without results offers all entries again', async () => {
  await renderHistory(TWO_ENTRIES);
  await searchFor('zzz');

  await pressControl('Show all');

  expect(getRowTexts()).toHaveLength(2);
});

test('resetting the filters reveals the matches that they hid', async () => {
  await renderHistory(TWO_ENTRIES);
  await pressControl('Today', 'radio');
  await searchFor('breakfast');

  await pressControl('Reset filters');

  expect(getRowTexts()).toEqual([QUESTION.sourceText]);
});

test('a row reopens its entry in Translate without a request', async () => {
  const { proxy } = await renderHistory(TWO_ENTRIES);

  await pressControl(/^Good morning/);
  await advanceTime(1000);

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Good morning');
  expect(proxy.translateRequests).toEqual([]);
});

describe('in two columns', () => {
  test('the result actions apply to the selected entry', async () => {
    const { services } = await renderHistory(TWO_ENTRIES, WINDOW_SIZES.tablet);

    await pressControl(/breakfast/);
    await pressControl('Copy');

    expect(services.clipboard.text).toBe(QUESTION.resultText);
  });

  test('the detail stars the selected entry, not a newer one with the same text', async () => {
    const olderGreeting = createHistoryEntry({ createdAt: QUESTION.createdAt });
    const translations = [olderGreeting, GREETING];
    const { services } = await renderHistory({ translations }, WINDOW_SIZES.tablet);
    fireEvent.press(screen.getAllByRole('button', { name: /^Good morning/ })[1]);
    const [, , detailStar] = screen.getAllByRole('button', { name: 'Add to favourites' });

    fireEvent.press(detailStar);
    await advanceTime(0);

    expect(getStoredRecords(services, 'favourites')).toMatchObject([{ refId: olderGreeting.id }]);
  });

  test('the detail expands a long source text', async () => {
    const sourceText = `${'The tenant must return the keys. '.repeat(30)}Signed.`;
    const translations = [createHistoryEntry({ sourceText })];
    await renderHistory({ translations }, WINDOW_SIZES.tablet);

    await pressControl('Show the full text');

    expect(screen.getByText(sourceText)).toBeOnTheScreen();
  });

  test('the detail opens its entry in Translate', async () => {
    await renderHistory(TWO_ENTRIES, WINDOW_SIZES.tablet);

    await pressControl('Open in Translate');

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('Good morning');
  });

  test('rotating keeps the query and the selection', async () => {
    await renderHistory(TWO_ENTRIES, WINDOW_SIZES.tablet);
    await searchFor('r');
    await pressControl(/breakfast/);

    await resizeWindow('phone');
    await resizeWindow('tablet');

    expect(getSearchField()).toHaveDisplayValue('r');
    expect(getRowTexts({ selected: true })).toEqual([QUESTION.sourceText]);
  });
});
