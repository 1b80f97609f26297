import type { DictionaryEntry } from '@mafhoom/common/content/types';
import { dictionary as cmuDictionary } from 'cmu-pronouncing-dictionary';
import { ACCEPTED_IPA_BY_WORD } from './acceptedExceptions';
import type { CheckResult } from './checkResult';
import { parseArpabet, parseIpa } from './pronunciation';

/** CMU keys a word's variants as `word`, `word(2)`, `word(3)` and so on. */
function findCmuVariants(word: string): string[] {
  const baseKey = word.toLowerCase();
  const variants: string[] = [];
  let key = baseKey;
  while (Object.hasOwn(cmuDictionary, key)) {
    variants.push(cmuDictionary[key]);
    key = `${baseKey}(${variants.length + 1})`;
  }
  return variants;
}

/** Every ARPAbet vowel ends in a stress digit. */
function countSyllables(arpabet: string): number {
  return arpabet.match(/\d/g)?.length ?? 0;
}

/** Monosyllables carry no stress mark in the bundled IPA. */
function isWordMatch(word: string, ipa: string): boolean {
  const actual = parseIpa(ipa);
  return findCmuVariants(word).some((arpabet) => {
    const expected = parseArpabet(arpabet);
    return (
      actual.phonemes === expected.phonemes &&
      (countSyllables(arpabet) === 1 || expected.stressIndexes.includes(actual.stressIndexes[0]))
    );
  });
}

/** CMU lists single words, so it cannot confirm the stress of a compound. */
function isCompoundMatch(compound: string, ipa: string): boolean {
  const words = compound.split(' ');
  const pronunciations = ipa.split(' ').map(parseIpa);
  return (
    words.length === pronunciations.length &&
    words.every((word, index) =>
      findCmuVariants(word).some(
        (arpabet) => parseArpabet(arpabet).phonemes === pronunciations[index].phonemes,
      ),
    )
  );
}

function isCmuMatch({ word, ipa }: DictionaryEntry): boolean {
  return word.includes(' ') ? isCompoundMatch(word, ipa) : isWordMatch(word, ipa);
}

function describeMismatch({ id, word, ipa }: DictionaryEntry): string {
  const expected = word.split(' ').map((part) => findCmuVariants(part).join(' | ') || 'no entry');
  return `${id}: ipa is /${ipa}/, CMU has ${expected.join(' + ')}`;
}

/** Compares each entry's phonemes and primary stress with every CMU variant of its headword. */
export function checkIpa(entries: readonly DictionaryEntry[]): CheckResult {
  const mismatches = entries.filter((entry) => !isCmuMatch(entry));
  const rejectedEntries = mismatches.filter(({ word, ipa }) => ACCEPTED_IPA_BY_WORD[word] !== ipa);
  return {
    summary:
      `IPA: ${entries.length - mismatches.length} of ${entries.length} entries match the CMU ` +
      `dictionary, ${mismatches.length - rejectedEntries.length} are accepted exceptions`,
    errors: rejectedEntries.map(describeMismatch),
  };
}
