/** Enough for the chunks of a 12-page scan and of a long text with its back-translation. */
const MAX_ENTRY_COUNT = 500;

/** In-memory cache of successful responses with least-recently-used eviction. */
export class ResponseCache<Response> {
  private readonly responses = new Map<string, Response>();

  async getOrFetch(key: string, fetchResponse: () => Promise<Response>): Promise<Response> {
    const response = this.responses.get(key) ?? (await fetchResponse());
    this.responses.delete(key);
    this.responses.set(key, response);
    if (this.responses.size > MAX_ENTRY_COUNT) {
      const [oldestKey] = this.responses.keys();
      this.responses.delete(oldestKey);
    }
    return response;
  }

  /** Returns the remainder of each key that starts with `prefix`, most recently used first. */
  getKeySuffixes(prefix: string): string[] {
    return [...this.responses.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .reverse();
  }
}
