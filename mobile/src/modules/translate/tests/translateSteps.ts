import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl } from '../../../../tests/support/renderApp';

export function getInput() {
  return screen.getByLabelText(/^(Text to translate|النص المراد ترجمته)$/);
}

/** Replaces the input and, by default, waits for the debounce. */
export async function typeText(text: string, waitMs = 600) {
  fireEvent.changeText(getInput(), text);
  await advanceTime(waitMs);
}

export async function pickLanguage(field: 'from' | 'to', language: string) {
  await pressControl(new RegExp(`^Translate ${field}:`));
  fireEvent.changeText(screen.getByLabelText('Search languages'), language);
  await pressControl(language, 'radio');
}
