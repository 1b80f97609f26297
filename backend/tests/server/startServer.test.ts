import { once } from 'node:events';
import { pino } from 'pino';
import { requestTranslation } from '../../../benchmarks/proxyProcess';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/startServer';
import { VALID_REQUEST } from '../support/createTestApp';
import { FakeDeferredEngine } from '../support/FakeDeferredEngine';
import { registerCleanup } from '../support/fixtures';

async function startTestServer(port = '0') {
  const engine = new FakeDeferredEngine();
  const settings = readSettings({ PORT: port });
  const server = await startServer({ engine, settings, logger: pino({ enabled: false }) });
  registerCleanup(server.close);
  return { engine, server };
}

describe('startServer', () => {
  it('aborts the translation when the client disconnects', async () => {
    const { engine, server } = await startTestServer();
    const controller = new AbortController();
    const response = requestTranslation(server.url, VALID_REQUEST, controller.signal);
    const { signal } = await engine.waitForCall();

    controller.abort();
    await Promise.allSettled([response, once(signal, 'abort')]);

    expect(signal.reason).toMatchObject({ code: 'request_aborted' });
  });

  it('rejects an oversized body by its Content-Length', async () => {
    const { server } = await startTestServer();

    const response = requestTranslation(server.url, { ...VALID_REQUEST, text: 'a'.repeat(70_000) });

    await expect(response).rejects.toThrow('body_too_large');
  });

  it('completes a request that is in progress when it closes', async () => {
    const { engine, server } = await startTestServer();
    const response = requestTranslation(server.url, VALID_REQUEST);
    const call = await engine.waitForCall();

    const closed = server.close();
    call.resolve(['القطة نائمة.']);
    await closed;

    expect(await response).toMatchObject({ text: 'القطة نائمة.' });
  });

  it('ends a keep-alive connection after the response when it closes', async () => {
    const { engine, server } = await startTestServer();
    const response = fetch(`${server.url}/translate`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(VALID_REQUEST),
    });
    const call = await engine.waitForCall();

    void server.close();
    call.resolve(['القطة نائمة.']);

    expect((await response).headers.get('Connection')).toBe('close');
  });

  it('rejects when the port is in use', async () => {
    const { server } = await startTestServer();

    await expect(startTestServer(new URL(server.url).port)).rejects.toThrow('EADDRINUSE');
  });
});
