import { getHeight, getWidth, type RotatedBox } from '../geometry';
import type { Channel } from '../image/channels';
import { clampValue, sumBy } from '../statistics';
import type { ColorImage } from '../types';

/** The background color minus the text color. */
export interface InkContrast {
  red: number;
  green: number;
  blue: number;
}

const SAMPLE_COUNT = 200;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
/** Ranges of the samples, sorted from ink to background. */
const INK_RANGE = [0, 0.1 * SAMPLE_COUNT];
const BACKGROUND_RANGE = [0.5 * SAMPLE_COUNT, 0.95 * SAMPLE_COUNT];

/** Returns the offsets in `image.data` of pixels that cover `box` evenly. */
function getSampleOffsets({ width, height }: ColorImage, box: RotatedBox): number[] {
  const sin = Math.sin(box.angle);
  const cos = Math.cos(box.angle);
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const column = box.left + ((index + 0.5) / SAMPLE_COUNT) * getWidth(box);
    const row = box.top + ((index * GOLDEN_RATIO) % 1) * getHeight(box);
    const x = clampValue(Math.floor(column * cos - row * sin), 0, width - 1);
    const y = clampValue(Math.floor(column * sin + row * cos), 0, height - 1);
    return 4 * (y * width + x);
  });
}

/** `isLight` tells whether the text in `box` is lighter than its background in `channel`. */
export function measureInkContrast(
  image: ColorImage,
  box: RotatedBox,
  channel: Channel,
  isLight: boolean,
): InkContrast {
  const { data } = image;
  const samples = getSampleOffsets(image, box)
    .map((offset) => ({
      offset,
      level:
        channel.red * data[offset] +
        channel.green * data[offset + 1] +
        channel.blue * data[offset + 2],
    }))
    .sort((a, b) => (isLight ? b.level - a.level : a.level - b.level));
  const getMean = ([start, end]: number[], colorIndex: number): number =>
    sumBy(samples.slice(start, end), ({ offset }) => data[offset + colorIndex]) / (end - start);
  const [red, green, blue] = [0, 1, 2].map(
    (colorIndex) => getMean(BACKGROUND_RANGE, colorIndex) - getMean(INK_RANGE, colorIndex),
  );
  return { red, green, blue };
}

/** Returns the distance between two contrasts as a fraction of the stronger one. */
export function getInkDifference(first: InkContrast, second: InkContrast): number {
  const getLength = ({ red, green, blue }: InkContrast): number => Math.hypot(red, green, blue);
  const distance = Math.hypot(
    first.red - second.red,
    first.green - second.green,
    first.blue - second.blue,
  );
  return distance / Math.max(1, getLength(first), getLength(second));
}
