import { getLanguageDirection, type TextDirection } from '@mafhoom/common/languages';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';
import type { InterfaceLanguage, Settings } from './settings';

function getInterfaceDirection(stores: Stores): TextDirection {
  return getLanguageDirection(stores.settings.getState().settings.uiLang);
}

/**
 * Reloads only once every change is stored; a reload would discard the others. Without it, the
 * layout is already mirrored, and only native transitions keep their previous direction.
 */
async function reloadAfterSaving(
  stores: Stores,
  services: Services,
  reloadReason: Settings['reloadReason'],
): Promise<void> {
  const { updateSettings } = stores.settings.getState();
  updateSettings({ reloadReason });
  if (await stores.writer.flushWrites()) {
    await services.layoutDirection.reloadWithDirection(getInterfaceDirection(stores));
  } else {
    updateSettings({ reloadReason: null });
  }
}

export interface LaunchResult {
  shouldOpenSettings: boolean;
}

/** Loads the stored data and reconciles the native direction with the interface language. */
export async function launchApp(stores: Stores, services: Services): Promise<LaunchResult> {
  // A crash leaves the images of an open scan behind. If this fails, the next launch tries again.
  services.pageImages.deleteAllImages().catch(() => undefined);
  await stores.loadStoredData();
  const { settings, updateSettings } = stores.settings.getState();
  // A launch that follows a reload never reloads, which rules out a loop.
  if (settings.reloadReason !== null) {
    updateSettings({ reloadReason: null });
  } else if (!services.layoutDirection.isDirectionApplied(getInterfaceDirection(stores))) {
    await reloadAfterSaving(stores, services, 'direction-mismatch');
  }
  return { shouldOpenSettings: settings.reloadReason === 'language-change' };
}

export async function changeInterfaceLanguage(
  stores: Stores,
  services: Services,
  uiLang: InterfaceLanguage,
): Promise<void> {
  stores.settings.getState().updateSettings({ uiLang });
  await reloadAfterSaving(stores, services, 'language-change');
}

/** Removes every stored key and page image, then reloads. Rejects if a removal fails. */
export async function eraseAllData(stores: Stores, services: Services): Promise<void> {
  try {
    await stores.writer.removeAllKeys();
    await services.pageImages.deleteAllImages();
  } finally {
    await stores.loadStoredData();
  }
  await services.layoutDirection.reloadWithDirection(getInterfaceDirection(stores));
}
