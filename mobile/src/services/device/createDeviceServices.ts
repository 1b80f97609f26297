import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, Share } from 'react-native';
import type { LocaleService, Services } from '../Services';
import { createProxyClient } from '../translation/proxyClient';
import { deviceAlbum } from './deviceAlbum';
import { deviceCamera } from './deviceCamera';
import { deviceHaptics } from './deviceHaptics';
import { deviceKeepAwake } from './deviceKeepAwake';
import { deviceLayoutDirection } from './deviceLayoutDirection';
import { createDeviceNetwork } from './deviceNetwork';
import { devicePageImages } from './devicePageImages';
import { createDeviceSpeechOutput } from './deviceSpeechOutput';
import { createDeviceSpeechRecognition } from './deviceSpeechRecognition';
import { deviceTextRecognition } from './deviceTextRecognition';

export function createDeviceServices(proxyUrl: string): Services {
  const locale: LocaleService = {
    getDeviceLocales: () => getLocales().map(({ languageTag }) => languageTag),
  };
  return {
    album: deviceAlbum,
    appVersion: Constants.expoConfig?.version ?? '',
    camera: deviceCamera,
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    createId: randomUUID,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    layoutDirection: deviceLayoutDirection,
    locale,
    network: createDeviceNetwork(),
    openSystemSettings: openSettings,
    pageImages: devicePageImages,
    proxy: createProxyClient(proxyUrl),
    setNativeColorScheme: Appearance.setColorScheme,
    share: { shareText: async (message) => void (await Share.share({ message })) },
    speechOutput: createDeviceSpeechOutput(locale),
    speechRecognition: createDeviceSpeechRecognition(locale),
    storage: AsyncStorage,
    textRecognition: deviceTextRecognition,
  };
}
