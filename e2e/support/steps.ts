import type { Locator, Page } from '@playwright/test';

export const DOUBLE_TAP_OVER_MS = 350;

/** A deliberate tap: too long after the last one to be its second half. */
export async function tap(target: Locator) {
  await target.page().waitForTimeout(DOUBLE_TAP_OVER_MS);
  await target.tap();
}

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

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
  await tap(page.getByTestId(picker));
  await tap(page.getByTestId(`language-${lang}`));
}

export async function createPair(page: Page, first: string, second: string) {
  await pick(page, 'first-language', first);
  await pick(page, 'second-language', second);
  await tap(page.getByTestId('continue'));
  await shown(page, 'add-phrase').waitFor();
}

export async function addPhrase(
  page: Page,
  source: string,
  translation: string,
) {
  await tap(shown(page, 'add-phrase'));
  await page.getByTestId('source').fill(source);
  await page.getByTestId('translation').fill(translation);
  await save(page);
}

export async function editPhrase(page: Page, text: string) {
  await tap(rowOf(page, text).getByTestId('phrase-text'));
  await tap(page.getByTestId('edit-phrase'));
  await page.getByTestId('source').waitFor();
}

export async function save(page: Page) {
  await tap(page.getByTestId('save'));
  await page.getByTestId('source').waitFor({ state: 'detached' });
  // The address follows a moment later, and a reload goes by it.
  await page.waitForURL('**/collections/*');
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
