import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useSetting } from '../../../state/storeHooks';
import { useTheme } from '../../../theme/ThemeContext';

/** Applies the app's theme to the keyboard, system sheets and the native root view. */
export function useNativeTheme(): void {
  const { setNativeColorScheme } = useServices();
  const themeSetting = useSetting('theme');
  const { background } = useTheme().colors;

  useEffect(() => {
    setNativeColorScheme(themeSetting === 'auto' ? 'unspecified' : themeSetting);
  }, [setNativeColorScheme, themeSetting]);

  // The native root view shows during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
