import { randomUUID } from 'node:crypto';
import type { Services } from '@mafhoom/mobile/src/services/Services';
import { createProxyClient } from '@mafhoom/mobile/src/services/translation/proxyClient';
import { STUB_PROXY_URL } from '../stubs/StubProxy';
import { FakeAlbum } from './FakeAlbum';
import { FakeCamera } from './FakeCamera';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeLayoutDirection } from './FakeLayoutDirection';
import { FakeNetwork } from './FakeNetwork';
import { FakePageImages } from './FakePageImages';
import { FakeSpeechOutput } from './FakeSpeechOutput';
import { FakeSpeechRecognition } from './FakeSpeechRecognition';
import { FakeStorage } from './FakeStorage';
import { FakeTextRecognition } from './FakeTextRecognition';
import { FakeClipboard, FakeHaptics, FakeLocale, FakeShare } from './recordingFakes';

/** A device for screen tests. Its proxy client is the real one, answered by `StubProxy`. */
export class FakeServices implements Services {
  readonly appVersion = '1.2.3';
  readonly clipboard = new FakeClipboard();
  readonly createId = randomUUID;
  readonly haptics = new FakeHaptics();
  readonly keepAwake = new FakeKeepAwake();
  readonly layoutDirection = new FakeLayoutDirection();
  readonly locale = new FakeLocale();
  readonly network = new FakeNetwork();
  readonly pageImages = new FakePageImages();
  readonly album = new FakeAlbum(this.pageImages);
  readonly camera = new FakeCamera(this.pageImages);
  readonly proxy = createProxyClient(STUB_PROXY_URL);
  nativeColorScheme = 'unspecified';
  readonly share = new FakeShare();
  readonly speechOutput = new FakeSpeechOutput();
  readonly speechRecognition = new FakeSpeechRecognition();
  readonly storage = new FakeStorage();
  readonly textRecognition = new FakeTextRecognition();
  systemSettingsOpenCount = 0;

  readonly openSystemSettings = async (): Promise<void> => {
    this.systemSettingsOpenCount++;
  };

  readonly setNativeColorScheme = (scheme: string): void => {
    this.nativeColorScheme = scheme;
  };
}
