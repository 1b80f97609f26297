import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import type { MicId } from '../../state/recognition/recognitionState';
import { usePlayHaptic, useStores } from '../../state/storeHooks';

const MIN_HOLD_DURATION_MS = 500;

type PressHandlers = Pick<PressableProps, 'onPressIn' | 'onPressOut' | 'onPress'>;

/** A hold listens until release. A tap listens until silence or a second tap. */
export function useMicPress(micId: MicId, onStart: () => void): PressHandlers {
  const { recognition } = useStores();
  const playHaptic = usePlayHaptic();
  const pressInTime = useRef(0);
  const isHandledByPressIn = useRef(false);

  const isCurrentMic = (): boolean => recognition.store.getState().micId === micId;

  function toggleListening(): void {
    playHaptic('impact');
    if (recognition.store.getState().phase === 'idle') onStart();
    else if (isCurrentMic()) recognition.stopListening();
  }

  return {
    onPressIn({ timeStamp }) {
      pressInTime.current = timeStamp;
      isHandledByPressIn.current = true;
      toggleListening();
      if (isCurrentMic()) recognition.setHeld(true);
    },
    onPressOut({ timeStamp }) {
      if (!isCurrentMic()) return;
      recognition.setHeld(false);
      if (timeStamp - pressInTime.current >= MIN_HOLD_DURATION_MS) recognition.stopListening();
    },
    onPress() {
      // A screen reader activates the button without press-in and press-out events.
      if (!isHandledByPressIn.current) toggleListening();
      isHandledByPressIn.current = false;
    },
  };
}
