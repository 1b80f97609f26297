import { z } from 'zod';
import type { StorageService } from '../../services/Services';

/** Raising this requires a migration from every earlier version in `readDocument`. */
const FORMAT_VERSION = 1;

const documentSchema = z.object({ version: z.number(), data: z.unknown() });

export type ReadResult =
  | { status: 'loaded'; data: unknown }
  | { status: 'missing' }
  /** The value is not a JSON document with a version. */
  | { status: 'corrupt' }
  /** The read failed, or a later release wrote the value. It may be readable at another launch. */
  | { status: 'unavailable' };

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function readDocument(storage: StorageService, key: string): Promise<ReadResult> {
  return storage.getItem(key).then(parseDocument, () => ({ status: 'unavailable' }));
}

function parseDocument(json: string | null): ReadResult {
  if (json === null) return { status: 'missing' };
  try {
    const { version, data } = documentSchema.parse(JSON.parse(json));
    return version === FORMAT_VERSION ? { status: 'loaded', data } : { status: 'unavailable' };
  } catch {
    return { status: 'corrupt' };
  }
}
