import { joinWords } from '../../src/recognition/joinWords';
import { mergeWords, trimWords } from '../../src/recognition/words';
import { createWords } from '../support/readings';

it('takes each word from the reading in which it scores higher', () => {
  const words = mergeWords(
    createWords(['الدائري', 110], ['الطرين', 50]),
    createWords(['اللائري', 40], ['الطريق', 112]),
    20,
  );
  expect(joinWords(words)).toBe('الطريق الدائري');
});

it('removes an arrow from the end of a line', () => {
  expect(joinWords(trimWords(createWords(['<+', 80], ['مخرج', 108])))).toBe('مخرج');
});

it('keeps a doubtful number at the end of a line', () => {
  expect(joinWords(trimWords(createWords(['17', 10], ['بوابة', 108])))).toBe('بوابة 17');
});

it('keeps English words in their own order inside an Arabic line', () => {
  expect(joinWords(createWords(['Apple', 110], ['Pay', 100], ['نقبل', 108]))).toBe(
    'نقبل Apple Pay',
  );
});

it('attaches a detached full stop to its word', () => {
  expect(joinWords(createWords(['.', 90], ['شكرا', 108]))).toBe('شكرا.');
});
