import type { TextBlock } from '@mafhoom/ocr/types';
import type { ComponentType } from 'react';
import type { PageImage } from './PageImageService';

/** A rectangle in image pixels, rotated clockwise around its centre by `angle` radians. */
export interface Outline {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

export interface PageBlock extends Omit<TextBlock, 'frames'> {
  /** One outline per printed row that the block occupies. */
  outlines: Outline[];
  /** Whether the block is a sentence in the same paragraph as the preceding block. */
  continuesParagraph: boolean;
}

export interface PageText {
  /** In reading order. */
  blocks: PageBlock[];
  /** False if recognition ended early, so that text may be missing. */
  isComplete: boolean;
}

export interface PageRecognizer {
  /** Takes one image at a time, whose file must exist until the call settles. */
  recognizePage(image: PageImage): Promise<PageText>;
  /** An invisible view that must be mounted, and attached to the window, during recognition. */
  Host: ComponentType;
}

export interface TextRecognitionService extends PageRecognizer {
  /** Loads the recognizer ahead of the first page. Until then, `Host` renders nothing. */
  preloadRecognizer(): void;
}
