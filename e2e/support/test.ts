import { test as baseTest, expect } from '@playwright/test';
import { recordSpeechSynthesis } from './speechSynthesis';

/** Records speech output, and fails a test whose page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Metro would reload the page during a test against `PREVIEW_URL` whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await recordSpeechSynthesis(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
