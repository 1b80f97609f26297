import type { StoredData } from '@mafhoom/dev/src/sampleData';
import { act } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { WINDOW_SIZES } from '../../../../tests/support/device';
import { advanceTime, renderApp } from '../../../../tests/support/renderApp';
import type { HistoryEntry } from '../../../state/historyEntry';

export function renderHistory(storedData: StoredData, windowSize = WINDOW_SIZES.phone) {
  return renderApp({ url: '/more/history', storedData, windowSize });
}

/** A positive `translationX` moves right. */
export async function swipeRow(
  { id }: HistoryEntry,
  translationX: number,
  finalState: State = State.END,
) {
  await act(async () => {
    fireGestureHandler<PanGesture>(getByGestureTestId(`swipe-${id}`), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX, velocityX: 0 },
    ]);
  });
  await advanceTime(0);
}
