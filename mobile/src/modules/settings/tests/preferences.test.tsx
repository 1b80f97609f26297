import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { adjustSlider, dragSlider, getSlider } from '../../../../tests/support/sliderSteps';
import { THEMES } from '../../../theme/tokens';

const url = '/more/settings';

test('a theme applies at once', async () => {
  await renderApp({ url });

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Theme')).toHaveStyle({ color: THEMES.dark.colors.text });
});

test('the theme is kept after a relaunch', async () => {
  const { services } = await renderApp({ url });
  await pressControl('Dark', 'radio');

  await renderApp({ url, services });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.each(['Auto-speak in conversation', 'Haptic feedback'])(
  '"%s" stays off after a relaunch',
  async (name) => {
    const { services } = await renderApp({ url });
    await pressControl(name, 'switch');

    await renderApp({ url, services });

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  },
);

test('no haptic effect plays once haptics are off', async () => {
  const { services } = await renderApp({ url });

  await pressControl('Haptic feedback', 'switch');
  await pressControl('Dark', 'radio');

  expect(services.haptics.playedEffects).toEqual([]);
});

test.each([
  ['left', 0.5],
  ['right', 1.5],
] as const)('the %s edge of the slider speaks at rate %d', async (edge, rate) => {
  const { services } = await renderApp({ url });

  await dragSlider(edge);
  await pressControl('Hear a sample');

  expect(services.speechOutput.utterances).toMatchObject([{ language: 'en', rate }]);
});

test('a screen reader raises the speech rate by one step', async () => {
  await renderApp({ url });

  await adjustSlider('increment');

  expect(getSlider()).toHaveAccessibilityValue({ now: 110, text: '110% of normal' });
});

test('a screen reader cannot raise the speech rate above the maximum', async () => {
  await renderApp({ url, storedData: { settings: { speechRate: 1.5 } } });

  await adjustSlider('increment');

  expect(screen.getByText('1.5×')).toBeOnTheScreen();
});

test('shows the note about machine translation', async () => {
  await renderApp({ url });

  expect(screen.getByText(/review important texts/)).toBeOnTheScreen();
});

test('shows the version of the app', async () => {
  await renderApp({ url });

  expect(screen.getByText('Mafhoom · Version 1.2.3')).toBeOnTheScreen();
});
