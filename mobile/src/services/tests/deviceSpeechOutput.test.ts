import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createDeviceSpeechOutput } from '../device/deviceSpeechOutput';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn() },
}));

const ANDROID_MAX_INPUT_LENGTH = 4000;
const LONG_TEXT = 'Please call me back. '.repeat(280).slice(0, 5600);
const ENGLISH = { language: 'en', rate: 1 };

/** The native queue, whose first utterance is being spoken. */
let queue: { text: string; options: Speech.SpeechOptions }[];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  queue = [];
  jest.mocked(Speech.speak).mockImplementation((text, options = {}) => {
    const isRejected = Platform.OS === 'android' && text.length > ANDROID_MAX_INPUT_LENGTH;
    if (!isRejected) queue.push({ text, options });
  });
  jest.mocked(Speech.stop).mockImplementation(async () => {
    for (const { options } of queue.splice(0)) options.onStopped?.();
  });
});

function createOutput(voiceLocales: string[] = []) {
  const voices = voiceLocales.map((language) => ({ language }) as Speech.Voice);
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
  return createDeviceSpeechOutput({ getDeviceLocales: () => ['en-GB'] });
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Plays the queue to its end, and returns what was spoken. */
async function finishUtterances() {
  const spokenTexts: string[] = [];
  await flushPromises();
  while (queue.length > 0) {
    const [{ text, options }] = queue.splice(0, 1);
    spokenTexts.push(text);
    options.onDone?.();
    await flushPromises();
  }
  return spokenTexts;
}

test('5,600 characters are spoken in full', async () => {
  void createOutput().speakText(LONG_TEXT, ENGLISH);

  expect((await finishUtterances()).join('')).toBe(LONG_TEXT);
});

test('stop cancels the rest of a long text', async () => {
  const output = createOutput();
  const speech = output.speakText(LONG_TEXT, ENGLISH);
  await flushPromises();

  await output.stopSpeech();
  await speech;

  expect(await finishUtterances()).toEqual([]);
});

test('a new text replaces the one being spoken instead of queueing', async () => {
  const output = createOutput();
  void output.speakText(LONG_TEXT, ENGLISH);
  await flushPromises();

  void output.speakText('Hello', ENGLISH);

  expect(await finishUtterances()).toEqual(['Hello']);
});

test('of two texts requested together, only the second is spoken', async () => {
  const output = createOutput();

  void output.speakText('One', ENGLISH);
  void output.speakText('Two', ENGLISH);

  expect(await finishUtterances()).toEqual(['Two']);
});

test('speech starts synchronously once the previous text has ended', async () => {
  const output = createOutput();
  void output.speakText('One', ENGLISH);
  await finishUtterances();

  void output.speakText('Two', ENGLISH);

  expect(queue).toMatchObject([{ text: 'Two' }]);
});

test('an error of the engine rejects', async () => {
  const speech = createOutput().speakText('Hello', ENGLISH);
  await flushPromises();

  queue[0].options.onError?.(new Error('Synthesis failed'));

  await expect(speech).rejects.toThrow('Synthesis failed');
});

test("iOS gets the user's regional voice, and Android the bare language", async () => {
  const output = createOutput(['en-US', 'en-GB']);
  await output.getVoiceLanguages();

  void output.speakText('Hello', { language: 'en', rate: 0.5 });
  await flushPromises();

  const language = Platform.select({ ios: 'en-GB', android: 'en' });
  expect(queue[0].options).toMatchObject({ language, rate: 0.5 });
});

test('only iOS selects the playback audio session', async () => {
  void createOutput().speakText('Hello', ENGLISH);
  await flushPromises();

  const { calls } = jest.mocked(ExpoSpeechRecognitionModule.setCategoryIOS).mock;
  expect(calls.map(([{ category }]) => category)).toEqual(
    Platform.select({ ios: ['playback'], android: [] }),
  );
});

test("voices are listed once per language, by the app's codes", async () => {
  const output = createOutput(['ar-001', 'en-US', 'en-GB', 'zh-TW']);

  expect(await output.getVoiceLanguages()).toEqual(['ar', 'en', 'zh-Hant']);
});

test('an empty voice list means unknown', async () => {
  expect(await createOutput([]).getVoiceLanguages()).toBeNull();
});

test('a rejected voice query means unknown', async () => {
  const output = createOutput();
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error('Unable to get voices'));

  expect(await output.getVoiceLanguages()).toBeNull();
});
