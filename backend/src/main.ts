import { pino } from 'pino';
import { createBergamotEngine } from './engine/createBergamotEngine';
import { hasInstalledModel } from './models/modelFiles';
import { ARABIC_PAIRS } from './models/modelManifest';
import { formatError, runCommand } from './runCommand';
import { readSettings } from './settings';
import { startServer } from './startServer';

/** The listeners stay registered, because npm repeats the signal that a terminal sends. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

runCommand(async () => {
  const settings = readSettings(process.env);
  if (!(await hasInstalledModel(settings.modelsDirectory))) {
    throw new Error(`No model in ${settings.modelsDirectory}. Run: npm run models:download -- ar`);
  }

  const logger = pino();
  const engine = await createBergamotEngine(settings);
  await Promise.all(
    ARABIC_PAIRS.map((pair) =>
      engine.preloadModel(pair).catch((error: unknown) => logger.warn(formatError(error))),
    ),
  );
  const server = await startServer({ engine, settings, logger });
  const terminationSignal = waitForTerminationSignal();
  logger.info({ url: server.url }, 'Listening');

  logger.info({ signal: await terminationSignal }, 'Shutting down');
  await server.close();
  await engine.close();
});
