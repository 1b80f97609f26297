import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import type { Services } from './services/Services';

// A constant element, because re-rendering ExpoRoot remounts every route and discards its state.
const routes = <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />;

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the fonts and the stored data are loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services}>{routes}</AppRoot>);
}
