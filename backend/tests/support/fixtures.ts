import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const FIXTURE_MODELS_DIRECTORY = join(__dirname, '../fixtures/models');

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` after the current test. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function copyFixtureModel(modelName: string, modelsDirectory: string): void {
  cpSync(join(FIXTURE_MODELS_DIRECTORY, modelName), join(modelsDirectory, modelName), {
    recursive: true,
  });
}

/** Returns a temporary directory with copies of the named fixture models. */
export function createModelsDirectory(modelNames: string[] = []): string {
  const directory = mkdtempSync(join(tmpdir(), 'mafhoom-models-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  for (const modelName of modelNames) copyFixtureModel(modelName, directory);
  return directory;
}

/** Returns the sentences that the fixture models have memorized. */
export function readFixturePairs(): { en: string; ar: string }[] {
  const lines = readFileSync(join(FIXTURE_MODELS_DIRECTORY, 'pairs.tsv'), 'utf8')
    .trim()
    .split('\n');
  return lines.slice(1).map((line) => {
    const [en, ar] = line.split('\t');
    return { en, ar };
  });
}
