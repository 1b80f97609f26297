import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useShowToast } from '../../../components/overlays/ToastHost';
import { useFavourites, useHistory, useStores } from '../../../state/storeHooks';

/** The button is hidden while the history is empty. */
export function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { clearHistory, findEntry } = useStores().history.getState();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEntries = useHistory(({ entries }) => entries.length > 0);
  const hasStarredEntry = useFavourites(({ favourites }) =>
    favourites.some(({ kind, refId }) => kind === 'translation' && findEntry(refId)),
  );

  function confirmClear(shouldKeepStarred: boolean): void {
    setIsConfirming(false);
    clearHistory({ shouldKeepStarred });
    showToast(t('history.cleared'));
  }

  const keepStarredAction = { label: t('history.keepStarred'), onPress: () => confirmClear(true) };
  return (
    <>
      {hasEntries && (
        <Button
          label={t('history.clear')}
          variant="plain"
          color="error"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        icon="trash-outline"
        title={t('history.clearTitle')}
        message={hasStarredEntry ? t('history.clearStarredMessage') : t('history.clearMessage')}
        isDestructive
        confirmAction={{ label: t('history.clearAll'), onPress: () => confirmClear(false) }}
        alternativeAction={hasStarredEntry ? keepStarredAction : undefined}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the label before it narrows the screen's title.
  button: { maxWidth: '50%' },
});
