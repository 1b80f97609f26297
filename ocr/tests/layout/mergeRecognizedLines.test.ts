import { mergeRecognizedLines } from '../../src/layout/mergeRecognizedLines';
import type { TextLine } from '../../src/types';
import { createLine, rotateLines } from '../support/lines';

const arabicLine = createLine('مخرج الطوارئ', 200, 0, 400);

function getMergedTexts(tesseractLines: TextLine[], mlKitLines: TextLine[]): string[] {
  return mergeRecognizedLines(tesseractLines, mlKitLines).map(({ text }) => text);
}

it('drops what ML Kit makes of Arabic text', () => {
  expect(getMergedTexts([arabicLine], [createLine('Gjlgbll zjao', 210, 0, 380)])).toEqual([
    arabicLine.text,
  ]);
});

it('keeps the words of an ML Kit line that lie beside Arabic text', () => {
  expect(getMergedTexts([arabicLine], [createLine('Way out Gjlgbll zjao', 0, 0, 500)])).toEqual([
    arabicLine.text,
    'Way out',
  ]);
});

it('keeps the English line of a tilted sign, whose frame overlaps the Arabic one', () => {
  const [arabic, english] = rotateLines(
    [arabicLine, createLine('Emergency Exit', 200, 1, 400)],
    0.3,
  );
  expect(getMergedTexts([arabic], [{ text: english.text, frame: english.frame }])).toEqual([
    arabic.text,
    english.text,
  ]);
});

it('prefers ML Kit for Latin text', () => {
  expect(
    getMergedTexts(
      [createLine('Creme brulee', 0, 0, 100)],
      [createLine('Crème brûlée', 0, 0, 100)],
    ),
  ).toEqual(['Crème brûlée']);
});

it('keeps a Latin line that only Tesseract found', () => {
  expect(getMergedTexts([createLine('Exit', 0, 0, 100)], [createLine('Taxi', 0, 3, 100)])).toEqual([
    'Exit',
    'Taxi',
  ]);
});

it('keeps an unread number among Arabic-Indic prices', () => {
  const tesseractLines = [arabicLine, createLine('٢٤', 0, 0, 30), createLine('[?]', 0, 1, 30)];
  expect(getMergedTexts(tesseractLines, [createLine('10', 0, 1, 30)])).toEqual([
    arabicLine.text,
    '٢٤',
    '[?]',
  ]);
});

it('takes an unread number among Western prices from ML Kit', () => {
  const tesseractLines = [arabicLine, createLine('24', 0, 0, 30), createLine('[?]', 0, 1, 30)];
  expect(getMergedTexts(tesseractLines, [createLine('15', 0, 1, 30)])).toEqual([
    arabicLine.text,
    '24',
    '15',
  ]);
});
