import { MAX_TEXT_LENGTH, REQUEST_TIMEOUT_MS } from '@mafhoom/common/api';
import {
  ModelLoadError,
  ModelNotInstalledError,
  QueueFullError,
  WorkerFailedError,
} from '../../src/engine/errors';
import { MAX_BODY_BYTES } from '../../src/middleware/jsonBody';
import {
  createFailingEngine,
  createTestApp,
  readError,
  VALID_REQUEST,
} from '../support/createTestApp';
import { FakeDeferredEngine } from '../support/FakeDeferredEngine';

describe.each(['/translate', '/detect'])('an invalid body for %s', (path) => {
  it.each([
    ['malformed JSON', 400, 'malformed_json', '{"text":'],
    ['an empty body', 400, 'malformed_json', ''],
    ['null', 400, 'invalid_request', 'null'],
    ['a missing text', 400, 'invalid_request', { ...VALID_REQUEST, text: undefined }],
    ['a numeric text', 400, 'invalid_request', { ...VALID_REQUEST, text: 5 }],
    ['10,001 characters', 413, 'text_too_long', { ...VALID_REQUEST, text: 'a'.repeat(10_001) }],
    ['5,001 surrogate pairs', 413, 'text_too_long', { ...VALID_REQUEST, text: '😀'.repeat(5001) }],
    ['an oversized body', 413, 'body_too_large', ' '.repeat(MAX_BODY_BYTES + 1)],
  ])('%s gets %i %s', async (_, status, code, body) => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest(path, { body });

    expect(await readError(response)).toEqual({ status, code, message: expect.any(String) });
  });
});

describe('an invalid request', () => {
  it.each([
    ['source', 'xx'],
    ['target', 'xx'],
    ['target', 'auto'],
    ['target', '../ar'],
  ])('with %s "%s" gets an error that names the field', async (field, value) => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest('/translate', {
      body: { ...VALID_REQUEST, [field]: value },
    });

    expect(await readError(response)).toEqual({
      status: 400,
      code: 'unsupported_language',
      message: `${field}: must be a supported language code`,
    });
  });

  it('with text that normalization expands beyond the work limit gets 422', async () => {
    const { sendRequest } = await createTestApp();
    const body = { text: '\uFDFA'.repeat(MAX_TEXT_LENGTH), source: 'ar', target: 'en' };

    const response = await sendRequest('/translate', { body });

    expect(await readError(response)).toMatchObject({ status: 422, code: 'text_too_complex' });
  });

  it('whose upload is interrupted is not a server error', async () => {
    const { sendRequest } = await createTestApp();
    const resetError = Object.assign(new Error('aborted'), { code: 'ECONNRESET' });
    const body = new ReadableStream({ pull: (controller) => controller.error(resetError) });

    const response = await sendRequest('/translate', { body });

    expect(await readError(response)).toMatchObject({ status: 400, code: 'request_aborted' });
  });

  it('with another media type gets 415', async () => {
    const { sendRequest } = await createTestApp();
    const headers = { 'Content-Type': 'text/plain' };

    const response = await sendRequest('/translate', { body: VALID_REQUEST, headers });

    expect(await readError(response)).toMatchObject({
      status: 415,
      code: 'unsupported_media_type',
    });
  });

  it('with an unknown path gets 404', async () => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest('/languages', { method: 'GET' });

    expect(await readError(response)).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('with the wrong method gets 405', async () => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest('/translate', { method: 'GET' });

    expect(await readError(response)).toMatchObject({ status: 405, code: 'method_not_allowed' });
  });
});

describe('an engine failure', () => {
  it.each([
    [501, 'model_not_installed', new ModelNotInstalledError('en', 'ar')],
    [500, 'model_load_failed', new ModelLoadError('en-ar')],
    [500, 'worker_failed', new WorkerFailedError('en-ar')],
    [503, 'queue_full', new QueueFullError()],
    [500, 'internal_error', new TypeError('unexpected')],
  ])('gets %i %s', async (status, code, error) => {
    const { sendRequest } = await createTestApp({ engine: createFailingEngine(error) });

    const response = await sendRequest('/translate', { body: VALID_REQUEST });

    expect(await readError(response)).toEqual({ status, code, message: expect.any(String) });
  });

  it('says when to retry if the queue is full', async () => {
    const engine = createFailingEngine(new QueueFullError());
    const { sendRequest } = await createTestApp({ engine });

    const { headers } = await sendRequest('/translate', { body: VALID_REQUEST });

    expect(headers.get('Retry-After')).toBe('5');
  });
});

describe('a translation that never completes', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  async function runUntilClientTimeout() {
    const engine = new FakeDeferredEngine();
    const { sendRequest } = await createTestApp({ engine });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const pendingResponse = sendRequest('/translate', { body: VALID_REQUEST });
    const { signal } = await engine.waitForCall();
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
    return { response: await pendingResponse, signal };
  }

  it("gets 504 before the app's own timeout", async () => {
    const { response } = await runUntilClientTimeout();

    expect(await readError(response)).toMatchObject({ status: 504, code: 'timeout' });
  });

  it('is aborted in the engine', async () => {
    const { signal } = await runUntilClientTimeout();

    expect(signal.aborted).toBe(true);
  });
});
