import { BULLETS } from '@mafhoom/common/text/sentencePunctuation';
import { splitSentences } from '@mafhoom/common/text/splitSentences';
import { createLiteral, type Segment, separateWhitespace } from './segments';

const LIST_MARKER = [
  String.raw`[${BULLETS}](?!\uFE0F) ?`,
  // Word's second-level bullet is the letter o.
  String.raw`o\t`,
  String.raw`(?:[-–—*+>#]{1,6}|\(?(?:\d{1,3}(?:\.\d{1,3}){0,3}[.)-]|[a-z]\))) `,
  String.raw`\d{1,2}(?:[.)-](?=[ء-ي])|[.)](?=[A-Z][a-z])| - (?=[A-Zء-ي]))`,
].join('|');
// WhatsApp writes "[8/1/2027, 9:41 PM] " or "8/1/2027, 21:41 - " before a copied message.
const CHAT_TIMESTAMP = String.raw`\[\d[\d/.:,، APMapmصم-]{8,28}\] |\d[\d/.]{5,9}[,،] [\d:]{4,8}(?: [APMapmصم]{1,2})? - `;
const LINE_PREFIX = new RegExp(String.raw`^\s*(?:${CHAT_TIMESTAMP}|${LIST_MARKER})`);

const UNSPACED_CHARACTER = String.raw`[\p{Script_Extensions=Han}\p{Script_Extensions=Hiragana}\p{Script=Katakana}\p{Script=Thai}，]`;
const UNSPACED_WRAP = new RegExp(`(?<=${UNSPACED_CHARACTER})\n(?=${UNSPACED_CHARACTER})`, 'gu');
const HYPHENATED_WRAP = /(?<=\p{Ll})[-\u2010]\n(?=\p{Ll})/gu;
// The hyphen at which a URL wraps is part of the URL.
const URL_WRAP = /(?<=(?::\/\/|www\.)\S{1,200}-)\n/g;

function joinWrappedLines(sentence: string): string {
  return sentence
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(URL_WRAP, '')
    .replace(HYPHENATED_WRAP, '')
    .replace(UNSPACED_WRAP, '')
    .replaceAll('\n', ' ');
}

function segmentSentence(sentence: string): Segment[] {
  const prefix = LINE_PREFIX.exec(sentence)?.[0] ?? '';
  const cells = sentence.slice(prefix.length).split(/(\t+)/).flatMap(separateWhitespace);
  return [createLiteral(prefix), ...cells].map((segment) =>
    segment.isTranslatable ? { ...segment, text: joinWrappedLines(segment.text) } : segment,
  );
}

/**
 * Separates the sentences and table cells of normalized `text` from its layout, which a model
 * would lose: whitespace, tabs, list markers and chat timestamps.
 */
export function segmentLayout(text: string): Segment[] {
  return splitSentences(text).flatMap(segmentSentence);
}
