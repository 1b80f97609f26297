import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Holds one model and translates one batch at a time. */
export interface ModelWorker {
  /** Rejects if the model fails to load in time. */
  loaded: Promise<unknown>;
  /** Resolves when the worker has ended, for any reason, and has released its memory. */
  exited: Promise<unknown>;
  /** Rejects if the worker crashes or times out. The caller then terminates it. */
  translateBatch(sentences: string[]): Promise<string[]>;
  terminate(): void;
}

export const LOAD_TIMEOUT_MS = 60_000;
export const BATCH_TIMEOUT_MS = 10_000;

/** The TypeScript file at `entryPath` posts one message when loaded, then one per batch. */
export function startThreadWorker(entryPath: string, workerData: unknown): ModelWorker {
  const thread = new Worker(entryPath, {
    workerData,
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  const failure = new AbortController();
  thread.on('error', (error) => failure.abort(error));
  thread.on('exit', (code) => failure.abort(new Error(`The thread exited with code ${code}.`)));

  async function receiveMessage<Message>(timeoutMs: number): Promise<Message> {
    const timer = setTimeout(() => {
      failure.abort(new Error(`The thread did not respond within ${timeoutMs} ms.`));
    }, timeoutMs);
    try {
      const [message] = await once(thread, 'message', { signal: failure.signal });
      return message;
    } catch {
      throw failure.signal.reason;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    loaded: receiveMessage(LOAD_TIMEOUT_MS),
    exited: new Promise((resolve) => thread.once('exit', resolve)),
    translateBatch: (sentences) => {
      thread.postMessage(sentences);
      return receiveMessage(BATCH_TIMEOUT_MS);
    },
    terminate: () => void thread.terminate(),
  };
}
