import type {
  RecognitionOutcome,
  RecognitionSession,
  RecognitionSupport,
  RecognitionTarget,
  SpeechRecognitionService,
} from '@mafhoom/mobile/src/services/SpeechRecognitionService';

/** The name of the performance mark that is set when a session delivers its result. */
export const FINAL_TRANSCRIPT_MARK = 'final-transcript';

const WORD_INTERVAL_MS = 220;

/** The Arabic and English lines are bundled phrases, which translate without a model. */
const SCRIPTS: Record<string, string[]> = {
  'en-US': ['Where is the station?', 'Where can I buy a ticket?', 'Thank you for your help.'],
  'ar-SA': ['إلى الأمام مباشرة', 'إلى اليمين', 'على الرحب والسعة'],
  'de-DE': ['Immer geradeaus', 'Nach rechts', 'Gern geschehen'],
  'es-ES': ['Todo recto', 'A la derecha', 'De nada'],
  'fr-FR': ['Tout droit', 'À droite', 'Je vous en prie'],
};

/**
 * Hears the next line of a script, word by word. `scenario` is the preview's `?recognition=`
 * parameter: `denied`, `unavailable`, `silent`, `long`, or `numbered` for lines that never repeat.
 */
export class StubSpeechRecognition implements SpeechRecognitionService {
  private readonly lineCounts = new Map<string, number>();

  constructor(private readonly scenario: string | null) {}

  async getSupport(): Promise<RecognitionSupport> {
    return {
      isAvailable: this.scenario !== 'unavailable',
      locales: Object.keys(SCRIPTS),
      onDeviceLocales: ['en-US'],
    };
  }

  async hasPermission(): Promise<boolean> {
    return this.scenario !== 'denied';
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  startSession(
    { locale }: RecognitionTarget,
    onTranscript: (transcript: string) => void,
  ): RecognitionSession {
    const words = this.takeNextLine(locale).split(' ');
    let heardWordCount = 0;
    let resolveOutcome: (outcome: RecognitionOutcome) => void;
    const timer = setInterval(
      () => onTranscript(words.slice(0, ++heardWordCount).join(' ')),
      WORD_INTERVAL_MS,
    );

    function endSession(wordCount: number): void {
      clearInterval(timer);
      performance.mark(FINAL_TRANSCRIPT_MARK);
      resolveOutcome({ transcript: words.slice(0, wordCount).join(' '), error: null });
    }

    return {
      outcome: new Promise((resolve) => {
        resolveOutcome = resolve;
      }),
      // A device answers only after the press has been painted.
      stop: () => void requestAnimationFrame(() => setTimeout(() => endSession(words.length))),
      abort: () => endSession(heardWordCount),
    };
  }

  private takeNextLine(locale: string): string {
    const lines = SCRIPTS[locale];
    const lineCount = this.lineCounts.get(locale) ?? 0;
    this.lineCounts.set(locale, lineCount + 1);
    const line = lines[lineCount % lines.length];
    if (this.scenario === 'silent') return '';
    if (this.scenario === 'long') return [...lines, ...lines, ...lines, ...lines].join(' ');
    return this.scenario === 'numbered' ? `${line} ${lineCount + 1}` : line;
  }
}
