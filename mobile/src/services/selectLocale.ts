/** Codes that iOS and Android report instead of the app's code. */
const LANGUAGE_ALIASES: Record<string, string | undefined> = {
  cmn: 'zh',
  fil: 'tl',
  in: 'id',
  iw: 'he',
  no: 'nb',
};

/** Other languages default to the region spelled like the language, such as fr-FR. */
const DEFAULT_REGIONS: Record<string, string | undefined> = {
  ar: 'SA',
  en: 'US',
  pt: 'BR',
  sv: 'SE',
  'zh-Hans': 'CN',
  'zh-Hant': 'TW',
};

export function getLanguageSubtag(locale: string): string {
  return locale.split(/[-_]/)[0].toLowerCase();
}

function getRegionSubtag(locale: string): string | undefined {
  return /[-_]([A-Z]{2}|\d{3})(?![A-Za-z])/.exec(locale)?.[1];
}

/** Maps a platform locale such as `ar_EG` or `zh-TW` to the app's language code. */
export function getLocaleLanguage(locale: string): string {
  const subtag = getLanguageSubtag(locale);
  const language = LANGUAGE_ALIASES[subtag] ?? subtag;
  if (language !== 'zh') return language;
  return /Hant|TW|HK|MO/.test(locale) && !locale.includes('Hans') ? 'zh-Hant' : 'zh-Hans';
}

/** Picks the variety of `language` in `availableLocales`, preferring the user's own regions. */
export function selectLocale(
  language: string,
  availableLocales: readonly string[],
  deviceLocales: readonly string[],
): string | undefined {
  const isOfLanguage = (locale: string): boolean => getLocaleLanguage(locale) === language;
  const candidates = availableLocales.filter(isOfLanguage);
  const preferredRegions = [
    ...[...deviceLocales.filter(isOfLanguage), ...deviceLocales].map(getRegionSubtag),
    DEFAULT_REGIONS[language] ?? language.toUpperCase(),
  ];
  for (const region of preferredRegions) {
    const match = candidates.find((locale) => getRegionSubtag(locale) === region);
    if (match) return match;
  }
  return candidates[0];
}
