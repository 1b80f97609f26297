import type { InterfaceLanguage } from '../state/settings';

type LocalizedString = Record<InterfaceLanguage, string>;

export type StringGroup<Key extends string> = Record<InterfaceLanguage, Record<Key, string>>;

/** Converts strings listed by key, where the type requires both languages, to i18next resources. */
export function defineStrings<Key extends string>(
  strings: Record<Key, LocalizedString>,
): StringGroup<Key> {
  const selectLanguage = (language: InterfaceLanguage): Record<Key, string> =>
    Object.fromEntries(
      Object.entries<LocalizedString>(strings).map(([key, value]) => [key, value[language]]),
    ) as Record<Key, string>;
  return { ar: selectLanguage('ar'), en: selectLanguage('en') };
}
