import type { RotatedBox } from '../geometry';
import { sumBy } from '../statistics';

/** Consecutive foreground pixels of row `y`; `right` is exclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

const DEGREE = Math.PI / 180;
/** Coarse-to-fine search; each range is centered on the previous result. */
const ANGLE_SEARCHES = [
  { range: 27 * DEGREE, step: 1.5 * DEGREE },
  { range: 1.2 * DEGREE, step: 0.2 * DEGREE },
];
const MAX_SAMPLE_COUNT = 2000;
/** A power of two above any line's height, so that rows can wrap around in the profile. */
const PROFILE_LENGTH = 512;

export function countPixels(runs: readonly Run[]): number {
  return sumBy(runs, ({ left, right }) => right - left);
}

/** Returns the smallest box at `angle` that contains `runs`. */
export function fitBox(runs: readonly Run[], angle: number): RotatedBox {
  const sin = Math.sin(angle);
  const cos = Math.cos(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const run of runs) {
    const startRow = run.y * cos - run.left * sin;
    const endRow = run.y * cos - run.right * sin;
    left = Math.min(left, run.left * cos + run.y * sin);
    right = Math.max(right, run.right * cos + run.y * sin);
    top = Math.min(top, startRow, endRow);
    bottom = Math.max(bottom, startRow + 1, endRow + 1);
  }
  return { angle, left, right, top, bottom };
}

/** Returns evenly spaced pixels of `runs` as x, y pairs. */
function samplePixels(runs: readonly Run[]): number[] {
  const stride = Math.ceil(countPixels(runs) / MAX_SAMPLE_COUNT);
  const coordinates: number[] = [];
  let offset = 0;
  for (const { y, left, right } of runs) {
    for (; left + offset < right; offset += stride) {
      // A deterministic dither removes the pixel grid's bias toward 0 degrees.
      coordinates.push(left + offset, y + ((coordinates.length * Math.SQRT1_2) % 1));
    }
    offset -= right - left;
  }
  return coordinates;
}

function measureProfileEnergy(coordinates: number[], angle: number, profile: Uint16Array): number {
  const sin = Math.sin(angle);
  const cos = Math.cos(angle);
  let energy = 0;
  profile.fill(0);
  for (let index = 0; index < coordinates.length; index += 2) {
    const row = Math.floor(coordinates[index + 1] * cos - coordinates[index] * sin);
    energy += profile[row & (PROFILE_LENGTH - 1)]++;
  }
  return energy;
}

/** Returns the angle at which the pixels of `runs` concentrate in the fewest rows. */
export function estimateAngle(runs: readonly Run[]): number {
  const coordinates = samplePixels(runs);
  const profile = new Uint16Array(PROFILE_LENGTH);
  let best = { angle: 0, energy: 0 };
  for (const { range, step } of ANGLE_SEARCHES) {
    const center = best.angle;
    for (let angle = center - range; angle <= center + range; angle += step) {
      const energy = measureProfileEnergy(coordinates, angle, profile);
      if (energy > best.energy) best = { angle, energy };
    }
  }
  return best.angle;
}
