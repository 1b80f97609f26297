import { Platform } from 'react-native';
import { createDeviceSpeechRecognition } from '../device/deviceSpeechRecognition';
import { FakeRecognitionModule } from './FakeRecognitionModule';

let mockModule: FakeRecognitionModule;

jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));

function createService(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  mockModule = new FakeRecognitionModule();
  return createDeviceSpeechRecognition({ getDeviceLocales: () => ['en-US', 'ar-SA'] });
}

function getStartOptions() {
  return mockModule.start.mock.lastCall[0];
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a denied permission is reported as false', async () => {
    expect(await createService(platform).requestPermission()).toBe(false);
  });

  test('checking the permission shows no prompt', async () => {
    await createService(platform).hasPermission();

    expect(mockModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('an on-device session has no option that stores audio', () => {
    createService(platform).startSession({ locale: 'en-US', isOnDevice: true }, jest.fn());

    expect(getStartOptions()).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
    expect(getStartOptions()).not.toHaveProperty('recordingOptions');
  });

  test('a locale whose model fails to load stops counting as on-device', async () => {
    const service = createService(platform);
    const { outcome } = service.startSession({ locale: 'en-US', isOnDevice: true }, jest.fn());

    mockModule.endWithError(platform === 'ios' ? 'service-not-allowed' : 'language-not-supported');

    expect(await outcome).toMatchObject({ error: 'failed' });
    expect(await service.getSupport()).toMatchObject({ onDeviceLocales: [] });
  });
});

describe('only on iOS', () => {
  test("no locale but the device's own counts as on-device", async () => {
    expect(await createService('ios').getSupport()).toEqual({
      isAvailable: true,
      locales: ['ar-SA', 'en-US'],
      onDeviceLocales: ['en-US'],
    });
  });

  test('a device without on-device support has no on-device locale', async () => {
    const service = createService('ios');
    mockModule.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await service.getSupport()).toMatchObject({ onDeviceLocales: [] });
  });

  test('on-device recognition is requested also where its support is unknown', () => {
    createService('ios').startSession({ locale: 'ar-SA', isOnDevice: false }, jest.fn());

    expect(getStartOptions()).toMatchObject({ requiresOnDeviceRecognition: true });
  });
});

describe('only on Android', () => {
  test("the on-device recognizer's list does not limit the network service", async () => {
    expect(await createService('android').getSupport()).toEqual({
      isAvailable: true,
      locales: null,
      onDeviceLocales: ['en-US'],
    });
  });

  test('a rejected locale query means unknown, not unsupported', async () => {
    const service = createService('android');
    mockModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await service.getSupport()).toMatchObject({ isAvailable: true, locales: null });
  });

  test('without a service or an installed model, recognition is unavailable', async () => {
    const service = createService('android');
    mockModule.isRecognitionAvailable.mockReturnValue(false);
    mockModule.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: [] });

    expect(await service.getSupport()).toMatchObject({ isAvailable: false });
  });

  test('a locale without a model uses the network service', () => {
    createService('android').startSession({ locale: 'ar-EG', isOnDevice: false }, jest.fn());

    expect(getStartOptions()).toMatchObject({ requiresOnDeviceRecognition: false });
  });
});
