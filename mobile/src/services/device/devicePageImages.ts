import { Directory, Paths } from 'expo-file-system';
import type { PageImageService } from '../PageImageService';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const devicePageImages: PageImageService = {
  async deleteAllImages() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
