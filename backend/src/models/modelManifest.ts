import { LANGUAGES, type LanguagePair } from '@mafhoom/common/languages';
import manifest from './manifest.json';

/** `path` names a gzip file under the base URL. `size` and `sha256` describe its contents. */
export interface ManifestFile {
  path: string;
  size: number;
  sha256: string;
}

/** The files of each model, by model name. */
export type ModelManifest = Partial<Record<string, ManifestFile[]>>;

export const MODEL_MANIFEST: ModelManifest = manifest;

/** Returns the pairs from and to English. English itself needs no model. */
export function getLanguagePairs(language: string): LanguagePair[] {
  if (language === 'en') return [];
  return [
    { source: 'en', target: language },
    { source: language, target: 'en' },
  ];
}

export const ARABIC_PAIRS = getLanguagePairs('ar');

export const ALL_PAIRS = LANGUAGES.flatMap(({ code }) => getLanguagePairs(code));
