import type { Locator } from '@playwright/test';
import { dragByTouch } from './touch';

/** Drags across the middle of `row`. A positive `distance` moves right. */
export async function swipeRow(row: Locator, distance: number): Promise<void> {
  await row.tap({ trial: true });
  const { x, y } = await row.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  await dragByTouch(row.page(), { x: x - distance / 2, y }, { x: x + distance / 2, y });
}
