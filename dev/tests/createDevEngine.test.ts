import { readSettings } from '@mafhoom/backend/settings';
import { startModelServer } from '../../backend/tests/models/startModelServer';
import { copyFixtureModel, registerCleanup } from '../../backend/tests/support/fixtures';
import { createDevEngine } from '../src/server/createDevEngine';

const SENTENCE = 'The cat is sleeping.';

async function translateWithDevEngine({ manifest, ...settings }, isOffline: boolean) {
  const printedLines: string[] = [];
  const engine = await createDevEngine({
    settings: { ...readSettings({}), ...settings },
    manifest,
    isOffline,
    printLine: (line) => printedLines.push(line),
  });
  registerCleanup(() => engine.close?.());
  const [translation] = await engine.translateSentences(
    [SENTENCE],
    { source: 'en', target: 'ar' },
    new AbortController().signal,
  );
  return { translation, printedLines };
}

test('downloads the Arabic models and translates with them', async () => {
  const { options } = await startModelServer();

  const { translation } = await translateWithDevEngine(options, false);

  expect(translation).toBe('القطة نائمة.');
});

test('a failed download selects the stub engine and says so in one line', async () => {
  const { options } = await startModelServer({
    sendFile: (response) => response.writeHead(503).end(),
  });

  const { translation, printedLines } = await translateWithDevEngine(options, false);

  expect(translation).toBe(`[ar] ${SENTENCE}`);
  expect(printedLines).toEqual([expect.stringMatching(/^Using the stub engine.*503.*$/)]);
});

test('offline without models, it selects the stub engine and requests nothing', async () => {
  const { options, requestedPaths } = await startModelServer();

  const { translation } = await translateWithDevEngine(options, true);

  expect(translation).toBe(`[ar] ${SENTENCE}`);
  expect(requestedPaths).toEqual([]);
});

test('offline, it uses the installed models', async () => {
  const { options } = await startModelServer();
  copyFixtureModel('en-ar', options.modelsDirectory);

  const { translation } = await translateWithDevEngine(options, true);

  expect(translation).toBe('القطة نائمة.');
});
