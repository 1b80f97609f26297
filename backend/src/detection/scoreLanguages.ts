import { convertKeyboardLetters } from '../translation/normalizeText';
import { isCommonEnglishWord } from './englishWords';
import type { Sample } from './extractSample';
import { LANGUAGE_PROFILES, type LanguageProfile } from './languageProfiles';
import type { Eld } from './loadEld';

/** Scores are log-odds: their softmax is the confidence. */
export interface LanguageScore {
  code: string;
  score: number;
}

const NGRAM_WEIGHT = 1.1;
// Below 1, because the n-grams of one text are not independent evidence.
const LENGTH_EXPONENT = 0.75;
const FREQUENT_WORD_BONUS = 3;
const SPELLING_WEIGHT = 2.5;
const ENGLISH_VOCABULARY_BONUS = 4;
const FOREIGN_LETTER_PENALTY = 8;
const RARE_LETTER_PENALTY = 4;
// eld reads no further than this.
const MAX_ELD_BYTES = 350;
const BYTES_PER_NGRAM = 3;

// Letters that only some languages of a script use.
const DISTINCTIVE_LETTERS = new Set(LANGUAGE_PROFILES.flatMap(({ letters }) => [...letters]));

type EldScores = Partial<Record<string, number>>;

function scoreNgrams(text: string, eldScores: EldScores, profile: LanguageProfile): number {
  const ngramCount = Math.min(Buffer.byteLength(text), MAX_ELD_BYTES) / BYTES_PER_NGRAM;
  const eldScore = Math.max(...profile.eldCodes.map((eldCode) => eldScores[eldCode] ?? 0));
  // eld reports mean / (mean + 25) of its n-gram scores. The odds are proportional to that mean.
  return NGRAM_WEIGHT * ngramCount ** LENGTH_EXPONENT * (eldScore / (1 - eldScore));
}

/** Rare letters count once, because one cause, such as the keyboard, explains them all. */
function scoreLetters(letters: string[], profile: LanguageProfile): number {
  const otherLetters = letters.filter((letter) => !profile.letters.includes(letter));
  const foreignLetters = otherLetters.filter((letter) => !profile.rareLetters.includes(letter));
  const rarePenalty = otherLetters.length > foreignLetters.length ? RARE_LETTER_PENALTY : 0;
  return -(foreignLetters.length * FOREIGN_LETTER_PENALTY + rarePenalty);
}

function scoreWord(word: string, profile: LanguageProfile): number {
  if (profile.frequentWords.has(word)) return FREQUENT_WORD_BONUS;
  if (profile.foreignSpelling?.test(word)) return -SPELLING_WEIGHT;
  return profile.typicalSpelling?.test(word) ? SPELLING_WEIGHT : 0;
}

function scoreWords(text: string, profile: LanguageProfile): number {
  const words = [...new Set(text.split(' '))];
  const isEnglishVocabulary = profile.code === 'en' && words.every(isCommonEnglishWord);
  const vocabularyBonus = isEnglishVocabulary ? ENGLISH_VOCABULARY_BONUS : 0;
  return words.reduce((total, word) => total + scoreWord(word, profile), vocabularyBonus);
}

/** Scores each language that is written in the script of `sample`. */
export function scoreLanguages(eld: Eld, { script, words }: Sample): LanguageScore[] {
  const sampleText = words.join(' ');
  const letters = [...new Set(sampleText)].filter((letter) => DISTINCTIVE_LETTERS.has(letter));
  const eldScoresByText = new Map<string, EldScores>();
  return LANGUAGE_PROFILES.filter((profile) => profile.script === script).map((profile) => {
    const text = convertKeyboardLetters(sampleText, profile.code);
    const eldScores = eldScoresByText.get(text) ?? eld.detect(text).getScores();
    eldScoresByText.set(text, eldScores);
    const evidence =
      scoreNgrams(text, eldScores, profile) +
      scoreWords(text, profile) +
      scoreLetters(letters, profile);
    return { code: profile.code, score: profile.prior + evidence };
  });
}
