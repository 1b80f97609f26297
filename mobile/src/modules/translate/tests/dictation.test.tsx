import { screen } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/device';
import {
  emitTranscript,
  holdMic,
  speakIntoMic,
  tapMic,
} from '../../../../tests/support/microphone';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { getInput, typeText } from './translateSteps';

const MIC = /^Dictate in/;

test('dictated words appear after the existing text while the user speaks', async () => {
  const { services } = await renderApp();
  await typeText('I need');
  await tapMic(MIC);

  emitTranscript(services, 'a dock');
  emitTranscript(services, 'a doctor');

  expect(getInput()).toHaveDisplayValue('I need a doctor');
});

test('dictated text is translated and saved with the origin voice', async () => {
  const { services } = await renderApp();
  await typeText('I need', 0);

  await speakIntoMic(services, MIC, 'a doctor');
  await advanceTime(2000);

  expect(getStoredRecords(services)).toMatchObject([
    { sourceText: 'I need a doctor', origin: 'voice' },
  ]);
});

test('words that the recognizer may still revise are not sent', async () => {
  const { services, proxy } = await renderApp();
  await holdMic(MIC);

  emitTranscript(services, 'a dock');
  await advanceTime(5000);

  expect(proxy.translateRequests).toEqual([]);
});

test('dictation stops at 10,000 characters with a toast', async () => {
  const { services } = await renderApp();
  const text = 'word '.repeat(1999);
  await typeText(text, 0);
  await tapMic(MIC);

  emitTranscript(services, 'overflowing');
  await advanceTime(0);

  expect(getInput()).toHaveDisplayValue(`${text}overf`);
  expect(services.speechRecognition.isListening).toBe(false);
  expect(screen.getByText('Text is limited to 10,000 characters')).toBeOnTheScreen();
});

test.each([
  { lastSource: 'auto', lastTarget: 'ar', name: 'English', locale: 'en-US' },
  { lastSource: 'auto', lastTarget: 'en', name: 'Arabic', locale: 'ar-SA' },
  { lastSource: 'auto', lastTarget: 'fr', name: 'English', locale: 'en-US' },
  { lastSource: 'ar', lastTarget: 'fr', name: 'Arabic', locale: 'ar-SA' },
])(
  'from $lastSource to $lastTarget, it listens in $name and says so',
  async ({ name, locale, ...settings }) => {
    const { services } = await renderApp({ storedData: { settings } });

    await tapMic(MIC);

    expect(services.speechRecognition.targets).toMatchObject([{ locale }]);
    expect(screen.getByText(`Listening in ${name}…`)).toBeOnTheScreen();
  },
);

test('under Detect, the last detected language outlasts the cleared input', async () => {
  await renderApp({ storedData: { settings: { lastTarget: 'fr' } } });
  await typeText('أين المحطة؟');

  await pressControl('Clear text');

  expect(screen.getByRole('button', { name: 'Dictate in Arabic' })).toBeOnTheScreen();
});

test('a denied permission is explained with a link to the system settings', async () => {
  const { services } = await renderApp();
  services.speechRecognition.isPermissionGranted = false;
  services.speechRecognition.permissionAnswer = false;
  await tapMic(MIC);

  await pressControl('Open settings');

  expect(screen.getByText(/^Allow the microphone/)).toBeOnTheScreen();
  expect(services.systemSettingsOpenCount).toBe(1);
});

test('a language without on-device recognition asks before listening', async () => {
  const { services } = await renderApp({ storedData: { settings: { lastSource: 'fr' } } });

  await tapMic(MIC);

  expect(screen.getByText(/^To recognise French/)).toBeOnTheScreen();
  expect(services.speechRecognition.isListening).toBe(false);
});

test('backgrounding the app closes the microphone and keeps the words so far', async () => {
  const { services } = await renderApp();
  await tapMic(MIC);
  emitTranscript(services, 'I need');

  await setAppState('background');

  expect(services.speechRecognition.isListening).toBe(false);
  expect(getInput()).toHaveDisplayValue('I need');
});

test('listening to the result closes the microphone', async () => {
  const { services } = await renderApp();
  await typeText('Good morning');
  await tapMic(MIC);

  await pressControl('Listen');

  expect(services.speechRecognition.isListening).toBe(false);
});

test('offline, the microphone is disabled with the reason', async () => {
  const { services } = await renderApp();

  await setOnline(services, false);

  expect(screen.getByHintText('Connect to the internet to translate speech.')).toBeDisabled();
});
