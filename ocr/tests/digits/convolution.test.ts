import { applyConvolution, type Convolution, type FeatureMap } from '../../src/digits/convolution';

const OUTPUT_CHANNELS = Array.from({ length: 16 }, (_, index) => index);

function createInput(rows: number[][], channelCount = 1): FeatureMap {
  const width = rows[0].length / channelCount;
  return { width, height: rows.length, channelCount, data: Float64Array.from(rows.flat()) };
}

/** Every output channel applies the same `kernel`. */
function createLayer(kernel: number[][], overrides: Partial<Convolution> = {}): Convolution {
  return {
    kernelSize: { x: kernel[0].length, y: kernel.length },
    stride: { x: 1, y: 1 },
    padding: { x: 0, y: 0 },
    dilation: { x: 1, y: 1 },
    weights: Float64Array.from(
      kernel.flat().flatMap((weight) => OUTPUT_CHANNELS.map(() => weight)),
    ),
    biases: OUTPUT_CHANNELS.map(() => 0),
    ...overrides,
  };
}

function computeFirstChannel(input: FeatureMap, layer: Convolution): number[] {
  const { data, channelCount } = applyConvolution(input, layer);
  return Array.from(data).filter((_, index) => index % channelCount === 0);
}

describe('applyConvolution', () => {
  it('sums the products of the kernel and each window', () => {
    const input = createInput([
      [1, 2, 3],
      [4, 0, 6],
    ]);
    const layer = createLayer([
      [1000, 100],
      [10, 1],
    ]);

    expect(computeFirstChannel(input, layer)).toEqual([1240, 2306]);
  });

  it('pads the input with zeros', () => {
    const layer = createLayer([[10, 1]], { padding: { x: 1, y: 0 } });

    expect(computeFirstChannel(createInput([[1, 2]]), layer)).toEqual([1, 12, 20]);
  });

  it('moves the window by the stride', () => {
    const layer = createLayer([[10, 1]], { stride: { x: 2, y: 1 } });

    expect(computeFirstChannel(createInput([[1, 2, 3, 4, 5]]), layer)).toEqual([12, 34]);
  });

  it('spaces the kernel by the dilation', () => {
    const layer = createLayer([[10, 1]], { dilation: { x: 2, y: 1 } });

    expect(computeFirstChannel(createInput([[1, 2, 3, 4]]), layer)).toEqual([13, 24]);
  });

  it('sums over the input channels', () => {
    const layer = createLayer([[10, 1]], { kernelSize: { x: 1, y: 1 } });

    expect(computeFirstChannel(createInput([[1, 2, 3, 4]], 2), layer)).toEqual([12, 34]);
  });

  it('uses a separate weight and bias for each output channel', () => {
    const layer = createLayer([[1]], {
      weights: Float64Array.from(OUTPUT_CHANNELS),
      biases: OUTPUT_CHANNELS,
    });

    expect(Array.from(applyConvolution(createInput([[100]]), layer).data)).toEqual(
      OUTPUT_CHANNELS.map((channel) => 101 * channel),
    );
  });
});
