import { resolve } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import type { TranslationEngine } from '@mafhoom/backend/engine/TranslationEngine';
import { readSettings } from '@mafhoom/backend/settings';
import { startServer, type RunningServer } from '@mafhoom/backend/startServer';
import { except } from 'hono/combine';
import { pino } from 'pino';
import { runExpo } from '../../../scripts/expoCli';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../dist');
const PROXY_ROUTES = ['/translate', '/detect', '/health'];

/** Builds the dev entry in production mode, for Playwright and the benchmarks. */
export function exportPreview(): Promise<void> {
  return runExpo('dev', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], '');
}

/** Serves the exported preview and the real proxy from one origin. `port` 0 selects a free port. */
export function serveExportedPreview(
  engine: TranslationEngine,
  port: number,
): Promise<RunningServer> {
  return startServer({
    engine,
    settings: readSettings({ PORT: String(port), RATE_LIMIT_PER_MINUTE: '100000' }),
    logger: pino({ level: 'silent' }),
    middleware: [
      except(
        PROXY_ROUTES,
        serveStatic({ root: OUTPUT_DIRECTORY }),
        serveStatic({ root: OUTPUT_DIRECTORY, path: 'index.html' }),
      ),
    ],
  });
}
