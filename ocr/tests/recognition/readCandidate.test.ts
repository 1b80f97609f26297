import { joinWords } from '../../src/recognition/joinWords';
import { readCandidate } from '../../src/recognition/readCandidate';
import type { TesseractEngine } from '../../src/recognition/tesseractEngine';
import { createCandidate, createContext, createStubEngine } from '../support/readings';

function readText(engine: TesseractEngine): string {
  return joinWords(readCandidate(createContext(engine), createCandidate()));
}

it('reads a doubtful word again from another crop', () => {
  expect(
    readText(
      createStubEngine({
        ara: [
          ['الطرين', 50],
          ['الطريق', 90],
        ],
      }),
    ),
  ).toBe('الطريق');
});

it('prefers a dictionary word to a slightly more confident non-word', () => {
  expect(
    readText(
      createStubEngine(
        {
          ara: [
            ['الطرين', 75],
            ['الطريق', 65],
          ],
        },
        ['الطريق'],
      ),
    ),
  ).toBe('الطريق');
});

it('runs Tesseract once on a line that it reads with confidence', () => {
  const engine = createStubEngine({ ara: [['الطريق', 92]] }, ['الطريق']);
  const recognizeWords = jest.spyOn(engine, 'recognizeWords');
  readText(engine);
  expect(recognizeWords).toHaveBeenCalledTimes(1);
});

it('uses the English model where the Arabic one fails', () => {
  expect(readText(createStubEngine({ ara: [['نا1/160', 30]], eng: [['Menu', 95]] }))).toBe('Menu');
});
