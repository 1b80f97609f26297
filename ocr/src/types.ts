/** Axis-aligned rectangle in pixels of the upright image. */
export interface Frame {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** One printed line, or one cell of a row, with its text in logical order. */
export interface TextLine {
  text: string;
  frame: Frame;
  /** Clockwise rotation of the baseline in radians. Without it, the page's rotation is assumed. */
  angle?: number;
}

/** The lines of one image. Their frames are relative to `width` and `height`. */
export interface RecognizedPage {
  width: number;
  height: number;
  lines: TextLine[];
  /** False if the time budget ended recognition early, so that lines may be missing. */
  isComplete: boolean;
}

/** A sentence, menu row or sign line: the unit that the user selects and translates. */
export interface TextBlock {
  id: string;
  text: string;
  /** One frame per printed line that the block occupies. */
  frames: Frame[];
  /** Language code where the script determines it; null leaves it to detection. */
  lang: string | null;
}

/** 8-bit luminance, row by row. */
export interface GrayImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Opaque 8-bit RGBA, row by row, as in a canvas's `ImageData`. */
export interface ColorImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}
