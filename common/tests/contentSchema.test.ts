import { z } from 'zod';
import { DICTIONARY_ENTRIES } from '../src/content/dictionary';
import { CATEGORIES, PHRASES } from '../src/content/phrases';
import { normalizeForSearch } from '../src/text/normalizeForSearch';

const IPA_VOWEL = /aɪ|aʊ|eɪ|oʊ|ɔɪ|[iuæɑɔəɚɛɝɪʊʌ]/g;
const IPA_CONSONANT = /[bdfhjklmnprstvwzðŋɡʃʒθ]/;

// A letter directly before another letter, with no vowel mark or sukun between them.
const UNMARKED_LETTER = /[ء-غف-ي]\u0651?(?=[ء-ي])/g;
// The letters that take no mark: alef, long vowels, and the article's lam before a doubled letter.
const EXEMPT_LETTER = /[اآ]|(?<=\u064F\u0651?)و|(?<=\u0650\u0651?)ي|ل(?=..\u0651)/g;

const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const textSchema = z
  .string()
  .regex(/^\S+( \S+)*$/)
  .refine((text) => text === text.normalize('NFC'), 'Expected NFC');
const englishSchema = textSchema.regex(/^[A-Za-zé0-9 .,!?'-]+$/);
const arabicSchema = textSchema.regex(/^[ء-غف-ي\u064B-\u0652 .،!؟]+$/);

const categorySchema = z.strictObject({
  id: idSchema,
  nameAr: arabicSchema,
  nameEn: englishSchema,
  icon: idSchema,
});

const phraseSchema = z.strictObject({
  id: idSchema,
  categoryId: z.enum(CATEGORIES.map(({ id }) => id)),
  ar: arabicSchema,
  en: englishSchema,
  pronunciation: textSchema.regex(/^[a-z‘’ .,!?-]+$/),
});

const entrySchema = z.strictObject({
  id: idSchema,
  word: englishSchema,
  ipa: textSchema.regex(new RegExp(`^(${IPA_VOWEL.source}|${IPA_CONSONANT.source}|[ˈˌ ])+$`)),
  pos: z.enum(['noun', 'verb', 'adjective', 'adverb', 'other']),
  // Also allows tatweel for affixes and parentheses for glosses.
  meaningAr: textSchema.regex(/^[ء-غف-ي\u064B-\u0652\u0640 ،()]+$/),
  exampleEn: englishSchema.regex(/^[A-Z].*[.!?]$/),
  exampleAr: arabicSchema,
});

function findSchemaErrors(schema: z.ZodType, records: readonly { id: string }[]): string[] {
  return records.flatMap((record) => {
    const { error } = schema.safeParse(record);
    return error ? [`${record.id}: ${z.prettifyError(error)}`] : [];
  });
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Ignores case, diacritics, spelling variants and punctuation. */
function normalizeSentence(sentence: string): string {
  return normalizeForSearch(sentence).replace(/[.,!?]/g, '');
}

function getFinalPunctuation(text: string): string | undefined {
  return /[.!?]$/.exec(text.replace('؟', '?'))?.[0];
}

function containsWord(sentence: string, word: string): boolean {
  return new RegExp(`\\b${normalizeSentence(word)}\\b`).test(normalizeSentence(sentence));
}

function findMatchIndexes(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)].map(({ index }) => index);
}

function isFullyDiacritized(text: string): boolean {
  const exemptIndexes = findMatchIndexes(text, EXEMPT_LETTER);
  return findMatchIndexes(text, UNMARKED_LETTER).every((index) => exemptIndexes.includes(index));
}

describe('categories', () => {
  it('number 15', () => {
    expect(CATEGORIES).toHaveLength(15);
  });

  it('match the schema', () => {
    expect(findSchemaErrors(categorySchema, CATEGORIES)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(findDuplicates(CATEGORIES.map(({ id }) => id))).toEqual([]);
  });

  it('have 20 phrases each', () => {
    const invalidCategories = CATEGORIES.filter(
      ({ id }) => PHRASES.filter(({ categoryId }) => categoryId === id).length !== 20,
    );
    expect(invalidCategories).toEqual([]);
  });
});

describe('phrases', () => {
  it('match the schema', () => {
    expect(findSchemaErrors(phraseSchema, PHRASES)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(findDuplicates(PHRASES.map(({ id }) => id))).toEqual([]);
  });

  it.each(['ar', 'en'] as const)('have a unique %s text for the translation memory', (field) => {
    expect(findDuplicates(PHRASES.map((phrase) => normalizeSentence(phrase[field])))).toEqual([]);
  });

  it.each(['en', 'pronunciation'] as const)('end %s with the punctuation of ar', (field) => {
    const invalidPhrases = PHRASES.filter(
      (phrase) => getFinalPunctuation(phrase[field]) !== getFinalPunctuation(phrase.ar),
    );
    expect(invalidPhrases).toEqual([]);
  });

  it('have one pronunciation word per Arabic word', () => {
    const invalidPhrases = PHRASES.filter(
      ({ ar, pronunciation }) => ar.split(' ').length !== pronunciation.split(' ').length,
    );
    expect(invalidPhrases).toEqual([]);
  });
});

describe('dictionary entries', () => {
  it('number at least 1,200', () => {
    expect(DICTIONARY_ENTRIES.length).toBeGreaterThanOrEqual(1200);
  });

  it('match the schema', () => {
    expect(findSchemaErrors(entrySchema, DICTIONARY_ENTRIES)).toEqual([]);
  });

  it('have unique ids', () => {
    expect(findDuplicates(DICTIONARY_ENTRIES.map(({ id }) => id))).toEqual([]);
  });

  it('list a word once per part of speech', () => {
    expect(findDuplicates(DICTIONARY_ENTRIES.map(({ word, pos }) => `${word} ${pos}`))).toEqual([]);
  });

  it('are sorted by lower-case word', () => {
    const words = DICTIONARY_ENTRIES.map(({ word }) => word.toLowerCase());
    expect(words).toEqual([...words].sort());
  });

  it('have fully diacritized meanings', () => {
    const invalidEntries = DICTIONARY_ENTRIES.filter(
      ({ meaningAr }) => !isFullyDiacritized(meaningAr),
    );
    expect(invalidEntries).toEqual([]);
  });

  it('mark one primary stress, or none in a monosyllable', () => {
    const invalidEntries = DICTIONARY_ENTRIES.filter(({ ipa }) => {
      const expectedStressCount = findMatchIndexes(ipa, IPA_VOWEL).length > 1 ? 1 : 0;
      return findMatchIndexes(ipa, /ˈ/g).length !== expectedStressCount;
    });
    expect(invalidEntries).toEqual([]);
  });

  it.each(['exampleAr', 'exampleEn'] as const)('have a unique %s', (field) => {
    const examples = DICTIONARY_ENTRIES.map((entry) => normalizeSentence(entry[field]));
    expect(findDuplicates(examples)).toEqual([]);
  });

  it('contain the headword in the English example', () => {
    const invalidEntries = DICTIONARY_ENTRIES.filter(
      ({ word, exampleEn }) => !containsWord(exampleEn, word),
    );
    expect(invalidEntries).toEqual([]);
  });

  it('end both examples with the same punctuation', () => {
    const invalidEntries = DICTIONARY_ENTRIES.filter(
      ({ exampleAr, exampleEn }) =>
        getFinalPunctuation(exampleAr) !== getFinalPunctuation(exampleEn),
    );
    expect(invalidEntries).toEqual([]);
  });
});
