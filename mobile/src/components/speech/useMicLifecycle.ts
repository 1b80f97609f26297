import { useCallback } from 'react';
import { useStores } from '../../state/storeHooks';
import { useOnEnter } from '../layout/useOnEnter';
import { useOnLeave } from '../layout/useOnLeave';

/** Closes the microphone when the user leaves, and drops an outdated failure when they return. */
export function useMicLifecycle(): void {
  const { recognition } = useStores();
  useOnLeave(useCallback(() => recognition.cancelListening(), [recognition]));
  useOnEnter(useCallback(() => void recognition.clearStaleFailure(), [recognition]));
}
