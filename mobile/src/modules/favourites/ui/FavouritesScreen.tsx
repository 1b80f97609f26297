import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useFavourites, useHistory } from '../../../state/storeHooks';
import { resolveFavourites } from '../logic/resolveFavourites';
import { useUndoUnstar } from '../logic/useUndoUnstar';
import { FavouritesBrowser } from './FavouritesBrowser';
import { NoFavourites } from './NoFavourites';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavourites((state) => state.favourites);
  const entries = useHistory((state) => state.entries);
  const items = useMemo(() => resolveFavourites(favourites, entries), [favourites, entries]);
  useUndoUnstar();
  return (
    <Screen title={t('titles.favourites')} onBack={router.back}>
      {items.length > 0 ? <FavouritesBrowser items={items} /> : <NoFavourites kindFilter="all" />}
    </Screen>
  );
}
