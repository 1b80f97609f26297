import { LANGUAGES } from '@mafhoom/common/languages';
import type { Script } from '@mafhoom/common/text/scripts';
import profileTable from './languageProfiles.json';

export interface LanguageProfile {
  code: string;
  script: Script;
  /** Log-odds of the language among this app's users, relative to a rarely used one. */
  prior: number;
  /** The best score among these eld languages counts. A language that eld lacks uses relatives. */
  eldCodes: string[];
  /** The language's letters beyond those that all languages of its script share. */
  letters: string;
  /** Letters of loanwords, dialect spellings and a neighbouring language's keyboard. */
  rareLetters: string;
  frequentWords: ReadonlySet<string>;
  /** Word patterns that tell the language from a relative that eld confuses it with. */
  typicalSpelling?: RegExp;
  foreignSpelling?: RegExp;
}

interface ProfileEntry {
  prior?: number;
  eldCodes?: string[];
  letters?: string;
  rareLetters?: string;
  frequentWords?: string;
  typicalSpelling?: string;
  foreignSpelling?: string;
}

// These compete for the confidence, so that their text is not reported as a supported relative.
const UNSUPPORTED_LANGUAGES: { code: string; script: Script }[] = [
  { code: 'az', script: 'Latin' },
  { code: 'hr', script: 'Latin' },
  { code: 'ku', script: 'Arabic' },
  { code: 'sr', script: 'Cyrillic' },
];

const entriesByCode: Partial<Record<string, ProfileEntry>> = profileTable;

/** A language that is alone in its script needs no entry. */
function createProfile(code: string, script: Script): LanguageProfile {
  const entry = entriesByCode[code] ?? {};
  return {
    code,
    script,
    prior: entry.prior ?? 0,
    eldCodes: entry.eldCodes ?? [code],
    letters: entry.letters ?? '',
    rareLetters: entry.rareLetters ?? '',
    frequentWords: new Set(entry.frequentWords?.split(' ')),
    typicalSpelling: entry.typicalSpelling ? new RegExp(entry.typicalSpelling) : undefined,
    foreignSpelling: entry.foreignSpelling ? new RegExp(entry.foreignSpelling) : undefined,
  };
}

export const LANGUAGE_PROFILES: readonly LanguageProfile[] = [
  ...LANGUAGES,
  ...UNSUPPORTED_LANGUAGES,
].map(({ code, script }) => createProfile(code, script));
