import { countLetterErrors, LATIN_LETTERS } from '../../benchmarks/recognitionErrorRate';

it.each([
  ['reordered lines', 'Mint tea\nLentil soup', 0],
  ['different spacing and punctuation', 'Lentilsoup, Mint tea.', 0],
  ['a wrong letter', 'Lentil soap\nMint tea', 1],
  ['a missing line', 'Lentil soup', 7],
  ['extra output', 'Lentil soup\nMint tea\nxyz', 3],
])('counts the errors in %s', (_, actualText, errorCount) => {
  expect(countLetterErrors('Lentil soup\nMint tea', actualText, LATIN_LETTERS)).toEqual({
    errorCount,
    letterCount: 17,
  });
});
