import { countLettersByScript, type Script } from '@mafhoom/common/text/scripts';
import type { TextLine } from '@mafhoom/ocr/types';
import TextRecognition, {
  TextRecognitionScript,
  type CornerPoints,
} from '@react-native-ml-kit/text-recognition';

/** Each of these models reads Latin as well as its own script. A tie goes to the earlier one. */
const NON_LATIN_MODELS: readonly { model: TextRecognitionScript; script: Script }[] = [
  { model: TextRecognitionScript.CHINESE, script: 'Han' },
  { model: TextRecognitionScript.JAPANESE, script: 'Japanese' },
  { model: TextRecognitionScript.KOREAN, script: 'Hangul' },
  { model: TextRecognitionScript.DEVANAGARI, script: 'Devanagari' },
];

/** With this many Arabic letters the page is Arabic, and the non-Latin models are not run. */
const MIN_ARABIC_LETTER_COUNT = 20;
/** Below either limit, the letters of a script are taken for misread symbols, such as 一 for a dash. */
const MIN_LETTER_COUNT = 2;
const MIN_LETTER_RATIO = 0.05;

function getBaselineAngle([topLeft, topRight]: CornerPoints): number {
  return Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
}

async function recognizeLines(uri: string, model: TextRecognitionScript): Promise<TextLine[]> {
  const { blocks } = await TextRecognition.recognize(uri, model);
  return blocks.flatMap((block) =>
    block.lines.flatMap(({ text, frame = block.frame, cornerPoints }) =>
      frame
        ? {
            text,
            frame: { x: frame.left, y: frame.top, w: frame.width, h: frame.height },
            angle: cornerPoints && getBaselineAngle(cornerPoints),
          }
        : [],
    ),
  );
}

function countLetters(lines: readonly TextLine[], script: Script): number {
  return countLettersByScript(lines.map(({ text }) => text).join('')).get(script) ?? 0;
}

/** Returns the number of letters in `lines` that are evidence of `script`. */
function scoreScript(lines: readonly TextLine[], script: Script): number {
  const letterCount = countLetters(lines, script);
  // Han characters count as Japanese only beside kana.
  const kanjiCount = script === 'Japanese' ? countLetters(lines, 'Han') : 0;
  const otherCount = countLetters(lines, 'Latin') + kanjiCount;
  const minCount = Math.max(MIN_LETTER_COUNT, MIN_LETTER_RATIO * otherCount);
  return letterCount < minCount ? 0 : letterCount + kanjiCount;
}

/** ML Kit runs one model per call, so this returns the lines of the model that fits the image. */
export async function recognizeWithMlKit(
  uri: string,
  tesseractLines: readonly TextLine[],
): Promise<TextLine[]> {
  let best = { lines: await recognizeLines(uri, TextRecognitionScript.LATIN), score: 0 };
  if (countLetters(tesseractLines, 'Arabic') >= MIN_ARABIC_LETTER_COUNT) return best.lines;
  for (const { model, script } of NON_LATIN_MODELS) {
    const lines = await recognizeLines(uri, model);
    const score = scoreScript(lines, script);
    if (score > best.score) best = { lines, score };
  }
  return best.lines;
}
