import { resolve } from 'node:path';
import { createBergamotEngine } from '@mafhoom/backend/engine/createBergamotEngine';
import { runCommand } from '@mafhoom/backend/runCommand';
import { readSettings } from '@mafhoom/backend/settings';
import { exportPreview, serveExportedPreview } from '../../dev/src/server/exportedPreview';
import { stubEngine } from '../../dev/src/stubs/stubEngine';
import { FIXTURE_ENGINE_PORT, STUB_ENGINE_PORT } from './servers';

const MODELS_DIRECTORY = resolve(__dirname, '../../backend/tests/fixtures/models');

runCommand(async () => {
  await exportPreview();
  const fixtureEngine = await createBergamotEngine(readSettings({ MODELS_DIRECTORY }));
  await serveExportedPreview(fixtureEngine, FIXTURE_ENGINE_PORT);
  await serveExportedPreview(stubEngine, STUB_ENGINE_PORT);
});
