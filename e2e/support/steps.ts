import type { Locator, Page } from '@playwright/test';

/** The screens behind the top one stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const rowOf = (page: Page, text: string) =>
  shown(page, 'phrase-row').filter({
    has: page.getByText(text, { exact: true }),
  });

/** The source text of each row that is drawn. */
export const sources = (page: Page) =>
  shown(page, 'phrase-text').locator('> :first-child');

export async function pick(page: Page, picker: string, lang: string) {
  await page.getByTestId(picker).click();
  await page.getByTestId(`language-${lang}`).click();
}

export async function createPair(page: Page, first: string, second: string) {
  await pick(page, 'first-language', first);
  await pick(page, 'second-language', second);
  await page.getByTestId('continue').click();
  await shown(page, 'add-phrase').waitFor();
}

export async function addPhrase(
  page: Page,
  source: string,
  translation: string,
) {
  await shown(page, 'add-phrase').click();
  await page.getByTestId('source').fill(source);
  await page.getByTestId('translation').fill(translation);
  await save(page);
}

export async function save(page: Page) {
  await page.getByTestId('save').click();
  await page.getByTestId('source').waitFor({ state: 'detached' });
}

export async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not on screen');
  return {
    ...box,
    centreX: box.x + box.width / 2,
    centreY: box.y + box.height / 2,
  };
}
