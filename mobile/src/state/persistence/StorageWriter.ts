import type { StorageService } from '../../services/Services';

/** Returns the value to store, or null to remove the key. */
type Serializer = () => string | null;

/** Writes one key at a time, in order. A failed write stays pending until a later flush succeeds. */
export class StorageWriter {
  private readonly pendingWrites = new Map<string, { serialize: Serializer }>();
  private lastFlush: Promise<boolean> = Promise.resolve(true);

  constructor(
    private readonly storage: StorageService,
    private readonly onFlush: (isSaved: boolean) => void,
  ) {}

  scheduleWrite(key: string, serialize: Serializer): void {
    this.pendingWrites.set(key, { serialize });
    void this.flushWrites();
  }

  /** Resolves to whether every pending write succeeded. Never rejects. */
  flushWrites(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingKeys());
    return this.lastFlush;
  }

  /** Drops the pending writes and removes every stored key. */
  async removeAllKeys(): Promise<void> {
    await this.lastFlush;
    const keys = await this.storage.getAllKeys();
    this.pendingWrites.clear();
    await Promise.all(keys.map((key) => this.storage.removeItem(key)));
  }

  private async writePendingKeys(): Promise<boolean> {
    let isSaved = true;
    for (const [key, write] of [...this.pendingWrites]) {
      try {
        const value = write.serialize();
        await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value));
        if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
      } catch {
        isSaved = false;
      }
    }
    this.onFlush(isSaved);
    return isSaved;
  }
}
