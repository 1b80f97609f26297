import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components/overlays/ToastHost';
import {
  findFavourite,
  type Favourite,
  type FavouritesState,
} from '../../../state/favouritesStore';
import { useStores } from '../../../state/storeHooks';

/** Does nothing if the item has been starred again in the meantime. */
function restoreFavourite(state: FavouritesState, favourite: Favourite): void {
  if (!findFavourite(state, favourite.kind, favourite.refId)) state.addFavourite(favourite);
}

/** Offers Undo while the screen has focus, because an unstarred row disappears with its star. */
export function useUndoUnstar(): void {
  const { t } = useTranslation();
  const { favourites: favouritesStore } = useStores();
  const showToast = useShowToast();
  useFocusEffect(
    useCallback(
      () =>
        favouritesStore.subscribe(({ favourites }, previousState) => {
          const remainingFavourites = new Set(favourites);
          const removedFavourite = previousState.favourites.find(
            (favourite) => !remainingFavourites.has(favourite),
          );
          if (!removedFavourite) return;
          showToast(t('favourites.removed'), {
            label: t('common.undo'),
            onPress: () => restoreFavourite(favouritesStore.getState(), removedFavourite),
          });
        }),
      [favouritesStore, showToast, t],
    ),
  );
}
