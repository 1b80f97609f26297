import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';

/** Leaves a translated text on the Translate screen, then opens Settings. */
export async function openSettingsWithDraft() {
  const app = await renderApp();
  fireEvent.changeText(screen.getByLabelText('Text to translate'), 'Good morning');
  await advanceTime(600);
  await pressControl('More', 'tab');
  await pressControl('Settings');
  return app;
}
