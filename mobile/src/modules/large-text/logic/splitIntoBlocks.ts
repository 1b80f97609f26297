import { splitAtWords } from '@mafhoom/common/text/splitAtWords';
import { splitSentences } from '@mafhoom/common/text/splitSentences';

/** At 120 pt, 10,000 characters are hundreds of screens tall: too much for one native text view. */
const MAX_BLOCK_LENGTH = 140;

/** Splits `text` into the rows of a virtualized list. */
export function splitIntoBlocks(text: string): string[] {
  const segments = text.length > MAX_BLOCK_LENGTH ? splitSentences(text) : [text];
  return segments
    .flatMap((segment) => splitAtWords(segment, MAX_BLOCK_LENGTH))
    .map((block) => block.trim())
    .filter((block) => block !== '');
}
