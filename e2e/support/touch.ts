import type { Page } from '@playwright/test';

const MOVE_COUNT = 12;
const MOVE_INTERVAL_SECONDS = 0.016;
const GESTURE_DURATION_SECONDS = 0.4;

export interface Point {
  x: number;
  y: number;
}

/**
 * Drags one finger between two viewport points. Playwright's own touchscreen can only tap. The moves
 * are backdated, so that the finger lifts at rest: after a fling, Chromium discards the next tap.
 */
export async function dragByTouch(page: Page, start: Point, end: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() / 1000 - GESTURE_DURATION_SECONDS;
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
    timestamp: startTime,
  });
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    const x = start.x + ((end.x - start.x) * moveIndex) / MOVE_COUNT;
    const y = start.y + ((end.y - start.y) * moveIndex) / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
      timestamp: startTime + moveIndex * MOVE_INTERVAL_SECONDS,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
