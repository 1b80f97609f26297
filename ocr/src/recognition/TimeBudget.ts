/** Ends the search in noise and halftone, where no candidate is text. */
export const IDLE_TIMEOUT_MS = 10_000;
/** Returns the lines read so far before the app's own timeout discards them. */
export const TOTAL_TIMEOUT_MS = 30_000;

export class TimeBudget {
  /** True once `checkExpired` has told a caller to skip work. */
  hasExpired = false;
  private readonly startTimeMs: number;
  private progressTimeMs: number;

  constructor(private readonly getTimeMs: () => number) {
    this.startTimeMs = getTimeMs();
    this.progressTimeMs = this.startTimeMs;
  }

  /** Restarts the idle timeout. */
  recordProgress(): void {
    this.progressTimeMs = this.getTimeMs();
  }

  checkExpired(): boolean {
    const timeMs = this.getTimeMs();
    this.hasExpired ||=
      timeMs - this.progressTimeMs > IDLE_TIMEOUT_MS ||
      timeMs - this.startTimeMs > TOTAL_TIMEOUT_MS;
    return this.hasExpired;
  }
}
