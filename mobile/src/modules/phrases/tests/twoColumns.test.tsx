import { createFavourite } from '@mafhoom/dev/src/sampleData';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressBackButton } from '../../../../tests/support/backButton';
import { WINDOW_SIZES } from '../../../../tests/support/device';
import { getSearchField, resizeWindow, searchFor } from '../../../../tests/support/listSteps';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';

const AIRPORT_PHRASE = 'Where is the boarding gate?';

function renderOnTablet(url = '/phrases') {
  const storedData = { favourites: [createFavourite('phrase', 'airport-boarding-gate')] };
  return renderApp({ url, storedData, windowSize: WINDOW_SIZES.tablet });
}

test('the first category is open at first', async () => {
  await renderOnTablet();

  expect(screen.getByRole('button', { name: 'Travel' })).toBeSelected();
  expect(screen.getByText('Where can I exchange money?')).toBeOnTheScreen();
});

test('selecting a category adds nothing to the back stack', async () => {
  await renderOnTablet();

  await pressControl('Airport');

  expect(screen.getByText(AIRPORT_PHRASE)).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test("selecting a category on another category's route keeps the list mounted", async () => {
  const { getPathname } = await renderOnTablet('/phrases/hotel');
  const searchField = getSearchField();

  await pressControl('Airport');

  expect(getPathname()).toBe('/phrases/airport');
  expect(searchField).toBeVisible();
});

test('selecting a category narrows the results and keeps the query', async () => {
  await renderOnTablet();
  await searchFor('airport');

  await pressControl('Transport');

  expect(getSearchField()).toHaveDisplayValue('airport');
  expect(screen.getByText('To the airport, please.')).toBeOnTheScreen();
  expect(screen.queryByText(AIRPORT_PHRASE)).toBeNull();
});

test('a new query searches every category again', async () => {
  await renderOnTablet();
  await searchFor('airport');
  await pressControl('Transport');

  await searchFor('boarding gate');

  expect(screen.getByText(AIRPORT_PHRASE)).toBeOnTheScreen();
});

test('a repeated link to a phrase ends the search', async () => {
  await renderOnTablet('/more/favourites');
  await pressControl('Open in Phrases');
  await searchFor('zzz');
  await pressControl('More', 'tab');
  await advanceTime(1000);

  await pressControl('Open in Phrases');

  expect(screen.getByText(AIRPORT_PHRASE)).toBeOnTheScreen();
});

test('rotating to one column keeps the selected category open', async () => {
  await renderOnTablet();
  await pressControl('Airport');
  const phrase = screen.getByText(AIRPORT_PHRASE);

  await resizeWindow('phone');

  expect(phrase).toBeOnTheScreen();
});

test.each([
  ['the back button of the header', () => pressControl('Back')],
  ["Android's back button", pressBackButton],
])('after rotating to one column, %s leads to the grid', async (_name, goBack) => {
  await renderOnTablet();
  await pressControl('Airport');
  await resizeWindow('phone');

  await goBack();

  expect(screen.getByRole('button', { name: 'Hotel' })).toBeOnTheScreen();
});

test('rotating keeps the search', async () => {
  await renderOnTablet();
  await searchFor('boarding gate');

  await resizeWindow('phone');

  expect(getSearchField()).toHaveDisplayValue('boarding gate');
  expect(screen.getByText(AIRPORT_PHRASE)).toBeOnTheScreen();
});
