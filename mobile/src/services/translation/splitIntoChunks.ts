import { splitAtWords } from '@mafhoom/common/text/splitAtWords';
import { splitSentences } from '@mafhoom/common/text/splitSentences';
import { URL_PATTERN } from '@mafhoom/common/text/urlPattern';

/** Only a URL, which is never split, makes a chunk longer. */
export const MAX_CHUNK_LENGTH = 800;

/**
 * Splits `text` at sentence boundaries into chunks whose concatenation equals `text`.
 * A run of sentences that equals one of `cachedChunks` stays one chunk, so an edit does not move
 * the boundaries after it.
 */
export function splitIntoChunks(text: string, cachedChunks: readonly string[] = []): string[] {
  const boundaries = findBoundaries(text);
  const chunks: string[] = [];
  let chunkStart = 0;
  let sentenceStart = 0;

  function endChunk(offset: number): void {
    if (offset > chunkStart) chunks.push(text.slice(chunkStart, offset));
    chunkStart = offset;
  }

  for (const sentenceEnd of boundaries) {
    if (sentenceStart >= chunkStart) {
      const cachedChunk = cachedChunks.find(
        (chunk) =>
          boundaries.has(sentenceStart + chunk.length) && text.startsWith(chunk, sentenceStart),
      );
      if (cachedChunk || sentenceEnd - chunkStart > MAX_CHUNK_LENGTH) endChunk(sentenceStart);
      if (cachedChunk) endChunk(sentenceStart + cachedChunk.length);
    }
    sentenceStart = sentenceEnd;
  }
  endChunk(text.length);
  return chunks;
}

/** Returns the offsets at which a chunk may end, in ascending order. */
function findBoundaries(text: string): Set<number> {
  const urls = [...text.matchAll(URL_PATTERN)];
  const boundaries = new Set<number>();
  let offset = 0;
  for (const sentence of splitSentences(text)) {
    for (const part of splitAtWords(sentence, MAX_CHUNK_LENGTH)) {
      offset += part.length;
      const isInsideUrl = urls.some(
        (url) => url.index < offset && offset < url.index + url[0].length,
      );
      if (!isInsideUrl) boundaries.add(offset);
    }
  }
  return boundaries;
}
