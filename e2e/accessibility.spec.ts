import AxeBuilder from '@axe-core/playwright';
import * as stateGroups from './screens';
import { showScreenState } from './screens/ScreenState';
import { expect, test } from './support/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const state of Object.values(stateGroups).flat()) {
      test(`${state.name} has no axe violation`, async ({ page }) => {
        await showScreenState(page, state, language);

        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();

        expect(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        ).toEqual([]);
      });
    }
  });
}
