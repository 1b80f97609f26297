import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { StoredData } from '../../dev/src/sampleData';
import { I18N_INSTANCES } from '../../mobile/src/i18n/i18nInstances';
import type { InterfaceLanguage } from '../../mobile/src/state/settings';
import { openApp } from '../support/openApp';

/** One state of one screen, for the screenshots and the accessibility tests. */
export interface ScreenState {
  name: string;
  path: string;
  storedData?: StoredData;
  /** Performs the user's steps and resolves once the state is visible. */
  prepare?: (page: Page, t: TFunction) => Promise<void>;
}

export async function showScreenState(
  page: Page,
  state: ScreenState,
  language: InterfaceLanguage,
): Promise<void> {
  const settings = { ...state.storedData?.settings, uiLang: language };
  await openApp(page, state.path, { ...state.storedData, settings });
  await state.prepare?.(page, I18N_INSTANCES[language].t);
  await waitForAnimations(page);
}

export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    ),
  );
}
