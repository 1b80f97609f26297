import { selectLocale } from './selectLocale';
import type { RecognitionSupport, RecognitionTarget } from './SpeechRecognitionService';

const ARABIC_REGIONS = 'AE BH DZ EG IQ JO KW LB MA OM PS QA SA TN YE'.split(' ');
const ENGLISH_REGIONS = 'AU CA GB IE IN NZ US ZA'.split(' ');

/** Requested from a recognizer that does not list its locales. */
const ASSUMED_LOCALES = [
  ...ARABIC_REGIONS.map((region) => `ar-${region}`),
  ...ENGLISH_REGIONS.map((region) => `en-${region}`),
  'fil-PH',
  'zh-CN',
  'zh-TW',
];

/** Prefers on-device recognition, then the user's region. Returns null if `language` has none. */
export function selectRecognitionTarget(
  language: string,
  { isAvailable, locales, onDeviceLocales }: RecognitionSupport,
  deviceLocales: readonly string[],
): RecognitionTarget | null {
  if (!isAvailable) return null;
  const selectVariety = (candidates: readonly string[]): string | undefined =>
    selectLocale(language, candidates, deviceLocales);

  const onDeviceLocale = selectVariety(onDeviceLocales);
  if (onDeviceLocale) return { locale: onDeviceLocale, isOnDevice: true };

  const locale = locales
    ? selectVariety(locales)
    : (selectVariety(ASSUMED_LOCALES) ?? selectVariety(deviceLocales) ?? language);
  return locale ? { locale, isOnDevice: false } : null;
}
