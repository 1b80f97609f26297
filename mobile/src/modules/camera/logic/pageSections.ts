import { MAX_TEXT_LENGTH } from '@mafhoom/common/api';
import { splitIntoChunks } from '../../../services/translation/splitIntoChunks';
import { getPageText, type ScanPage } from './scanState';

/** A page, or one part of a page whose text is longer than a history entry may be. */
export interface PageSection {
  id: string;
  page: ScanPage;
  /** Empty for a page that has no text, or none yet. */
  text: string;
}

function splitAtLengthLimit(text: string): string[] {
  if (text.length <= MAX_TEXT_LENGTH) return [text];
  const parts = [''];
  for (const chunk of splitIntoChunks(text)) {
    if (parts[parts.length - 1].length + chunk.length > MAX_TEXT_LENGTH) parts.push(chunk);
    else parts[parts.length - 1] += chunk;
  }
  return parts;
}

export function splitIntoSections(pages: readonly ScanPage[]): PageSection[] {
  return pages.flatMap((page) =>
    splitAtLengthLimit(getPageText(page).trim()).map((text, index) => ({
      id: `${page.id}-${index}`,
      page,
      text: text.trim(),
    })),
  );
}
