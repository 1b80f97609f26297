import type { Page } from '@playwright/test';
import { dragByTouch } from './touch';

/** Drags a finger from the middle of the slider to one of its physical edges. */
export async function dragSlider(page: Page, edge: 'left' | 'right'): Promise<void> {
  const box = (await page.getByRole('slider').boundingBox())!;
  const y = box.y + box.height / 2;
  const endX = edge === 'left' ? box.x : box.x + box.width;
  await dragByTouch(page, { x: box.x + box.width / 2, y }, { x: endX, y });
}
