import type {
  PageImage,
  PageImageService,
  Photo,
} from '@mafhoom/mobile/src/services/PageImageService';

export class FakePageImages implements PageImageService {
  /** The URIs of the image files that exist on the device. */
  readonly fileUris = new Set<string>();
  private readonly undecodableUris = new Set<string>();
  private nextFileNumber = 1;

  createPhoto({ isDecodable = true } = {}): Photo {
    const uri = this.createFile();
    if (!isDecodable) this.undecodableUris.add(uri);
    return { uri };
  }

  async createPageImage({ uri }: Photo): Promise<PageImage> {
    if (!this.fileUris.has(uri) || this.undecodableUris.has(uri)) {
      throw new Error(`Decoding uri=${uri} failed`);
    }
    return { uri: this.createFile(), width: 1200, height: 1600 };
  }

  async deleteImage(uri: string): Promise<void> {
    this.fileUris.delete(uri);
  }

  async deleteAllImages(): Promise<void> {
    this.fileUris.clear();
  }

  private createFile(): string {
    const uri = `file:///cache/${this.nextFileNumber++}.jpg`;
    this.fileUris.add(uri);
    return uri;
  }
}
