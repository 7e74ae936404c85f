import { SPAIN } from '@/test/samples';

import { launchWith } from './support/phrasebookFile';
import { press } from './support/pointer';
import { boxOf, button, tap } from './support/steps';
import { expect, test } from './support/test';

test.use({ viewport: { width: 375, height: 500 } });

async function openSlider(page) {
  await launchWith(page, SPAIN);
  await tap(button(page, 'Settings'));
  const slider = page.getByRole('slider');
  await slider.waitFor();
  return slider;
}

test('a finger that scrolls across the slider leaves the rate', async ({
  page,
}) => {
  const slider = await openSlider(page);
  const before = await boxOf(slider);
  const held = await press(slider, 'touch', { x: 300, y: before.centreY });
  await held.moveBy(15, -100);
  await held.release();
  expect((await boxOf(slider)).y).toBeLessThan(before.y);
  await expect(slider).toHaveAttribute('aria-valuenow', '0.5');
});

test('a slide to the right sets the rate, also off the track, and stays in Settings', async ({
  page,
}) => {
  const slider = await openSlider(page);
  const { x, centreY } = await boxOf(slider);
  const held = await press(slider, 'touch', { x: x + 12, y: centreY });
  await held.moveBy(100, 0);
  await held.moveBy(220, 40);
  await held.release();
  await page.waitForTimeout(500);
  await expect(slider).toHaveAttribute('aria-valuenow', '0.7');
});
