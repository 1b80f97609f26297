import { createDeviceServices } from '@mafhoom/mobile/src/services/device/createDeviceServices';
import type { Services } from '@mafhoom/mobile/src/services/Services';
import { previewLayoutDirection } from './previewLayoutDirection';
import { previewPageImages } from './previewPageImages';
import { previewTextRecognition } from './previewTextRecognition';
import { StubSpeechRecognition } from './StubSpeechRecognition';

/** The device adapters wherever they work in a browser, and stand-ins for the rest. */
export function createPreviewServices(proxyUrl: string): Services {
  return {
    ...createDeviceServices(proxyUrl),
    layoutDirection: previewLayoutDirection,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    pageImages: previewPageImages,
    // A browser has no native parts to theme.
    setNativeColorScheme: () => {},
    speechRecognition: new StubSpeechRecognition(
      new URLSearchParams(window.location.search).get('recognition'),
    ),
    textRecognition: previewTextRecognition,
  };
}
