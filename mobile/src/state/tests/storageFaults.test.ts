import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { launchStores, launchWithValues } from './launchStores';

const createChunk = (sourceText: string) => ({
  version: 1,
  data: [createHistoryEntry({ sourceText })],
});

test('a corrupt chunk does not affect the others', async () => {
  const app = await launchWithValues({
    translations: '{"version":1,"da',
    'translations:1': createChunk('Stored'),
  });

  expect(app.getTexts()).toEqual(['Stored']);
});

test.each([
  ['corrupt JSON', '{"version":1,"da'],
  ['a later format version', '{"version":2,"data":[]}'],
])('a chunk with %s is not overwritten', async (_description, value) => {
  const app = await launchWithValues({ translations: value });

  app.saveText('New');

  expect((await app.relaunch()).getTexts()).toEqual(['New']);
  expect(app.storage.values.get('translations')).toBe(value);
});

test('an invalid record does not affect the others', async () => {
  const app = await launchWithValues({
    translations: { version: 1, data: [{ id: 7 }, null, ...createChunk('Stored').data] },
  });

  expect(app.getTexts()).toEqual(['Stored']);
});

test('an invalid record is kept when its chunk is rewritten', async () => {
  const app = await launchWithValues({ translations: { version: 1, data: [{ id: 7 }] } });

  app.saveText('New');
  await app.writer.flushWrites();

  expect(JSON.parse(app.storage.values.get('translations')).data).toContainEqual({ id: 7 });
});

test('history that failed to load is intact at the next launch', async () => {
  const app = await launchWithValues({ translations: createChunk('Stored') }, ['translations']);
  app.saveText('New');

  app.storage.unreadableKeys.clear();

  expect((await app.relaunch()).getTexts()).toEqual(['New', 'Stored']);
});

test('history is not overwritten after listing the keys failed', async () => {
  const services = new FakeServices();
  services.storage.values.set('translations', JSON.stringify(createChunk('Stored')));
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));
  const app = await launchStores(services);

  app.saveText('New');
  await app.writer.flushWrites();

  expect(services.storage.writtenKeys).toEqual([]);
});

test('settings that failed to load are not overwritten', async () => {
  const app = await launchWithValues({ settings: { version: 1, data: { theme: 'dark' } } }, [
    'settings',
  ]);
  app.settings.getState().updateSettings({ haptics: false });

  app.storage.unreadableKeys.clear();

  expect((await app.relaunch()).settings.getState().settings.theme).toBe('dark');
});

test('an invalid setting falls back to its default and keeps the others', async () => {
  const app = await launchWithValues({
    settings: { version: 1, data: { theme: 'dark', speechRate: 9 } },
  });

  expect(app.settings.getState().settings).toMatchObject({ theme: 'dark', speechRate: 1 });
});

test('a full disk leaves the stored history intact', async () => {
  const app = await launchWithValues({ translations: createChunk('Stored') });
  app.storage.remainingWriteCount = 0;

  app.saveText('New');

  expect((await app.relaunch()).getTexts()).toEqual(['Stored']);
});

test('a failed write is repeated with the next write', async () => {
  const app = await launchStores();
  app.storage.remainingWriteCount = 0;
  app.saveText('New');
  await app.writer.flushWrites();
  app.storage.remainingWriteCount = Infinity;

  app.settings.getState().updateSettings({ haptics: false });

  expect((await app.relaunch()).getTexts()).toEqual(['New']);
});

test('a kill between saving and starring keeps the translation', async () => {
  const app = await launchStores();
  app.storage.remainingWriteCount = 1;

  app.starEntry(app.saveText('New'));

  expect((await app.relaunch()).getTexts()).toEqual(['New']);
});

test('clearing all history also removes what could not be read', async () => {
  const app = await launchWithValues({
    translations: '{"private',
    'translations:1': { version: 1, data: [{ id: 7 }] },
  });

  app.history.getState().clearHistory({ shouldKeepStarred: false });
  await app.writer.flushWrites();

  expect(await app.storage.getAllKeys()).toEqual([]);
});
