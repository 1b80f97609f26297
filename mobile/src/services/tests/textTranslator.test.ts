import { STUB_PROXY_URL } from '@mafhoom/dev/src/stubs/StubProxy';
import fc from 'fast-check';
import { serveStubProxy } from '../../../tests/support/serveStubProxy';
import { joinTranslatedChunks } from '../translation/joinTranslatedChunks';
import { createProxyClient } from '../translation/proxyClient';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from '../translation/splitIntoChunks';
import { createTextTranslator } from '../translation/textTranslator';

function createSentences(count: number, separator = ' ') {
  return Array.from({ length: count }, (_, index) => `Room ${index} is free.`).join(separator);
}

function setUpTranslator() {
  const proxy = serveStubProxy();
  const translator = createTextTranslator(createProxyClient(STUB_PROXY_URL));
  const translateText = (text: string, options = {}) =>
    translator.translateText(
      { text, source: 'auto', target: 'ar' },
      { signal: new AbortController().signal, ...options },
    );
  return { proxy, translateText };
}

test('a text of more than 10,000 characters is translated whole, with its line breaks', async () => {
  const { translateText } = setUpTranslator();
  const text = createSentences(700, '\n\n');

  const result = await translateText(text);

  expect(result.text.replaceAll('[ar] ', '')).toBe(text);
});

test('all chunks use one detected language', async () => {
  const { proxy, translateText } = setUpTranslator();

  await translateText(createSentences(200));

  expect(proxy.detectedTexts).toHaveLength(1);
  expect(new Set(proxy.translateRequests.map(({ source }) => source))).toEqual(new Set(['en']));
});

test('editing one sentence re-sends only the text of its chunk', async () => {
  const { proxy, translateText } = setUpTranslator();
  const text = createSentences(500);
  const editSentence = (input: string) =>
    input.replace('Room 60 is', 'Room 60, which has a view of the sea, is');
  await translateText(text);
  const chunk = proxy.translateRequests
    .splice(0)
    .find((request) => request.text.includes('Room 60 is'));

  await translateText(editSentence(text));

  expect(proxy.translateRequests.map((request) => request.text).join(' ')).toBe(
    editSentence(chunk.text),
  );
});

test('a retry sends only the chunks that have not succeeded', async () => {
  const { proxy, translateText } = setUpTranslator();
  const text = createSentences(500);
  await expect(
    translateText(text, { onProgress: () => (proxy.mode = 'server-error') }),
  ).rejects.toThrow('500');
  proxy.mode = 'normal';

  await translateText(text);

  expect(
    proxy.translateRequests.filter((request) => request.text.startsWith('Room 0 ')),
  ).toHaveLength(1);
});

test('an abort sends no further chunk', async () => {
  const { proxy, translateText } = setUpTranslator();
  const controller = new AbortController();

  const translation = translateText(createSentences(500), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(translation).rejects.toThrow();
  expect(proxy.translateRequests).toHaveLength(4);
});

test('chunks end at sentence boundaries', () => {
  const chunks = splitIntoChunks(createSentences(200));

  expect(chunks.filter((chunk) => !/^Room.*free\. ?$/.test(chunk))).toEqual([]);
});

test('a URL that is longer than a chunk is not split', () => {
  const url = `https://example.com/?token=${'a'.repeat(MAX_CHUNK_LENGTH)}`;

  expect(splitIntoChunks(`Open ${url} now.`)).toContainEqual(expect.stringContaining(url));
});

test("Word's manual line break between two chunks is kept", () => {
  expect(joinTranslatedChunks(['شاي\v', 'قهوة'], ['Tea', 'Coffee'], 'en')).toBe('Tea\nCoffee');
});

test('chunks are bounded and concatenate to the text, whatever is cached', () => {
  const unit = fc.constantFrom('One. ', 'كيف حالك؟ ', '\n', 'word '.repeat(60), '😀'.repeat(300));
  const text = fc.array(unit, { maxLength: 30, size: 'max' }).map((units) => units.join(''));
  fc.assert(
    fc.property(text, text, text, (before, inserted, after) => {
      const editedText = before + inserted + after;
      const chunks = splitIntoChunks(editedText, splitIntoChunks(before + after));
      return (
        chunks.join('') === editedText && chunks.every((chunk) => chunk.length <= MAX_CHUNK_LENGTH)
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['en', ['你好。', '再见。'], ['Hello.', 'Bye.'], 'Hello. Bye.'],
  ['zh-Hans', ['Hello. ', 'Bye.'], ['你好。', '再见。'], '你好。再见。'],
])(
  'chunks are joined with the sentence spacing of %s',
  (target, chunks, translations, expectedText) => {
    expect(joinTranslatedChunks(chunks, translations, target)).toBe(expectedText);
  },
);
