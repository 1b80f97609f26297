import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { InterfaceDirectionView } from '../../../components/layout/InterfaceDirectionView';
import { STACK_OPTIONS } from '../../../components/layout/stackOptions';
import { ToastHost } from '../../../components/overlays/ToastHost';
import { useStores } from '../../../state/storeHooks';
import { useTheme } from '../../../theme/ThemeContext';
import { DURATION_MS, type Theme } from '../../../theme/tokens';
import { useDeviceStatus } from '../logic/useDeviceStatus';
import { useLaunch } from '../logic/useLaunch';
import { useNativeTheme } from '../logic/useNativeTheme';

/** A card, because iOS presents no modal while a sheet closes. A back swipe would take slider drags. */
const LARGE_TEXT_OPTIONS = {
  animation: 'fade',
  animationDuration: DURATION_MS.medium,
  gestureEnabled: false,
} as const;

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootLayout(): ReactNode {
  const theme = useTheme();
  const { stopSpeech } = useStores().speech.getState();
  const isReady = useLaunch();
  useDeviceStatus();
  useNativeTheme();

  // A screen stays mounted when it loses focus, so its speech and keyboard would continue.
  function handleNavigation(): void {
    void stopSpeech();
    Keyboard.dismiss();
  }

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={createNavigationTheme(theme)}>
        <InterfaceDirectionView style={styles.root}>
          <ToastHost>
            <Stack screenOptions={STACK_OPTIONS} screenListeners={{ state: handleNavigation }}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="large-text" options={LARGE_TEXT_OPTIONS} />
            </Stack>
          </ToastHost>
        </InterfaceDirectionView>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
