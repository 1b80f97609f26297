import type { PageImageService } from '@mafhoom/mobile/src/services/PageImageService';

export class FakePageImages implements PageImageService {
  /** The URIs of the image files that exist on the device. */
  readonly fileUris = new Set<string>();

  async deleteAllImages(): Promise<void> {
    this.fileUris.clear();
  }
}
