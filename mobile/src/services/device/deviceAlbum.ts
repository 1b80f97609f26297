import { launchImageLibraryAsync } from 'expo-image-picker';
import type { AlbumService } from '../AlbumService';

export const deviceAlbum: AlbumService = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: maxCount > 1,
    });
    return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mimeType }));
  },
};
