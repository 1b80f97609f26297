import type { Translation } from '../../../state/historyEntry';
import type { HistoryState } from '../../../state/historyStore';

const INPUT_IDLE_MS = 2_000;

/** Saves a result once the input has been idle, so that a sentence is not saved word by word. */
export class HistoryRecorder {
  private lastEditTime = 0;
  private lastEntryId: string | undefined;
  private pendingTranslation: Translation | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly saveTranslation: HistoryState['saveTranslation']) {}

  /** Drops the pending save, which the edit has made stale. */
  recordEdit(): void {
    this.lastEditTime = Date.now();
    this.cancelSave();
  }

  scheduleSave(translation: Translation): void {
    this.cancelSave();
    this.pendingTranslation = translation;
    this.timer = setTimeout(() => this.flushSave(), this.lastEditTime + INPUT_IDLE_MS - Date.now());
  }

  flushSave(): void {
    if (!this.pendingTranslation) return;
    this.lastEntryId = this.saveTranslation(this.pendingTranslation, this.lastEntryId).id;
    this.cancelSave();
  }

  /** Makes the next save create an entry instead of extending the last one. */
  startNewEntry(): void {
    this.lastEntryId = undefined;
  }

  private cancelSave(): void {
    clearTimeout(this.timer);
    this.pendingTranslation = null;
  }
}
