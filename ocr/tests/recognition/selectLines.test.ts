import { joinWords } from '../../src/recognition/joinWords';
import { isPlausibleText, type LineReading } from '../../src/recognition/readLines';
import { selectLines } from '../../src/recognition/selectLines';
import { createReading, createWords } from '../support/readings';

const DOUBTFUL_WORDS = createWords(['الصنافية', 60], ['المنطفة', 60]);

function selectTexts(readings: LineReading[]): string[] {
  return selectLines(readings).map(({ words }) => joinWords(words));
}

it('accepts doubtful words on a plain background', () => {
  expect(isPlausibleText(DOUBTFUL_WORDS, 0)).toBe(true);
});

it('rejects doubtful words in clutter', () => {
  expect(isPlausibleText(DOUBTFUL_WORDS, 0.3)).toBe(false);
});

it('finds no text in an image that has only doubtful readings', () => {
  expect(selectTexts([createReading(DOUBTFUL_WORDS)])).toEqual([]);
});

it('keeps a doubtful line when another line is certain', () => {
  const readings = [
    createReading(DOUBTFUL_WORDS),
    createReading(createWords(['مخرج', 108]), { top: 50, bottom: 70 }),
  ];
  expect(selectTexts(readings)).toHaveLength(2);
});

it('merges two readings of one line word by word', () => {
  const readings = [
    createReading(createWords(['الطوارئ', 115])),
    createReading(createWords(['الطوارق', 50], ['مخرج', 108])),
  ];
  expect(selectTexts(readings)).toEqual(['مخرج الطوارئ']);
});

it('drops a reading of the dots inside a line', () => {
  const readings = [
    createReading(createWords(['الطوارئ', 115])),
    createReading(createWords(['مهم', 70]), { top: 10, bottom: 16 }),
  ];
  expect(selectTexts(readings)).toEqual(['الطوارئ']);
});
