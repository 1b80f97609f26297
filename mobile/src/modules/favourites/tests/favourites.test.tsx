import { createFavourite, createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { screen } from '@testing-library/react-native';
import { WINDOW_SIZES } from '../../../../tests/support/device';
import { getRowTexts } from '../../../../tests/support/listSteps';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';

const GREETING = createHistoryEntry();
const STARRED_GREETING = createFavourite('translation', GREETING.id);
const ONE_OF_EACH_KIND = [
  STARRED_GREETING,
  createFavourite('phrase', 'airport-my-passport'),
  createFavourite('word', 'journey-noun'),
];
const SOURCES = [
  { text: 'Good morning', filterName: 'Texts', screenName: 'Translate', path: '/' },
  {
    text: 'This is my passport.',
    filterName: 'Phrases',
    screenName: 'Phrases',
    path: '/phrases/airport',
  },
  {
    text: 'journey',
    filterName: 'Words',
    screenName: 'Dictionary',
    path: '/more/dictionary/journey-noun',
  },
];

function renderFavourites(favourites = ONE_OF_EACH_KIND, windowSize = WINDOW_SIZES.phone) {
  const storedData = { translations: [GREETING], favourites };
  return renderApp({ url: '/more/favourites', storedData, windowSize });
}

test('acceptance 10: a starred word is listed, and unstarring it empties the list', async () => {
  await renderApp({ url: '/more/dictionary/journey-noun' });
  await pressControl('Add to favourites');
  await pressControl('Back');
  await pressControl('Favourites');
  expect(getRowTexts()).toEqual(['journey']);

  await pressControl('Remove from favourites');

  expect(getRowTexts()).toEqual([]);
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('lists translations, phrases and words together', async () => {
  await renderFavourites();

  expect(getRowTexts()).toEqual(SOURCES.map(({ text }) => text));
});

test.each(SOURCES)('the filter $filterName lists one kind', async ({ filterName, text }) => {
  await renderFavourites();

  await pressControl(filterName, 'radio');

  expect(getRowTexts()).toEqual([text]);
});

test.each(SOURCES)('a row opens its source in $screenName', async ({ text, path }) => {
  const { getPathname } = await renderFavourites();

  await pressControl(new RegExp(`^${text}`));

  expect(getPathname()).toBe(path);
});

test.each(SOURCES)(
  'in two columns, the detail opens its source in $screenName',
  async ({ text, screenName, path }) => {
    const { getPathname } = await renderFavourites(ONE_OF_EACH_KIND, WINDOW_SIZES.tablet);
    await pressControl(new RegExp(`^${text}`));

    await pressControl(`Open in ${screenName}`);

    expect(getPathname()).toBe(path);
  },
);

test('Back returns from a word to Favourites', async () => {
  const { getPathname } = await renderFavourites();
  await pressControl(/^journey/);

  await pressControl('Back');

  expect(getPathname()).toBe('/more/favourites');
});

test('unstarring a translation keeps it in the history', async () => {
  const { services } = await renderFavourites([STARRED_GREETING]);

  await pressControl('Remove from favourites');

  expect(getStoredRecords(services)).toEqual([GREETING]);
});

test('Undo restores an unstarred item', async () => {
  await renderFavourites([STARRED_GREETING]);
  await pressControl('Remove from favourites');

  await pressControl('Undo');

  expect(getRowTexts()).toEqual(['Good morning']);
});

test('unstarring on a screen in front of Favourites offers no Undo', async () => {
  await renderFavourites();
  await pressControl(/^journey/);

  await pressControl('Remove from favourites');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an empty filter leads to the screen where that kind is starred', async () => {
  const { getPathname } = await renderFavourites([STARRED_GREETING]);
  await pressControl('Words', 'radio');

  await pressControl('Browse the dictionary');

  expect(getPathname()).toBe('/more/dictionary');
});

test('omits favourites whose record no longer exists', async () => {
  await renderFavourites(ONE_OF_EACH_KIND.map(({ kind }) => createFavourite(kind, 'missing')));

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});
