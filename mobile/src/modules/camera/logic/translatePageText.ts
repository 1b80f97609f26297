import { AUTO_DETECT, UNDETERMINED_LANGUAGE } from '@mafhoom/common/api';
import { findDominantScript, hasLetter } from '@mafhoom/common/text/scripts';
import { runConcurrently } from '../../../services/translation/runConcurrently';
import { MAX_CHUNK_LENGTH } from '../../../services/translation/splitIntoChunks';
import {
  isTranslated,
  type TextTranslator,
  type TranslationResult,
} from '../../../services/translation/textTranslator';
import { isWrittenInScriptOf } from './isWrittenInScriptOf';

export interface PageTextRequest {
  text: string;
  target: string;
  /** Applies to the lines in its script, and to those whose language is uncertain. */
  pickedSource: string | null;
}

/** `source` is the main translated language or, if `isSourceUncertain`, the best guess. */
export interface PageTextResult extends TranslationResult {
  /** The translated languages by descending amount of text or, without any, the page's own. */
  languages: string[];
}

interface Segment {
  text: string;
  source: string;
}

interface TranslatedSegment extends Segment {
  result: TranslationResult;
}

const MIN_CERTAIN_FRACTION = 0.75;

function getKnownSource(line: string, pickedSource: string | null): string {
  if (pickedSource && isWrittenInScriptOf(line, pickedSource)) return pickedSource;
  // Arabic is the only language of its script that recognition reads.
  return findDominantScript(line) === 'Arabic' ? 'ar' : AUTO_DETECT;
}

/** A line that needs detection is a segment of its own. The concatenation equals `text`. */
function splitIntoSegments({ text, pickedSource }: PageTextRequest): Segment[] {
  const segments: Segment[] = [];
  for (const line of text.split(/^/m)) {
    const source = getKnownSource(line, pickedSource);
    const previous = segments.at(-1);
    const hasSameSource = source !== AUTO_DETECT && source === previous?.source;
    if (previous && (hasSameSource || !hasLetter(line))) previous.text += line;
    else segments.push({ text: line, source });
  }
  return segments;
}

function getTextLength(segments: readonly Segment[]): number {
  return segments.reduce((length, { text }) => length + text.length, 0);
}

function rankLanguages(segments: readonly TranslatedSegment[]): string[] {
  const lengths = new Map<string, number>();
  for (const { text, result } of segments) {
    lengths.set(result.source, (lengths.get(result.source) ?? 0) + text.length);
  }
  lengths.delete(UNDETERMINED_LANGUAGE);
  return [...lengths].sort((a, b) => b[1] - a[1]).map(([language]) => language);
}

function findLikelyLanguages(segments: readonly TranslatedSegment[]): string[] {
  const certainSegments = segments.filter(({ result }) => !result.isSourceUncertain);
  const isMostlyCertain =
    getTextLength(certainSegments) >= MIN_CERTAIN_FRACTION * getTextLength(segments);
  // A brand name on an Arabic menu does not justify asking for the language of the page.
  return [...rankLanguages(certainSegments), ...(isMostlyCertain ? ['en'] : [])];
}

function joinSegments(segments: readonly TranslatedSegment[], target: string): PageTextResult {
  const uncertainSegments = segments.filter(({ result }) => result.isSourceUncertain);
  const translatedSegments = segments.filter(({ result }) => isTranslated(result));
  const languages = rankLanguages(translatedSegments.length > 0 ? translatedSegments : segments);
  const [source = UNDETERMINED_LANGUAGE] =
    uncertainSegments.length > 0 ? rankLanguages(uncertainSegments) : languages;
  return {
    // Each result is trimmed, so the line breaks after it come from its source.
    text: segments
      .map(({ text, result }) => result.text + text.slice(text.trimEnd().length))
      .join(''),
    source,
    target,
    isSourceUncertain: uncertainSegments.length > 0,
    languages,
  };
}

/**
 * Translates each line from its own language. A line that is too short to detect takes the main
 * language of its script on the page. A line that is already in `target` stays as it is.
 */
export async function translatePageText(
  translator: TextTranslator,
  request: PageTextRequest,
  signal: AbortSignal,
): Promise<PageTextResult> {
  const { target, pickedSource } = request;
  const segments = splitIntoSegments(request);
  const translatedSegments: TranslatedSegment[] = [];

  async function translateSegment(index: number, segmentSignal: AbortSignal): Promise<void> {
    const segment = segments[index];
    const result = await translator.translateText(
      { ...segment, target },
      { signal: segmentSignal },
    );
    translatedSegments[index] = { ...segment, result };
  }

  async function translateSegments(indexes: readonly number[]): Promise<void> {
    const isLong = (index: number): boolean => segments[index].text.length > MAX_CHUNK_LENGTH;
    await runConcurrently(
      indexes.filter((index) => !isLong(index)),
      signal,
      (index, _, taskSignal) => translateSegment(index, taskSignal),
    );
    // The translator sends the chunks of a long segment concurrently.
    for (const index of indexes.filter(isLong)) await translateSegment(index, signal);
  }

  await translateSegments([...segments.keys()]);

  const likelyLanguages = findLikelyLanguages(translatedSegments);
  const resolvedIndexes: number[] = [];
  for (const [index, { text, result }] of translatedSegments.entries()) {
    if (!result.isSourceUncertain) continue;
    const source = likelyLanguages.find((code) => isWrittenInScriptOf(text, code)) ?? pickedSource;
    if (source === null) continue;
    segments[index] = { text, source };
    resolvedIndexes.push(index);
  }
  await translateSegments(resolvedIndexes);

  return joinSegments(translatedSegments, target);
}
