import { screen } from '@testing-library/react-native';
import { WINDOW_SIZES } from '../../../../tests/support/device';
import {
  getRowTexts,
  getSearchField,
  resizeWindow,
  searchFor,
} from '../../../../tests/support/listSteps';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';

const LIST_URL = '/more/dictionary';
const EXAMPLE = 'The journey takes three hours by train.';

async function openJourneyFromList(windowSize = WINDOW_SIZES.phone) {
  const app = await renderApp({ url: LIST_URL, windowSize });
  await searchFor('journey');
  await pressControl(/^journey, noun/);
  return app;
}

test('lists the words under their initial letter', async () => {
  await renderApp({ url: LIST_URL });

  expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  expect(getRowTexts()).toContain('about');
});

test.each(['صيدليه', 'pharmacies'])('the query "%s" finds its entry', async (query) => {
  await renderApp({ url: LIST_URL });

  await searchFor(query);

  expect(getRowTexts()).toEqual(['pharmacy']);
});

test('a search without results offers all words again', async () => {
  await renderApp({ url: LIST_URL });
  await searchFor('zzz');

  await pressControl('Show all');

  expect(getRowTexts()).toContain('about');
});

test('an entry shows its transcription, part of speech, meaning and example', async () => {
  await openJourneyFromList();

  for (const text of ['/ˈdʒɝni/', 'noun', 'رِحْلَة', EXAMPLE, 'تستغرق الرحلة ثلاث ساعات بالقطار.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the transcription uses the system font, because the bundled one lacks IPA', async () => {
  await openJourneyFromList();

  expect(screen.getByText('/ˈdʒɝni/')).toHaveStyle({ fontFamily: undefined });
});

test.each([
  ['word', 'journey', 'en'],
  ['meaning', 'رِحْلَة', 'ar'],
  ['example', EXAMPLE, 'en'],
])('speaks the %s', async (name, text, language) => {
  const { services } = await renderApp({ url: `${LIST_URL}/journey-noun` });

  await pressControl(`Listen to the ${name}`);

  expect(services.speechOutput.utterances).toMatchObject([{ text, language }]);
});

test("an entry leads to the word's other parts of speech", async () => {
  await renderApp({ url: `${LIST_URL}/book-noun` });

  await pressControl(/^book, verb/);

  expect(screen.getByText('I want to book a room for Friday.')).toBeOnTheScreen();
});

test('an unknown entry shows the list', async () => {
  await renderApp({ url: `${LIST_URL}/unknown` });

  expect(getRowTexts()).toContain('about');
});

test('Back returns from an entry to the search', async () => {
  await openJourneyFromList();

  await pressControl('Back');

  expect(getSearchField()).toHaveDisplayValue('journey');
});

test('leaving the dictionary discards the query', async () => {
  await renderApp({ url: LIST_URL });
  await searchFor('journey');

  await pressControl('Back');
  await pressControl('Dictionary');

  expect(getSearchField()).toHaveDisplayValue('');
});

describe('in two columns', () => {
  test('an entry opens beside the search', async () => {
    await openJourneyFromList(WINDOW_SIZES.tablet);

    expect(screen.getByText(EXAMPLE)).toBeOnTheScreen();
    expect(getSearchField()).toHaveDisplayValue('journey');
    expect(getRowTexts({ selected: true })).toEqual(['journey']);
  });

  test.each([LIST_URL, `${LIST_URL}/book-noun`])(
    'a selection on %s adds nothing to the back stack',
    async (url) => {
      const { getPathname } = await renderApp({ url, windowSize: WINDOW_SIZES.tablet });
      await searchFor('journey');
      await pressControl(/^journey, noun/);

      await pressControl('Back');

      expect(getPathname()).toBe('/more');
    },
  );

  test('the empty detail offers a random word', async () => {
    await renderApp({ url: LIST_URL, windowSize: WINDOW_SIZES.tablet });

    await pressControl('Show a random word');

    expect(screen.getByRole('button', { name: 'Listen to the word' })).toBeOnTheScreen();
  });
});

test('rotating to two columns shows the search beside the open entry', async () => {
  await openJourneyFromList();

  await resizeWindow('tablet');

  expect(getSearchField()).toHaveDisplayValue('journey');
  expect(screen.getByText(EXAMPLE)).toBeOnTheScreen();
});

test('rotating to one column keeps the selected entry open', async () => {
  await openJourneyFromList(WINDOW_SIZES.tablet);

  await resizeWindow('phone');

  expect(screen.getByText(EXAMPLE)).toBeOnTheScreen();
});
