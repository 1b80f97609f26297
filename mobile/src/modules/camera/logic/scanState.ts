import type { PageImage } from '../../../services/PageImageService';
import type { PageBlock, PageText } from '../../../services/TextRecognitionService';

export const MAX_PAGE_COUNT = 12;

export type PageRecognition =
  { kind: 'recognizing' } | { kind: 'failed' } | ({ kind: 'recognized' } & PageText);

export interface ScanPage {
  id: string;
  image: PageImage;
  recognition: PageRecognition;
  /** Null while the text is as recognized. */
  editedText: string | null;
  /** The source language that the user picked for the page's translation. */
  pickedSource: string | null;
}

/** The open scan. It is never stored. */
export interface ScanState {
  pages: readonly ScanPage[];
  /** The index of the page that Page Review shows. */
  pageIndex: number;
  /** Whether photos are collected as pages. Otherwise each photo is a scan of its own. */
  isScanMode: boolean;
  /** True from the start of a capture or the opening of the picker until its pages are added. */
  isImporting: boolean;
  /** The page that the next photo replaces. */
  retakePageId: string | null;
}

export const EMPTY_SCAN = {
  pages: [],
  pageIndex: 0,
  isScanMode: false,
  retakePageId: null,
} satisfies Partial<ScanState>;

const NO_BLOCKS: readonly PageBlock[] = [];

export function getBlocks({ recognition }: ScanPage): readonly PageBlock[] {
  return recognition.kind === 'recognized' ? recognition.blocks : NO_BLOCKS;
}

export function isPartlyRecognized({ recognition }: ScanPage): boolean {
  return recognition.kind === 'recognized' && !recognition.isComplete;
}

/** Returns one line per paragraph, menu row or sign line. */
export function getRecognizedText(page: ScanPage): string {
  return getBlocks(page)
    .map(({ text, continuesParagraph }) => (continuesParagraph ? ' ' : '\n') + text)
    .join('')
    .trimStart();
}

export function getPageText(page: ScanPage): string {
  return page.editedText ?? getRecognizedText(page);
}

export function hasEditedText(pages: readonly ScanPage[]): boolean {
  return pages.some(({ editedText }) => editedText !== null);
}

/** Returns how many photos the next capture or pick may add. */
export function getPhotoLimit({ pages, isScanMode, retakePageId }: ScanState): number {
  return isScanMode && retakePageId === null ? MAX_PAGE_COUNT - pages.length : 1;
}
