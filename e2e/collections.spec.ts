import { LANG_CODES } from '@/phrasebook/languages';
import { CHINA, SPAIN } from '@/test/samples';

import { launchWith } from './support/phrasebookFile';
import { press } from './support/pointer';
import { boxOf, button, pick, sources, tap } from './support/steps';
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
      await tap(page.getByRole('button').first());
      const row = page.getByTestId('collection-row').last();
      const before = await boxOf(row);
      const held = await press(row, 'mouse');
      await held.moveBy(distance, 0);
      await held.release();
      await tap(page.getByRole('dialog').getByRole('button').first());
      await expect.poll(async () => (await boxOf(row)).x).toBe(before.x);

      await tap(row);
      await expect(sources(page)).toHaveCount(CHINA.phrases.length);
    });
  });
}

test('a collection opens from the keyboard', async ({ page }) => {
  await launchWith(page, SPAIN);
  await tap(button(page, 'Back'));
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

test('a finger on a card scrolls the list, however slow, slanting or short', async ({
  page,
}) => {
  const collections = LANG_CODES.filter(lang => lang !== 'en').map(lang => ({
    pair: ['en', lang],
    phrases: [],
  }));
  await launchWith(page, ...collections);
  await tap(button(page, 'Back'));
  const card = page.getByTestId('collection-row').nth(7);
  for (const [dx, dy, stepLength] of [
    [0, -40, 10],
    [0, -100, 2],
    [-50, -100, 10],
  ]) {
    const before = await boxOf(card);
    const held = await press(card, 'touch');
    await held.moveBy(dx, dy, stepLength);
    await page.waitForTimeout(200);
    await held.release();
    await page.waitForTimeout(500);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect((await boxOf(card)).y).toBeLessThan(before.y - 10);
  }
});

test('the language picker opens at the current choice, with a row cut to show more', async ({
  page,
}) => {
  await page.goto('/');
  await pick(page, 'first-language', 'tr');
  await tap(page.getByTestId('first-language'));
  await expect(page.getByTestId('language-tr')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('language-ar')).not.toBeInViewport();
  const [list, row] = [
    await boxOf(page.getByRole('radiogroup')),
    await boxOf(page.getByTestId('language-tr')),
  ];
  expect(list.height % row.height).toBe(row.height / 2);
});
