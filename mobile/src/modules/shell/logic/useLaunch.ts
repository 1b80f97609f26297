import { useFonts } from 'expo-font';
import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ICON_FONT_ASSETS } from '../../../components/text/Icon';
import { useServices } from '../../../services/ServicesContext';
import { launchApp, type LaunchResult } from '../../../state/appLifecycle';
import { useStores } from '../../../state/storeHooks';
import { FONT_ASSETS } from '../../../theme/typography';

/** Loads the fonts and the stored data. Returns whether the screens can be shown. */
export function useLaunch(): boolean {
  const stores = useStores();
  const services = useServices();
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isReady = launchResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void launchApp(stores, services).then(setLaunchResult);
  }, [stores, services]);

  useEffect(() => {
    if (!isReady) return;
    if (launchResult.shouldOpenSettings) router.navigate('/more/settings', { withAnchor: true });
    SplashScreen.hide();
  }, [isReady, launchResult]);

  return isReady;
}
