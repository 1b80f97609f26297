import { detectLines, type LineCandidate } from './detection/detectLines';
import { convertBoxToFrame, getArea, getIntersectionArea, type RotatedBox } from './geometry';
import { cropLine } from './recognition/cropLine';
import type { ModelName, TesseractEngine } from './recognition/tesseractEngine';
import { sumBy } from './statistics';
import type { ColorImage, RecognizedPage } from './types';

interface Reading {
  text: string;
  confidence: number;
  box: RotatedBox;
}

const TIMEOUT_MS = 12_000;
const HIGH_CONFIDENCE = 85;
const MIN_CONFIDENCE = 60;
const MAX_OVERLAP = 0.5;

function readLine(engine: TesseractEngine, candidate: LineCandidate, model: ModelName): Reading {
  const words = engine.recognizeWords(cropLine(candidate, 1), model, 'rawLine');
  const confidence =
    sumBy(words, (word) => word.confidence * word.text.length) /
    sumBy(words, (word) => word.text.length);
  return { text: words.map((word) => word.text).join(' '), confidence, box: candidate.box };
}

export function recognizePage(engine: TesseractEngine, image: ColorImage): RecognizedPage {
  const deadline = performance.now() + TIMEOUT_MS;
  const readings: Reading[] = [];
  for (const candidate of detectLines(image)) {
    if (performance.now() > deadline) break;
    const reading = readLine(engine, candidate, 'ara');
    readings.push(reading);
    if (!(reading.confidence >= HIGH_CONFIDENCE)) readings.push(readLine(engine, candidate, 'eng'));
  }
  const getScore = ({ confidence, text }: Reading): number =>
    (confidence - MIN_CONFIDENCE) * (text.length - 1);
  const selected: Reading[] = [];
  for (const reading of readings
    .filter((item) => getScore(item) > 0)
    .sort((a, b) => getScore(b) - getScore(a))) {
    const isCovered = selected.some(
      ({ box }) =>
        getIntersectionArea(box, reading.box) >
        MAX_OVERLAP * Math.min(getArea(box), getArea(reading.box)),
    );
    if (!isCovered) selected.push(reading);
  }
  const lines = selected.map(({ text, box }) => ({
    text,
    frame: convertBoxToFrame(box),
    angle: box.angle,
  }));
  return {
    width: image.width,
    height: image.height,
    lines,
    isComplete: performance.now() <= deadline,
  };
}
