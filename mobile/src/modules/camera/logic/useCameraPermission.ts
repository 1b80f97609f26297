import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/ServicesContext';

export type CameraPermission = 'checking' | 'requesting' | 'granted' | 'denied';

/** Requests the permission on mount, and checks it again when the user returns to the app. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('checking');

  useEffect(() => {
    async function obtainPermission(): Promise<boolean> {
      if (await camera.hasPermission()) return true;
      setPermission('requesting');
      return camera.requestPermission();
    }
    void obtainPermission()
      .catch(() => false)
      .then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'));
  }, [camera]);

  // Revoking a permission restarts the app, so only a denial can become stale.
  useEffect(() => {
    if (permission !== 'denied') return;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.hasPermission())) setPermission('granted');
    });
    return () => subscription.remove();
  }, [camera, permission]);

  return permission;
}
