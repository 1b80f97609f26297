import type { LineCandidate } from '../../src/detection/detectLines';
import type { RotatedBox } from '../../src/geometry';
import type { LineReading } from '../../src/recognition/readLines';
import type { PageContext } from '../../src/recognition/readWords';
import type { ModelName, TesseractEngine } from '../../src/recognition/tesseractEngine';
import { TimeBudget } from '../../src/recognition/TimeBudget';
import type { Word } from '../../src/recognition/words';
import { createStrokes, drawFrames } from './images';

export type StubReading = [text: string, confidence: number];

/** Returns words 50 pixels apart, from left to right. */
export function createWords(...readings: StubReading[]): Word[] {
  return readings.map(([text, score], index) => ({
    text,
    score,
    confidence: Math.min(score, 96),
    left: 50 * index,
    right: 50 * index + 40,
    model: /[A-Za-z]/.test(text) ? 'eng' : 'ara',
    letterCount: text.match(/\p{L}/gu)?.length ?? 0,
  }));
}

export function createCandidate(box: Partial<RotatedBox> = {}): LineCandidate {
  return {
    box: { angle: 0, left: 0, right: 100, top: 10, bottom: 30, ...box },
    ink: { red: 255, green: 255, blue: 255 },
    slant: 0,
    clutter: 0,
    priority: 5000,
  };
}

export function createReading(words: Word[], box: Partial<RotatedBox> = {}): LineReading {
  return { ...createCandidate(box), words };
}

/** Each model returns its readings in turn, one word per call, and then repeats the last. */
export function createStubEngine(
  readings: Partial<Record<ModelName, StubReading[]>>,
  dictionary: string[] = [],
): TesseractEngine {
  const callCounts = { ara: 0, eng: 0 };
  return {
    recognizeWords(image, model) {
      const modelReadings = readings[model] ?? [];
      const index = Math.min(callCounts[model]++, modelReadings.length - 1);
      return modelReadings
        .slice(index, index + 1)
        .map(([text, confidence]) => ({ text, confidence, left: 0, right: image.width }));
    },
    isDictionaryWord: (word) => dictionary.includes(word),
  };
}

/** The image has strokes in the default box of `createCandidate`. */
export function createContext(engine: TesseractEngine): PageContext {
  return {
    engine,
    image: drawFrames(100, 40, createStrokes(2, 10, 10)),
    budget: new TimeBudget(() => 0),
  };
}
