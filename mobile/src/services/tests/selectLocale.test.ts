import { getLocaleLanguage, selectLocale } from '../selectLocale';
import { selectRecognitionTarget } from '../selectRecognitionTarget';

const LOCALES = [
  'ar-AE',
  'ar-EG',
  'ar-SA',
  'en-AU',
  'en-GB',
  'en-US',
  'fr-CA',
  'fr-FR',
  'sv-FI',
  'sv-SE',
];

test.each([
  ['ar_EG', 'ar'],
  ['iw-IL', 'he'],
  ['fil-PH', 'tl'],
  ['cmn-Hant-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
])('the language of %s is %s', (locale, expectedLanguage) => {
  expect(getLocaleLanguage(locale)).toBe(expectedLanguage);
});

test.each([
  ['ar', ['ar-EG'], 'ar-EG'],
  ['ar', ['ar-EG-u-nu-latn'], 'ar-EG'],
  ['ar', ['en-AE'], 'ar-AE'],
  ['ar', ['en-AE', 'ar-EG'], 'ar-EG'],
  ['ar', ['en-US'], 'ar-SA'],
  ['en', ['ar-EG', 'en-GB'], 'en-GB'],
  ['en', ['ar'], 'en-US'],
  ['fr', ['ar-EG'], 'fr-FR'],
  ['sv', ['ar-EG'], 'sv-SE'],
  ['de', ['de-DE'], undefined],
])('%s on a device with %j selects %s', (language, deviceLocales, expectedLocale) => {
  expect(selectLocale(language, LOCALES, deviceLocales)).toBe(expectedLocale);
});

test("recognition prefers an on-device variety to the user's own remote one", () => {
  const support = { isAvailable: true, locales: LOCALES, onDeviceLocales: ['en-US'] };

  expect(selectRecognitionTarget('en', support, ['en-GB'])).toEqual({
    locale: 'en-US',
    isOnDevice: true,
  });
});

test.each([
  ['ar', ['ar-EG-u-nu-latn'], 'ar-EG'],
  ['ar', ['en-JO'], 'ar-JO'],
  ['ar', ['ar-SD'], 'ar-SA'],
  ['en', ['en-GB'], 'en-GB'],
  ['en', ['en-DE'], 'en-US'],
  ['fr', ['fr-CA'], 'fr-CA'],
  ['zh-Hant', ['en-US'], 'zh-TW'],
  ['tr', ['en-US'], 'tr'],
])(
  'without a list, %s on a device with %j is recognized as %s',
  (language, deviceLocales, locale) => {
    const support = { isAvailable: true, locales: null, onDeviceLocales: [] };

    expect(selectRecognitionTarget(language, support, deviceLocales)).toEqual({
      locale,
      isOnDevice: false,
    });
  },
);
