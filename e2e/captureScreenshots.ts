import * as stateGroups from './screens';
import { showScreenState } from './screens/ScreenState';
import { VIEWPORTS } from './support/browser';
import { test } from './support/test';

const variants = Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
  (['ar', 'en'] as const).flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      variantName: `${viewportName}-${language}-${colorScheme}`,
      viewport,
      language,
      colorScheme,
    })),
  ),
);

for (const { variantName, viewport, language, colorScheme } of variants) {
  test.describe(() => {
    test.use({
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const state of Object.values(stateGroups).flat()) {
      test(`${state.name}/${variantName}`, async ({ page }) => {
        await showScreenState(page, state, language);
        await page.screenshot({ path: `screenshots/${state.name}/${variantName}.png` });
      });
    }
  });
}
