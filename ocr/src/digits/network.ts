import { applyConvolution, type Convolution, type FeatureMap } from './convolution';
import model from './model.json';

interface Layer extends Convolution {
  isResidual: boolean;
  hasRelu: boolean;
}

/** What the network predicts for one pixel column. */
export interface ColumnPrediction {
  /** Probability that the column lies within a number. */
  numberProbability: number;
  /** For each of `CHARACTERS`, the probability that the column lies at its center. */
  characterProbabilities: readonly number[];
}

export const INPUT_HEIGHT: number = model.inputHeight;
export const CHARACTERS: string = model.characters;

// The class order is defined in ocr/training/labels.py.
const OUTSIDE_CLASS = 0;
const FIRST_CHARACTER_CLASS = 2;
const CLASS_COUNT = FIRST_CHARACTER_CLASS + CHARACTERS.length;

/** Expands base64-encoded signed bytes, which have one scale per output channel. */
function dequantizeWeights(encodedWeights: string, scales: readonly number[]): Float64Array {
  const bytes = Int8Array.from(atob(encodedWeights), (character) => character.charCodeAt(0));
  return Float64Array.from(bytes, (value, index) => value * scales[index % scales.length]);
}

const LAYERS: readonly Layer[] = model.layers.map(({ weights, scales, ...layer }) => ({
  ...layer,
  weights: dequantizeWeights(weights, scales),
}));

function applyLayer(input: FeatureMap, layer: Layer): FeatureMap {
  const output = applyConvolution(input, layer);
  const { data } = output;
  if (layer.isResidual) {
    for (let index = 0; index < data.length; index++) data[index] += input.data[index];
  }
  if (layer.hasRelu) {
    for (let index = 0; index < data.length; index++) {
      // Equal to Math.max(0, value), without its unpredictable branch.
      data[index] = (data[index] + Math.abs(data[index])) / 2;
    }
  }
  return output;
}

function computeSoftmax(logits: Float64Array): number[] {
  const exponentials: number[] = [];
  let sum = 0;
  for (const logit of logits) {
    const exponential = Math.exp(logit);
    exponentials.push(exponential);
    sum += exponential;
  }
  return exponentials.map((value) => value / sum);
}

/** Classifies the columns of `ink`, which has `INPUT_HEIGHT` rows and values from 0 to 1. */
export function classifyColumns(ink: FeatureMap): ColumnPrediction[] {
  const logits = LAYERS.reduce(applyLayer, ink).data;
  return Array.from({ length: logits.length / CLASS_COUNT }, (_, column) => {
    const offset = column * CLASS_COUNT;
    const probabilities = computeSoftmax(logits.subarray(offset, offset + CLASS_COUNT));
    return {
      numberProbability: 1 - probabilities[OUTSIDE_CLASS],
      characterProbabilities: probabilities.slice(FIRST_CHARACTER_CLASS),
    };
  });
}
