import type { Page } from '@playwright/test';
import { serializeStoredData, type StoredData } from '../../dev/src/sampleData';

/** Writes `storedItems` before the first launch only, so a reload keeps later changes. */
export async function seedStorage(page: Page, storedItems: [string, string][]): Promise<void> {
  await page.addInitScript((items) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, value] of items) localStorage.setItem(key, value);
  }, storedItems);
}

export async function openApp(page: Page, path = '/', storedData: StoredData = {}): Promise<void> {
  await seedStorage(page, serializeStoredData(storedData));
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
}
