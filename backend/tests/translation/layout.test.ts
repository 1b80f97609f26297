import fc from 'fast-check';
import { arbitraryText, PROPERTY_OPTIONS } from '../../../common/tests/arbitraryText';
import { normalizeEncoding, normalizeNumbers } from '../../src/translation/normalizeText';
import { FROM_ARABIC, runTranslation } from './runTranslation';

function extractAlphanumerics(text: string): string {
  return normalizeNumbers(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}

test.each([
  [
    'lines and blank lines',
    'Soup\nGrilled fish\n\nMint tea',
    '‹Soup›\n‹Grilled fish›\n\n‹Mint tea›',
  ],
  ['CRLF lines', 'Soup\r\nMint tea\r\n', '‹Soup›\n‹Mint tea›\n'],
  ['indentation', 'Soups\n    Lentil', '‹Soups›\n    ‹Lentil›'],
  ['tabs', 'Item\tPrice\nTea\t125', '‹Item›\t‹Price›\n‹Tea›\t125'],
  ['list markers', '1. Open it\n• Close it', '1. ‹Open it›\n• ‹Close it›'],
  ['loosely spaced list numbers', '1.Open it\n2 - Close it', '1. ‹Open it›\n2 - ‹Close it›'],
  ["Word's bullets", 'o\tOpen it\n\uF0D8 Close it', 'o\t‹Open it›\n\uF0D8 ‹Close it›'],
  ['a chat timestamp', '[8/1/2027, 9:41 PM] Sara: Come in', '[8/1/2027, 9:41 PM] ‹Sara: Come in›'],
  ['a line without letters', 'Soup\n-----\nTea', '‹Soup›\n-----\n‹Tea›'],
])('keeps %s', async (_name, text, expected) => {
  expect((await runTranslation(text)).text).toBe(expected);
});

test.each([
  ['en', 'The tenant must return the\nkeys.', 'The tenant must return the keys.'],
  ['en', 'The agree-\nment is void.', 'The agreement is void.'],
  ['en', 'Open www.example.com/my-\nroom now.', 'Open www.example.com/my-room now.'],
  ['ar', 'يجب على المستأجر إعادة \nالمفاتيح.', 'يجب على المستأجر إعادة المفاتيح.'],
  [
    'zh-Hans',
    '承租人必须在离开之前将所有钥匙交还给大楼的接\n待处。',
    '承租人必须在离开之前将所有钥匙交还给大楼的接待处。',
  ],
])('joins a wrapped sentence in %s: %j', async (source, text, expected) => {
  const { engine } = await runTranslation(text, { source, target: 'fr' });
  expect(engine.calls[0].sentences).toEqual([expected]);
});

test.each(['وصلت الآن. أين المطار؟', 'وصلت الآن .أين المطار ؟', 'وصلت الآن.أين المطار؟؟؟'])(
  'sends %j as two sentences',
  async (text) => {
    const { engine } = await runTranslation(text, FROM_ARABIC);
    expect(engine.inputs).toEqual(['وصلت الآن.', 'أين المطار؟']);
  },
);

test('separates English sentences typed without a space', async () => {
  const { engine } = await runTranslation('I came home.Are you late?Call me');
  expect(engine.inputs).toEqual(['I came home.', 'Are you late?', 'Call me']);
});

test('adds no space to a user name', async () => {
  const { engine } = await runTranslation('Sign in as Ahmed.Ali today');
  expect(engine.inputs).toEqual(['Sign in as Ahmed.Ali today']);
});

test('adds spaces between sentences translated from Chinese', async () => {
  const options = { source: 'zh-Hans', target: 'en', translateSentence: () => 'Fine.' };
  expect((await runTranslation('你好。我很好。', options)).text).toBe('Fine. Fine.');
});

test('removes spaces between sentences translated into Chinese', async () => {
  const options = { target: 'zh-Hans', translateSentence: () => '你好。' };
  expect((await runTranslation('Hello. Hi.', options)).text).toBe('你好。你好。');
});

test('keeps a sentence for which the model returns nothing', async () => {
  const result = await runTranslation('Mint tea', { translateSentence: () => '' });
  expect(result.text).toBe('Mint tea');
});

test('removes the repetition from a doubled short output', async () => {
  const result = await runTranslation('Tea', { translateSentence: () => 'شاي شاي' });
  expect(result.text).toBe('شاي');
});

test('keeps a repetition that the input has too', async () => {
  const result = await runTranslation('Run run', { translateSentence: () => 'اركض اركض' });
  expect(result.text).toBe('اركض اركض');
});

test('drops no letter or digit of any text', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryText, async (text) => {
      const result = await runTranslation(text, { target: 'fr' });
      expect(extractAlphanumerics(result.text)).toBe(extractAlphanumerics(normalizeEncoding(text)));
    }),
    PROPERTY_OPTIONS,
  );
});
