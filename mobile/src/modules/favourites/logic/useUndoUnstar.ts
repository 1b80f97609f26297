import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components/overlays/ToastHost';
import { useStores } from '../../../state/storeHooks';

/** Offers Undo while the screen has focus, because an unstarred row disappears with its star. */
export function useUndoUnstar(): void {
  const { t } = useTranslation();
  const { favourites: favouritesStore } = useStores();
  const showToast = useShowToast();
  useFocusEffect(
    useCallback(
      () =>
        favouritesStore.subscribe(({ favourites, addFavourite }, previousState) => {
          const remainingFavourites = new Set(favourites);
          const removedFavourite = previousState.favourites.find(
            (favourite) => !remainingFavourites.has(favourite),
          );
          if (!removedFavourite) return;
          showToast(t('favourites.removed'), {
            label: t('common.undo'),
            onPress: () => addFavourite(removedFavourite),
          });
        }),
      [favouritesStore, showToast, t],
    ),
  );
}
