import fc from 'fast-check';
import { launchStores, launchWithValues } from './launchStores';
import version1 from './storageVersion1.json';

async function launchWithLongEntries(entryCount: number) {
  const app = await launchStores();
  for (let index = 0; index < entryCount; index++) app.saveText(String(index).padEnd(10_000, 'ض'));
  return app.relaunch();
}

test('version 1 data opens whole', async () => {
  const app = await launchWithValues(version1);

  expect(app.history.getState().entries).toEqual([
    ...version1['translations:1'].data,
    ...version1.translations.data,
  ]);
  expect(app.favourites.getState().favourites).toEqual(version1.favourites.data);
  expect(app.settings.getState().settings).toMatchObject(version1.settings.data);
});

test('200 translations of 10,000 characters load within the limits of Android', async () => {
  const app = await launchWithLongEntries(200);

  expect(app.getTexts()).toHaveLength(200);
});

test('saving one entry writes one key of at most 512 KB', async () => {
  const app = await launchWithLongEntries(26);
  app.storage.writtenKeys.length = 0;

  app.saveText('ض'.repeat(10_000));
  await app.writer.flushWrites();

  expect(app.storage.writtenKeys).toEqual(['translations:2']);
  expect(Buffer.byteLength(app.storage.values.get('translations:2'))).toBeLessThan(512 * 1024);
});

test('chunks after an emptied chunk still load', async () => {
  const app = await launchWithLongEntries(20);
  const { entries, deleteEntry } = app.history.getState();

  entries.slice(1).forEach(deleteEntry);

  expect((await app.relaunch()).history.getState().entries).toEqual([entries[0]]);
});

test('any sequence of saves and deletions survives a relaunch', async () => {
  const operations = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.nat(5)));
  await fc.assert(
    fc.asyncProperty(operations, async (textsAndIndexes) => {
      const app = await launchStores();
      for (const operation of textsAndIndexes) {
        const { entries, deleteEntry } = app.history.getState();
        if (typeof operation === 'string') app.saveText(operation);
        else if (entries[operation]) deleteEntry(entries[operation]);
      }

      expect((await app.relaunch()).getTexts().sort()).toEqual(app.getTexts().sort());
    }),
    { seed: 1 },
  );
});
