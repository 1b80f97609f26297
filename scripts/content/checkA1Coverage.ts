import type { DictionaryEntry } from '@mafhoom/common/content/types';
import type { CheckResult } from './checkResult';

const MIN_COVERAGE_PERCENT = 90;
const COUNTED_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'adverb'];

interface VocabularyItem {
  /** Spelling variants, such as `color` and `colour`. */
  spellings: string[];
  pos: string;
}

/** Reads the columns `headword,pos,CEFR`, which precede every quoted field. */
function parseA1Vocabulary(vocabularyCsv: string): VocabularyItem[] {
  return vocabularyCsv
    .split(/\r?\n/)
    .map((line) => line.split(','))
    .filter(([, pos, level]) => level === 'A1' && COUNTED_PARTS_OF_SPEECH.includes(pos))
    .map(([headword, pos]) => ({ spellings: headword.split('/'), pos }));
}

/** An item is covered by an entry with its part of speech and any of its spellings. */
export function checkA1Coverage(
  entries: readonly DictionaryEntry[],
  vocabularyCsv: string,
): CheckResult {
  const items = parseA1Vocabulary(vocabularyCsv);
  if (items.length === 0) {
    throw new Error('The vocabulary CSV has no A1 rows. Expected the columns headword,pos,CEFR.');
  }
  const missingItems = items.filter(
    (item) => !entries.some(({ word, pos }) => pos === item.pos && item.spellings.includes(word)),
  );
  const coveredCount = items.length - missingItems.length;
  const coveragePercent = (100 * coveredCount) / items.length;
  return {
    summary:
      `A1 coverage: ${coveredCount} of ${items.length} nouns, verbs, adjectives and adverbs ` +
      `(${coveragePercent.toFixed(1)}%, minimum ${MIN_COVERAGE_PERCENT}%)`,
    errors:
      coveragePercent < MIN_COVERAGE_PERCENT
        ? missingItems.map(({ spellings, pos }) => `Missing ${pos}: ${spellings.join('/')}`)
        : [],
  };
}
