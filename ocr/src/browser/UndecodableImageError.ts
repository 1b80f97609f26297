/** The input is not an image that the browser can decode. Retrying cannot succeed. */
export class UndecodableImageError extends Error {
  override readonly name = 'UndecodableImageError';

  constructor() {
    super('dataUrl is not a decodable image');
  }
}
