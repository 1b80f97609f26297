import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme/ThemeContext';

/** Matches the status bar to the screen's theme. Unfocused tabs stay mounted, so they opt out. */
export function FocusedStatusBar(): ReactNode {
  const { scheme } = useTheme();
  return useIsFocused() && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
