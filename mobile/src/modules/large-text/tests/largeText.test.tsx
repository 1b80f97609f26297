import { createHistoryEntry } from '@mafhoom/dev/src/sampleData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setWindowSize, WINDOW_SIZES } from '../../../../tests/support/device';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/renderApp';
import { adjustSlider, dragSlider, getSlider } from '../../../../tests/support/sliderSteps';
import { I18N_INSTANCES } from '../../../i18n/i18nInstances';
import type { InterfaceLanguage } from '../../../state/settings';
import { THEMES } from '../../../theme/tokens';

const TEXT = 'من فضلك خذني إلى المطار';

async function openLargeText({ text = TEXT, uiLang = 'en' as InterfaceLanguage } = {}) {
  const translations = [createHistoryEntry({ sourceText: 'To the airport', resultText: text })];
  const app = await renderApp({ storedData: { translations, settings: { uiLang } } });
  await pressControl(/^To the airport/);
  await pressControl(I18N_INSTANCES[uiLang].t('result.largeText'));
  return app;
}

function measureWidestWord(width: number) {
  const measurer = screen.getByTestId('word-measurer', { includeHiddenElements: true });
  act(() => measurer.props.onLayout({ nativeEvent: { layout: { width } } }));
}

async function touchText({ startY, endY }: { startY: number; endY: number }) {
  fireEvent(screen.getByText(TEXT), 'pressIn', { nativeEvent: { pageY: startY } });
  fireEvent.press(screen.getByText(TEXT), { nativeEvent: { pageY: endY } });
  await advanceTime(0);
}

test('acceptance 9: sliding to the maximum and flipping shows 120 pt rotated by 180°', async () => {
  await openLargeText();

  await dragSlider('right');
  await pressControl('Flip for the person opposite');

  expect(screen.getByText(TEXT)).toHaveStyle({ fontSize: 120 });
  expect(screen.getByTestId('text-pane')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
});

test.each([
  ['en', 'left', 24],
  ['ar', 'left', 120],
  ['ar', 'right', 24],
] as const)('in the %s interface, the %s edge selects %i pt', async (uiLang, edge, fontSize) => {
  await openLargeText({ uiLang });

  await dragSlider(edge);

  expect(screen.getByText(TEXT)).toHaveStyle({ fontSize });
});

test('flipping back makes the text upright', async () => {
  await openLargeText();
  await pressControl('Flip for the person opposite');

  await pressControl('Flip back');

  expect(screen.getByTestId('text-pane')).toHaveStyle({ transform: [{ rotate: '0deg' }] });
});

test('a screen reader adjusts the size by one step', async () => {
  await openLargeText();
  await dragSlider('right');

  await adjustSlider('decrement');

  expect(getSlider()).toHaveAccessibilityValue({ now: 116, text: '116 points' });
});

test('opens at a size at which the widest word fits the window', async () => {
  await openLargeText();

  measureWidestWord(192);

  expect(screen.getByText(TEXT)).toHaveStyle({ fontSize: 40 });
});

test('keeps the selected size when the window changes', async () => {
  await openLargeText();
  await dragSlider('left');

  setWindowSize(WINDOW_SIZES.tablet);

  expect(screen.getByText(TEXT)).toHaveStyle({ fontSize: 24 });
});

test('follows the direction of the text, not of the interface', async () => {
  await openLargeText();

  expect(screen.getByText(TEXT)).toHaveStyle({ writingDirection: 'rtl' });
});

test('is dark in the light theme', async () => {
  await openLargeText();

  expect(screen.getByText(TEXT)).toHaveStyle({ color: THEMES.dark.colors.text });
});

test('renders only the first part of a very long text', async () => {
  await openLargeText({ text: `${TEXT}. `.repeat(400) });

  expect(screen.getAllByText(`${TEXT}.`).length).toBeLessThan(20);
});

test('speaks the text in its language', async () => {
  const { services } = await openLargeText();

  await pressControl('Listen');

  expect(services.speechOutput.utterances).toMatchObject([{ text: TEXT, language: 'ar' }]);
});

test('closing stops the speech', async () => {
  const { services } = await openLargeText();
  await pressControl('Listen');

  await pressControl('Close');

  expect(services.speechOutput.isSpeaking).toBe(false);
});

test('keeps the display awake only while it is open', async () => {
  const { services } = await openLargeText();
  expect(services.keepAwake.isEnabled).toBe(true);

  await pressControl('Close');

  expect(services.keepAwake.isEnabled).toBe(false);
});

test('a tap on the text closes it', async () => {
  const { getPathname } = await openLargeText();

  await touchText({ startY: 400, endY: 402 });

  expect(getPathname()).toBe('/');
});

test('a drag over the text does not close it', async () => {
  const { getPathname } = await openLargeText();

  await touchText({ startY: 400, endY: 300 });

  expect(getPathname()).toBe('/large-text');
});

test('without content it redirects to Translate', async () => {
  const { getPathname } = await renderApp({ url: '/large-text' });

  expect(getPathname()).toBe('/');
});
