import AxeBuilder from '@axe-core/playwright';
import * as stateGroups from './screens';
import { showScreenState } from './screens/ScreenState';
import { expect, test } from './support/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const state of Object.values(stateGroups).flat()) {
  test(`${state.name} has no axe violation`, async ({ page }, { project }) => {
    // Between them, the two projects cover both languages and both themes.
    const isPhone = project.name === 'phone';
    await page.emulateMedia({ colorScheme: isPhone ? 'light' : 'dark', reducedMotion: 'reduce' });
    await showScreenState(page, state, isPhone ? 'ar' : 'en');

    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();

    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  });
}
