import { createInstance, type i18n } from 'i18next';
import type { InterfaceLanguage } from '../state/settings';
import * as stringGroups from './strings';

type StringGroups = typeof stringGroups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Group in keyof StringGroups]: StringGroups[Group]['en'] } };
  }
}

function createI18n(language: InterfaceLanguage): i18n {
  const translation = Object.fromEntries(
    Object.entries(stringGroups).map(([name, group]) => [name, group[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, because the Conversation screen shows both at once. */
export const I18N_INSTANCES: Record<InterfaceLanguage, i18n> = {
  ar: createI18n('ar'),
  en: createI18n('en'),
};
