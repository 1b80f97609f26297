import type { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';

/** Returns the records under `key`, oldest first. */
export function getStoredRecords({ storage }: FakeServices, key = 'translations') {
  const json = storage.values.get(key);
  return json ? JSON.parse(json).data : [];
}
