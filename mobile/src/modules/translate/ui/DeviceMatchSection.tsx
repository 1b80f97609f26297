import type { DictionaryEntry } from '@mafhoom/common/content/types';
import { isArabicOrEnglish } from '@mafhoom/common/languages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NavigationRow } from '../../../components/layout/NavigationRow';
import { openFromTranslate } from '../../../components/translation/contentLinks';
import {
  DictionaryEntryRow,
  HistoryEntryRow,
  PhraseRow,
} from '../../../components/translation/ContentRows';
import { useFormatters } from '../../../i18n/formatters';
import { getSourceLanguage, type Translation } from '../../../state/historyEntry';
import { useHistory } from '../../../state/storeHooks';
import { useIsTwoColumn } from '../../../theme/useIsTwoColumn';
import { findDeviceMatches, findWordEntries } from '../logic/findDeviceMatches';
import { RowSection } from './RowSection';

export function DeviceMatchSection({
  text,
  isOffline,
}: {
  text: string;
  isOffline: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const entries = useHistory((state) => state.entries);
  const { words, phrases, historyEntries } = findDeviceMatches(text, entries);

  if (words.length + phrases.length + historyEntries.length === 0) {
    return isOffline && <NoDeviceMatch />;
  }
  return (
    <RowSection title={t('translate.onThisDevice')}>
      {words.map((entry) => (
        <WordMatchRow key={entry.id} entry={entry} />
      ))}
      {phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} />
      ))}
      {historyEntries.map((entry) => (
        <HistoryEntryRow
          key={entry.id}
          entry={entry}
          caption={`${t('titles.history')} · ${formatDay(entry.createdAt)}`}
        />
      ))}
    </RowSection>
  );
}

function NoDeviceMatch(): ReactNode {
  const { t } = useTranslation();
  const isTwoColumn = useIsTwoColumn();
  const title = t('translate.noDeviceMatchTitle');
  const label = t('translate.browsePhrases');
  const openPhrases = (): void => router.navigate('/phrases');

  // With two columns, the result placeholder already shows the message.
  return isTwoColumn ? (
    <RowSection title={title}>
      <NavigationRow icon="albums-outline" title={label} onPress={openPhrases} />
    </RowSection>
  ) : (
    <EmptyState
      icon="albums-outline"
      title={title}
      message={t('translate.waitingForConnection')}
      action={{ label, onPress: openPhrases }}
    />
  );
}

function WordMatchRow({ entry }: { entry: DictionaryEntry }): ReactNode {
  return (
    <DictionaryEntryRow
      entry={entry}
      onPress={() => openFromTranslate(`/more/dictionary/${entry.id}`)}
    />
  );
}

export function WordSection({ translation }: { translation: Translation }): ReactNode {
  const { t } = useTranslation();
  // French "pain" must not show the English entry.
  const words = isArabicOrEnglish(getSourceLanguage(translation))
    ? findWordEntries(translation.sourceText)
    : [];
  return (
    words.length > 0 && (
      <RowSection title={t('translate.onThisDevice')}>
        {words.map((entry) => (
          <WordMatchRow key={entry.id} entry={entry} />
        ))}
      </RowSection>
    )
  );
}
