import { findCategory } from '@mafhoom/common/content/phrases';
import type { DictionaryEntry, Phrase } from '@mafhoom/common/content/types';
import { getPartnerLanguage } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { useInterfaceLanguage } from '../../i18n/InterfaceLanguageProvider';
import { getSourceLanguage, type HistoryEntry } from '../../state/historyEntry';
import { openDictionaryEntry, openPhrase } from './contentLinks';
import { TranslationRow, type TranslationRowProps } from './TranslationRow';
import { useReopenEntry } from './useReopenEntry';

/** Each row opens its source unless `onPress` is overridden. */
type RowOverrides = Partial<TranslationRowProps>;

export function HistoryEntryRow({
  entry,
  ...overrides
}: { entry: HistoryEntry } & RowOverrides): ReactNode {
  const { formatPair } = useFormatters();
  const reopenEntry = useReopenEntry();
  const sourceLanguage = getSourceLanguage(entry);
  return (
    <TranslationRow
      caption={formatPair(sourceLanguage, entry.targetLang)}
      source={{ text: entry.sourceText, language: sourceLanguage }}
      result={{ text: entry.resultText, language: entry.targetLang }}
      favourite={{ kind: 'translation', refId: entry.id }}
      onPress={() => reopenEntry(entry)}
      {...overrides}
    />
  );
}

export function PhraseRow({ phrase, ...overrides }: { phrase: Phrase } & RowOverrides): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const sourceLanguage = useInterfaceLanguage();
  const resultLanguage = getPartnerLanguage(sourceLanguage);
  const category = findCategory(phrase.categoryId);
  return (
    <TranslationRow
      caption={category ? `${t('titles.phrases')} · ${formatName(category)}` : t('titles.phrases')}
      source={{ text: phrase[sourceLanguage], language: sourceLanguage }}
      result={{ text: phrase[resultLanguage], language: resultLanguage }}
      favourite={{ kind: 'phrase', refId: phrase.id }}
      onPress={() => openPhrase(phrase)}
      {...overrides}
    />
  );
}

export function DictionaryEntryRow({
  entry,
  ...overrides
}: { entry: DictionaryEntry } & RowOverrides): ReactNode {
  const { t } = useTranslation();
  return (
    <TranslationRow
      caption={`${t('titles.dictionary')} · ${t(`partsOfSpeech.${entry.pos}`)}`}
      source={{ text: entry.word, language: 'en' }}
      result={{ text: entry.meaningAr, language: 'ar' }}
      favourite={{ kind: 'word', refId: entry.id }}
      onPress={() => openDictionaryEntry(entry.id)}
      {...overrides}
    />
  );
}
