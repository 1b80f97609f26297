import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import { cors } from 'hono/cors';
import { createTestApp, VALID_REQUEST } from '../support/createTestApp';

describe('POST /translate', () => {
  it('returns the translation, the source language and the confidence', async () => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest('/translate', { body: VALID_REQUEST });

    expect(await response.json()).toEqual({
      text: '‹The cat is sleeping.›',
      detectedLang: 'en',
      confidence: 1,
    });
  });

  it('detects the source language when it is "auto"', async () => {
    const { sendRequest } = await createTestApp();
    const body = { text: 'القطة نائمة في الحديقة.', source: 'auto', target: 'en' };

    const response = await sendRequest('/translate', { body });

    expect(await response.json()).toMatchObject({ detectedLang: 'ar' });
  });

  it('accepts the longest text with every character escaped', async () => {
    const { sendRequest } = await createTestApp();
    const escapedText = String.raw`\u0643\u062a\u0627\u0628\u0020`.repeat(MAX_TEXT_LENGTH / 5);
    const body = `{"text":"${escapedText}","source":"ar","target":"en"}`;

    const response = await sendRequest('/translate', { body });

    expect(response.status).toBe(200);
  });
});

describe('POST /detect', () => {
  it('returns the language and the confidence', async () => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest('/detect', { body: { text: 'أين محطة القطار؟' } });

    expect(await response.json()).toEqual({ lang: 'ar', confidence: expect.any(Number) });
  });
});

describe('GET /health', () => {
  it('reports that the proxy is running', async () => {
    const { sendRequest } = await createTestApp();

    const response = await sendRequest('/health', { method: 'GET' });

    expect(await response.json()).toEqual({ status: 'ok' });
  });
});

describe('response headers', () => {
  it('include the request ID of the log line', async () => {
    const { sendRequest, logLines } = await createTestApp();

    const { headers } = await sendRequest('/translate', { body: VALID_REQUEST });

    expect(headers.get('X-Request-Id')).toBe(JSON.parse(logLines[0]).requestId);
  });

  it('include the security headers on an error', async () => {
    const { sendRequest } = await createTestApp();

    const { headers } = await sendRequest('/translate', { body: '{' });

    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  });

  it('forbid caching a translation', async () => {
    const { sendRequest } = await createTestApp();

    const { headers } = await sendRequest('/translate', { body: VALID_REQUEST });

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('allow no cross-origin request by default', async () => {
    const { sendRequest } = await createTestApp();

    const { headers } = await sendRequest('/translate', { body: VALID_REQUEST });

    expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
  });

  it('include those of injected middleware on an error', async () => {
    const { sendRequest } = await createTestApp({ middleware: [cors()] });

    const { headers } = await sendRequest('/translate', { body: '{' });

    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});
