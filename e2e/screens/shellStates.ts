import { SAMPLE_HISTORY } from './sampleTranslations';
import type { ScreenState } from './ScreenState';

export const shellStates: ScreenState[] = [
  { name: 'not-found', path: '/missing' },
  {
    name: 'storage-read-failed',
    path: '/',
    async prepare(page, t) {
      await page.evaluate(() =>
        localStorage.setItem('translations', JSON.stringify({ version: 999, data: [] })),
      );
      await page.reload();
      await page.getByText(t('shell.readFailed')).waitFor();
    },
  },
  {
    name: 'storage-write-failed',
    path: '/',
    storedData: SAMPLE_HISTORY,
    async prepare(page, t) {
      await page.evaluate(() => {
        Storage.prototype.setItem = (key) => {
          throw new Error(`Writing key "${key}" failed`);
        };
      });
      await page
        .getByRole('button', { name: t('result.star') })
        .first()
        .tap();
      await page.getByText(t('shell.writeFailed')).waitFor();
    },
  },
];
