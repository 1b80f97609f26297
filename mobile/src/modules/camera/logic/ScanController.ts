import { createStore } from 'zustand';
import type { Photo } from '../../../services/PageImageService';
import type { Services } from '../../../services/Services';
import {
  EMPTY_SCAN,
  getPhotoLimit,
  getRecognizedText,
  type ScanPage,
  type ScanState,
} from './scanState';

type ScanServices = Pick<Services, 'createId' | 'pageImages' | 'textRecognition'>;

export type PhotoSource = (maxCount: number) => Promise<Photo[]>;

export interface ImportResult {
  addedCount: number;
  hasUndecodablePhoto: boolean;
  isOverPageLimit: boolean;
}

/** Owns the pages of the open scan, their recognition and their image files. */
export class ScanController {
  readonly store = createStore<ScanState>(() => ({ ...EMPTY_SCAN, isImporting: false }));
  /** Deletions share the queue with recognition, which needs its file until it ends. */
  private taskQueue = Promise.resolve();

  constructor(private readonly services: ScanServices) {}

  /** Adds a page for each photo and starts its recognition. Rejects if `getPhotos` does. */
  async importPhotos(getPhotos: PhotoSource): Promise<ImportResult> {
    const maxCount = getPhotoLimit(this.store.getState());
    const result = { addedCount: 0, hasUndecodablePhoto: false, isOverPageLimit: maxCount === 0 };
    if (maxCount === 0 || this.store.getState().isImporting) return result;

    this.store.setState({ isImporting: true });
    try {
      for (const photo of await getPhotos(maxCount)) {
        if (result.addedCount === maxCount) result.isOverPageLimit = true;
        else if (await this.addPage(photo)) result.addedCount++;
        else result.hasUndecodablePhoto = true;
        this.deleteImage(photo.uri);
      }
      return result;
    } finally {
      this.store.setState({ isImporting: false });
    }
  }

  startScanMode(): void {
    this.store.setState({ isScanMode: true });
  }

  showPage(pageIndex: number): void {
    this.store.setState({ pageIndex, retakePageId: null });
  }

  /** A `pageId` of null cancels the retake. */
  setRetakePage(pageId: string | null): void {
    this.store.setState({ retakePageId: pageId });
  }

  editText(page: ScanPage, text: string): void {
    this.updatePage(page.id, { editedText: text === getRecognizedText(page) ? null : text });
  }

  pickSource(pageId: string, pickedSource: string | null): void {
    this.updatePage(pageId, { pickedSource });
  }

  recognizePage({ id, image }: ScanPage): void {
    this.updatePage(id, { recognition: { kind: 'recognizing' } });
    this.enqueueTask(async () => {
      if (!this.store.getState().pages.some((page) => page.id === id)) return;
      try {
        const pageText = await this.services.textRecognition.recognizePage(image);
        this.updatePage(id, { recognition: { kind: 'recognized', ...pageText } });
      } catch {
        this.updatePage(id, { recognition: { kind: 'failed' } });
      }
    });
  }

  removePage({ id, image }: ScanPage): void {
    this.store.setState((state) => {
      const pages = state.pages.filter((page) => page.id !== id);
      return { pages, pageIndex: Math.max(0, Math.min(state.pageIndex, pages.length - 1)) };
    });
    this.deleteImage(image.uri);
  }

  closeScan(): void {
    for (const { image } of this.store.getState().pages) this.deleteImage(image.uri);
    this.store.setState(EMPTY_SCAN);
    // A failed pick or capture leaves copies whose URIs the app never received.
    this.enqueueTask(async () => {
      const { pages, isImporting } = this.store.getState();
      if (pages.length === 0 && !isImporting) await this.services.pageImages.deleteAllImages();
    });
  }

  /** Returns false if `photo` cannot be decoded. */
  private async addPage(photo: Photo): Promise<boolean> {
    const image = await this.services.pageImages.createPageImage(photo).catch(() => null);
    if (!image) return false;
    const page: ScanPage = {
      id: this.services.createId(),
      image,
      recognition: { kind: 'recognizing' },
      editedText: null,
      pickedSource: null,
    };
    const { pages, retakePageId } = this.store.getState();
    const replacedPage = pages.find(({ id }) => id === retakePageId);
    this.store.setState({
      pages: replacedPage
        ? pages.map((oldPage) => (oldPage === replacedPage ? page : oldPage))
        : [...pages, page],
      retakePageId: null,
    });
    if (replacedPage) this.deleteImage(replacedPage.image.uri);
    this.recognizePage(page);
    return true;
  }

  private updatePage(id: string, changes: Partial<ScanPage>): void {
    this.store.setState(({ pages }) => ({
      pages: pages.map((page) => (page.id === id ? { ...page, ...changes } : page)),
    }));
  }

  private deleteImage(uri: string): void {
    this.enqueueTask(() => this.services.pageImages.deleteImage(uri));
  }

  private enqueueTask(task: () => Promise<void>): void {
    // Only a deletion rejects, and the next launch deletes what it left.
    this.taskQueue = this.taskQueue.then(task).catch(() => undefined);
  }
}
