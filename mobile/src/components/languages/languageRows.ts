import { AUTO_DETECT } from '@mafhoom/common/api';
import { LANGUAGES, type Language } from '@mafhoom/common/languages';
import { createSearch } from '@mafhoom/common/search/createSearch';
import { normalizeForSearch } from '@mafhoom/common/text/normalizeForSearch';

export type LanguageListRow =
  { kind: 'heading'; key: 'recent' | 'all' } | { kind: 'option'; key: string; code: string };

interface LanguageRowOptions {
  query: string;
  hasDetectOption: boolean;
  recentCodes: readonly string[];
  formatName: (language: Language) => string;
}

const languageSearch = createSearch<Language>(({ nameEn, nameAr, endonym }) => [
  nameEn,
  nameAr,
  nameAr.replace(/^ال/, ''),
  endonym,
]);

function createOption(code: string): LanguageListRow {
  return { kind: 'option', key: code, code };
}

export function buildLanguageRows({
  query,
  hasDetectOption,
  recentCodes,
  formatName,
}: LanguageRowOptions): LanguageListRow[] {
  if (query.trim() !== '') {
    return languageSearch.findMatches(LANGUAGES, query).map(({ code }) => createOption(code));
  }
  const otherOptions = LANGUAGES.filter(({ code }) => !recentCodes.includes(code))
    .map((language) => ({ code: language.code, sortKey: normalizeForSearch(formatName(language)) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ code }) => createOption(code));
  return [
    ...(hasDetectOption ? [createOption(AUTO_DETECT)] : []),
    { kind: 'heading', key: 'recent' },
    ...recentCodes.map(createOption),
    { kind: 'heading', key: 'all' },
    ...otherOptions,
  ];
}
