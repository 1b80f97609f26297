import { MAX_IMAGE_SIDE } from '../constants';
import type { ColorImage } from '../types';
import { UndecodableImageError } from './UndecodableImageError';

function loadImage(dataUrl: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new UndecodableImageError());
    image.src = dataUrl;
  });
}

/** Returns the image with its EXIF orientation applied, on white, within `MAX_IMAGE_SIDE`. */
export async function decodeDataUrl(dataUrl: string): Promise<ColorImage> {
  const image = await loadImage(dataUrl);
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(image.naturalWidth, image.naturalHeight));
  const width = Math.max(1, Math.round(image.naturalWidth * scale));
  const height = Math.max(1, Math.round(image.naturalHeight * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of width=${width} height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  // WebKit limits total canvas memory and frees an unused canvas late.
  canvas.width = 0;
  return { width, height, data };
}
