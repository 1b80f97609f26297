import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components/overlays/ToastHost';
import type { HistoryEntry } from '../../../state/historyEntry';
import { usePlayHaptic, useStores } from '../../../state/storeHooks';

/** Returns a stable function that deletes an entry and offers Undo. */
export function useDeleteEntry(): (entry: HistoryEntry) => void {
  const { t } = useTranslation();
  const { history } = useStores();
  const playHaptic = usePlayHaptic();
  const showToast = useShowToast();
  return useCallback(
    (entry) => {
      const restoreEntry = history.getState().deleteEntry(entry);
      playHaptic('success');
      showToast(t('history.deleted'), { label: t('common.undo'), onPress: restoreEntry });
    },
    [history, playHaptic, showToast, t],
  );
}
