import {
  createBergamotEngine,
  type BergamotEngine,
} from '@mafhoom/backend/engine/createBergamotEngine';
import type { TranslationEngine } from '@mafhoom/backend/engine/TranslationEngine';
import { createProgressPrinter } from '@mafhoom/backend/models/installLanguages';
import { installModel } from '@mafhoom/backend/models/installModel';
import {
  findInstalledModel,
  getModelName,
  hasInstalledModel,
} from '@mafhoom/backend/models/modelFiles';
import { ARABIC_PAIRS, type ModelManifest } from '@mafhoom/backend/models/modelManifest';
import { formatError } from '@mafhoom/backend/runCommand';
import type { Settings } from '@mafhoom/backend/settings';
import type { LanguagePair } from '@mafhoom/common/languages';
import { stubEngine } from '../stubs/stubEngine';

interface DevEngineOptions {
  settings: Settings;
  isOffline: boolean;
  printLine: (line: string) => void;
  manifest?: ModelManifest;
}

type DevEngine = TranslationEngine & Partial<Pick<BergamotEngine, 'close'>>;

/** Returns Bergamot if it has models or can download them, and the stub engine otherwise. */
export async function createDevEngine(options: DevEngineOptions): Promise<DevEngine> {
  try {
    return await (options.isOffline ? createOfflineEngine(options) : createOnlineEngine(options));
  } catch (error) {
    options.printLine(
      `Using the stub engine, which returns "[target] text". ${formatError(error)}`,
    );
    return stubEngine;
  }
}

async function createOfflineEngine({ settings }: DevEngineOptions): Promise<DevEngine> {
  if (!(await hasInstalledModel(settings.modelsDirectory)))
    throw new Error('No model is installed.');
  return createBergamotEngine(settings);
}

async function createOnlineEngine({
  settings,
  printLine,
  manifest,
}: DevEngineOptions): Promise<DevEngine> {
  const onProgress = createProgressPrinter(printLine);
  const activeDownloads = new Map<string, Promise<unknown>>();

  async function installMissingModel(pair: LanguagePair): Promise<void> {
    if (await findInstalledModel(settings.modelsDirectory, pair)) return;
    const name = getModelName(pair);
    if (!activeDownloads.has(name)) {
      const download = installModel(pair, { ...settings, manifest, onProgress });
      activeDownloads.set(
        name,
        download.finally(() => activeDownloads.delete(name)),
      );
    }
    await activeDownloads.get(name);
  }

  await Promise.all(ARABIC_PAIRS.map(installMissingModel));
  const engine = await createBergamotEngine(settings);
  await Promise.all(ARABIC_PAIRS.map(engine.preloadModel));
  return {
    close: engine.close,
    async translateSentences(sentences, pair, signal) {
      await installMissingModel(pair);
      return engine.translateSentences(sentences, pair, signal);
    },
  };
}
