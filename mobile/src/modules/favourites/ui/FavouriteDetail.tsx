import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { DetailPane } from '../../../components/details/DetailPane';
import { DictionaryEntryCards } from '../../../components/details/DictionaryEntryCards';
import { PhraseCard } from '../../../components/details/PhraseCard';
import { TranslationDetail } from '../../../components/details/TranslationDetail';
import { openDictionaryEntry, openPhrase } from '../../../components/translation/contentLinks';
import type { FavouriteItem } from '../logic/resolveFavourites';

export function FavouriteDetail({ item }: { item: FavouriteItem }): ReactNode {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'translation':
      return <TranslationDetail entry={item.entry} />;
    case 'phrase':
      return (
        <DetailPane
          actions={
            <Button
              label={t('favourites.openInPhrases')}
              icon="albums-outline"
              onPress={() => openPhrase(item.phrase)}
            />
          }
        >
          <PhraseCard phrase={item.phrase} />
        </DetailPane>
      );
    case 'word':
      return (
        <DetailPane
          actions={
            <Button
              label={t('favourites.openInDictionary')}
              icon="book-outline"
              onPress={() => openDictionaryEntry(item.entry.id)}
            />
          }
        >
          <DictionaryEntryCards entry={item.entry} />
        </DetailPane>
      );
  }
}
