import { FakeServices } from '@mafhoom/dev/src/fakes/FakeServices';
import { screen } from '@testing-library/react-native';
import { setAppState } from '../../../../tests/support/device';
import { tapMic } from '../../../../tests/support/microphone';
import { advanceTime, pressControl } from '../../../../tests/support/renderApp';
import { MIC_A, MIC_B, queryHalf, renderConversation } from './conversationSteps';

function renderWithoutPermission(permissionAnswer: boolean) {
  const services = new FakeServices();
  services.speechRecognition.isPermissionGranted = false;
  services.speechRecognition.permissionAnswer = permissionAnswer;
  return renderConversation({ services });
}

function renderWithRemoteRecognition() {
  const services = new FakeServices();
  services.speechRecognition.support.onDeviceLocales = [];
  return renderConversation({ services });
}

test('the permission is requested at the first press, not when the screen opens', async () => {
  const { services } = await renderWithoutPermission(true);
  expect(services.speechRecognition.permissionRequestCount).toBe(0);

  await tapMic(MIC_A);

  expect(services.speechRecognition.permissionRequestCount).toBe(1);
});

test("listening starts although Android's permission prompt backgrounds the app", async () => {
  const { services } = await renderWithoutPermission(true);
  services.speechRecognition.permissionAnswer = new Promise((resolve) =>
    setTimeout(() => resolve(true), 2000),
  );
  await tapMic(MIC_A);

  await setAppState('background');
  await advanceTime(2000);
  await setAppState('active');

  expect(services.speechRecognition.isListening).toBe(true);
});

test('a denied permission links to the system settings', async () => {
  const { services } = await renderWithoutPermission(false);
  await tapMic(MIC_A);
  await setAppState('active');

  await pressControl('Open settings');

  expect(services.systemSettingsOpenCount).toBe(1);
  expect(services.speechRecognition.targets).toEqual([]);
});

test("side B reads about a denied permission in side B's language", async () => {
  await renderWithoutPermission(false);

  await tapMic(MIC_B);

  expect(queryHalf('B').getByText('إذن الميكروفون غير مفعّل')).toBeOnTheScreen();
});

test('the explanation goes once the permission is granted in the system settings', async () => {
  const { services } = await renderWithoutPermission(false);
  await tapMic(MIC_A);
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();

  await setAppState('background');
  services.speechRecognition.isPermissionGranted = true;
  await setAppState('active');

  expect(screen.queryByText('Microphone access is off')).toBeNull();
});

test('remote recognition starts only after the user has accepted it', async () => {
  const { services } = await renderWithRemoteRecognition();
  await tapMic(MIC_A);
  expect(services.speechRecognition.targets).toEqual([]);

  await pressControl('Continue');

  expect(services.speechRecognition.targets).toEqual([{ locale: 'en-US', isOnDevice: false }]);
});

test('declining remote recognition records nothing and asks again next time', async () => {
  const { services } = await renderWithRemoteRecognition();
  await tapMic(MIC_A);
  await pressControl('Cancel');

  await tapMic(MIC_A);

  expect(screen.getByText(/may send your voice to its speech service/)).toBeOnTheScreen();
  expect(services.speechRecognition.targets).toEqual([]);
});

test('the acceptance of remote recognition survives a relaunch', async () => {
  const { services } = await renderWithRemoteRecognition();
  await tapMic(MIC_A);
  await pressControl('Continue');
  await renderConversation({ services });

  await tapMic(MIC_B);

  expect(services.speechRecognition.targets.at(1)).toEqual({ locale: 'ar-SA', isOnDevice: false });
});
