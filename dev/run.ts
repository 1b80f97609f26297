import { parseArgs } from 'node:util';
import { runCommand } from '@mafhoom/backend/runCommand';
import { readSettings } from '@mafhoom/backend/settings';
import { startServer } from '@mafhoom/backend/startServer';
import { cors } from 'hono/cors';
import { pino } from 'pino';
import { startExpo } from '../scripts/expoCli';
import { createDevEngine } from './src/server/createDevEngine';

const PREVIEW_PORT = '8081';
const PREVIEW_ORIGINS = [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`];

runCommand(async () => {
  const { values } = parseArgs({ options: { offline: { type: 'boolean', default: false } } });
  const settings = readSettings(process.env);
  const proxy = await startServer({
    settings,
    engine: await createDevEngine({ settings, isOffline: values.offline, printLine: console.log }),
    logger: pino({ level: 'warn' }),
    middleware: [cors({ origin: PREVIEW_ORIGINS })],
  });
  console.log(`Proxy:   ${proxy.url}\nPreview: ${PREVIEW_ORIGINS[0]}`);

  const metro = startExpo('dev', ['start', '--localhost', '--port', PREVIEW_PORT], proxy.url);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());
  process.on('SIGINT', () => metro.kill());
});
