import type { StorageService } from '@mafhoom/mobile/src/services/Services';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/** In-memory storage with Android's limit on the size of a readable value. */
export class FakeStorage implements StorageService {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  readonly writtenKeys: string[] = [];
  /** Writes fail once this reaches 0, as on a full disk or after the process is killed. */
  remainingWriteCount = Infinity;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key) || Buffer.byteLength(value ?? '') > ANDROID_MAX_READ_BYTES) {
      throw new Error(`Reading key "${key}" failed`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.recordWrite(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.recordWrite(key);
    this.values.delete(key);
  }

  private recordWrite(key: string): void {
    if (this.remainingWriteCount === 0) throw new Error(`Writing key "${key}" failed`);
    this.remainingWriteCount--;
    this.writtenKeys.push(key);
  }
}
