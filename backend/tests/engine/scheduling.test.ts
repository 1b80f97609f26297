import { QueueFullError } from '../../src/engine/errors';
import { MAX_BYPASS_COUNT, MAX_PENDING_TOKENS_PER_CORE } from '../../src/engine/JobQueue';
import { MAX_BATCH_TOKEN_COUNT } from '../../src/engine/TranslationJob';
import { createLongText, createTestPool } from './createTestPool';

const QUEUE_BATCH_COUNT = MAX_PENDING_TOKENS_PER_CORE / MAX_BATCH_TOKEN_COUNT;

describe('batching', () => {
  it('returns the translations in the order of the request', async () => {
    const { runJob } = createTestPool();

    const result = await runJob('en-ar', ['short', 'the longest sentence', 'a medium one']);

    expect(result).toEqual(['SHORT', 'THE LONGEST SENTENCE', 'A MEDIUM ONE']);
  });

  it('starts no worker for an empty request', async () => {
    const { runJob, workers } = createTestPool();

    expect(await runJob('en-ar', [])).toEqual([]);
    expect(workers).toEqual([]);
  });

  it('groups sentences of similar length', async () => {
    const { runJob, workers } = createTestPool();
    const long = 'a '.repeat(MAX_BATCH_TOKEN_COUNT / 2 - 2);

    await runJob('en-ar', ['one', long, 'two', long]);

    expect(workers[0].batches).toEqual([
      [long, long],
      ['one', 'two'],
    ]);
  });

  it('divides less than four full batches evenly among four idle workers', async () => {
    const { runJob, workers } = createTestPool({ workerCount: 4, coreCount: 4 });
    await runJob('en-ar', createLongText(8));
    const sentence = 'b '.repeat(MAX_BATCH_TOKEN_COUNT / 4 - 2);

    await runJob('en-ar', Array(8).fill(sentence));

    expect(workers.map(({ batches }) => batches.at(-1))).toEqual(
      Array(4).fill([sentence, sentence]),
    );
  });
});

describe('priority', () => {
  it('runs a short request directly after the current batch of a long one', async () => {
    const { runJob, submitJob, workers } = createTestPool();
    void submitJob('en-ar', createLongText(10));
    await workers[0].completeOperation();

    await runJob('en-ar', ['short']);

    expect(workers[0].batches[1]).toEqual(['short']);
  });

  it('gives a long request a batch while short ones are waiting', async () => {
    const { submitJob, runUntilIdle, workers } = createTestPool();
    void submitJob('en-ar', createLongText(10));
    for (let index = 0; index < 20; index++) void submitJob('en-ar', ['short']);

    await runUntilIdle();

    expect(workers[0].batches[MAX_BYPASS_COUNT]).toEqual(createLongText(1));
  });

  it('starts a request at once on its idle worker while another model uses every core', async () => {
    const { runJob, submitJob, workers } = createTestPool({ workerCount: 3, coreCount: 2 });
    await runJob('ar-en');
    void submitJob('en-ar', createLongText(10));

    void submitJob('ar-en', ['short']);

    expect(workers[0].batches.at(-1)).toEqual(['short']);
  });
});

describe('an aborted request', () => {
  it('rejects with the reason while its batch is still running', async () => {
    const { submitJob, workers } = createTestPool();
    const controller = new AbortController();
    const result = submitJob('en-ar', createLongText(10), controller.signal);
    await workers[0].completeOperation();

    controller.abort('superseded');

    expect(await result).toBe('superseded');
  });

  it('frees its worker after the current batch', async () => {
    const { submitJob, workers } = createTestPool();
    const controller = new AbortController();
    void submitJob('en-ar', createLongText(10), controller.signal);
    await workers[0].completeOperation();

    controller.abort();
    await workers[0].completeOperation();

    expect(workers[0].state).toBe('idle');
  });

  it('starts no worker if it was aborted beforehand', async () => {
    const { submitJob, workers } = createTestPool();

    await submitJob('en-ar', ['hello'], AbortSignal.abort());

    expect(workers).toEqual([]);
  });
});

describe('the queue limit', () => {
  it('rejects a long request at once when the queue is full', async () => {
    const { submitJob } = createTestPool();
    void submitJob('en-ar', createLongText(QUEUE_BATCH_COUNT));

    expect(await submitJob('en-fr', createLongText(2))).toBeInstanceOf(QueueFullError);
  });

  it('admits a short request when long ones fill the queue', async () => {
    const { submitJob, runJob } = createTestPool();
    void submitJob('en-ar', createLongText(QUEUE_BATCH_COUNT));

    expect(await runJob('en-ar', ['short'])).toEqual(['SHORT']);
  });

  it('also bounds short requests', async () => {
    const { submitJob } = createTestPool();
    for (let index = 0; index < 2 * QUEUE_BATCH_COUNT; index++) {
      void submitJob('en-ar', createLongText(1));
    }

    expect(await submitJob('en-ar', createLongText(1))).toBeInstanceOf(QueueFullError);
  });

  it('admits a request of any size to an empty queue', async () => {
    const { runJob } = createTestPool();

    const result = await runJob('en-ar', createLongText(2 * QUEUE_BATCH_COUNT));

    expect(result).toHaveLength(2 * QUEUE_BATCH_COUNT);
  });
});
