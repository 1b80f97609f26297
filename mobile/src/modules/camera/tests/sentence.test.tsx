import { createPageText } from '@mafhoom/dev/src/fakes/FakeTextRecognition';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressBackButton } from '../../../../tests/support/backButton';
import { setWindowSize, WINDOW_SIZES } from '../../../../tests/support/device';
import { advanceTime, pressControl, setOnline } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { MENU, reviewPhoto, reviewScan } from './cameraSteps';

const [SOUP, KABSA] = MENU;

test('nothing is sent until the user asks for a translation', async () => {
  const { proxy } = await reviewPhoto();

  await advanceTime(60_000);

  expect(proxy.signals).toEqual([]);
});

test('acceptance 6: tapping a frame translates that sentence and sends nothing else', async () => {
  const { proxy } = await reviewPhoto();

  await pressControl(KABSA);

  expect(screen.getByText(/^\[en\]/)).toHaveTextContent(`[en] ${KABSA}`);
  expect(screen.getByRole('button', { name: KABSA })).toBeSelected();
  expect(proxy.translateRequests).toEqual([{ text: KABSA, source: 'ar', target: 'en' }]);
  expect(proxy.detectedTexts).toEqual([]);
});

test('any line of a sentence selects all of it', async () => {
  const pageText = createPageText([KABSA]);
  const { outlines } = pageText.blocks[0];
  outlines.push({ ...outlines[0], centerY: 200 });
  await reviewPhoto(pageText);

  fireEvent.press(screen.getAllByLabelText(KABSA, { includeHiddenElements: true })[1]);
  await advanceTime(0);

  expect(screen.getByText(`[en] ${KABSA}`)).toBeOnTheScreen();
});

test("a screen reader's activation selects a frame", async () => {
  await reviewPhoto();

  fireEvent(screen.getByRole('button', { name: KABSA }), 'accessibilityAction');
  await advanceTime(0);

  expect(screen.getByText(`[en] ${KABSA}`)).toBeOnTheScreen();
});

test('the sentences can be stepped through without tapping a frame', async () => {
  await reviewPhoto();

  await pressControl('Tap a sentence, or start here');
  await pressControl('Next sentence');

  expect(screen.getByText(`[en] ${KABSA}`)).toBeOnTheScreen();
});

test('the translation is announced', async () => {
  await reviewPhoto();

  await pressControl(SOUP);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`[en] ${SOUP}`);
});

test('the translation is saved to the history with the image origin', async () => {
  const { services } = await reviewPhoto();

  await pressControl(KABSA);

  expect(getStoredRecords(services)).toMatchObject([{ sourceText: KABSA, origin: 'image' }]);
});

test('the result has the actions of Translate', async () => {
  await reviewPhoto();

  await pressControl(KABSA);

  for (const name of [
    'Listen',
    'Back-translate',
    'Large text',
    'Copy',
    'Share',
    'Add to favourites',
  ]) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

test.each([
  { text: 'Mint tea', cameraTarget: 'en', expectedTarget: 'ar' },
  { text: KABSA, cameraTarget: 'ar', expectedTarget: 'en' },
])(
  'a sentence in the target $cameraTarget goes into $expectedTarget',
  async ({ text, cameraTarget, expectedTarget }) => {
    await reviewPhoto([text], { storedData: { settings: { cameraTarget } } });

    await pressControl(text);

    expect(screen.getByText(`[${expectedTarget}] ${text}`)).toBeOnTheScreen();
  },
);

test('picking another target translates the open sentence again', async () => {
  await reviewPhoto();
  await pressControl(KABSA);

  await pressControl('Translate to: English');
  fireEvent.changeText(screen.getByLabelText('Search languages'), 'French');
  await pressControl('French', 'radio');

  expect(screen.getByText(`[fr] ${KABSA}`)).toBeOnTheScreen();
});

describe('uncertain detection', () => {
  async function tapUncertainSentence() {
    const app = await reviewPhoto(['Fattoush', 'Kunafa'], {
      storedData: { settings: { cameraTarget: 'ar' } },
    });
    app.proxy.mode = 'low-confidence';
    await pressControl('Fattoush');
    return app;
  }

  test('asks for the source and writes no history', async () => {
    const { services } = await tapUncertainSentence();

    expect(screen.getByText('Which language is this?')).toBeOnTheScreen();
    expect(getStoredRecords(services)).toEqual([]);
  });

  test('the answer also serves the next uncertain sentence', async () => {
    await tapUncertainSentence();
    await pressControl('English');
    expect(screen.getByText('[ar] Fattoush')).toBeOnTheScreen();

    await pressControl('Next sentence');

    expect(await screen.findByText('[ar] Kunafa')).toBeOnTheScreen();
  });
});

test('a failed translation can be retried', async () => {
  const { proxy } = await reviewPhoto();
  proxy.mode = 'server-error';
  await pressControl(KABSA);

  proxy.mode = 'normal';
  await pressControl('Retry');

  expect(screen.getByText(`[en] ${KABSA}`)).toBeOnTheScreen();
});

test('offline, the sentence can still be copied', async () => {
  const { services, proxy } = await reviewPhoto();
  proxy.mode = 'server-error';
  await setOnline(services, false);

  await pressControl(KABSA);
  await pressControl('Copy the original sentence');

  expect(screen.getByText('No connection — text translation unavailable')).toBeOnTheScreen();
  expect(services.clipboard.text).toBe(KABSA);
});

test('the mark of an unread number is explained', async () => {
  await reviewPhoto(['كبسة دجاج [?]']);

  await pressControl('كبسة دجاج [?]');

  expect(screen.getByText(/marks a number that could not be read/)).toBeOnTheScreen();
});

test("Android's back button closes the sheet and keeps the photo", async () => {
  await reviewPhoto();
  await pressControl(KABSA);

  await pressBackButton();

  expect(screen.getByRole('button', { name: KABSA })).not.toBeSelected();
});

test('rotation keeps the selected sentence', async () => {
  await reviewPhoto();
  await pressControl(KABSA);

  setWindowSize({ width: 844, height: 390 });

  expect(screen.getByText(`[en] ${KABSA}`)).toBeOnTheScreen();
});

test('on a tablet, a sentence in the text beside the photo selects its frame', async () => {
  await reviewPhoto(MENU, { windowSize: WINDOW_SIZES.tablet });

  await pressControl(`Sentence 2: ${KABSA}`);

  expect(screen.getByLabelText(KABSA)).toBeSelected();
});

test('turning the page does not send a sentence of the new page', async () => {
  const { proxy } = await reviewScan([[SOUP], [KABSA]]);
  await pressControl(SOUP);
  setWindowSize(WINDOW_SIZES.tablet);

  await pressControl('Page 2');

  expect(proxy.translateRequests).toMatchObject([{ text: SOUP }]);
});
