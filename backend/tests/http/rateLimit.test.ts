import {
  createTestApp,
  readError,
  VALID_REQUEST,
  type RequestOptions,
} from '../support/createTestApp';

/** Returns the response to `second`, at a limit of one request per minute. */
async function sendTwoRequests(
  first: RequestOptions,
  second: RequestOptions,
  trustedProxyCount = 0,
): Promise<Response> {
  const { sendRequest } = await createTestApp({
    environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: String(trustedProxyCount) },
  });
  await sendRequest('/translate', { body: VALID_REQUEST, ...first });
  return sendRequest('/translate', { body: VALID_REQUEST, ...second });
}

function createForwardedRequest(addresses: string): RequestOptions {
  return { headers: { 'X-Forwarded-For': addresses } };
}

describe('the rate limit', () => {
  it('rejects a request over the limit with 429', async () => {
    const response = await sendTwoRequests({}, {});

    expect(await readError(response)).toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('says when to retry', async () => {
    const { headers } = await sendTwoRequests({}, {});

    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('admits the 150 requests of a 12-page scan by default', async () => {
    const { sendRequest } = await createTestApp();

    const responses = await Promise.all(
      Array.from({ length: 150 }, () => sendRequest('/translate', { body: VALID_REQUEST })),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(150);
  });

  it('exempts the health check', async () => {
    const { sendRequest } = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await sendRequest('/translate', { body: VALID_REQUEST });

    const response = await sendRequest('/health', { method: 'GET' });

    expect(response.status).toBe(200);
  });

  it.each([
    ['separates two IPv4 addresses', '192.0.2.1', '192.0.2.2', 200],
    ['separates two IPv4-mapped addresses', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['separates two IPv6 prefixes', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['combines the addresses of one IPv6 prefix', '2001:db8:0:1::1', '2001:db8:0:1:a::2', 429],
  ])('%s', async (_, first, second, expectedStatus) => {
    const response = await sendTwoRequests({ remoteAddress: first }, { remoteAddress: second });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('X-Forwarded-For', () => {
  it.each([
    ['is ignored without a trusted proxy', 0, '192.0.2.7', '192.0.2.8', 429],
    ['identifies the client behind one proxy', 1, '192.0.2.7', '192.0.2.8', 200],
    ['is ignored before the trusted entry', 1, '192.0.2.5, 192.0.2.7', '192.0.2.6, 192.0.2.7', 429],
    ['identifies the client behind two', 2, '192.0.2.7, 192.0.2.9', '192.0.2.8, 192.0.2.9', 200],
    ['is ignored with fewer entries than proxies', 2, '192.0.2.7', '192.0.2.8', 429],
    ['is ignored when the entry is not an address', 1, 'first', 'second', 429],
  ])('%s', async (_, trustedProxyCount, first, second, expectedStatus) => {
    const response = await sendTwoRequests(
      createForwardedRequest(first),
      createForwardedRequest(second),
      trustedProxyCount,
    );

    expect(response.status).toBe(expectedStatus);
  });
});
