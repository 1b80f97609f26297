import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { createStores } from '../createStores';

/** Loads new stores from the storage of `services`, as a launch does. */
export async function launchStores(services = new FakeServices()) {
  const stores = createStores(services);
  await stores.loadStoredData();
  return {
    ...stores,
    storage: services.storage,
    saveText: (sourceText: string, previousEntryId?: string) =>
      stores.history
        .getState()
        .saveTranslation(
          createHistoryEntry({ sourceText, resultText: sourceText }),
          previousEntryId,
        ),
    getTexts: () => stores.history.getState().entries.map(({ sourceText }) => sourceText),
    starEntry: ({ id }: { id: string }) =>
      stores.favourites.getState().toggleFavourite('translation', id),
    async relaunch() {
      await stores.writer.flushWrites();
      return launchStores(services);
    },
  };
}

export async function launchWithValues(
  values: Record<string, unknown>,
  unreadableKeys: string[] = [],
) {
  const services = new FakeServices();
  for (const [key, value] of Object.entries(values)) {
    services.storage.values.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  for (const key of unreadableKeys) services.storage.unreadableKeys.add(key);
  return launchStores(services);
}
