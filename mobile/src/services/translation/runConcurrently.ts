import { runWithChildController } from './runWithChildController';

/** iOS opens four connections per host; a queued request would spend its timeout waiting. */
const MAX_CONCURRENT_TASK_COUNT = 4;

/** Starts `runTask` for each item, in order. The first failure aborts the other tasks. */
export async function runConcurrently<T>(
  items: readonly T[],
  signal: AbortSignal,
  runTask: (item: T, index: number, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  let nextIndex = 0;

  async function runRemainingTasks(controller: AbortController): Promise<void> {
    while (nextIndex < items.length) {
      if (controller.signal.aborted) throw new Error('The remaining tasks were aborted');
      const index = nextIndex++;
      await runTask(items[index], index, controller.signal).catch((error: unknown) => {
        controller.abort();
        throw error;
      });
    }
  }

  await runWithChildController(signal, (controller) =>
    Promise.all(
      Array.from({ length: MAX_CONCURRENT_TASK_COUNT }, () => runRemainingTasks(controller)),
    ),
  );
}
