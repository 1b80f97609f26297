// Usage: npm run content:check [-- <path of the CEFR-J vocabulary CSV>]
import { readFileSync } from 'node:fs';
import { DICTIONARY_ENTRIES } from '@mafhoom/common/content/dictionary';
import { CATEGORIES, PHRASES } from '@mafhoom/common/content/phrases';
import { checkA1Coverage } from './checkA1Coverage';
import { checkArabicSpelling } from './checkArabicSpelling';
import { checkIpa } from './checkIpa';
import type { CheckResult } from './checkResult';

function reportResult({ summary, errors }: CheckResult): void {
  console.log(summary);
  for (const error of errors) console.error(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}

const [vocabularyCsvPath] = process.argv.slice(2);
const arabicTexts = [
  ...CATEGORIES.map(({ nameAr }) => nameAr),
  ...PHRASES.map(({ ar }) => ar),
  ...DICTIONARY_ENTRIES.flatMap(({ meaningAr, exampleAr }) => [meaningAr, exampleAr]),
];

try {
  reportResult(checkArabicSpelling(arabicTexts));
  reportResult(checkIpa(DICTIONARY_ENTRIES));
  if (vocabularyCsvPath) {
    reportResult(checkA1Coverage(DICTIONARY_ENTRIES, readFileSync(vocabularyCsvPath, 'utf8')));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
