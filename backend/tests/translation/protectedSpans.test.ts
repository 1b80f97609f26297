import { corruptSpans } from './FakeTranslationEngine';
import { FROM_ARABIC, runTranslation } from './runTranslation';

describe('with a model that corrupts spans', () => {
  test.each([
    [
      'Pay at https://example.com/my-room?night=2 or write to desk@example.com',
      '‹Pay at› https://example.com/my-room?night=2 ‹or write to› desk@example.com',
    ],
    [
      'Transfer 1,100,225 riyals to account 00448800 and take 0.25 mg.',
      '‹Transfer› 1,100,225 ‹riyals to account› 00448800 ‹and take› 0.25 ‹mg.›',
    ],
    ['Book online (example.com).', '‹Book online› (example.com).'],
    ['Call +966 50 123 4567 today', '‹Call› +966 50 123 4567 ‹today›'],
    ['Flight SV1234 leaves at 19:30', '‹Flight› SV1234 ‹leaves at› 19:30'],
    ['Pay $250 by 12/03/2027', '‹Pay› $250 ‹by› 12/03/2027'],
    ['Send to SA03 8000 0000 6080 1016 7519 now', '‹Send to› SA03 8000 0000 6080 1016 7519 ‹now›'],
    ['The password is Guest2027', '‹The password is› Guest2027'],
    ['Is it -150?', '‹Is it› -150؟'],
  ])('restores the spans of %j', async (text, expected) => {
    const result = await runTranslation(text, { translateSentence: corruptSpans });
    expect(result.text).toBe(expected);
  });

  test.each([
    ['السعر ١٢٥٫٥٠ ريال والغرفة ٣٠٧', '‹السعر› 125.50 ‹ريال والغرفة› 307'],
    ['ﻋﻘﺪ ﺍﻹﻳﺠﺎﺭ 80 m²', '‹عقد الإيجار› 80 m²'],
    ['وصلت المطار 😅 انتظرني عند البوابة 👍🏽', '‹وصلت المطار› 😅 ‹انتظرني عند البوابة› 👍🏽'],
    ['هل السعر ٥٠٠؟', '‹هل السعر› 500?'],
  ])('restores the spans of Arabic %j', async (text, expected) => {
    const result = await runTranslation(text, { ...FROM_ARABIC, translateSentence: corruptSpans });
    expect(result.text).toBe(expected);
  });
});

test.each([
  ['a copied URL', 'Open example.com now', 'افتح example.com الآن'],
  ['other thousands separators', 'Pay 1,100,225 now', 'ادفع 1 100 225 الآن'],
  ['Arabic-Indic digits', 'Pay 125.50 now', 'ادفع ١٢٥٫٥٠ الآن'],
  ['a spelled-out small integer', 'Stay 2 nights', 'ابق ليلتين'],
  ['another time format', 'Come at 9:30', 'Venez à 9 h 30'],
  ['three decimals', 'Pay 1.500 dinars', 'ادفع ١٫٥٠٠ دينار'],
  ['a trailing minus sign', 'Balance -150', 'الرصيد 150-'],
  ['reordered numbers', 'Room 307 costs 450', '450 سعر الغرفة 307'],
])('accepts a translation with %s', async (_name, text, translation) => {
  const result = await runTranslation(text, { translateSentence: () => translation });
  expect(result.text).toBe(translation);
});

test.each([
  ['a lost decimal point', 'Take 2.50', 'خذ 250'],
  ['three decimals read as thousands', 'Pay 1.500', 'ادفع 1,500'],
  ['thousands read as decimals', 'Pay 1500', 'ادفع 1.500'],
  ['a lost minus sign', 'Balance -150', 'الرصيد 150'],
  ['an added digit', 'Room 307', 'الغرفة 3077'],
  ['lost leading zeros', 'Account 00448800', 'الحساب 448800'],
  ['one of two equal numbers', 'Pay 500 and 500', 'ادفع 500'],
  ['an extended URL', 'Open example.com/a', 'افتح example.com/ab'],
])('translates again after %s', async (_name, text, translation) => {
  const { engine } = await runTranslation(text, { translateSentence: () => translation });
  expect(engine.calls).toHaveLength(2);
});

test('accepts a full stop as the thousands separator of German', async () => {
  const options = { target: 'de', translateSentence: () => 'Zahle 1.500' };
  expect((await runTranslation('Pay 1,500', options)).text).toBe('Zahle 1.500');
});

test('restores the mark of an unread number', async () => {
  const result = await runTranslation('Tea costs [?] riyals', {
    translateSentence: (sentence) => sentence.replace('[?]', ''),
  });
  expect(result.text).toBe('Tea costs [?] riyals');
});

test('splits only at the span that was lost', async () => {
  const { engine } = await runTranslation('Book room 307 at example.com', {
    translateSentence: (sentence) => sentence.replace('example', 'مثال'),
  });
  expect(engine.calls[1].sentences).toEqual(['Book room 307 at']);
});

test('needs three engine calls when each call loses another span', async () => {
  const text = 'Rooms 101 and 202 and 303 and 404 are free';
  const result = await runTranslation(text, {
    translateSentence: (sentence) => sentence.replace(/\d+/, ''),
  });
  expect(result.text).toBe(text);
  expect(result.engine.calls).toHaveLength(3);
});

test.each(['👍🏽', '👨‍👩‍👧', '🇸🇦', '1️⃣', '❤️', `https://example.com/${'a'.repeat(100)}`])(
  'copies %s without sending it to the model',
  async (span) => {
    expect((await runTranslation(`Look ${span} here`)).text).toBe(`‹Look› ${span} ‹here›`);
  },
);

test('restores a word in another script', async () => {
  const result = await runTranslation('What does مَرْحَبًا mean', {
    translateSentence: (sentence) => sentence.replace(/[^ -~]/g, ''),
  });
  expect(result.text).toBe('What does مَرْحَبًا mean');
});
