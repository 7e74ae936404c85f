import { CHINA, SPAIN } from '@/test/samples';

import { replaceTranslator, replaceVoices } from './support/browserStandIns';
import { launchWith, queryStored } from './support/phrasebookFile';
import { dragOnto, press } from './support/pointer';
import {
  addPhrase,
  button,
  createPair,
  editPhrase,
  pick,
  rowOf,
  save,
  shown,
  sources,
  tap,
} from './support/steps';
import { expect, test } from './support/test';

const SPANISH = {
  'Where is the station?': '¿Dónde está la estación?',
  'Where is the hotel?': '¿Dónde está el hotel?',
};
const STORED_TRANSLATION =
  'SELECT translation, translation_origin FROM phrases';

async function openEditor(page, secondLang) {
  await page.goto('/');
  await createPair(page, 'en', secondLang);
  await tap(shown(page, 'add-phrase'));
  await expect(page.getByTestId('source')).toBeFocused();
}

test('1. Pair creation', async ({ page }) => {
  await page.goto('/');
  await createPair(page, 'en', 'ja');
  await expect(page.getByRole('heading')).toHaveText('English → Japanese');
  await expect(
    page.getByText('No phrases yet. Tap + to add one'),
  ).toBeVisible();
});

test('2. Same-language pair', async ({ page }) => {
  await page.goto('/');
  await pick(page, 'first-language', 'fr');
  await pick(page, 'second-language', 'fr');
  await expect(page.getByTestId('continue')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose two different languages',
  );
});

test('3. Suggestion fills translation', async ({ page }) => {
  await replaceTranslator(page, 'available', SPANISH);
  await openEditor(page, 'es');
  await page.keyboard.type('Where is the station?');
  await expect(page.getByTestId('translation')).toHaveValue(
    '¿Dónde está la estación?',
  );
  await save(page);
  expect(await queryStored(page, STORED_TRANSLATION)).toEqual([
    { translation: '¿Dónde está la estación?', translation_origin: 'machine' },
  ]);
});

test('4. Manual edit protected', async ({ page }) => {
  await replaceTranslator(page, 'available', SPANISH);
  await openEditor(page, 'es');
  const translation = page.getByTestId('translation');
  await page.keyboard.type('Where is the station?');
  await expect(translation).toHaveValue('¿Dónde está la estación?');
  await translation.fill('¿Dónde queda la estación?');
  await page.getByTestId('source').fill('Where is the hotel?');

  await expect(page.getByText('¿Dónde está el hotel?')).toBeVisible();
  await expect(page.getByTestId('use-translation')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
  await expect(translation).toHaveValue('¿Dónde queda la estación?');
  await save(page);
  expect(await queryStored(page, STORED_TRANSLATION)).toEqual([
    { translation: '¿Dónde queda la estación?', translation_origin: 'edited' },
  ]);
});

test('5. Missing pack', async ({ page, context }) => {
  await replaceTranslator(page, 'downloadable', SPANISH);
  await openEditor(page, 'es');
  await context.setOffline(true);
  await page.keyboard.type('Where is the station?');
  await expect(page.getByText('Language pack needed')).toBeVisible();
  await tap(button(page, 'Download'));
  await expect(page.getByText(/A connection is needed/)).toBeVisible();

  await page.getByTestId('translation').fill('¿Y la estación?');
  await save(page);
  await context.setOffline(false);
  expect(await queryStored(page, STORED_TRANSLATION)).toEqual([
    { translation: '¿Y la estación?', translation_origin: 'manual' },
  ]);
});

test('6. Pinyin suggestion', async ({ page }) => {
  await openEditor(page, 'zh-Hans');
  await page.getByTestId('translation').fill('你好');
  await expect(page.getByTestId('romanization')).toHaveValue('nǐ hǎo');
  await expect(page.getByTestId('use-romanization')).toBeVisible();
});

test('7. Search by reading', async ({ page }) => {
  await page.goto('/');
  await createPair(page, 'en', 'zh-Hans');
  await addPhrase(page, 'Thanks', '谢谢');
  await addPhrase(page, 'Hello', '你好');
  await page.getByTestId('search').fill('nihao');
  await expect(sources(page)).toHaveText(['Hello']);
});

for (const kind of ['mouse', 'touch']) {
  test(`8. Order survives relaunch (${kind})`, async ({ restartBrowser }) => {
    const page = await restartBrowser();
    await createPair(page, 'en', 'es');
    for (const letter of 'ABC')
      await addPhrase(page, letter, `Letra ${letter}`);
    await dragOnto(rowOf(page, 'C'), rowOf(page, 'A'), kind);
    await expect(sources(page)).toHaveText(['C', 'A', 'B']);
    await expect(sources(await restartBrowser())).toHaveText(['C', 'A', 'B']);
  });
}

test('9. No voice installed', async ({ page }) => {
  await replaceVoices(page, ['en-US']);
  await launchWith(page, SPAIN);
  await tap(rowOf(page, 'Thank you').getByTestId('speak'));
  await expect(page.getByRole('alert')).toHaveText(
    'No voice installed for Spanish',
  );
  await tap(page.getByRole('link', { name: 'Check voices' }));
  await expect(page.getByRole('heading')).toHaveText('Check voices');
  await expect(page.getByText('Not installed')).toHaveCount(19);
});

test('10. Cascade delete', async ({ page }) => {
  await launchWith(page, SPAIN);
  await tap(button(page, 'Back'));
  const held = await press(page.getByTestId('collection-row'), 'touch');
  await held.moveBy(-150, 0);
  await held.release();
  await expect(page.getByRole('dialog')).toContainText('5 phrases');
  await tap(button(page, 'Delete'));
  await expect(page.getByText('No collections yet')).toBeVisible();

  await tap(page.getByTestId('new-pair'));
  await createPair(page, 'en', 'es');
  await expect(
    page.getByText('No phrases yet. Tap + to add one'),
  ).toBeVisible();
  expect(await queryStored(page, 'SELECT count(*) AS n FROM phrases')).toEqual([
    { n: 0 },
  ]);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });
  test('11. Interface fallback', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('heading')).toHaveText('Choose languages');
    await expect(page.getByTestId('first-language')).toHaveText('German');
  });
});

test('12. Offline use', async ({ page, context }) => {
  await replaceVoices(page, ['zh-CN']);
  await launchWith(page, CHINA);
  await context.setOffline(true);
  await page.getByTestId('search').fill('xiexie');
  await editPhrase(page, 'Thank you');
  await page.getByTestId('translation').fill('谢谢你');
  await save(page);
  await tap(rowOf(page, 'Thank you').getByTestId('speak'));
  await expect
    .poll(() => page.evaluate('spoken'))
    .toEqual([{ text: '谢谢你', rate: 1, voice: 'zh-CN' }]);

  // A browser needs its server to load the app again; a phone has it installed.
  await context.setOffline(false);
  await page.reload();
  await expect(rowOf(page, 'Thank you')).toContainText('谢谢你xiè xie nǐ');
});
