import { useRef, useState } from 'react';
import type { PressableProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { MicId } from '../../state/recognition/recognitionState';
import { usePlayHaptic, useStores } from '../../state/storeHooks';

const MIN_HOLD_DURATION_MS = 500;
/** A touch that a system prompt cancels has a press-out event, but no press event. */
const PRESS_EVENT_TIMEOUT_MS = 300;

interface MicPress {
  pressHandlers: Pick<PressableProps, 'onPressIn' | 'onPressOut' | 'onLongPress' | 'onPress'>;
  /** True from press-in until the touch has turned out to be a tap, a hold or cancelled. */
  isPressPending: boolean;
}

/** A hold listens until release. A tap listens until silence or a second tap. */
export function useMicPress(micId: MicId, onStart: () => void): MicPress {
  const { recognition } = useStores();
  const playHaptic = usePlayHaptic();
  const pressInTime = useRef(0);
  const pressEventTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A store, because the handlers of one touch can run without a render between them.
  const [pendingStore] = useState(() => createStore(() => false));

  const isCurrentMic = (): boolean => recognition.store.getState().micId === micId;
  const completePress = (): void => pendingStore.setState(false);

  function toggleListening(): void {
    playHaptic('impact');
    if (recognition.store.getState().phase === 'idle') onStart();
    else if (isCurrentMic()) recognition.stopListening();
  }

  const pressHandlers: MicPress['pressHandlers'] = {
    onPressIn({ timeStamp }) {
      clearTimeout(pressEventTimer.current);
      pressInTime.current = timeStamp;
      pendingStore.setState(true);
      toggleListening();
      if (isCurrentMic()) recognition.setHeld(true);
    },
    onPressOut({ timeStamp }) {
      pressEventTimer.current = setTimeout(completePress, PRESS_EVENT_TIMEOUT_MS);
      if (!isCurrentMic()) return;
      recognition.setHeld(false);
      if (timeStamp - pressInTime.current >= MIN_HOLD_DURATION_MS) recognition.stopListening();
    },
    onLongPress: completePress,
    onPress() {
      // A screen reader activates the button without press-in and press-out events.
      if (!pendingStore.getState()) toggleListening();
      completePress();
    },
  };
  return { pressHandlers, isPressPending: useStore(pendingStore) };
}
