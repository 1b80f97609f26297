/** A temporary file from the camera or the album, in any size and orientation. */
export interface Photo {
  uri: string;
  mimeType?: string;
}

/** A temporary file whose pixels are upright and within the size that recognition accepts. */
export interface PageImage {
  uri: string;
  width: number;
  height: number;
}

export interface PageImageService {
  /** Rejects if `photo` cannot be decoded. It does not delete `photo`. */
  createPageImage(photo: Photo): Promise<PageImage>;
  /** Deletes a photo or a page image, if it exists. */
  deleteImage(uri: string): Promise<void>;
  /** Deletes every page image and every copy that the camera or the picker made. */
  deleteAllImages(): Promise<void>;
}
