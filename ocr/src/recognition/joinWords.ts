import { isArabicWord, type Word } from './words';

/** Returns `words`, given from left to right, as text in logical order. */
export function joinWords(words: readonly Word[]): string {
  const runs: Word[][] = [];
  words.forEach((word, index) => {
    const continuesEnglish = word.model === 'eng' && words[index - 1]?.model === 'eng';
    if (continuesEnglish) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  if (words.some(isArabicWord)) runs.reverse();
  return runs
    .flat()
    .map(({ text }) => text)
    .join(' ')
    .replace(/ (?=[.،؛:؟!](?: |$))/g, '');
}
