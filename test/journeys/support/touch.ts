import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
/** Added to the release's timestamp. After a release in motion, Chromium drops the next tap's click. */
const RELEASE_OFFSET_S = 0.2;

/** Dispatches simultaneous touches, one per path: start, move in a straight line, end. */
export const dragTouches = async (page: Page, ...paths: [start: Point, end: Point][]) => {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const progress = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: Date.now() / 1000 + RELEASE_OFFSET_S,
  });
  await session.detach();
};

/** Zooms in with a horizontal pinch centered on the given point. */
export const pinchToZoom = (page: Page, { x, y }: Point) => {
  const getPath = (direction: number): [Point, Point] => [
    { x: x + direction * 15, y },
    { x: x + direction * 80, y },
  ];
  return dragTouches(page, getPath(-1), getPath(1));
};
