import type { ProxyClient } from '../../../services/translation/proxyClient';
import { createTextTranslator } from '../../../services/translation/textTranslator';
import { translatePageText } from '../logic/translatePageText';

function detectLanguage(text: string) {
  if (text.startsWith('Sortie')) return { lang: 'fr', confidence: 0.9 };
  if (text.startsWith('Fattoush')) return { lang: 'sq', confidence: 0.3 };
  return { lang: 'en', confidence: 0.9 };
}

async function translatePage(text: string, target: string, pickedSource: string | null = null) {
  const requestCounts = { total: 0, active: 0, maxActive: 0 };
  const proxy: ProxyClient = {
    detectLanguage: async (sample) => detectLanguage(sample),
    async translateText(request) {
      requestCounts.total++;
      requestCounts.maxActive = Math.max(requestCounts.maxActive, ++requestCounts.active);
      await new Promise(setImmediate);
      requestCounts.active--;
      const { lang, confidence } =
        request.source === 'auto'
          ? detectLanguage(request.text)
          : { lang: request.source, confidence: 1 };
      return { text: `${lang}(${request.text})`, detectedLang: lang, confidence };
    },
  };
  const { signal } = new AbortController();
  const result = await translatePageText(
    createTextTranslator(proxy),
    { text, target, pickedSource },
    signal,
  );
  return { ...result, requestCounts };
}

test('translates each line from its own language, also within one script', async () => {
  const result = await translatePage('مخرج\nEmergency exit\nSortie de secours', 'de');

  expect(result.text).toBe('ar(مخرج)\nen(Emergency exit)\nfr(Sortie de secours)');
  expect(result.languages).toEqual(['fr', 'en', 'ar']);
});

test('keeps a line in the target, and names the translated language as the source', async () => {
  const result = await translatePage('مخرج\nEmergency exit', 'en');

  expect(result).toMatchObject({ text: 'ar(مخرج)\nEmergency exit', source: 'ar' });
});

test('keeps blank lines and lines without letters', async () => {
  const result = await translatePage('2027\n\nMenu\n\nمخرج', 'de');

  expect(result.text).toBe('2027\n\nen(Menu)\n\nar(مخرج)');
});

test('an uncertain line takes the main language of its script', async () => {
  const result = await translatePage('سلطة فتوش بالرمان\nFattoush\nMint tea', 'de');

  expect(result.text).toBe('ar(سلطة فتوش بالرمان)\nen(Fattoush)\nen(Mint tea)');
  expect(result.isSourceUncertain).toBe(false);
});

test('is uncertain if no other line shares the script of an uncertain one', async () => {
  const result = await translatePage('سلطة فتوش بالرمان\nFattoush', 'de');

  expect(result).toMatchObject({ isSourceUncertain: true, source: 'sq' });
});

test('takes a little uncertain Latin text on an Arabic page for English', async () => {
  const result = await translatePage('سلطة فتوش بدبس الرمان والخبز المحمص\nFattoush', 'de');

  expect(result).toMatchObject({ isSourceUncertain: false, languages: ['ar', 'en'] });
});

test('a picked source applies only to the lines in its script', async () => {
  const result = await translatePage('مخرج\nUscita', 'de', 'it');

  expect(result.text).toBe('ar(مخرج)\nit(Uscita)');
});

test('sends consecutive Arabic lines in one request', async () => {
  const { requestCounts } = await translatePage('شوربة\nكبسة\nشاي', 'en');

  expect(requestCounts.total).toBe(1);
});

test('has at most four requests in progress', async () => {
  const createSentences = (line: number) =>
    Array.from({ length: line % 2 ? 1 : 100 }, (_, index) => `Clause ${line} has part ${index}.`);
  const lines = Array.from({ length: 10 }, (_, line) => createSentences(line).join(' '));

  const { requestCounts } = await translatePage(lines.join('\n'), 'ar');

  expect(requestCounts.maxActive).toBe(4);
});
