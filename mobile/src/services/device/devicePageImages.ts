import { MAX_IMAGE_SIDE } from '@mafhoom/ocr/constants';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { PageImage, PageImageService } from '../PageImageService';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
const JPEG_QUALITY = 0.9;

async function limitImageSize(context: ImageManipulatorContext): Promise<void> {
  // Only the rendered image has the size that results from the EXIF orientation.
  const uprightImage = await context.renderAsync();
  const { width, height } = uprightImage;
  uprightImage.release();
  const scale = MAX_IMAGE_SIDE / Math.max(width, height);
  if (scale >= 1) return;
  context.resize({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });
}

async function saveImage(context: ImageManipulatorContext, format: SaveFormat): Promise<PageImage> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

export const devicePageImages: PageImageService = {
  async createPageImage({ uri, mimeType }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      await limitImageSize(context);
      // JPEG turns a transparent background black, which would hide black text.
      return await saveImage(context, mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG);
    } finally {
      // A decoded photo takes about 50 MB, which would otherwise wait for garbage collection.
      context.release();
    }
  },

  async deleteImage(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteAllImages() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
