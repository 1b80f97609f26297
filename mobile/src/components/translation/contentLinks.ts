import type { Phrase } from '@mafhoom/common/content/types';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openPhrase({ id, categoryId }: Phrase): void {
  // `openedAt` makes a repeated link differ from the open route, so that it scrolls again.
  router.navigate(`/phrases/${categoryId}?phraseId=${id}&openedAt=${Date.now()}`, {
    withAnchor: true,
  });
}

export function openDictionaryEntry(entryId: string): void {
  Keyboard.dismiss();
  router.navigate(`/more/dictionary/${entryId}`, { withAnchor: true });
}
