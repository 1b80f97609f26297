import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader say `message` when it appears or changes. A screen that is mounted but
 * hidden waits until it has focus.
 */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const isPending = useRef(false);

  useEffect(() => {
    isPending.current = true;
  }, [message]);

  useEffect(() => {
    if (!message || !isFocused || !isPending.current) return;
    isPending.current = false;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
