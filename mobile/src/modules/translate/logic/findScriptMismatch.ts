import { AUTO_DETECT, type TranslateRequest } from '@mafhoom/common/api';
import { findLanguage, type LanguagePair } from '@mafhoom/common/languages';
import { countLettersByScript, type Script } from '@mafhoom/common/text/scripts';
import { URL_PATTERN } from '@mafhoom/common/text/urlPattern';

/** Low enough for a short Arabic message that names products in Latin letters. */
const MIN_SOURCE_SCRIPT_SHARE = 0.1;
/** High enough that those product names do not make the same message English. */
const MIN_LATIN_SOURCE_SCRIPT_SHARE = 1 / 3;

function getScriptShare(letterCounts: Map<Script, number>, language: string): number {
  const script = findLanguage(language)?.script;
  let ownCount = 0;
  let totalCount = 0;
  for (const [letterScript, count] of letterCounts) {
    totalCount += count;
    if (letterScript === script || (script === 'Japanese' && letterScript === 'Han'))
      ownCount += count;
  }
  return totalCount === 0 ? 1 : ownCount / totalCount;
}

/** Returns the pair to offer if the script of `text` contradicts the picked `source`, else null. */
export function findScriptMismatch({
  text,
  source,
  target,
}: TranslateRequest): LanguagePair | null {
  if (source === AUTO_DETECT || source === target) return null;
  const letterCounts = countLettersByScript(text.replace(URL_PATTERN, ''));
  const isLatinSource = findLanguage(source)?.script === 'Latin';
  const minShare = isLatinSource ? MIN_LATIN_SOURCE_SCRIPT_SHARE : MIN_SOURCE_SCRIPT_SHARE;
  if (getScriptShare(letterCounts, source) >= minShare) return null;
  return getScriptShare(letterCounts, target) > 0.5
    ? { source: target, target: source }
    : { source: AUTO_DETECT, target };
}
