import { pino } from 'pino';
import { createApp, type AppOptions } from '../../src/createApp';
import type { TranslationEngine } from '../../src/engine/TranslationEngine';
import { readSettings } from '../../src/settings';
import { FakeTranslationEngine } from '../translation/FakeTranslationEngine';

interface TestAppOptions extends Partial<Pick<AppOptions, 'engine' | 'middleware'>> {
  environment?: Record<string, string>;
}

export interface RequestOptions {
  method?: string;
  /** A string or a stream is sent as it is, and any other object as JSON. */
  body?: string | object;
  headers?: Record<string, string>;
  /** The address that the simulated socket reports. */
  remoteAddress?: string;
}

export const VALID_REQUEST = { text: 'The cat is sleeping.', source: 'en', target: 'ar' };

export function createFailingEngine(error: Error): TranslationEngine {
  return { translateSentences: () => Promise.reject(error) };
}

/** Serves requests in process, and records the log. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { engine = new FakeTranslationEngine(), environment = {}, middleware } = options;
  const logLines: string[] = [];
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  const app = await createApp({ engine, settings: readSettings(environment), logger, middleware });

  async function sendRequest(path: string, request: RequestOptions = {}): Promise<Response> {
    const { method = 'POST', body, headers, remoteAddress = '192.0.2.1' } = request;
    const init = {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body:
        typeof body === 'string' || body instanceof ReadableStream ? body : JSON.stringify(body),
      duplex: 'half',
    };
    return app.request(path, init, { incoming: { socket: { remoteAddress } } });
  }

  return { sendRequest, logLines };
}

export async function readError(response: Response) {
  const { error } = await response.json();
  return { status: response.status, ...error };
}
