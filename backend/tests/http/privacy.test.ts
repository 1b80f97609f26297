import { ModelLoadError } from '../../src/engine/errors';
import { createFailingEngine, createTestApp, VALID_REQUEST } from '../support/createTestApp';

const USER_TEXT = 'confidential';
const CLIENT_ADDRESS = '203.0.113.77';
const BODY = { ...VALID_REQUEST, text: `This is ${USER_TEXT}.` };
const CLIENT_OPTIONS = {
  remoteAddress: CLIENT_ADDRESS,
  headers: {
    'X-Forwarded-For': CLIENT_ADDRESS,
    'X-Request-Id': USER_TEXT,
    'User-Agent': USER_TEXT,
  },
};
const PRIVATE_DATA = new RegExp(`${USER_TEXT}|${CLIENT_ADDRESS}`);

interface FailureCase {
  name: string;
  path?: string;
  body?: string | object;
  engineError?: Error;
}

const FAILURE_CASES: FailureCase[] = [
  { name: 'malformed JSON', body: `{"text": ${USER_TEXT}}` },
  { name: 'a wrong type', body: { ...BODY, text: { [USER_TEXT]: USER_TEXT } } },
  { name: 'an unknown language', body: { ...BODY, target: USER_TEXT } },
  { name: 'a long text', body: { ...BODY, text: USER_TEXT.repeat(1000) } },
  { name: 'an oversized body', body: { ...BODY, text: USER_TEXT.repeat(10_000) } },
  { name: 'an unknown path', path: `/${USER_TEXT}?text=${USER_TEXT}` },
  { name: 'an exception', engineError: new Error(`Cannot translate ${USER_TEXT}`) },
  { name: 'text that resembles a stack frame', engineError: new Error(`\n    at ${USER_TEXT}`) },
  { name: 'a cause', engineError: new ModelLoadError('en-ar', { cause: new Error(USER_TEXT) }) },
];

describe("the user's text and address", () => {
  it.each(['/translate', '/detect'])('are absent from the log of %s', async (path) => {
    const { sendRequest, logLines } = await createTestApp();

    await sendRequest(path, { ...CLIENT_OPTIONS, body: BODY });

    expect(logLines).toEqual([expect.not.stringMatching(PRIVATE_DATA)]);
  });

  it.each(FAILURE_CASES)('are absent from the log and the error for $name', async (failure) => {
    const { path = '/translate', body = BODY, engineError } = failure;
    const engine = engineError && createFailingEngine(engineError);
    const { sendRequest, logLines } = await createTestApp({ engine });

    const response = await sendRequest(path, { ...CLIENT_OPTIONS, body });

    expect(await response.text()).not.toMatch(PRIVATE_DATA);
    expect(logLines).toEqual([expect.not.stringMatching(PRIVATE_DATA)]);
  });

  it('are absent from the log and the error for a rate-limited request', async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' };
    const { sendRequest, logLines } = await createTestApp({ environment });
    await sendRequest('/translate', { ...CLIENT_OPTIONS, body: BODY });

    const response = await sendRequest('/translate', { ...CLIENT_OPTIONS, body: BODY });

    expect(await response.text()).not.toMatch(PRIVATE_DATA);
    expect(logLines[1]).not.toMatch(PRIVATE_DATA);
  });
});

describe('the log', () => {
  it('records the route and the status', async () => {
    const { sendRequest, logLines } = await createTestApp();

    await sendRequest('/translate', { body: BODY });

    expect(JSON.parse(logLines[0])).toMatchObject({ route: '/translate', status: 200 });
  });

  it('records the type and the origin of an unexpected error', async () => {
    const engine = createFailingEngine(new RangeError(USER_TEXT));
    const { sendRequest, logLines } = await createTestApp({ engine });

    await sendRequest('/translate', { body: BODY });

    expect(JSON.parse(logLines[0]).error).toMatchObject({
      type: 'RangeError',
      stackFrames: expect.arrayContaining([expect.stringContaining('privacy.test.ts')]),
    });
  });
});
