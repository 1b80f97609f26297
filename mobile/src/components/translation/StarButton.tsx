import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findFavourite, type FavouriteKind } from '../../state/favouritesStore';
import { hasSameTextAndPair, type HistoryEntry, type Translation } from '../../state/historyEntry';
import { useFavourites, usePlayHaptic, useStores } from '../../state/storeHooks';
import type { ColorName } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';

interface StarButtonProps {
  kind: FavouriteKind;
  refId: string;
  outlineColor?: ColorName;
}

/** Stars a history entry, phrase or dictionary entry. */
export function StarButton({
  kind,
  refId,
  outlineColor = 'textSecondary',
}: StarButtonProps): ReactNode {
  const { toggleFavourite } = useStores().favourites.getState();
  const isStarred = useFavourites((state) => findFavourite(state, kind, refId) !== undefined);
  return (
    <StarToggle
      isStarred={isStarred}
      outlineColor={outlineColor}
      onToggle={() => toggleFavourite(kind, refId)}
    />
  );
}

interface TranslationStarButtonProps {
  translation: Translation;
  /** Lets the caller complete a pending history write, whose entry is then the one starred. */
  onBeforeStar?: () => void;
}

/** Stars a result, and saves it to the history first if it is not there. */
export function TranslationStarButton({
  translation,
  onBeforeStar,
}: TranslationStarButtonProps): ReactNode {
  const { favourites, history } = useStores();
  const isMatch = (entry: HistoryEntry | undefined): boolean =>
    entry?.resultText === translation.resultText && hasSameTextAndPair(entry, translation);
  const starredEntryId = useFavourites(
    (state) =>
      state.favourites.find(({ refId }) => isMatch(history.getState().findEntry(refId)))?.refId,
  );

  function findOrSaveEntry(): HistoryEntry {
    onBeforeStar?.();
    const { entries, saveTranslation } = history.getState();
    return entries.find(isMatch) ?? saveTranslation(translation);
  }

  return (
    <StarToggle
      isStarred={starredEntryId !== undefined}
      outlineColor="primary"
      onToggle={() =>
        favourites.getState().toggleFavourite('translation', starredEntryId ?? findOrSaveEntry().id)
      }
    />
  );
}

interface StarToggleProps {
  isStarred: boolean;
  outlineColor: ColorName;
  onToggle: () => void;
}

function StarToggle({ isStarred, outlineColor, onToggle }: StarToggleProps): ReactNode {
  const { t } = useTranslation();
  const playHaptic = usePlayHaptic();
  return (
    <IconButton
      label={isStarred ? t('result.unstar') : t('result.star')}
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'favourite' : outlineColor}
      onPress={() => {
        playHaptic('selection');
        onToggle();
      }}
    />
  );
}
