import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOnEnter } from '../../../components/layout/useOnEnter';
import { useOnLeave } from '../../../components/layout/useOnLeave';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/storeHooks';
import { ConversationController } from './ConversationController';

/** Creates the screen's controller and connects it to navigation and the app's state. */
export function useConversationController(): ConversationController {
  const stores = useStores();
  const { createId } = useServices();
  const [controller] = useState(() => new ConversationController(stores, createId));

  useOnEnter(useCallback(() => void stores.recognition.refreshSupport(), [stores]));
  useOnLeave(useCallback(() => controller.stopSpeech(), [controller]));
  useEffect(() => () => controller.clearTurns(), [controller]);

  useFocusEffect(
    useCallback(() => {
      // expo-speech reports no audio interruption; on iOS, a call or Siri makes the app inactive.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'inactive') controller.stopSpeech();
      });
      return () => subscription.remove();
    }, [controller]),
  );

  return controller;
}
