import { findLanguage } from '@mafhoom/common/languages';
import type { Script } from '@mafhoom/common/text/scripts';

const UNICODE_SCRIPTS: Partial<Record<Script, string[]>> = {
  Japanese: ['Hiragana', 'Katakana', 'Han'],
  Hangul: ['Hangul', 'Han'],
};

function getCharacterClass(script: Script): string {
  return (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`).join('');
}

export function getScript(language: string): Script {
  const script = findLanguage(language)?.script;
  if (!script) throw new RangeError('language must be a supported language code.');
  return script;
}

/**
 * Returns a function that gives the global pattern for a language's script, compiled once.
 * `createSource` receives the contents of a character class that matches the script.
 */
export function defineScriptPattern(
  createSource: (scriptClass: string) => string,
): (language: string) => RegExp {
  const patternsByScript = new Map<Script, RegExp>();
  return (language) => {
    const script = getScript(language);
    const pattern =
      patternsByScript.get(script) ?? new RegExp(createSource(getCharacterClass(script)), 'gu');
    patternsByScript.set(script, pattern);
    return pattern;
  };
}
