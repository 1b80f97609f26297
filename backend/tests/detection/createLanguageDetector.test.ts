import { MIN_DETECTION_CONFIDENCE } from '@mafhoom/common/api';
import { PHRASES } from '@mafhoom/common/content/phrases';
import {
  createLanguageDetector,
  type LanguageDetector,
} from '../../src/detection/createLanguageDetector';

let detectLanguage: LanguageDetector;

beforeAll(async () => {
  detectLanguage = await createLanguageDetector();
});

/** Returns null where the app would ask for the source language. */
function detectConfidently(text: string): string | null {
  const { lang, confidence } = detectLanguage(text);
  return confidence >= MIN_DETECTION_CONFIDENCE ? lang : null;
}

test.each([
  'hi',
  'hello',
  'taxi',
  'helloooo',
  'pls call me',
  'NO PARKING',
  'What does مرحبا mean?',
  'My name is محمد عبد الله',
  'Meet José at the café in Zürich',
  'α and β values',
])('detects %j as English', (text) => {
  expect(detectConfidently(text)).toBe('en');
});

test.each([
  'ازيك',
  'سلام',
  'خبز',
  'انتظر',
  'شگد السعر',
  'ڤيلا للبيع',
  'شكرااااا',
  '\u06A9\u06CCف حال\u06A9',
  'أَيْنَ الْمَحَطَّةُ؟',
  'ﻋﻘﺪ ﺍﻹﻳﺠﺎﺭ 80 m²',
  'WhatsApp لا يعمل',
  'سعر iPhone 15 Pro Max',
  'عندي meeting',
  'افتح https://example.com/the-best-hotel-in-town',
])('detects %j as Arabic', (text) => {
  expect(detectConfidently(text)).toBe('ar');
});

test.each([
  ['آپ کیسے ہیں', 'ur'],
  ['حال شما چطور است؟', 'fa'],
  ['مەن ئۇيغۇرچە سۆزلەيمەن', 'ug'],
  ['merci', 'fr'],
  ['OÙ EST LA GARE', 'fr'],
  ["je t'aime", 'fr'],
  ['que tal', 'es'],
  ['hola', 'es'],
  ['Hva heter du?', 'nb'],
  ['спасибо', 'ru'],
  ['Де знаходиться вокзал?', 'uk'],
  ['मैं ठीक हूँ', 'hi'],
  ['मी ठीक आहे', 'mr'],
  ['医院在哪里？', 'zh-Hans'],
  ['醫院在哪裡？', 'zh-Hant'],
  ['病院はどこですか', 'ja'],
  ['東京駅', 'ja'],
  ['안녕하세요', 'ko'],
  ['Καλημέρα', 'el'],
  ['Ek is baie bly om jou te sien', 'af'],
  ['Onde está a estación? Moitas grazas', 'gl'],
  ['Saya nak pergi ke tandas', 'ms'],
  ['Saya mau pergi ke bandara', 'id'],
])('detects %j as %s', (text, expected) => {
  expect(detectConfidently(text)).toBe(expected);
});

test.each(['ar', 'en'] as const)('detects every bundled phrase in %s', (language) => {
  const texts = PHRASES.map((phrase) => phrase[language]);
  expect(texts.filter((text) => detectConfidently(text) !== language)).toEqual([]);
});

test.each([
  ['Croatian', 'Gdje je željeznički kolodvor?'],
  ['Serbian', 'Где је железничка станица?'],
  ['Kurdish', 'سڵاو چۆنی'],
])('is not confident about %s, which has no model', (_name, text) => {
  expect(detectConfidently(text)).toBeNull();
});

test('detects the language of the body, not of a long introduction', () => {
  const introduction = 'This message was forwarded from another account. '.repeat(10);
  const body = 'Nous vous remercions de votre réservation dans notre hôtel à Paris. '.repeat(60);
  expect(detectConfidently(introduction + body)).toBe('fr');
});
