import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import { removeArabicDiacritics } from '@mafhoom/common/text/characters';
import { findDominantScript, type Script } from '@mafhoom/common/text/scripts';
import { truncateText } from '@mafhoom/common/text/truncateText';
import { ADDRESS_PATTERN } from '../translation/addresses';
import { normalizeEncoding } from '../translation/normalizeText';

/** The lowercase words of a text that are in its main script. */
export interface Sample {
  script: Script;
  words: string[];
}

// Latin letters form their own word also without a space: "الWiFi", "用iPhone".
const WORD =
  /\p{Script=Latin}+(?:['’]\p{Script=Latin}+)*|(?:[^\P{L}\p{Script=Latin}]\p{M}*){1,40}/gu;
// "hellooo", "شكرااا"
const ELONGATED_LETTER = /(\p{L})\1{2,}/gu;
const ENGLISH_FUNCTION_WORD = /^(?:the|is|are|was|i|my|you|what|how|does|do|means?|this|to|in)$/i;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
// Chinese can quote a Japanese name or use の as decoration.
const MIN_JAPANESE_KANA_RATIO = 0.1;
const HAN_CHARACTERS_PER_WORD = 1.5;
const THAI_CHARACTERS_PER_WORD = 4;
const MIN_WORDS_WITHOUT_NAMES = 4;
const MAX_SAMPLE_WORDS = 60;

/** Latin names and terms are common inside other scripts, so they are weak evidence. */
function getLatinWordWeight(word: string): number {
  if (ENGLISH_FUNCTION_WORD.test(word)) return 2;
  return /\p{Lu}/u.test(word) ? 0.25 : 0.6;
}

function getWordWeight(word: string, script: Script | null): number {
  switch (script) {
    case 'Latin':
      return getLatinWordWeight(word);
    case 'Han':
      return word.length / HAN_CHARACTERS_PER_WORD;
    case 'Thai':
      return word.length / THAI_CHARACTERS_PER_WORD;
    default:
      // A single letter is often a symbol: α, Δ, µ.
      return word.length === 1 ? 0.2 : 1;
  }
}

/** Kana count as Han here, because Japanese mixes them. The null key holds unsupported scripts. */
function groupWordsByScript(words: string[]): Map<Script | null, string[]> {
  const wordsByScript = new Map<Script | null, string[]>();
  for (const word of words) {
    const wordScript = findDominantScript(word.slice(0, 2));
    const script = wordScript === 'Japanese' ? 'Han' : wordScript;
    const scriptWords = wordsByScript.get(script) ?? [];
    scriptWords.push(word);
    wordsByScript.set(script, scriptWords);
  }
  return wordsByScript;
}

function isJapanese(words: string[]): boolean {
  const text = words.join('');
  return (text.match(KANA) ?? []).length >= text.length * MIN_JAPANESE_KANA_RATIO;
}

/** Drops capitalized words if enough others remain: "José" and "Zürich" occur in any language. */
function removeNames(words: string[]): string[] {
  const otherWords = words.filter((word, index) => index === 0 || !/^\p{Lu}\p{Ll}/u.test(word));
  const isEnough = otherWords.length >= Math.max(MIN_WORDS_WITHOUT_NAMES, words.length / 2);
  return isEnough ? otherWords : words;
}

/** Takes words from the whole text, so that a heading in another language does not decide. */
function selectEvenly(words: string[]): string[] {
  const stride = Math.ceil(words.length / MAX_SAMPLE_WORDS);
  return words.filter((_, index) => index % stride === 0);
}

function normalizeWord(word: string): string {
  return word
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(ELONGATED_LETTER, '$1');
}

/** Returns null if `text` has no letter outside addresses, or is mainly in an unsupported script. */
export function extractSample(text: string): Sample | null {
  const normalizedText = truncateText(normalizeEncoding(text), MAX_TEXT_LENGTH);
  const prose = removeArabicDiacritics(normalizedText).replace(ADDRESS_PATTERN, ' ');
  const [mainGroup] = [...groupWordsByScript(prose.match(WORD) ?? [])]
    .map(([script, words]) => ({
      script,
      words,
      weight: words.reduce((total, word) => total + getWordWeight(word, script), 0),
    }))
    .sort((a, b) => b.weight - a.weight);
  if (!mainGroup?.script) return null;
  const { script, words } = mainGroup;
  return {
    script: script === 'Han' && isJapanese(words) ? 'Japanese' : script,
    words: selectEvenly(removeNames(words)).map(normalizeWord),
  };
}
