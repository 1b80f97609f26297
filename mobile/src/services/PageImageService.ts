export interface PageImageService {
  /** Deletes every page image and every copy that the camera or the picker made. */
  deleteAllImages(): Promise<void>;
}
