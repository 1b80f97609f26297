import type { RotatedBox } from '../geometry';
import { sumBy } from '../statistics';

/** Consecutive foreground pixels of row `y`; `right` is exclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

interface AngleSearch {
  range: number;
  step: number;
}

const DEGREE = Math.PI / 180;
const COARSE_SEARCH: AngleSearch = { range: 27 * DEGREE, step: 1.5 * DEGREE };
const FINE_SEARCH: AngleSearch = { range: 1.2 * DEGREE, step: 0.2 * DEGREE };
const MAX_SAMPLE_COUNT = 1000;
/** A power of two above any line's size, so that rows can wrap around in the profile. */
const PROFILE_LENGTH = 2048;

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
      const seed = coordinates.length;
      coordinates.push(left + offset + ((seed * Math.LN2) % 1), y + ((seed * Math.SQRT1_2) % 1));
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

function findBestAngle(
  coordinates: number[],
  center: number,
  { range, step }: AngleSearch,
): number {
  const profile = new Uint16Array(PROFILE_LENGTH);
  let best = { angle: center, energy: 0 };
  for (let angle = center - range; angle <= center + range; angle += step) {
    // An oblique projection is shorter, which alone raises its energy by the inverse cosine.
    const energy = measureProfileEnergy(coordinates, angle, profile) * Math.cos(angle - center);
    if (energy > best.energy) best = { angle, energy };
  }
  return best.angle;
}

/** Returns the angle at which the pixels of `runs` concentrate in the fewest rows. */
export function estimateAngle(runs: readonly Run[]): number {
  const coordinates = samplePixels(runs);
  return findBestAngle(coordinates, findBestAngle(coordinates, 0, COARSE_SEARCH), FINE_SEARCH);
}

/** Returns the clockwise lean of upright strokes against a baseline at `angle`, in radians. */
export function estimateSlant(runs: readonly Run[], angle: number): number {
  const uprightAngle = angle + Math.PI / 2;
  return findBestAngle(samplePixels(runs), uprightAngle, COARSE_SEARCH) - uprightAngle;
}
