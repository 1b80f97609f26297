import { devicePageImages } from '@mafhoom/mobile/src/services/device/devicePageImages';
import type { PageImageService } from '@mafhoom/mobile/src/services/PageImageService';

/** A browser keeps the images in memory, so there is no file to delete. */
export const previewPageImages: PageImageService = {
  ...devicePageImages,
  deleteAllImages: () => Promise.resolve(),
};
