import { fireEvent, screen } from '@testing-library/react-native';
import { QUERY_DEBOUNCE_MS } from '../../src/components/lists/ListSearchField';
import { setWindowSize, WINDOW_SIZES } from './device';
import { advanceTime } from './renderApp';

export function getSearchField() {
  return screen.getByRole('searchbox');
}

export async function searchFor(query: string) {
  fireEvent.changeText(getSearchField(), query);
  await advanceTime(QUERY_DEBOUNCE_MS);
}

export async function resizeWindow(sizeName: keyof typeof WINDOW_SIZES) {
  setWindowSize(WINDOW_SIZES[sizeName]);
  await advanceTime(0);
}

/** Returns the first text of each row, sorted: the list recycles rows, so tree order is arbitrary. */
export function getRowTexts(options: { selected?: boolean } = {}): string[] {
  return screen
    .queryAllByRole('button', { name: /, /, ...options })
    .map((row) => row.props.accessibilityLabel.split(', ')[0])
    .sort();
}
