import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/device';
import {
  emitTranscript,
  endSession,
  holdMic,
  speakIntoMic,
  STOP_LABEL,
  tapMic,
} from '../../../../tests/support/microphone';
import { advanceTime, pressControl } from '../../../../tests/support/renderApp';
import { getStoredRecords } from '../../../../tests/support/storedRecords';
import { MIC_A, MIC_B, QUESTION, renderConversation } from './conversationSteps';

test('a tap listens until 1.8 s after the last word', async () => {
  const { services, proxy } = await renderConversation();
  await tapMic(MIC_A);
  emitTranscript(services, 'Where is');
  await advanceTime(1799);
  emitTranscript(services, QUESTION);

  await advanceTime(1800);

  expect(proxy.translateRequests).toEqual([{ text: QUESTION, source: 'en', target: 'ar' }]);
});

test('a hold listens through silence until release', async () => {
  const { services } = await renderConversation();
  const releaseMic = await holdMic(MIC_A);
  emitTranscript(services, QUESTION);
  await advanceTime(10_000);
  expect(services.speechRecognition.isListening).toBe(true);

  await releaseMic();

  expect(services.speechRecognition.isListening).toBe(false);
});

test('a hold continues the turn when the device ends its session at a pause', async () => {
  const { services, proxy } = await renderConversation();
  const releaseMic = await holdMic(MIC_A);
  emitTranscript(services, 'Excuse me.');
  await endSession(services);
  emitTranscript(services, QUESTION);
  await advanceTime(1000);

  await releaseMic();

  expect(proxy.translateRequests).toMatchObject([{ text: `Excuse me. ${QUESTION}` }]);
});

test('a screen reader starts and stops listening without press-in events', async () => {
  const { services, proxy } = await renderConversation();

  await pressControl(MIC_A);
  emitTranscript(services, QUESTION);
  await pressControl(STOP_LABEL);

  expect(proxy.translateRequests).toMatchObject([{ text: QUESTION }]);
});

test('the final result that follows a stop is the text that is translated', async () => {
  const { services, proxy } = await renderConversation();
  services.speechRecognition.shouldEndOnStop = false;
  await speakIntoMic(services, MIC_A, 'where is the');

  emitTranscript(services, QUESTION);
  await endSession(services);

  expect(proxy.translateRequests).toMatchObject([{ text: QUESTION }]);
});

test('8 s without a word ends in "Nothing heard"', async () => {
  await renderConversation();
  await tapMic(MIC_A);

  await advanceTime(8000);

  expect(screen.getByText('Nothing heard')).toBeOnTheScreen();
});

test('of two microphones pressed together, only the first listens', async () => {
  const { services } = await renderConversation();
  const mics = [MIC_B, MIC_A].map((name) => screen.getByRole('button', { name }));

  await act(async () => mics.forEach((mic) => fireEvent(mic, 'pressIn', { timeStamp: 0 })));

  expect(services.speechRecognition.targets).toMatchObject([{ locale: 'ar-SA' }]);
  expect(screen.getByRole('button', { name: MIC_A })).toBeDisabled();
});

test('listening starts only once the speech has stopped', async () => {
  const { services } = await renderConversation();
  await speakIntoMic(services, MIC_A, QUESTION);
  services.speechOutput.stopSpeech = () => new Promise((resolve) => setTimeout(resolve, 50));

  await tapMic(MIC_B);
  expect(services.speechRecognition.isListening).toBe(false);

  await advanceTime(50);
  expect(services.speechRecognition.isListening).toBe(true);
});

test('a hold that is released before the device is ready opens no microphone', async () => {
  const { services } = await renderConversation();
  services.speechRecognition.hasPermission = () =>
    new Promise((resolve) => setTimeout(() => resolve(true), 1000));
  const releaseMic = await holdMic(MIC_A);
  await advanceTime(600);

  await releaseMic();
  await advanceTime(400);

  expect(services.speechRecognition.targets).toEqual([]);
  expect(screen.getByText('Nothing heard')).toBeOnTheScreen();
});

test('a translation that arrives while someone is talking is not spoken', async () => {
  const { services, proxy } = await renderConversation();
  proxy.delayMs = 1000;
  await speakIntoMic(services, MIC_A, QUESTION);
  await tapMic(MIC_B);

  await advanceTime(1000);

  expect(services.speechOutput.utterances).toEqual([]);
  expect(services.speechRecognition.isListening).toBe(true);
});

describe.each([
  ['leaving the tab', () => pressControl('Translate', 'tab')],
  ['backgrounding the app', () => setAppState('background')],
])('%s', (_name, leaveScreen) => {
  test('closes the microphone without sending the unfinished sentence', async () => {
    const { services, proxy } = await renderConversation();
    await tapMic(MIC_A);
    emitTranscript(services, 'Where is');

    await leaveScreen();
    await advanceTime(0);

    expect(services.speechRecognition.isListening).toBe(false);
    expect(proxy.translateRequests).toEqual([]);
  });

  test('stops the speech', async () => {
    const { services } = await renderConversation();
    await speakIntoMic(services, MIC_A, QUESTION);

    await leaveScreen();

    expect(services.speechOutput.isSpeaking).toBe(false);
  });

  test('saves a pending translation without speaking it', async () => {
    const { services, proxy } = await renderConversation();
    proxy.delayMs = 1000;
    await speakIntoMic(services, MIC_A, QUESTION);

    await leaveScreen();
    await advanceTime(1000);

    expect(getStoredRecords(services)).toHaveLength(1);
    expect(services.speechOutput.utterances).toEqual([]);
  });
});

test('a call that makes the app inactive stops the speech', async () => {
  const { services } = await renderConversation();
  await speakIntoMic(services, MIC_A, QUESTION);

  await setAppState('inactive');

  expect(services.speechOutput.isSpeaking).toBe(false);
});

test('the words before an audio interruption are translated on request', async () => {
  const { services, proxy } = await renderConversation();
  await tapMic(MIC_A);
  emitTranscript(services, 'Where is');
  await endSession(services, 'interrupted');
  expect(proxy.translateRequests).toEqual([]);

  await pressControl('Translate');

  expect(proxy.translateRequests).toMatchObject([{ text: 'Where is' }]);
});

test('a recognizer that throws leaves the microphones usable', async () => {
  const { services } = await renderConversation();
  services.speechRecognition.startSession = () => {
    throw new Error('The native call was rejected');
  };

  await tapMic(MIC_A);

  expect(screen.getByText('Could not recognise your speech. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: MIC_B })).toBeEnabled();
});
