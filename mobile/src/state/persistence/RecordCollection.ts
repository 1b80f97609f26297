import type { z } from 'zod';
import type { StorageService } from '../../services/Services';
import type { StorageWriter } from './StorageWriter';
import { readDocument, serializeDocument } from './storedDocument';

/** Leaves 128 KB of a 512 KB chunk for its last record to grow to the longest translation. */
const MAX_BYTES_AFTER_APPEND = 384 * 1024;

interface StoredRecord {
  id: string;
  /** ISO 8601 in UTC, so string order is time order. */
  createdAt: string;
}

interface Chunk<T> {
  key: string;
  records: Map<string, T>;
  /** Values that failed validation. They are written back unchanged. */
  invalidValues: unknown[];
}

/** Returns a copy of the newest-first `records` with `record` inserted or replaced. */
export function insertNewestFirst<T extends StoredRecord>(records: readonly T[], record: T): T[] {
  const updatedRecords = records.filter(({ id }) => id !== record.id);
  const index = updatedRecords.findIndex(({ createdAt }) => createdAt <= record.createdAt);
  updatedRecords.splice(index === -1 ? updatedRecords.length : index, 0, record);
  return updatedRecords;
}

function compareNewestFirst(a: StoredRecord, b: StoredRecord): number {
  return Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);
}

/**
 * Records stored under `baseKey`, `baseKey:1`, `baseKey:2` and so on, because Android cannot read
 * a value above about 2 MB. A record never moves between keys, so each change is one atomic write.
 */
export class RecordCollection<T extends StoredRecord> {
  private chunks: Chunk<T>[] = [];
  /** Keys that could not be read. They are never written. */
  private unreadableKeys: string[] = [];
  private nextChunkIndex = 0;
  private areKeysListed = false;

  constructor(
    private readonly baseKey: string,
    private readonly schema: z.ZodType<T>,
    private readonly storage: StorageService,
    private readonly writer: StorageWriter,
  ) {}

  get hasUnreadableData(): boolean {
    return !this.areKeysListed || this.unreadableKeys.length > 0;
  }

  /** Returns the readable records, newest first. */
  async loadRecords(): Promise<T[]> {
    const storedKeys = await this.storage.getAllKeys().catch(() => null);
    const indexes = this.findChunkIndexes(storedKeys ?? []);
    const keys = indexes.map((index) => this.getChunkKey(index));
    const chunks = await Promise.all(keys.map((key) => this.readChunk(key)));
    this.areKeysListed = storedKeys !== null;
    this.nextChunkIndex = Math.max(-1, ...indexes) + 1;
    this.chunks = chunks.filter((chunk) => chunk !== null);
    this.unreadableKeys = keys.filter((_key, index) => chunks[index] === null);
    return this.chunks
      .flatMap((chunk) => [...chunk.records.values()])
      .reverse()
      .sort(compareNewestFirst);
  }

  findRecord(id: string): T | undefined {
    return this.findChunk(id)?.records.get(id);
  }

  /** Replaces the record with the same `id`, or appends `record`. */
  putRecord(record: T): void {
    const chunk = this.findChunk(record.id) ?? this.getChunkForAppend(record);
    chunk.records.set(record.id, record);
    this.scheduleChunkWrite(chunk);
  }

  removeRecords(ids: ReadonlySet<string>): void {
    for (const chunk of this.chunks) {
      const previousSize = chunk.records.size;
      for (const id of ids) chunk.records.delete(id);
      if (chunk.records.size < previousSize) this.scheduleChunkWrite(chunk);
    }
  }

  /** Removes the invalid records and the unreadable keys, which may still contain user text. */
  removeUnreadableData(): void {
    for (const key of this.unreadableKeys.splice(0)) this.writer.scheduleWrite(key, () => null);
    for (const chunk of this.chunks.filter(({ invalidValues }) => invalidValues.length > 0)) {
      chunk.invalidValues = [];
      this.scheduleChunkWrite(chunk);
    }
  }

  private findChunk(id: string): Chunk<T> | undefined {
    return this.chunks.find(({ records }) => records.has(id));
  }

  private getChunkKey(index: number): string {
    return index === 0 ? this.baseKey : `${this.baseKey}:${index}`;
  }

  private findChunkIndexes(keys: readonly string[]): number[] {
    const keyPattern = new RegExp(`^${this.baseKey}(?::(\\d+))?$`);
    return keys
      .map((key) => keyPattern.exec(key))
      .filter((match) => match !== null)
      .map((match) => Number(match[1] ?? 0))
      .sort((a, b) => a - b);
  }

  private async readChunk(key: string): Promise<Chunk<T> | null> {
    const result = await readDocument(this.storage, key);
    if (result.status !== 'loaded' || !Array.isArray(result.data)) return null;
    const chunk: Chunk<T> = { key, records: new Map(), invalidValues: [] };
    for (const value of result.data) {
      const { data: record } = this.schema.safeParse(value);
      if (record) chunk.records.set(record.id, record);
      else chunk.invalidValues.push(value);
    }
    return chunk;
  }

  private getChunkForAppend(record: T): Chunk<T> {
    const lastChunk = this.chunks.at(-1);
    if (lastChunk) {
      const json = serializeDocument([...getChunkValues(lastChunk), record]);
      if (new TextEncoder().encode(json).length <= MAX_BYTES_AFTER_APPEND) return lastChunk;
    }
    const key = this.getChunkKey(this.nextChunkIndex++);
    const chunk: Chunk<T> = { key, records: new Map(), invalidValues: [] };
    this.chunks.push(chunk);
    return chunk;
  }

  private scheduleChunkWrite(chunk: Chunk<T>): void {
    this.writer.scheduleWrite(chunk.key, () => {
      if (!this.areKeysListed)
        throw new Error(`Key "${chunk.key}" may hold records that were not read`);
      const values = getChunkValues(chunk);
      return values.length > 0 ? serializeDocument(values) : null;
    });
  }
}

function getChunkValues(chunk: Chunk<unknown>): unknown[] {
  return [...chunk.invalidValues, ...chunk.records.values()];
}
