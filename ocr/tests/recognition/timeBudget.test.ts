import { IDLE_TIMEOUT_MS, TOTAL_TIMEOUT_MS } from '../../src/recognition/TimeBudget';
import { recognizePage } from '../../src/recognizePage';
import type { RecognizedPage } from '../../src/types';
import { createStrokes, drawFrames } from '../support/images';
import { createStubEngine, type StubReading } from '../support/readings';

const LINE_COUNT = 20;
const TEXT: StubReading = ['مستشفى', 92];
const NOISE: StubReading = ['#', 10];

/** Recognizes a page on a clock that advances by `callDurationMs` with each call to Tesseract. */
function recognizeSlowly(
  reading: StubReading,
  callDurationMs: number,
): RecognizedPage & { elapsedMs: number } {
  const strokes = Array.from({ length: LINE_COUNT }, (_, index) =>
    createStrokes(20, 20 + 40 * index, 8),
  ).flat();
  const engine = createStubEngine({ ara: [reading] }, [TEXT[0]]);
  const { mock } = jest.spyOn(engine, 'recognizeWords');
  const getTimeMs = (): number => mock.calls.length * callDurationMs;
  return {
    ...recognizePage(engine, drawFrames(120, 40 * LINE_COUNT + 20, strokes), getTimeMs),
    elapsedMs: getTimeMs(),
  };
}

it('stops at the idle timeout when no candidate is text', () => {
  expect(recognizeSlowly(NOISE, 1000).elapsedMs).toBe(IDLE_TIMEOUT_MS + 1000);
});

it('continues past the idle timeout while it finds text', () => {
  expect(recognizeSlowly(TEXT, 1000)).toMatchObject({
    isComplete: true,
    lines: { length: LINE_COUNT },
  });
});

it('returns the lines read so far as incomplete at the total timeout', () => {
  expect(recognizeSlowly(TEXT, TOTAL_TIMEOUT_MS / 10)).toMatchObject({
    isComplete: false,
    lines: { length: 11 },
  });
});
