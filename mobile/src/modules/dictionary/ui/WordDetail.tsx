import type { DictionaryEntry } from '@mafhoom/common/content/types';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailPane } from '../../../components/details/DetailPane';
import { DictionaryEntryCards } from '../../../components/details/DictionaryEntryCards';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { loadDictionary } from '../../../state/loadDictionary';
import { WordRow } from './WordRow';

interface WordDetailProps {
  entry: DictionaryEntry | undefined;
  onSelect: (entryId: string) => void;
}

function pickRandomEntry(): DictionaryEntry {
  const entries = loadDictionary();
  return entries[Math.floor(Math.random() * entries.length)];
}

export const WordDetail = memo(function WordDetail({
  entry,
  onSelect,
}: WordDetailProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(entry ? `${entry.word}, ${entry.meaningAr}` : null);

  if (!entry) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('dictionary.noSelectionTitle')}
        message={t('dictionary.noSelectionMessage')}
        action={{
          label: t('dictionary.randomWord'),
          onPress: () => onSelect(pickRandomEntry().id),
        }}
      />
    );
  }

  const otherEntries = loadDictionary().filter(
    ({ id, word }) => word === entry.word && id !== entry.id,
  );
  return (
    <DetailPane key={entry.id}>
      <DictionaryEntryCards entry={entry} />
      {otherEntries.length > 0 && (
        <View>
          <SectionHeader title={t('dictionary.otherMeanings')} />
          <RowGroup>
            {otherEntries.map((otherEntry) => (
              <WordRow key={otherEntry.id} entry={otherEntry} onSelect={onSelect} />
            ))}
          </RowGroup>
        </View>
      )}
    </DetailPane>
  );
});
