import type { Locator, Page } from '@playwright/test';

import { boxOf } from './steps';

export type PointerKind = 'mouse' | 'touch';

const FRAME_MS = 16;
const STEP = 10;
const LONG_PRESS_MS = 450;

async function rawPointer(page: Page, kind: PointerKind) {
  if (kind === 'mouse') {
    const { mouse } = page;
    return {
      down: (x: number, y: number) => mouse.move(x, y).then(() => mouse.down()),
      move: (x: number, y: number) => mouse.move(x, y),
      up: () => mouse.up(),
    };
  }
  const cdp = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove') => (x: number, y: number) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  return {
    down: touch('touchStart'),
    move: touch('touchMove'),
    up: () =>
      cdp.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      }),
  };
}

/** Puts a mouse or finger down on the target, to be moved as a hand would. */
export async function press(target: Locator, kind: PointerKind) {
  const page = target.page();
  const pointer = await rawPointer(page, kind);
  let { centreX: x, centreY: y } = await boxOf(target);
  await pointer.down(x, y);
  return {
    release: pointer.up,
    async moveBy(dx: number, dy: number) {
      const steps = Math.ceil(Math.hypot(dx, dy) / STEP);
      for (let step = 0; step < steps; step++) {
        x += dx / steps;
        y += dy / steps;
        await pointer.move(x, y);
        await page.waitForTimeout(FRAME_MS);
      }
    },
  };
}

export async function lift(row: Locator, kind: PointerKind) {
  const held = await press(row.getByTestId('drag-handle'), kind);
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
