import type { PageImage } from '@mafhoom/mobile/src/services/PageImageService';
import type {
  PageText,
  TextRecognitionService,
} from '@mafhoom/mobile/src/services/TextRecognitionService';

/** Returns a page with one row for each of `texts`. The rows are 100 px apart. */
export function createPageText(texts: readonly string[]): PageText {
  return {
    isComplete: true,
    blocks: texts.map((text, index) => ({
      id: `block-${index}`,
      text,
      lang: /\p{Script=Arabic}/u.test(text) ? 'ar' : null,
      outlines: [{ centerX: 500, centerY: 100 * (index + 1), width: 800, height: 60, angle: 0 }],
      continuesParagraph: false,
    })),
  };
}

export class FakeTextRecognition implements TextRecognitionService {
  /** The outcomes of the next calls. Without one, a page reads "Text of photo n". */
  readonly outcomes: (PageText | Promise<PageText> | Error)[] = [];
  readonly recognizedUris: string[] = [];
  isLoaded = false;

  readonly Host = (): null => null;

  preloadRecognizer(): void {
    this.isLoaded = true;
  }

  async recognizePage({ uri }: PageImage): Promise<PageText> {
    this.recognizedUris.push(uri);
    const outcome = this.outcomes.shift();
    if (outcome instanceof Error) throw outcome;
    return outcome ?? createPageText([`Text of photo ${this.recognizedUris.length}`]);
  }
}
