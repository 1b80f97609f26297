import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_CHECK_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the timestamp of the last local midnight, and renders again after the next one. */
export function useTodayStartTime(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
}
