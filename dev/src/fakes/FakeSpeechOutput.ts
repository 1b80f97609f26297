import type { SpeechOutputService } from '@mafhoom/mobile/src/services/Services';

/** An utterance lasts until `finishSpeech`, `stopSpeech` or the next utterance. */
export class FakeSpeechOutput implements SpeechOutputService {
  voiceLanguages: string[] | null = null;
  readonly utterances: { text: string; language: string; rate: number }[] = [];
  private resolveUtterance: (() => void) | null = null;

  get isSpeaking(): boolean {
    return this.resolveUtterance !== null;
  }

  async getVoiceLanguages(): Promise<string[] | null> {
    return this.voiceLanguages;
  }

  speakText(text: string, options: { language: string; rate: number }): Promise<void> {
    this.finishSpeech();
    this.utterances.push({ text, ...options });
    return new Promise((resolve) => {
      this.resolveUtterance = resolve;
    });
  }

  async stopSpeech(): Promise<void> {
    this.finishSpeech();
  }

  finishSpeech(): void {
    this.resolveUtterance?.();
    this.resolveUtterance = null;
  }
}
