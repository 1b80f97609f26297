import { devicePageImages } from '@mafhoom/mobile/src/services/device/devicePageImages';
import type { PageImageService } from '@mafhoom/mobile/src/services/PageImageService';

/** A browser holds the images in memory as object URLs, so none outlives the page. */
export const previewPageImages: PageImageService = {
  ...devicePageImages,
  deleteImage: async (uri) => URL.revokeObjectURL(uri),
  deleteAllImages: () => Promise.resolve(),
};
