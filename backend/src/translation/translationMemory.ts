import { PHRASES } from '@mafhoom/common/content/phrases';
import type { LanguagePair } from '@mafhoom/common/languages';
import { normalizeForSearch } from '@mafhoom/common/text/normalizeForSearch';

// A phrase that starts like this is a question also without its question mark.
const INTERROGATIVE_START =
  /^(?:wh(?:at|ere|en|ich|o|y)|how|(?:is|are|do|does|can|could|will)(?! not)|هل|اين|كيف|كم|متي|ب?ماذا|ما|(?:من|في) اين?) /;
const FINAL_STOP = /(?<![.!])(?:\.|!+)$/;

function expandContractions(text: string): string {
  return text
    .replace(/\bcan'?t\b|\bcan not\b/g, 'cannot')
    .replace(/\b(do|does|did|is|has|have)n'?t\b/g, '$1 not')
    .replace(/\bi'?m\b/g, 'i am')
    .replace(/\b(it|what|where|when|there)'s\b/g, '$1 is')
    .replace(/'re\b/g, ' are')
    .replace(/'ve\b/g, ' have')
    .replace(/'ll\b/g, ' will')
    .replace(/'d\b/g, ' would');
}

/** The key keeps a question mark, so that "I need a doctor?" does not match the statement. */
function createKey(sentence: string): string {
  return expandContractions(normalizeForSearch(sentence))
    .replace(/ ?, ?(?=.)/g, ' ')
    .replace(/ (?=[.!?])/g, '')
    .replace(/\?+/g, '?')
    .replace(FINAL_STOP, '');
}

function indexPhrases(source: 'ar' | 'en', target: 'ar' | 'en'): Map<string, string> {
  const entries = PHRASES.map((phrase) => [createKey(phrase[source]), phrase[target]] as const);
  const unmarkedQuestions = entries
    .filter(([key]) => key.endsWith('?') && INTERROGATIVE_START.test(key))
    .map(([key, translation]) => [key.slice(0, -1), translation] as const);
  return new Map([...unmarkedQuestions, ...entries]);
}

const translationsByPair = new Map([
  ['ar-en', indexPhrases('ar', 'en')],
  ['en-ar', indexPhrases('en', 'ar')],
]);

/** Returns the translation of the bundled phrase that `sentence` matches, if there is one. */
export function findPhraseTranslation(sentence: string, pair: LanguagePair): string | undefined {
  return translationsByPair.get(`${pair.source}-${pair.target}`)?.get(createKey(sentence));
}

/** Ends a phrase's `translation` as `sentence` ends, so that it fits between other sentences. */
export function copyFinalStop(sentence: string, translation: string): string {
  if (/[?؟]$/.test(translation)) return translation;
  return translation.replace(FINAL_STOP, '') + (FINAL_STOP.exec(sentence)?.[0] ?? '');
}
