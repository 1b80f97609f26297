import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const SLIDER_WIDTH = 300;

export function getSlider() {
  return screen.getByRole('adjustable');
}

/** Drags from the middle of the slider to one of its physical edges. */
export async function dragSlider(edge: 'left' | 'right') {
  fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('slider-drag'), [
      { x: SLIDER_WIDTH / 2 },
      { x: edge === 'left' ? 0 : SLIDER_WIDTH },
    ]),
  );
  await advanceTime(0);
}

export async function adjustSlider(actionName: 'increment' | 'decrement') {
  fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}
