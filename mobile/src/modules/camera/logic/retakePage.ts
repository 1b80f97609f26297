import { router } from 'expo-router';
import type { ScanController } from './ScanController';

/** Returns from Page Review to Camera, where the next photo replaces the page. */
export function retakePage(controller: ScanController, pageId: string): void {
  // Going back discards a single photo, so there is no page left to replace.
  if (controller.store.getState().isScanMode) controller.setRetakePage(pageId);
  router.back();
}
