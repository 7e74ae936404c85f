import { CHINA, SPAIN } from '@/test/samples';

import { replaceTranslator } from './support/browserStandIns';
import { launchWith } from './support/phrasebookFile';
import { centreOf, doubleTap, press } from './support/pointer';
import {
  boxOf,
  button,
  editPhrase,
  shown,
  sources,
  tap,
} from './support/steps';
import { expect, test } from './support/test';

const TEN_COLLECTIONS = 'es fr de it nl pl tr vi id ja'
  .split(' ')
  .map(lang => ({ ...SPAIN, pair: ['en', lang] }));

const doubleTapOn = async target =>
  doubleTap(target.page(), await centreOf(target));

test('+ opens one editor, ready to type in, and Save opens nothing else', async ({
  page,
}) => {
  await launchWith(page, { pair: ['en', 'es'], phrases: [] });
  await doubleTapOn(shown(page, 'add-phrase'));
  await expect(page.getByTestId('source')).toBeFocused();
  await page.getByTestId('source').fill('Once');
  await page.getByTestId('translation').fill('Una vez');
  // The end of Save lies over the list's gear.
  const { x, y } = await centreOf(page.getByTestId('save'));
  await doubleTap(page, { x: x + 20, y });
  await expect(sources(page)).toHaveText(['Once']);
});

test('a held Save is not confirmed by its own second half', async ({
  page,
}) => {
  await replaceTranslator(page, 'available', { 'I eat meat': 'Como carne' });
  await launchWith(page, { pair: ['en', 'es'], phrases: [] });
  await tap(shown(page, 'add-phrase'));
  await page.getByTestId('source').fill('I eat meat');
  await expect(page.getByTestId('translation')).toHaveValue('Como carne');
  await page.getByTestId('source').fill('I do not eat meat');
  await expect(page.getByText('Check the translation')).toBeVisible();
  await doubleTapOn(page.getByTestId('save'));
  await expect(page.getByText('Save again to keep it')).toBeVisible();
});

test('Delete phrase waits for a real answer', async ({ page }) => {
  await launchWith(page, SPAIN);
  await editPhrase(page, 'Thank you');
  // A height at which the dialog's Delete appears over the form's.
  const { centreY } = await boxOf(button(page, 'Delete phrase'));
  await page.setViewportSize({
    width: 390,
    height: 2 * Math.round(centreY - 40),
  });
  await doubleTap(page, { x: 280, y: centreY });
  const answer = await boxOf(button(page, 'Delete'));
  expect(Math.abs(answer.centreY - centreY)).toBeLessThan(answer.height / 2);
  await button(page, 'Delete').tap();
  await expect(sources(page)).toHaveCount(4);
});

test('lifting a held finger answers nothing, and Cancel opens no card', async ({
  page,
}) => {
  await launchWith(page, ...TEN_COLLECTIONS);
  await tap(button(page, 'Back'));
  const cards = shown(page, 'collection-row');
  const { centreY } = await boxOf(cards.nth(4));
  const y = centreY + 20;
  const held = await press(cards.nth(4), 'touch', { x: 280, y });
  const answer = await boxOf(button(page, 'Delete'));
  expect(Math.abs(answer.centreY - y)).toBeLessThan(answer.height / 2);
  await held.release();
  await page.waitForTimeout(300);

  await doubleTapOn(button(page, 'Cancel'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cards.nth(4)).toContainText('Dutch');
});

test('opening the picker picks no language', async ({ page }) => {
  await page.goto('/');
  await doubleTapOn(page.getByTestId('second-language'));
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(20);
});

test('Back goes one screen back', async ({ page }) => {
  await launchWith(page, CHINA);
  await tap(button(page, 'Settings'));
  await tap(button(page, 'About'));
  await page.getByText('Works offline').waitFor();
  await doubleTapOn(button(page, 'Back'));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');
});
