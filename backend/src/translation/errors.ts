/** The text is within the length limit but needs more model work than one request may use. */
export class TextTooComplexError extends Error {
  override readonly name = 'TextTooComplexError';

  constructor() {
    super('text needs too many model tokens for one request. Send it in smaller parts.');
  }
}
