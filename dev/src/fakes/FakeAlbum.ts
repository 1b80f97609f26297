import type { AlbumService } from '@mafhoom/mobile/src/services/AlbumService';
import type { Photo } from '@mafhoom/mobile/src/services/PageImageService';
import type { FakePageImages } from './FakePageImages';

export class FakeAlbum implements AlbumService {
  /** What the user picks, whatever the limit. An empty selection cancels the picker. */
  selection = [{ isDecodable: true }];
  readonly requestedMaxCounts: number[] = [];

  constructor(private readonly pageImages: FakePageImages) {}

  async pickPhotos(maxCount: number): Promise<Photo[]> {
    this.requestedMaxCounts.push(maxCount);
    return this.selection.map((options) => this.pageImages.createPhoto(options));
  }
}
