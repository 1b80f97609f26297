import fc from 'fast-check';
import { createLongText, createTestPool, LARGE_MODEL_NAME } from './createTestPool';

describe('starting workers', () => {
  it('gives a long text one worker per core', async () => {
    const { runJob, workers } = createTestPool({ workerCount: 7, coreCount: 4 });

    await runJob('en-ar', createLongText(20));

    expect(workers.map(({ batches }) => batches.length)).toEqual([5, 5, 5, 5]);
  });

  it('starts no extra worker for less work than a model load', async () => {
    const { runJob, workers } = createTestPool({ workerCount: 7, coreCount: 4 });

    await runJob('en-ar', createLongText(2));

    expect(workers).toHaveLength(1);
  });

  it('replaces only one of seven workers when long texts change direction', async () => {
    const { runJob, workers } = createTestPool({ workerCount: 7, coreCount: 4 });
    await runJob('en-ar', createLongText(20));
    await runJob('ar-en', createLongText(20));
    const startedWorkerCount = workers.length;

    await runJob('en-ar', createLongText(20));

    expect(workers).toHaveLength(startedWorkerCount + 1);
  });
});

describe('eviction', () => {
  it('removes the least recently used model', async () => {
    const { runJob, listLoadedModels } = createTestPool({ workerCount: 2 });

    for (const modelName of ['en-fr', 'en-de', 'en-fr', 'en-es']) await runJob(modelName);

    expect(listLoadedModels()).toEqual(['en-fr', 'en-es']);
  });

  it('starts no replacement before the evicted worker has exited', async () => {
    const { runJob, submitJob, workers } = createTestPool();
    await runJob('en-fr');

    void submitJob('en-de', ['hello']);

    expect(workers.map(({ state }) => state)).toEqual(['terminating']);
  });

  it('removes two workers for a large model', async () => {
    const { runJob, listLoadedModels } = createTestPool({ workerCount: 3 });

    for (const modelName of ['en-fr', 'en-de', 'en-es', LARGE_MODEL_NAME]) await runJob(modelName);

    expect(listLoadedModels()).toEqual(['en-es', LARGE_MODEL_NAME]);
  });

  it('keeps the last worker of a pinned model', async () => {
    const { pool, runJob, listLoadedModels } = createTestPool({ workerCount: 2, coreCount: 2 });
    pool.pinModel('en-ar');
    await runJob('en-ar', createLongText(10));

    for (const modelName of ['en-fr', 'en-de']) await runJob(modelName, createLongText(10));

    expect(listLoadedModels()).toEqual(['en-ar', 'en-de']);
  });

  it('removes a pinned model from a pool that has no other worker', async () => {
    const { pool, runJob } = createTestPool();
    pool.pinModel('en-ar');
    await runJob('en-ar');

    expect(await runJob('en-fr', ['hello'])).toEqual(['HELLO']);
  });

  it('takes an extra worker from a long text for a model that has none', async () => {
    const { submitJob, workers } = createTestPool({ workerCount: 2, coreCount: 2 });
    void submitJob('en-ar', createLongText(20));
    for (const worker of workers) await worker.completeOperation();

    void submitJob('en-fr', ['hello']);
    await workers[0].completeOperation();

    expect(workers.map(({ state }) => state)).toEqual(['terminating', 'busy']);
  });

  it('serves a waiting model before later requests for the loaded one', async () => {
    const { submitJob, runUntilIdle, workers } = createTestPool();
    void submitJob('en-ar', ['first']);
    void submitJob('en-fr', ['second']);
    void submitJob('en-ar', ['third']);

    await runUntilIdle();

    expect(workers.flatMap(({ batches }) => batches.flat())).toEqual(['first', 'second', 'third']);
  });
});

describe('any order of requests and worker events', () => {
  const submission = fc.record({
    modelName: fc.constantFrom('ar-en', 'en-ar', 'en-fr', 'en-de', LARGE_MODEL_NAME),
    batchCount: fc.integer({ min: 1, max: 4 }),
    /** Indexes of the workers that complete an operation before the next submission. */
    workerIndexes: fc.array(fc.nat(3), { maxLength: 5 }),
  });
  const scenario = fc.record({
    workerCount: fc.integer({ min: 1, max: 5 }),
    coreCount: fc.integer({ min: 1, max: 4 }),
    submissions: fc.array(submission, { minLength: 3, maxLength: 6 }),
  });

  it('completes every request without exceeding the worker count', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async ({ submissions, ...options }) => {
        const { pool, workers, submitJob, runUntilIdle, listLoadedModels } =
          createTestPool(options);
        pool.pinModel('ar-en');
        pool.pinModel('en-ar');
        const results: unknown[] = [];

        for (const { modelName, batchCount, workerIndexes } of submissions) {
          void submitJob(modelName, createLongText(batchCount)).then((result) =>
            results.push(result),
          );
          for (const index of workerIndexes) {
            await workers
              .filter((worker) => worker.hasPendingOperation)
              [index]?.completeOperation();
            expect(listLoadedModels().length).toBeLessThanOrEqual(options.workerCount);
          }
        }
        await runUntilIdle();

        expect(results.filter(Array.isArray)).toHaveLength(submissions.length);
      }),
      { numRuns: 500 },
    );
  });
});
