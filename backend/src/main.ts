import { pino } from 'pino';
import { createBergamotEngine } from './engine/createBergamotEngine';
import { findInstalledModel } from './models/modelFiles';
import { ALL_PAIRS, ARABIC_PAIRS } from './models/modelManifest';
import { formatError, runCommand } from './runCommand';
import { readSettings } from './settings';
import { startServer } from './startServer';

async function assertAnyModelInstalled(modelsDirectory: string): Promise<void> {
  const models = await Promise.all(
    ALL_PAIRS.map((pair) => findInstalledModel(modelsDirectory, pair)),
  );
  if (!models.some(Boolean)) {
    throw new Error(`${modelsDirectory} holds no model. Run: npm run models:download -- ar`);
  }
}

/** The listeners stay registered, because npm repeats the signal that a terminal sends. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

runCommand(async () => {
  const settings = readSettings(process.env);
  await assertAnyModelInstalled(settings.modelsDirectory);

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
