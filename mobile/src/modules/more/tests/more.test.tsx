import { createFavourite, createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { screen, within } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';

function withinCard(name: string) {
  return within(screen.getByRole('button', { name }));
}

test.each([
  ['Dictionary', '/more/dictionary'],
  ['History', '/more/history'],
  ['Favourites', '/more/favourites'],
  ['Settings', '/more/settings'],
])('opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderApp({ url: '/more' });

  await pressControl(name);

  expect(getPathname()).toBe(expectedPathname);
});

test('shows the number of history entries', async () => {
  const translations = [createHistoryEntry(), createHistoryEntry()];

  await renderApp({ url: '/more', storedData: { translations } });

  expect(withinCard('History').getByText('2')).toBeOnTheScreen();
});

test('does not count a favourite whose history entry is missing', async () => {
  const entry = createHistoryEntry();
  const favourites = [entry.id, 'missing'].map((id) => createFavourite('translation', id));

  await renderApp({ url: '/more', storedData: { translations: [entry], favourites } });

  expect(withinCard('Favourites').getByText('1')).toBeOnTheScreen();
});
