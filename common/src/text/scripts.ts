const SCRIPT_PATTERNS = {
  Latin: /\p{Script=Latin}/u,
  Arabic: /\p{Script=Arabic}/u,
  Cyrillic: /\p{Script=Cyrillic}/u,
  Han: /\p{Script=Han}/u,
  Japanese: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  Hangul: /\p{Script=Hangul}/u,
  Devanagari: /\p{Script=Devanagari}/u,
  Bengali: /\p{Script=Bengali}/u,
  Greek: /\p{Script=Greek}/u,
  Gujarati: /\p{Script=Gujarati}/u,
  Hebrew: /\p{Script=Hebrew}/u,
  Kannada: /\p{Script=Kannada}/u,
  Malayalam: /\p{Script=Malayalam}/u,
  Tamil: /\p{Script=Tamil}/u,
  Telugu: /\p{Script=Telugu}/u,
  Thai: /\p{Script=Thai}/u,
};

/** Writing systems of the supported languages. `Japanese` stands for hiragana and katakana. */
export type Script = keyof typeof SCRIPT_PATTERNS;

const SCRIPTS = Object.keys(SCRIPT_PATTERNS) as Script[];

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function findLetterScript(letter: string): Script | null {
  return SCRIPTS.find((script) => SCRIPT_PATTERNS[script].test(letter)) ?? null;
}

/** Letters of scripts that no supported language uses are not counted. */
export function countLettersByScript(text: string): Map<Script, number> {
  const letterCounts = new Map<Script, number>();
  for (const letter of text.match(/\p{L}/gu) ?? []) {
    const script = findLetterScript(letter);
    if (script) letterCounts.set(script, (letterCounts.get(script) ?? 0) + 1);
  }
  return letterCounts;
}

/** Returns the script with the most letters in `text`, or null if it has no counted letter. */
export function findDominantScript(text: string): Script | null {
  const [dominantEntry] = [...countLettersByScript(text)].sort((a, b) => b[1] - a[1]);
  return dominantEntry?.[0] ?? null;
}
