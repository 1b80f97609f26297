import type {
  ClipboardService,
  HapticEffect,
  HapticsService,
  LocaleService,
  ShareService,
} from '@mafhoom/mobile/src/services/Services';

export class FakeClipboard implements ClipboardService {
  text = '';

  async readText(): Promise<string> {
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeHaptics implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakeLocale implements LocaleService {
  deviceLocales = ['en-US'];

  getDeviceLocales(): string[] {
    return this.deviceLocales;
  }
}

export class FakeShare implements ShareService {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
