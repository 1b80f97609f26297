import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls the stable function `onEnter` when the screen gains focus or the app returns to it. */
export function useOnEnter(onEnter: () => void): void {
  useFocusEffect(
    useCallback(() => {
      onEnter();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') onEnter();
      });
      return () => subscription.remove();
    }, [onEnter]),
  );
}
