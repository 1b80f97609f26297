interface Vector {
  x: number;
  y: number;
}

export interface FeatureMap {
  width: number;
  height: number;
  channelCount: number;
  /** Indexed by row, column and channel. */
  data: Float64Array;
}

export interface Convolution {
  kernelSize: Vector;
  stride: Vector;
  /** Zeros added on both sides of the input. */
  padding: Vector;
  dilation: Vector;
  /** Indexed by kernel row, kernel column, input channel and output channel. */
  weights: Float64Array;
  /** One per output channel. Their count must be a multiple of `CHANNELS_PER_PASS`. */
  biases: readonly number[];
}

/** The nonzero inputs of one output position. Paper and ReLU make most inputs zero. */
interface SparsePatch {
  length: number;
  values: Float64Array;
  weightOffsets: Int32Array;
}

const CHANNELS_PER_PASS = 8;

function getOutputSize(inputSize: number, layer: Convolution, axis: keyof Vector): number {
  const kernelExtent = layer.dilation[axis] * (layer.kernelSize[axis] - 1) + 1;
  return Math.floor((inputSize + 2 * layer.padding[axis] - kernelExtent) / layer.stride[axis]) + 1;
}

function fillPatch(
  patch: SparsePatch,
  { width, height, channelCount, data }: FeatureMap,
  { kernelSize, stride, padding, dilation, biases }: Convolution,
  outputPosition: Vector,
): void {
  const { values, weightOffsets } = patch;
  let length = 0;
  for (let kernelY = 0; kernelY < kernelSize.y; kernelY++) {
    const y = outputPosition.y * stride.y - padding.y + kernelY * dilation.y;
    for (let kernelX = 0; kernelX < kernelSize.x; kernelX++) {
      const x = outputPosition.x * stride.x - padding.x + kernelX * dilation.x;
      if (y < 0 || y >= height || x < 0 || x >= width) continue;
      const inputOffset = (y * width + x) * channelCount;
      const kernelOffset = (kernelY * kernelSize.x + kernelX) * channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        const value = data[inputOffset + channel];
        values[length] = value;
        weightOffsets[length] = (kernelOffset + channel) * biases.length;
        // The next value overwrites a zero. A branch here is unpredictable and slower.
        length += Number(value !== 0);
      }
    }
  }
  patch.length = length;
}

/** Sums `CHANNELS_PER_PASS` output channels at a time in local variables, which stay in registers. */
function multiplyPatch(
  { length, values, weightOffsets }: SparsePatch,
  { weights, biases }: Convolution,
  output: Float64Array,
  outputOffset: number,
): void {
  for (let channel = 0; channel < biases.length; channel += CHANNELS_PER_PASS) {
    let sum0 = biases[channel];
    let sum1 = biases[channel + 1];
    let sum2 = biases[channel + 2];
    let sum3 = biases[channel + 3];
    let sum4 = biases[channel + 4];
    let sum5 = biases[channel + 5];
    let sum6 = biases[channel + 6];
    let sum7 = biases[channel + 7];
    for (let index = 0; index < length; index++) {
      const value = values[index];
      const weightIndex = weightOffsets[index] + channel;
      sum0 += value * weights[weightIndex];
      sum1 += value * weights[weightIndex + 1];
      sum2 += value * weights[weightIndex + 2];
      sum3 += value * weights[weightIndex + 3];
      sum4 += value * weights[weightIndex + 4];
      sum5 += value * weights[weightIndex + 5];
      sum6 += value * weights[weightIndex + 6];
      sum7 += value * weights[weightIndex + 7];
    }
    const outputIndex = outputOffset + channel;
    output[outputIndex] = sum0;
    output[outputIndex + 1] = sum1;
    output[outputIndex + 2] = sum2;
    output[outputIndex + 3] = sum3;
    output[outputIndex + 4] = sum4;
    output[outputIndex + 5] = sum5;
    output[outputIndex + 6] = sum6;
    output[outputIndex + 7] = sum7;
  }
}

/** Computes the same result as PyTorch's `Conv2d`. */
export function applyConvolution(input: FeatureMap, layer: Convolution): FeatureMap {
  const width = getOutputSize(input.width, layer, 'x');
  const height = getOutputSize(input.height, layer, 'y');
  const channelCount = layer.biases.length;
  const data = new Float64Array(width * height * channelCount);
  const patchSize = layer.weights.length / channelCount;
  const patch: SparsePatch = {
    length: 0,
    values: new Float64Array(patchSize),
    weightOffsets: new Int32Array(patchSize),
  };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      fillPatch(patch, input, layer, { x, y });
      multiplyPatch(patch, layer, data, (y * width + x) * channelCount);
    }
  }
  return { width, height, channelCount, data };
}
