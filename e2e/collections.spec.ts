import { CHINA, SPAIN } from '@/test/samples';

import { launchWith } from './support/phrasebookFile';
import { press } from './support/pointer';
import { boxOf, sources } from './support/steps';
import { expect, test } from './support/test';

for (const [locale, distance] of [
  ['en', -150],
  ['ar', 150],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('a mouse swipe asks, opens nothing, and the row springs back', async ({
      page,
    }) => {
      await launchWith(page, SPAIN, CHINA);
      await page.getByRole('button').first().click();
      const row = page.getByTestId('collection-row').last();
      const before = await boxOf(row);
      const held = await press(row, 'mouse');
      await held.moveBy(distance, 0);
      await held.release();
      await page.getByRole('dialog').getByRole('button').first().click();
      await expect.poll(async () => (await boxOf(row)).x).toBe(before.x);

      await row.click();
      await expect(sources(page)).toHaveCount(CHINA.phrases.length);
    });
  });
}

test('a collection opens from the keyboard', async ({ page }) => {
  await launchWith(page, SPAIN);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('collection-row').press('Enter');
  await expect(sources(page)).toHaveCount(5);
});

for (const link of [
  '/collections/unknown',
  '/collections/unknown/new',
  '/no/such/page',
]) {
  test(`${link} falls back to Collections`, async ({ page }) => {
    await launchWith(page, SPAIN);
    await page.goto(link);
    await expect(page.getByRole('heading')).toHaveText('Collections');
    await expect(page.getByTestId('collection-row')).toHaveCount(1);
  });
}
