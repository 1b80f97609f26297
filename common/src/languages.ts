import languageTable from '../data/languages.json';
import type { Script } from './text/scripts';

export interface Language {
  /** BCP-47 code. */
  code: string;
  nameEn: string;
  nameAr: string;
  /** The language's name in that language. */
  endonym: string;
  script: Script;
}

export interface LanguagePair {
  source: string;
  target: string;
}

export type TextDirection = 'ltr' | 'rtl';

export const LANGUAGES = languageTable as readonly Language[];

const languagesByCode = new Map(LANGUAGES.map((language) => [language.code, language]));

export function findLanguage(code: string): Language | undefined {
  return languagesByCode.get(code);
}

export function isLanguageCode(code: string): boolean {
  return languagesByCode.has(code);
}

export function getScriptDirection(script: Script): TextDirection {
  return script === 'Arabic' || script === 'Hebrew' ? 'rtl' : 'ltr';
}

/** An unknown `code` is left to right. */
export function getLanguageDirection(code: string): TextDirection {
  const language = findLanguage(code);
  return language ? getScriptDirection(language.script) : 'ltr';
}

/** Returns English for Arabic, and Arabic for every other language. */
export function getPartnerLanguage(code: string): 'ar' | 'en' {
  return code === 'ar' ? 'en' : 'ar';
}

export function isArabicOrEnglish(code: string): code is 'ar' | 'en' {
  return code === 'ar' || code === 'en';
}

export function isWrittenWithoutSpaces(code: string): boolean {
  const script = findLanguage(code)?.script;
  return script === 'Han' || script === 'Japanese';
}
