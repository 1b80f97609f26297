import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import type { NumberSpan } from '../src/digits/decodeNumbers';
import { findArabicIndicNumbers } from '../src/digits/findArabicIndicNumbers';
import { OUTCOMES, scoreNumbers, type Outcome } from './scoreNumbers';

/** One record of the labels.json that generate.py writes. */
interface LabelledLine {
  file: string;
  family: string;
  numbers: NumberSpan[];
}

interface LineResult {
  family: string;
  outcomes: Outcome[];
}

function summarizeResults(results: readonly LineResult[]): Record<string, number> {
  const outcomes = results.flatMap((result) => result.outcomes);
  return {
    lines: results.length,
    numbers: outcomes.filter((outcome) => outcome !== 'spurious').length,
    ...Object.fromEntries(
      OUTCOMES.map((name) => [name, outcomes.filter((outcome) => outcome === name).length]),
    ),
  };
}

async function evaluateDirectory(directory: string): Promise<void> {
  const lines: LabelledLine[] = JSON.parse(readFileSync(join(directory, 'labels.json'), 'utf8'));
  const results: LineResult[] = [];
  for (const { file, family, numbers } of lines) {
    const image = sharp(join(directory, file)).grayscale().raw();
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    const actualNumbers = findArabicIndicNumbers({ width: info.width, height: info.height, data });
    results.push({ family, outcomes: scoreNumbers(numbers, actualNumbers) });
  }
  const families = [...new Set(results.map(({ family }) => family))].sort();
  const rows = families.map((name) => [
    name,
    summarizeResults(results.filter(({ family }) => family === name)),
  ]);
  console.table({ ...Object.fromEntries(rows), Total: summarizeResults(results) });
}

if (process.argv.length === 3) {
  void evaluateDirectory(process.argv[2]);
} else {
  console.error('Usage: npx tsx ocr/training/evaluateCommand.ts <directory of generate.py>');
  process.exitCode = 1;
}
