/** The common form in which IPA and ARPAbet transcriptions are compared. */
export interface Pronunciation {
  /** IPA without stress marks. As in ARPAbet, ʌ merges with ə, and ɝ and ɚ merge with ər. */
  phonemes: string;
  /** Indexes in `phonemes` of the vowels with primary stress. CMU gives some words two. */
  stressIndexes: number[];
}

// prettier-ignore
const IPA_BY_ARPABET: Record<string, string> = {
  AA: 'ɑ', AE: 'æ', AH: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ər', EY: 'eɪ', IH: 'ɪ',
  IY: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'u',
  B: 'b', CH: 'tʃ', D: 'd', DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm',
  N: 'n', NG: 'ŋ', P: 'p', R: 'r', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j',
  Z: 'z', ZH: 'ʒ',
};

const ARPABET_PHONEME = /([A-Z]+)([012]?)/g;
const PRIMARY_STRESS_AND_ONSET = /ˈ([^aeiouæɑɔəɛɪʊ]*)/g;

/** `markedPhonemes` has a `ˈ` directly before each vowel with primary stress. */
function extractStress(markedPhonemes: string): Pronunciation {
  let phonemes = '';
  const stressIndexes: number[] = [];
  for (const symbol of markedPhonemes) {
    if (symbol === 'ˈ') stressIndexes.push(phonemes.length);
    else phonemes += symbol;
  }
  return { phonemes, stressIndexes };
}

export function parseArpabet(transcription: string): Pronunciation {
  return extractStress(
    [...transcription.matchAll(ARPABET_PHONEME)]
      .map(([, symbol, stress]) => (stress === '1' ? 'ˈ' : '') + IPA_BY_ARPABET[symbol])
      .join(''),
  );
}

export function parseIpa(transcription: string): Pronunciation {
  return extractStress(
    transcription
      .replace(/ˌ/g, '')
      .replace(/ʌ/g, 'ə')
      .replace(/[ɝɚ]/g, 'ər')
      .replace(PRIMARY_STRESS_AND_ONSET, '$1ˈ'),
  );
}
