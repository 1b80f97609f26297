import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { REQUEST_TIMEOUT_MS } from '@mafhoom/common/api';
import type { MiddlewareHandler } from 'hono';
import { createApp, type AppOptions } from './createApp';
import type { Settings } from './settings';

export interface ServerOptions extends AppOptions {
  settings: Settings;
}

export interface RunningServer {
  url: string;
  /** Stops listening, and resolves when the requests in progress have completed. */
  close(): Promise<void>;
}

/** Longer than nginx's 60 s, so that nginx never reuses a connection that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** `server.close()` closes only the connections that are idle when it is called. */
function disableKeepAliveOnClose(server: Server): MiddlewareHandler {
  return async (context, next) => {
    await next();
    if (!server.listening) context.header('Connection', 'close');
  };
}

async function closeServer(server: Server): Promise<void> {
  // After REQUEST_TIMEOUT_MS, only connections that never sent a complete request remain.
  const timer = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timer);
}

/** Resolves when the server is listening. The caller closes the engine after the server. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, middleware = [] } = options;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const app = await createApp({
    ...options,
    middleware: [disableKeepAliveOnClose(server), ...middleware],
  });
  server.on('request', getRequestListener(app.fetch));
  await once(server.listen(settings.port, settings.host), 'listening');

  const { address, port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    close: () => closeServer(server),
  };
}
