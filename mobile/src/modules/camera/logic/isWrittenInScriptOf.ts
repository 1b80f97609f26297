import { findLanguage } from '@mafhoom/common/languages';
import { findDominantScript } from '@mafhoom/common/text/scripts';

export function isWrittenInScriptOf(text: string, language: string): boolean {
  return findLanguage(language)?.script === findDominantScript(text);
}
