import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createProgressPrinter, installLanguages } from '../../src/models/installLanguages';
import type { InstallOptions } from '../../src/models/installModel';
import { createModelsDirectory } from '../support/fixtures';
import { startModelServer } from './startModelServer';

/** Returns the printed lines. */
async function runInstallation(languages: string[], options: InstallOptions): Promise<string[]> {
  const lines: string[] = [];
  const printLine = (line: string) => lines.push(line);
  await installLanguages(languages, { ...options, maxLengthFactor: 3, printLine });
  return lines;
}

describe('installLanguages', () => {
  it('installs both directions of a language, and nothing for English', async () => {
    const { options } = await startModelServer();

    await runInstallation(['ar', 'en'], options);

    expect(readdirSync(options.modelsDirectory)).toEqual(['ar-en', 'en-ar']);
  });

  it('finishes by translating a sentence with each new model', async () => {
    const { options } = await startModelServer();

    const lines = await runInstallation(['ar'], options);

    expect(lines.slice(-2)).toEqual([
      'en-ar: Where is the airport? -> أين المطار؟',
      'ar-en: أين المطار؟ -> Where is the airport?',
    ]);
  });

  it('only lists the models that are already installed', async () => {
    const { options } = await startModelServer();
    const modelsDirectory = createModelsDirectory(['ar-en', 'en-ar']);

    const lines = await runInstallation(['ar'], { ...options, modelsDirectory });

    expect(lines).toEqual(['en-ar: already installed', 'ar-en: already installed']);
  });

  it('fails when the runtime cannot load a new model', async () => {
    const sourceDirectory = createModelsDirectory(['ar-en', 'en-ar']);
    writeFileSync(join(sourceDirectory, 'ar-en/vocab.aren.spm'), 'corrupt'.repeat(100));
    const { options } = await startModelServer({ sourceDirectory });

    await expect(runInstallation(['ar'], options)).rejects.toThrow('ar-en model failed to load');
  });

  it('rejects an unknown language before any download', async () => {
    const { options, requestedPaths } = await startModelServer();

    await expect(runInstallation(['ar', 'xx'], options)).rejects.toThrow('Unknown language "xx"');

    expect(requestedPaths).toEqual([]);
  });
});

describe('createProgressPrinter', () => {
  it('prints each quarter once', () => {
    const lines: string[] = [];
    const onProgress = createProgressPrinter((line) => lines.push(line));

    for (const completedByteCount of [10e6, 11e6, 40e6]) {
      onProgress({ modelName: 'ar-en', completedByteCount, totalByteCount: 40e6 });
    }

    expect(lines).toEqual(['ar-en: 25% of 40.0 MB', 'ar-en: 100% of 40.0 MB']);
  });
});

describe('the download command', () => {
  it('prints one line and exits with code 1 when the mirror lacks a file', async () => {
    const { options } = await startModelServer();
    const commandPath = require.resolve('../../src/models/downloadCommand');
    const env = {
      ...process.env,
      MODELS_BASE_URL: options.modelsBaseUrl,
      MODELS_DIRECTORY: options.modelsDirectory,
    };

    const result = promisify(execFile)(process.execPath, ['--import', 'tsx', commandPath], { env });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot download http:\/\/127\.0\.0\.1.* status 404\.\n$/),
    });
  });
});
