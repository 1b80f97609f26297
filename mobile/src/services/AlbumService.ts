import type { Photo } from './PageImageService';

export interface AlbumService {
  /** Opens the system picker, which needs no permission. Returns copies, or none if cancelled. */
  pickPhotos(maxCount: number): Promise<Photo[]>;
}
