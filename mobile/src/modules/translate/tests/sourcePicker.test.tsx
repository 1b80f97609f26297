import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../tests/support/renderApp';
import { typeText } from './translateSteps';

test('the source picker stays open when the result behind it disappears', async () => {
  const { services } = await renderApp();
  await typeText('Good morning');
  await typeText('Good morning to you', 0);
  await pressControl('Detected: English');

  await setOnline(services, false);
  await advanceTime(600);

  expect(screen.getByLabelText('Search languages')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes the picker from a view that is not flattened", async () => {
  await renderApp();
  await pressControl(/^Translate from:/);

  const escapeView = screen.UNSAFE_root.find(
    ({ props }) => props.onAccessibilityEscape && props.collapsable === false,
  );
  fireEvent(escapeView, 'accessibilityEscape');

  expect(screen.queryByLabelText('Search languages')).toBeNull();
});
