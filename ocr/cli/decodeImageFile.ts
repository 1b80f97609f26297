import sharp from 'sharp';

import { MAX_IMAGE_SIDE } from '../src/constants';
import type { ColorImage } from '../src/types';

/** Returns the image with its EXIF orientation applied, on white, within `MAX_IMAGE_SIDE`. */
export async function decodeImageFile(file: string | Buffer): Promise<ColorImage> {
  const { data, info } = await sharp(file, { autoOrient: true })
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
}
