import { spawnSync } from 'node:child_process';
import { removeArabicDiacritics } from '@mafhoom/common/text/characters';
import { ACCEPTED_ARABIC_WORDS } from './acceptedExceptions';
import type { CheckResult } from './checkResult';

const ARABIC_WORD = /[\u0621-\u064A]+/g;

function findUnknownWords(words: string[]): string[] {
  const { error, status, stdout, stderr } = spawnSync(
    'hunspell',
    ['-d', 'ar', '-i', 'utf-8', '-l'],
    {
      input: words.join('\n'),
      encoding: 'utf8',
      // hunspell encodes its output for the locale, whatever the input encoding.
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    },
  );
  if (status !== 0) {
    throw new Error(
      `"hunspell -d ar" failed: ${stderr?.trim() || error?.message}\n` +
        'Install Hunspell and its Arabic dictionary (Debian packages: hunspell, hunspell-ar).',
    );
  }
  return stdout.split('\n').filter(Boolean);
}

/** Checks letters only: hunspell-ar has no diacritics. Throws if Hunspell cannot run. */
export function checkArabicSpelling(texts: readonly string[]): CheckResult {
  const words = [...new Set(removeArabicDiacritics(texts.join('\n')).match(ARABIC_WORD))];
  const unknownWords = findUnknownWords(words);
  const rejectedWords = unknownWords.filter((word) => !ACCEPTED_ARABIC_WORDS.has(word));
  return {
    summary:
      `Arabic spelling: ${words.length - unknownWords.length} of ${words.length} distinct words ` +
      `are in hunspell-ar, ${unknownWords.length - rejectedWords.length} are accepted exceptions`,
    errors: rejectedWords.map((word) => `Unknown word: ${word}`),
  };
}
