import type { Phrase } from '@mafhoom/common/content/types';
import { router } from 'expo-router';

export function openPhrase({ id, categoryId }: Phrase): void {
  // `openedAt` makes a repeated link differ from the open route, so that it scrolls again.
  router.navigate(`/phrases/${categoryId}?phraseId=${id}&openedAt=${Date.now()}`, {
    withAnchor: true,
  });
}

export function openDictionaryEntry(entryId: string): void {
  router.navigate(`/more/dictionary/${entryId}`, { withAnchor: true });
}

/** Opens a screen of the More tab whose back button returns to Translate. */
export function openFromTranslate(path: `/more/${string}`): void {
  router.navigate(`${path}?openedFrom=translate`, { withAnchor: true });
}

/** True for the route that `openFromTranslate` opened, and for the tab that contains it. */
export function isOpenedFromTranslate({ params }: { params?: { openedFrom?: string } }): boolean {
  return params?.openedFrom === 'translate';
}
