import { verifyWesternNumber } from '../../src/numbers/verifyWesternNumber';
import {
  createCandidate,
  createContext,
  createStubEngine,
  createWords,
  type StubReading,
} from '../support/readings';

function verifyText(arabicReading: StubReading, ...englishReadings: StubReading[]): string {
  const context = createContext(createStubEngine({ eng: englishReadings }));
  return verifyWesternNumber(context, createCandidate(), createWords(arabicReading)[0]).text;
}

it('keeps a number that both models read alike', () => {
  expect(verifyText(['24', 85], ['24', 70])).toBe('24');
});

it('marks a number as unread when only the Arabic model is confident', () => {
  expect(verifyText(['74', 95], ['Y¢', 40])).toBe('[?]');
});

it('marks a number as unread when neither model is confident', () => {
  expect(verifyText(['24', 50], ['24', 60])).toBe('[?]');
});

it('takes a number that the English model reads twice with confidence', () => {
  expect(verifyText(['171.00', 81], ['175.00', 96])).toBe('175.00');
});

it('marks a number as unread when two confident readings differ', () => {
  expect(verifyText(['171', 81], ['175', 96], ['176', 96])).toBe('[?]');
});

it('restores a percent sign, which the Arabic model lacks', () => {
  expect(verifyText(['50', 85], ['50%', 92])).toBe('50%');
});

it('keeps the letters attached to an unread number', () => {
  expect(verifyText(['و7.5', 60], ['?', 10])).toBe('و[?]');
});
