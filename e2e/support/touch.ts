import type { Page } from '@playwright/test';

const MOVE_COUNT = 12;

export interface Point {
  x: number;
  y: number;
}

/** Drags one finger between two viewport points. Playwright's own touchscreen can only tap. */
export async function dragByTouch(page: Page, start: Point, end: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    const x = start.x + ((end.x - start.x) * moveIndex) / MOVE_COUNT;
    const y = start.y + ((end.y - start.y) * moveIndex) / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
