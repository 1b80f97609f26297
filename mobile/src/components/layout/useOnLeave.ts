import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls the stable function `onLeave` when the screen loses focus or the app is backgrounded. */
export function useOnLeave(onLeave: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') onLeave();
      });
      return () => {
        subscription.remove();
        onLeave();
      };
    }, [onLeave]),
  );
}
