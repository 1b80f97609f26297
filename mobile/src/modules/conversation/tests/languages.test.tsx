import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { screen } from '@testing-library/react-native';
import { speakIntoMic, tapMic } from '../../../../tests/support/microphone';
import { pressControl } from '../../../../tests/support/renderApp';
import { MIC_A, MIC_B, queryHalf, QUESTION, renderConversation } from './conversationSteps';

test("the language chosen in side B's Arabic picker survives a relaunch", async () => {
  const { services } = await renderConversation();
  await pressControl('لغتك: العربية');
  await pressControl('الألمانية', 'radio');

  await renderConversation({ services });

  expect(screen.getByRole('button', { name: 'Speak German' })).toBeOnTheScreen();
});

test("picking the other side's language swaps the two", async () => {
  await renderConversation();

  await pressControl('Your language: English');
  await pressControl('Arabic', 'radio');

  expect(queryHalf('A').getByRole('button', { name: 'Speak Arabic' })).toBeOnTheScreen();
  expect(queryHalf('B').getByRole('button', { name: 'Speak English' })).toBeOnTheScreen();
});

test("after a swap, an earlier turn shows the half's new language large", async () => {
  const { services } = await renderConversation();
  await speakIntoMic(services, MIC_A, QUESTION);

  await pressControl('Your language: English');
  await pressControl('Arabic', 'radio');

  expect(queryHalf('A').getByText(QUESTION)).toHaveStyle({ fontSize: 14 });
  expect(queryHalf('B').getByText(QUESTION)).toHaveStyle({ fontSize: 24 });
});

test("recognition uses the device's regional variety", async () => {
  const services = new FakeServices();
  services.locale.deviceLocales = ['en-GB', 'ar-EG'];
  services.speechRecognition.support.onDeviceLocales = ['ar-SA', 'ar-EG'];
  await renderConversation({ services });

  await tapMic(MIC_B);

  expect(services.speechRecognition.targets).toEqual([{ locale: 'ar-EG', isOnDevice: true }]);
});
