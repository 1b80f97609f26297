import { BATCH_TIMEOUT_MS, LOAD_TIMEOUT_MS, startThreadWorker } from '../../src/engine/ModelWorker';
import { registerCleanup } from '../support/fixtures';

function startWorker() {
  const worker = startThreadWorker(require.resolve('./fakeWorkerThread'), undefined);
  registerCleanup(() => {
    worker.terminate();
    return worker.exited;
  });
  return worker;
}

async function startLoadedWorker() {
  const worker = startWorker();
  await worker.loaded;
  return worker;
}

describe('a worker thread', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('returns the result of a batch', async () => {
    const worker = await startLoadedWorker();

    expect(await worker.translateBatch(['one', 'two'])).toEqual(['one', 'two']);
  });

  it('rejects the batch when it throws', async () => {
    const worker = await startLoadedWorker();

    await expect(worker.translateBatch(['throw'])).rejects.toMatchObject({
      message: 'Simulated crash',
    });
  });

  it('rejects the batch when it exits', async () => {
    const worker = await startLoadedWorker();

    await expect(worker.translateBatch(['exit'])).rejects.toThrow('exited with code 3');
  });

  it('rejects the batch when it hangs', async () => {
    const worker = await startLoadedWorker();
    const result = worker.translateBatch(['hang']);

    jest.advanceTimersByTime(BATCH_TIMEOUT_MS);

    await expect(result).rejects.toThrow('did not respond');
  });

  it('rejects a load that exceeds its timeout', async () => {
    const worker = startWorker();

    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

    await expect(worker.loaded).rejects.toThrow('did not respond');
  });

  it('does not time out while it is idle', async () => {
    const worker = await startLoadedWorker();
    await worker.translateBatch(['first']);

    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

    expect(await worker.translateBatch(['second'])).toEqual(['second']);
  });
});
