import { findLongestWords } from '../logic/findLongestWords';
import { fitFontSize } from '../logic/fitFontSize';
import { splitIntoBlocks } from '../logic/splitIntoBlocks';

const PHONE_PANE = { width: 358, height: 690 };

test.each([
  ['a short word opens large', 4, 2, 96],
  ['a wide word limits the size', 13, 7.6, 44],
  ['a paragraph shrinks to fit the height', 80, 3, 40],
  ['a very long text stays readable', 10_000, 5, 32],
  ['a word that never fits gives the minimum', 60, 30, 24],
])('%s', (_name, characterCount, widestWordEms, expectedSize) => {
  expect(fitFontSize({ ...PHONE_PANE, characterCount, widestWordEms })).toBe(expectedSize);
});

test('lists each word once, longest first', () => {
  expect(findLongestWords('a taxi\na pharmacy', 'en')).toEqual(['pharmacy', 'taxi', 'a']);
});

test('a no-break space does not end a word', () => {
  expect(findLongestWords('Pourquoi\u00A0?', 'fr')).toEqual(['Pourquoi\u00A0?']);
});

test('Japanese can break anywhere', () => {
  expect(findLongestWords('空港までお願いします', 'ja')).toEqual([]);
});

test('a short text of several sentences is one block', () => {
  expect(splitIntoBlocks('I am lost. Can you help?')).toEqual(['I am lost. Can you help?']);
});

test('the blocks of a long text keep every word whole and in order', () => {
  const words = Array.from({ length: 300 }, (_, index) => `word${index}`);

  const blocks = splitIntoBlocks(words.join(' '));

  expect(blocks.length).toBeGreaterThan(1);
  expect(blocks.flatMap((block) => block.split(' '))).toEqual(words);
});
