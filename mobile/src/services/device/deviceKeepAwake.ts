import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from '../Services';

const LOCK_TAG = 'mafhoom';

export const deviceKeepAwake: KeepAwakeService = {
  setKeepAwake(isEnabled) {
    const request = isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG);
    // Android rejects once its activity is destroyed, when there is no window left to keep awake.
    request.catch(() => {});
  },
};
