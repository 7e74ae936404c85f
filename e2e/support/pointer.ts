import type { Locator, Page } from '@playwright/test';

import { boxOf, DOUBLE_TAP_OVER_MS } from './steps';

export type PointerKind = 'mouse' | 'touch';

const FRAME_MS = 16;
const STEP = 10;
export const LONG_PRESS_MS = 450;

/** An end names the fingers that leave, or none for all of them. */
export async function touchscreen(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  return async (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    ...touchPoints: (Point & { id?: number })[]
  ) => {
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
}

async function rawPointer(page: Page, kind: PointerKind) {
  if (kind === 'mouse') {
    const { mouse } = page;
    return {
      down: (x: number, y: number) => mouse.move(x, y).then(() => mouse.down()),
      move: (x: number, y: number) => mouse.move(x, y),
      up: () => mouse.up(),
      cancel: () => mouse.up(),
    };
  }
  const touch = await touchscreen(page);
  return {
    down: (x: number, y: number) => touch('touchStart', { x, y }),
    move: (x: number, y: number) => touch('touchMove', { x, y }),
    up: () => touch('touchEnd'),
    cancel: () => touch('touchCancel'),
  };
}

export interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  const { centreX, centreY } = await boxOf(target);
  return { x: centreX, y: centreY };
}

/** Two taps whose own times are 150 ms apart, however slowly the page answers. */
export async function doubleTap(page: Page, point: Point) {
  const cdp = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [type, ms] of [
    ['touchStart', 0],
    ['touchEnd', 40],
    ['touchStart', 190],
    ['touchEnd', 230],
  ] as const) {
    await page.waitForTimeout(Math.max(0, start + ms - Date.now()));
    await cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchStart' ? [point] : [],
      timestamp: (start + ms) / 1000,
    });
  }
  await page.waitForTimeout(DOUBLE_TAP_OVER_MS);
}

/** Puts a mouse or finger down on the target, to be moved as a hand would. */
export async function press(target: Locator, kind: PointerKind, at?: Point) {
  const page = target.page();
  const pointer = await rawPointer(page, kind);
  await page.waitForTimeout(DOUBLE_TAP_OVER_MS);
  let { x, y } = at ?? (await centreOf(target));
  await pointer.down(x, y);
  return {
    release: pointer.up,
    cancel: pointer.cancel,
    position: () => ({ x, y }),
    async moveBy(dx: number, dy: number, stepLength = STEP) {
      const steps = Math.ceil(Math.hypot(dx, dy) / stepLength);
      for (let step = 0; step < steps; step++) {
        x += dx / steps;
        y += dy / steps;
        await pointer.move(x, y);
        await page.waitForTimeout(FRAME_MS);
      }
    },
  };
}

export async function lift(row: Locator, kind: PointerKind, at?: Point) {
  const held = await press(row.getByTestId('drag-handle'), kind, at);
  await row.page().waitForTimeout(LONG_PRESS_MS);
  return held;
}

/** Drags a row until it takes the place of another that is on screen. */
export async function dragOnto(
  row: Locator,
  target: Locator,
  kind: PointerKind,
) {
  const [from, to] = [await boxOf(row), await boxOf(target)];
  const distance =
    to.y < from.y ? to.y - from.y : to.y + to.height - from.y - from.height;
  const held = await lift(row, kind);
  await held.moveBy(0, distance);
  await held.release();
}
