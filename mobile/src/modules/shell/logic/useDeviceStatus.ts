import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/storeHooks';

/** Keeps the connection state and the voice list current. */
export function useDeviceStatus(): void {
  const { network } = useServices();
  const { session, speech } = useStores();

  useEffect(
    () => network.subscribe((isOnline) => session.setState({ isOnline })),
    [network, session],
  );

  useEffect(() => {
    const { refreshVoices, stopSpeech } = speech.getState();
    void refreshVoices();
    const subscription = AppState.addEventListener('change', (appState) => {
      // The user may have installed a voice in the system settings.
      if (appState === 'active') void refreshVoices();
      if (appState === 'background') void stopSpeech();
    });
    return () => subscription.remove();
  }, [speech]);
}
