import fc from 'fast-check';
import { arbitraryText, PROPERTY_OPTIONS } from '../../../common/tests/arbitraryText';
import { normalizeEncoding } from '../../src/translation/normalizeText';
import { FROM_ARABIC, runTranslation } from './runTranslation';

describe('model input', () => {
  test.each([
    ['diacritics', 'الْقِطَّةُ نَائِمَةٌ', 'القطة نائمة'],
    ['tatweel', 'القطـــة نائمة', 'القطة نائمة'],
    ['tatweel used as a dash', 'جدة ـ الرياض', 'جدة - الرياض'],
    ['presentation forms', 'ﻋﻘﺪ ﺍﻹﻳﺠﺎﺭ 80 m²', 'عقد الإيجار 80 m²'],
    ['a decomposed hamza', 'عقد الإيجار'.normalize('NFD'), 'عقد الإيجار'],
    ['Arabic-Indic numbers', 'السعر ١٢٥٫٥٠ والغرفة ٣٠٧', 'السعر 125.50 والغرفة 307'],
    ['a decimal comma', 'السعر ١٢،٥ دينار', 'السعر 12,5 دينار'],
    ['elongated vowels', 'مبروووك يا صديقييي', 'مبروك يا صديقي'],
    ['repeated commas', 'شاي ،،، قهوة،،حليب', 'شاي، قهوة، حليب'],
    ['an ellipsis without a space', 'وصلت..انتظرني', 'وصلت.. انتظرني'],
    ['a Hijri year', 'عام ١٤٤٥هـ', 'عام 1445هـ'],
    ['Persian keyboard letters', 'ال\u06A9تاب عل\u06CC السر\u06CCر', 'الكتاب على السرير'],
    ['bidi controls', '\u202Bالقطة\u200F نائمة\u202C', 'القطة نائمة'],
    ['a space before a comma', 'شاي ،قهوة ، حليب', 'شاي، قهوة، حليب'],
  ])('normalizes Arabic with %s', async (_name, text, expected) => {
    const { engine } = await runTranslation(text, FROM_ARABIC);
    expect(engine.inputs).toEqual([expected]);
  });

  test.each([
    ['a BOM', '\uFEFFThe office is open'],
    ['no-break and repeated spaces', 'The\u00A0office  is\u202Fopen'],
    ['NUL', 'The office\0 is open'],
    ['a lone surrogate', 'The office is open\uD83D'],
    ['a ligature', 'The oﬃce is open'],
    ['a soft hyphen at a line end', 'The of\u00AD\nfice is open'],
    ['styled letters', 'The 𝗼𝗳𝗳𝗶𝗰𝗲 is ｏｐｅｎ'],
  ])('normalizes English with %s', async (_name, text) => {
    const { engine } = await runTranslation(text);
    expect(engine.inputs).toEqual(['The office is open']);
  });

  test('keeps the letters and the ZWNJ of Persian', async () => {
    const text = 'کتاب را می\u200Cخوانم';
    const { engine } = await runTranslation(text, { source: 'fa', target: 'en' });
    expect(engine.inputs).toEqual([text]);
  });

  test('keeps the digits of a URL', async () => {
    const text = 'راجع https://example.com/٢٠٢٠';
    const { engine } = await runTranslation(text, FROM_ARABIC);
    expect(engine.inputs).toEqual([text]);
  });
});

describe('letter case', () => {
  test.each([
    ['GRILLED CHICKEN CONTAINS NUTS', 'Grilled chicken contains nuts'],
    ['EXIT', 'Exit'],
    ['WHERE IS THE ATM?', 'Where is the ATM?'],
    ["I'M AT GATE A, I NEED A SIM CARD", "I'm at gate A, I need a SIM card"],
    ['WARNING: do NOT swim', 'Warning: do not swim'],
    ['VISIT WWW.EXAMPLE.COM/MENU TODAY', 'Visit WWW.EXAMPLE.COM/MENU today'],
  ])('sends %j in sentence case', async (text, expected) => {
    const { engine } = await runTranslation(text);
    expect(engine.inputs).toEqual([expected]);
  });

  test.each([
    'Where is the ATM?',
    'ATM',
    'RUH - JED',
    'She works in IT in the US',
    'The NASDAQ fell',
  ])('keeps the acronyms of %j', async (text) => {
    const { engine } = await runTranslation(text);
    expect(engine.inputs).toEqual([text]);
  });

  test('lowercases by the rules of the source language', async () => {
    const { engine } = await runTranslation('ACİL ÇIKIŞ', { source: 'tr', target: 'en' });
    expect(engine.inputs).toEqual(['Acil çıkış']);
  });
});

describe('normalizeEncoding', () => {
  test('is idempotent', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const normalizedText = normalizeEncoding(text);
        expect(normalizeEncoding(normalizedText)).toBe(normalizedText);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives composed and decomposed text the same result', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        expect(normalizeEncoding(text.normalize('NFD'))).toBe(normalizeEncoding(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
