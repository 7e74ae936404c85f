import { CHINA, numbered } from '@/test/samples';

import { launchWith } from './support/phrasebookFile';
import { boxOf, button, rowOf, shown, sources, tap } from './support/steps';
import { expect, test } from './support/test';

const show = (page, text) => tap(rowOf(page, text).getByTestId('phrase-text'));

async function scrollDown(page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 900);
  await expect(rowOf(page, 'Phrase 12')).toBeInViewport();
  await page.waitForTimeout(300);
  return boxOf(rowOf(page, 'Phrase 12'));
}

test('clearing a search returns to where the list was', async ({ page }) => {
  await launchWith(page, numbered(200));
  const before = await scrollDown(page);
  await page.getByTestId('search').fill('phrase 150');
  await expect(page.getByTestId('phrase-row')).toHaveCount(1);
  await tap(button(page, 'Clear search'));
  expect(await boxOf(rowOf(page, 'Phrase 12'))).toEqual(before);
});

test('Back from the large view returns to the same search and place', async ({
  page,
}) => {
  await launchWith(page, numbered(200));
  await page.getByTestId('search').fill('phr');
  await scrollDown(page);
  const before = await boxOf(rowOf(page, 'Phrase 10'));
  await show(page, 'Phrase 9');
  await tap(page.getByTestId('move-to-top'));
  await tap(button(page, 'Back'));
  await expect(page.getByTestId('search')).toHaveValue('phr');
  await expect
    .poll(() => rowOf(page, 'Phrase 10').boundingBox())
    .toMatchObject({ y: before.y });
  await page.reload();
  await expect(sources(page).first()).toHaveText('Phrase 9');
});

test('a match is marked in each line', async ({ page }) => {
  const phrases = [['Keys', 'key 可以', 'kě yǐ']];
  await launchWith(page, { ...CHINA, phrases });
  await page.getByTestId('search').fill('key');
  await expect(shown(page, 'phrase-text').locator('span')).toHaveText([
    'Key',
    'key',
    'kě y',
  ]);
});

test('+ covers no row', async ({ page }) => {
  await launchWith(page, numbered(20));
  const add = await boxOf(page.getByTestId('add-phrase'));
  expect(add.y + add.height).toBeLessThan(
    (await boxOf(rowOf(page, 'Phrase 1'))).y,
  );
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
  [844, 390],
]) {
  test(`at ${width} × ${height}, the translation is as large as fits, and whole`, async ({
    page,
  }) => {
    const phrases = [
      ['Short', 'Gracias', 44],
      ['Word', 'Desafortunadamente', 44],
      ['Sentence', '¿Dónde está la estación de tren más cercana?', 30],
      ['Long', 'Una frase muy larga, '.repeat(9).trim(), 20],
    ];
    await page.setViewportSize({ width, height });
    await launchWith(page, {
      pair: ['en', 'es'],
      phrases: phrases.map(each => each.slice(0, 2)),
    });
    for (const [source, translation, least] of phrases) {
      await page.getByTestId('search').fill(source);
      await show(page, source);
      const text = page.getByTestId('shown-translation');
      await expect(text).toHaveText(translation);
      await expect(text).toBeInViewport({ ratio: 1 });
      await expect(text).toHaveCSS('user-select', 'text');
      const size = await text.evaluate(node => getComputedStyle(node).fontSize);
      expect(parseFloat(size)).toBeGreaterThanOrEqual(least);
      await tap(button(page, 'Back'));
    }
  });
}
