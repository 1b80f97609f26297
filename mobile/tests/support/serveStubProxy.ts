import { StubProxy } from '@mafhoom/dev/src/stubs/StubProxy';
import { setupServer } from 'msw/native';

const server = setupServer();

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());

/** Routes requests to a new stub, and returns it. */
export function serveStubProxy() {
  const proxy = new StubProxy();
  server.resetHandlers(...proxy.handlers);
  return proxy;
}
