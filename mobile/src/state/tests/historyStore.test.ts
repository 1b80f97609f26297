import { launchStores } from './launchStores';

const TEN_MINUTES_MS = 10 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());

test.each([
  [TEN_MINUTES_MS, 1],
  [TEN_MINUTES_MS + 1, 2],
])('the same text and pair after %i ms gives %i entries', async (intervalMs, expectedCount) => {
  const app = await launchStores();
  app.saveText('Hello');
  jest.advanceTimersByTime(intervalMs);

  app.saveText('Hello');

  expect(app.getTexts()).toHaveLength(expectedCount);
});

test('extending a starred entry adds a new one', async () => {
  const app = await launchStores();
  const entry = app.saveText('I need');
  app.starEntry(entry);

  app.saveText('I need a doctor', entry.id);

  expect(app.getTexts()).toEqual(['I need a doctor', 'I need']);
});

test('extending an entry into a recent duplicate leaves one entry', async () => {
  const app = await launchStores();
  app.saveText('I need a doctor');
  const entry = app.saveText('I need');

  app.saveText('I need a doctor', entry.id);

  expect(app.getTexts()).toEqual(['I need a doctor']);
});

test('deleting an entry removes its favourite', async () => {
  const app = await launchStores();
  const entry = app.saveText('Hello');
  app.starEntry(entry);

  app.history.getState().deleteEntry(entry);

  expect((await app.relaunch()).favourites.getState().favourites).toEqual([]);
});

test('undoing a deletion restores the entry, its position and its favourite', async () => {
  const app = await launchStores();
  const entry = app.saveText('First');
  app.starEntry(entry);
  jest.advanceTimersByTime(1000);
  app.saveText('Second');
  const undoDeletion = app.history.getState().deleteEntry(entry);

  undoDeletion();

  const relaunchedApp = await app.relaunch();
  expect(relaunchedApp.getTexts()).toEqual(['Second', 'First']);
  expect(relaunchedApp.favourites.getState().favourites).toMatchObject([{ refId: entry.id }]);
});

test('clearing can keep the starred entries', async () => {
  const app = await launchStores();
  app.starEntry(app.saveText('Starred'));
  app.saveText('Other');

  app.history.getState().clearHistory({ shouldKeepStarred: true });

  expect((await app.relaunch()).getTexts()).toEqual(['Starred']);
});

test('clearing the history keeps starred phrases', async () => {
  const app = await launchStores();
  app.starEntry(app.saveText('Hello'));
  app.favourites.getState().toggleFavourite('phrase', 'hotel-key');

  app.history.getState().clearHistory({ shouldKeepStarred: false });

  expect(app.favourites.getState().favourites).toMatchObject([{ kind: 'phrase' }]);
});
