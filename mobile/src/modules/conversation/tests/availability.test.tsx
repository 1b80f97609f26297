import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { screen } from '@testing-library/react-native';
import {
  emitTranscript,
  speakIntoMic,
  STOP_LABEL,
  tapMic,
} from '../../../../tests/support/microphone';
import { pressControl, setOnline } from '../../../../tests/support/renderApp';
import { MIC_A, MIC_B, queryHalf, QUESTION, renderConversation } from './conversationSteps';

test('offline, both microphones are disabled with a notice in their own language', async () => {
  const { services } = await renderConversation();

  await setOnline(services, false);

  expect(screen.getByRole('button', { name: MIC_A })).toBeDisabled();
  expect(screen.getByRole('button', { name: MIC_B })).toBeDisabled();
  expect(queryHalf('A').getByText('No connection')).toBeOnTheScreen();
  expect(queryHalf('B').getByText('لا يوجد اتصال')).toBeOnTheScreen();
});

test('a recording can still be stopped after the connection is lost', async () => {
  const { services } = await renderConversation();
  await tapMic(MIC_A);
  emitTranscript(services, QUESTION);
  await setOnline(services, false);

  await tapMic(STOP_LABEL);

  expect(services.speechRecognition.isListening).toBe(false);
});

test('without a recognizer, the microphone is disabled with the reason', async () => {
  const services = new FakeServices();
  services.speechRecognition.support.isAvailable = false;

  await renderConversation({ services });

  expect(screen.getByRole('button', { name: MIC_A })).toBeDisabled();
  expect(screen.getByText(/turned off or not installed/)).toBeOnTheScreen();
});

test('a language without recognition is greyed out in the picker', async () => {
  const services = new FakeServices();
  services.speechRecognition.support.locales = ['ar-SA', 'da-DK', 'en-US'];
  await renderConversation({ services });

  await pressControl('Your language: English');

  expect(screen.getByRole('radio', { name: 'Danish' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'Basque' })).toBeDisabled();
});

test('no language is greyed out when the device lists none', async () => {
  await renderConversation();

  await pressControl('Your language: English');

  expect(screen.getByRole('radio', { name: 'Basque' })).toBeEnabled();
});

test('a language without a voice is not spoken, with a hint on installing one', async () => {
  const services = new FakeServices();
  services.speechOutput.voiceLanguages = ['en'];
  await renderConversation({ services });

  await speakIntoMic(services, MIC_A, QUESTION);

  expect(services.speechOutput.utterances).toEqual([]);
  expect(screen.getByText(/no Arabic voice. Add one/)).toBeOnTheScreen();
});

test('a failure of the speech engine is shown', async () => {
  const { services } = await renderConversation();
  services.speechOutput.speakText = () => Promise.reject(new Error('The engine failed'));

  await speakIntoMic(services, MIC_A, QUESTION);

  expect(screen.getByText('Could not play the audio')).toBeOnTheScreen();
});
