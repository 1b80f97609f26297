import { getQuantile } from '../statistics';
import type { GrayImage } from '../types';

/** Smaller steps between neighboring pixels are not part of an edge. */
const MIN_EDGE_STEP = 8;
const EDGE_QUANTILE = 0.9;

/** Returns the slope of the steep edges in `crop`, in gray levels per column. */
export function measureSharpness({ width, data }: GrayImage): number {
  const steps = data.map((level, index) =>
    index % width === 0 ? 0 : Math.abs(level - data[index - 1]),
  );
  return getQuantile(
    steps.filter((step) => step >= MIN_EDGE_STEP),
    EDGE_QUANTILE,
  );
}
