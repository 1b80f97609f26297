import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { createBergamotEngine, type EngineSettings } from '../../src/engine/createBergamotEngine';
import { ModelLoadError, ModelNotInstalledError } from '../../src/engine/errors';
import { readSettings } from '../../src/settings';
import {
  copyFixtureModel,
  createModelsDirectory,
  FIXTURE_MODELS_DIRECTORY,
  readFixturePairs,
  registerCleanup,
} from '../support/fixtures';

async function createEngine(settings: Partial<EngineSettings> = {}) {
  const defaults = readSettings({ MODELS_DIRECTORY: FIXTURE_MODELS_DIRECTORY });
  const engine = await createBergamotEngine({ ...defaults, ...settings });
  registerCleanup(engine.close);
  return {
    translateSentences: (sentences: string[], source: string, target: string) =>
      engine.translateSentences(sentences, { source, target }, new AbortController().signal),
  };
}

describe('the Bergamot engine', () => {
  it.each([
    ['en', 'ar', 'The cat is sleeping.', 'القطة نائمة.'],
    ['ar', 'en', 'أين محطة القطار؟', 'Where is the train station?'],
    ['en', 'zh-Hans', 'I need a doctor.', '我需要医生。'],
  ])('translates %s to %s', async (source, target, sentence, expected) => {
    const { translateSentences } = await createEngine();

    expect(await translateSentences([sentence], source, target)).toEqual([expected]);
  });

  it('keeps the order of a text of several batches', async () => {
    const { translateSentences } = await createEngine();
    const pairs = readFixturePairs();
    const sentences = pairs.map(({ en }) => en);

    expect(await translateSentences(sentences, 'en', 'ar')).toEqual(pairs.map(({ ar }) => ar));
  });

  it('serves more models at once than it has workers', async () => {
    const { translateSentences } = await createEngine({ workerCount: 1 });

    const results = await Promise.all(
      ['ar', 'fr', 'zh-Hans'].map((target) => translateSentences(['Hello.'], 'en', target)),
    );

    expect(results).toEqual([['مرحبا.'], ['Bonjour.'], ['你好。']]);
  });

  it('accepts the largest MAX_LENGTH_FACTOR', async () => {
    const { translateSentences } = await createEngine({ maxLengthFactor: 10 });

    expect(await translateSentences(['Hello.'], 'en', 'fr')).toEqual(['Bonjour.']);
  });

  it('rejects a pair without a model', async () => {
    const { translateSentences } = await createEngine();

    await expect(translateSentences(['Hello.'], 'en', 'de')).rejects.toThrow(
      ModelNotInstalledError,
    );
  });

  it('treats a model without its target vocabulary as not installed', async () => {
    const modelsDirectory = createModelsDirectory(['en-zh-Hans']);
    rmSync(join(modelsDirectory, 'en-zh-Hans/trgvocab.enzh.spm'));
    const { translateSentences } = await createEngine({ modelsDirectory });

    const result = translateSentences(['Hello.'], 'en', 'zh-Hans');

    await expect(result).rejects.toThrow(ModelNotInstalledError);
  });

  it('uses a model that is installed after a failed request', async () => {
    const modelsDirectory = createModelsDirectory();
    const { translateSentences } = await createEngine({ modelsDirectory });
    await Promise.allSettled([translateSentences(['Hello.'], 'en', 'fr')]);

    copyFixtureModel('en-fr', modelsDirectory);

    expect(await translateSentences(['Hello.'], 'en', 'fr')).toEqual(['Bonjour.']);
  });

  it.each([
    ['model.enfr.intgemm.alphas.bin', 0],
    ['model.enfr.intgemm.alphas.bin', 100_000],
    ['vocab.enfr.spm', 1000],
  ])('fails only the model whose %s is truncated to %i bytes', async (fileName, byteCount) => {
    const modelsDirectory = createModelsDirectory(['en-ar', 'en-fr']);
    truncateSync(join(modelsDirectory, 'en-fr', fileName), byteCount);
    const { translateSentences } = await createEngine({ modelsDirectory });

    const results = await Promise.allSettled(
      ['fr', 'ar'].map((target) => translateSentences(['Hello.'], 'en', target)),
    );

    expect(results).toMatchObject([{ reason: expect.any(ModelLoadError) }, { value: ['مرحبا.'] }]);
  });
});
