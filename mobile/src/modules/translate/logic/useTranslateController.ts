import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOnLeave } from '../../../components/layout/useOnLeave';
import { useShowToast } from '../../../components/overlays/ToastHost';
import {
  useIsOnline,
  usePlayHaptic,
  useReportUnsavedWork,
  useSession,
  useStores,
} from '../../../state/storeHooks';
import { TranslateController } from './TranslateController';

/** Creates the screen's controller and connects it to navigation and the connection state. */
export function useTranslateController(): TranslateController {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const playHaptic = usePlayHaptic();
  const isOnline = useIsOnline();
  const entryToReopen = useSession((state) => state.entryToReopen);
  const [controller] = useState(
    () =>
      new TranslateController(stores, () => {
        playHaptic('warning');
        showToast(t('translate.truncated'));
      }),
  );
  const hasDraft = useStore(controller.store, ({ status }) => status.kind !== 'empty');

  useReportUnsavedWork('draft', hasDraft);
  useOnLeave(useCallback(() => controller.saveResult(), [controller]));
  useEffect(() => () => controller.cancelTranslation(), [controller]);

  useEffect(() => {
    const { kind } = controller.store.getState().status;
    if (kind === 'offline' || kind === 'failed') void controller.translateNow();
  }, [controller, isOnline]);

  useEffect(() => {
    if (!entryToReopen) return;
    const { text, status } = controller.store.getState();
    controller.showEntry(entryToReopen);
    stores.session.setState({ entryToReopen: null });
    const isTextUnsaved = status.kind !== 'empty' && status.kind !== 'translated';
    if (isTextUnsaved && !entryToReopen.sourceText.includes(text)) {
      showToast(t('translate.draftReplaced'), {
        label: t('common.undo'),
        onPress: () => controller.editText(text),
      });
    }
  }, [controller, entryToReopen, showToast, stores, t]);

  return controller;
}
