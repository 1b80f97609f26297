import type { TextDirection } from '@mafhoom/common/languages';
import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import type { AlbumService } from './AlbumService';
import type { CameraService } from './CameraService';
import type { PageImageService } from './PageImageService';
import type { TextRecognitionService } from './TextRecognitionService';
import type { SpeechRecognitionService } from './SpeechRecognitionService';
import type { ProxyClient } from './translation/proxyClient';

export interface StorageService {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwakeService {
  /** While enabled, the display neither dims nor locks. */
  setKeepAwake(isEnabled: boolean): void;
}

export interface SpeechOutputService {
  /** Returns the codes of the languages that have a voice, or null if the device does not say. */
  getVoiceLanguages(): Promise<string[] | null>;
  /** Replaces any speech in progress. Resolves when the speech ends or is stopped. */
  speakText(text: string, options: { language: string; rate: number }): Promise<void>;
  stopSpeech(): Promise<void>;
}

export interface LocaleService {
  /** Returns the user's BCP-47 locales, most preferred first. */
  getDeviceLocales(): string[];
}

export type DirectionViewProps = ViewProps & { direction: TextDirection };

export interface LayoutDirectionService {
  /** Whether native navigation and controls currently use `direction`. */
  isDirectionApplied(direction: TextDirection): boolean;
  /** Sets the native direction and reloads the app, which the change requires. */
  reloadWithDirection(direction: TextDirection): Promise<void>;
  /** A view that lays out its subtree in `direction`, whatever the native direction is. */
  DirectionView: ComponentType<DirectionViewProps>;
}

/** Everything that the app needs from the device and the network. The entry point supplies it. */
export interface Services {
  album: AlbumService;
  appVersion: string;
  camera: CameraService;
  clipboard: ClipboardService;
  createId(): string;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  layoutDirection: LayoutDirectionService;
  locale: LocaleService;
  network: NetworkService;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings(): Promise<void>;
  pageImages: PageImageService;
  proxy: ProxyClient;
  /** Sets the theme of native parts, such as the share sheet. `unspecified` follows the system. */
  setNativeColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  share: ShareService;
  speechOutput: SpeechOutputService;
  speechRecognition: SpeechRecognitionService;
  storage: StorageService;
  textRecognition: TextRecognitionService;
}
