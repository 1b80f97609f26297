import { findLanguage } from '@mafhoom/common/languages';
import type { Script } from '@mafhoom/common/text/scripts';

const UNICODE_SCRIPTS: Partial<Record<Script, string[]>> = {
  Japanese: ['Hiragana', 'Katakana', 'Han'],
  Hangul: ['Hangul', 'Han'],
};

export function getScript(language: string): Script {
  const script = findLanguage(language)?.script;
  if (!script) throw new RangeError('language must be a supported language code.');
  return script;
}

/** Returns character class contents, for the `u` flag, that match the script of `language`. */
export function getScriptCharacterClass(language: string): string {
  const script = getScript(language);
  return (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`).join('');
}

export function isWrittenWithoutSpaces(language: string): boolean {
  return ['Han', 'Japanese'].includes(getScript(language));
}
