import * as stateGroups from './screens';
import { showScreenState, waitForAnimations } from './screens/ScreenState';
import { VIEWPORTS } from './support/browser';
import { test } from './support/test';

const variants = Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
  (['ar', 'en'] as const).map((language) => ({
    variantName: `${viewportName}-${language}`,
    viewport,
    language,
  })),
);

for (const { variantName, viewport, language } of variants) {
  test.describe(() => {
    test.use({
      viewport,
      deviceScaleFactor: viewport.width < 768 ? 2 : 1,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const state of Object.values(stateGroups).flat()) {
      test(`${state.name}/${variantName}`, async ({ page }) => {
        await showScreenState(page, state, language);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForAnimations(page);
          await page.screenshot({
            path: `screenshots/${state.name}/${variantName}-${colorScheme}.png`,
          });
        }
      });
    }
  });
}
