import { ModelLoadError, WorkerFailedError } from '../../src/engine/errors';
import { createLongText, createTestPool } from './createTestPool';

describe('a worker that fails during a batch', () => {
  async function failFirstOfTwoRequests() {
    const { runJob, submitJob, runUntilIdle, workers } = createTestPool();
    await runJob('en-ar');
    const results = [submitJob('en-ar', ['running']), submitJob('en-ar', ['queued'])];
    await workers[0].failOperation();
    await runUntilIdle();
    return Promise.all(results);
  }

  it('fails the request of that batch', async () => {
    const [runningResult] = await failFirstOfTwoRequests();

    expect(runningResult).toBeInstanceOf(WorkerFailedError);
  });

  it('is replaced for the queued requests', async () => {
    const [, queuedResult] = await failFirstOfTwoRequests();

    expect(queuedResult).toEqual(['QUEUED']);
  });
});

describe('a worker that exits while idle', () => {
  it('is replaced for the next request', async () => {
    const { runJob, workers } = createTestPool();
    await runJob('en-ar');
    await workers[0].emitExit();

    await runJob('en-ar', ['next']);

    expect(workers[1].batches).toEqual([['next']]);
  });
});

describe('a model that fails to load', () => {
  it('fails only the requests for that model', async () => {
    const { submitJob, runUntilIdle, workers } = createTestPool();
    const results = ['en-fr', 'en-ar', 'en-fr'].map((name) => submitJob(name, ['hello']));

    await workers[0].failOperation();
    await runUntilIdle();

    const loadError = expect.any(ModelLoadError);
    expect(await Promise.all(results)).toEqual([loadError, ['HELLO'], loadError]);
  });

  it('is loaded again for a later request', async () => {
    const { submitJob, runJob, workers } = createTestPool();
    void submitJob('en-fr', ['hello']);
    await workers[0].failOperation();

    expect(await runJob('en-fr', ['again'])).toEqual(['AGAIN']);
  });

  it('fails no request while another of its workers is loaded', async () => {
    const options = { workerCount: 2, coreCount: 2 };
    const { submitJob, runUntilIdle, workers } = createTestPool(options);
    const result = submitJob('en-ar', createLongText(10));
    await workers[0].completeOperation();

    await workers[1].failOperation();
    await runUntilIdle();

    expect(await result).toHaveLength(10);
  });
});

describe('closing the pool', () => {
  it('ends every worker', async () => {
    const { pool, runJob, runUntilIdle, listLoadedModels } = createTestPool({ workerCount: 2 });
    await runJob('en-ar');
    await runJob('ar-en');

    await Promise.all([pool.close(), runUntilIdle()]);

    expect(listLoadedModels()).toEqual([]);
  });

  it('rejects an incomplete request', async () => {
    const { pool, submitJob } = createTestPool();
    const result = submitJob('en-ar', ['hello']);

    void pool.close();

    expect(await result).toEqual(new Error('The worker pool is closed.'));
  });

  it('rejects a later request', async () => {
    const { pool, submitJob } = createTestPool();

    await pool.close();

    expect(await submitJob('en-ar', ['hello'])).toEqual(new Error('The worker pool is closed.'));
  });
});
