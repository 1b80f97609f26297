const MAX_DOUBLED_INPUT_WORDS = 3;
const DOUBLED_TEXT = /^(\p{L}[\p{L}\p{M} ]{0,40}?)[.,،]? \1([.!?؟]?)$/iu;
// Other languages repeat words on purpose: Turkish "yavaş yavaş" means "slowly".
const TARGETS_WITHOUT_REDUPLICATION = ['ar', 'en'];

/** Corrects two faults of the models: an empty output, and a short input translated twice. */
export function repairOutput(input: string, output: string, target: string): string {
  const translation = output.trim();
  if (translation === '') return input;
  const inputWords = input.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  const isRepetitionUnexpected =
    TARGETS_WITHOUT_REDUPLICATION.includes(target) &&
    inputWords.length <= MAX_DOUBLED_INPUT_WORDS &&
    new Set(inputWords).size === inputWords.length &&
    !/[,،，、]/.test(input);
  return isRepetitionUnexpected ? translation.replace(DOUBLED_TEXT, '$1$2') : translation;
}
