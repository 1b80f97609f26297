import { isWrittenWithoutSpaces } from '@mafhoom/common/languages';

/** A piece of a text that is either translated or copied to the result. */
export interface Segment {
  text: string;
  isTranslatable: boolean;
}

/** Returns one translation per element of `texts`, in the same order. */
export type TranslateBatch = (texts: string[]) => Promise<string[]>;

export function createLiteral(text: string): Segment {
  return { text, isTranslatable: false };
}

/** Returns `text` as a translatable segment between its outer whitespace. */
export function separateWhitespace(text: string): Segment[] {
  const content = text.trim();
  if (content === '') return [createLiteral(text)];
  const startIndex = text.length - text.trimStart().length;
  return [
    createLiteral(text.slice(0, startIndex)),
    { text: content, isTranslatable: true },
    createLiteral(text.slice(startIndex + content.length)),
  ];
}

function joinWithSpaces(segments: Segment[]): string {
  const texts = segments.map(({ text, isTranslatable }, index) => {
    const previous = segments[index - 1];
    const needsSpace =
      index > 0 &&
      (isTranslatable || previous.isTranslatable) &&
      /[\p{L}\p{N}\p{Pe}\p{Pf}\p{Terminal_Punctuation}%]\p{M}?$/u.test(previous.text.slice(-2)) &&
      /^[\p{L}\p{N}\p{Sc}\p{Pi}]/u.test(text);
    return needsSpace ? ` ${text}` : text;
  });
  return texts.join('');
}

function joinWithoutSpaces(segments: Segment[]): string {
  return segments
    .map(({ text }) => text)
    .filter((text, index, texts) => !(text === ' ' && /[。！？，]$/.test(texts[index - 1] ?? '')))
    .join('');
}

/**
 * Translates the translatable segments of all `segmentLists` in one batch, and joins each list
 * with the spacing of the `target` language.
 */
export async function translateSegments(
  segmentLists: Segment[][],
  target: string,
  translateBatch: TranslateBatch,
): Promise<string[]> {
  const texts = segmentLists
    .flat()
    .filter(({ isTranslatable }) => isTranslatable)
    .map(({ text }) => text);
  const translations = texts.length > 0 ? await translateBatch(texts) : [];
  const joinSegments = isWrittenWithoutSpaces(target) ? joinWithoutSpaces : joinWithSpaces;
  let translationIndex = 0;
  return segmentLists.map((segments) => {
    const translatedSegments = segments.map((segment) =>
      segment.isTranslatable ? { ...segment, text: translations[translationIndex++] } : segment,
    );
    return joinSegments(translatedSegments.filter(({ text }) => text !== ''));
  });
}

/** Fills the undefined elements of `translations` by translating the same elements of `inputs`. */
export async function fillMissingTranslations<Input>(
  inputs: Input[],
  translations: (string | undefined)[],
  translateMissing: (inputs: Input[]) => Promise<string[]>,
): Promise<string[]> {
  const missingInputs = inputs.filter((_, index) => translations[index] === undefined);
  const newTranslations = missingInputs.length > 0 ? await translateMissing(missingInputs) : [];
  let newIndex = 0;
  return translations.map((translation) => translation ?? newTranslations[newIndex++]);
}
