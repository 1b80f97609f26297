import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { KindFilter } from '../logic/resolveFavourites';

const NEXT_ACTIONS = {
  all: { labelKey: 'favourites.browsePhrases', path: '/phrases' },
  translation: { labelKey: 'shell.goToTranslate', path: '/' },
  phrase: { labelKey: 'favourites.browsePhrases', path: '/phrases' },
  word: { labelKey: 'favourites.browseDictionary', path: '/more/dictionary' },
} as const;

export function NoFavourites({ kindFilter }: { kindFilter: KindFilter }): ReactNode {
  const { t } = useTranslation();
  const { labelKey, path } = NEXT_ACTIONS[kindFilter];
  return (
    <EmptyState
      icon="star-outline"
      tone="warning"
      title={t(`favourites.${kindFilter}EmptyTitle`)}
      message={t('favourites.emptyMessage')}
      action={{ label: t(labelKey), onPress: () => router.navigate(path) }}
    />
  );
}
