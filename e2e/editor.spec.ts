import { CHINA, SPAIN } from '@/test/samples';

import { replaceTranslator, slowWrites } from './support/browserStandIns';
import { launchWith, queryStored } from './support/phrasebookFile';
import {
  addPhrase,
  boxOf,
  button,
  editPhrase,
  rowOf,
  save,
  shown,
  sources,
  tap,
} from './support/steps';
import { expect, test } from './support/test';

async function openNewPhrase(page, collection) {
  await launchWith(page, collection);
  await tap(shown(page, 'add-phrase'));
}

for (const [lang, steps, word] of [
  ['zh-Hans', ['n', 'ni', 'ni h', 'ni hao'], '你好'],
  ['ja', ['え', 'えk', 'えき', '駅'], '駅'],
]) {
  test(`composing ${lang} survives arriving suggestions`, async ({
    page,
    context,
  }) => {
    const answers = Object.fromEntries(
      [...steps, word].map((text, at) => [text, `Answer ${at}`]),
    );
    await replaceTranslator(page, 'available', answers);
    await openNewPhrase(page, { pair: [lang, 'en'], phrases: [] });
    const source = page.getByTestId('source');
    await expect(source).toBeFocused();
    await page.evaluate(() => {
      globalThis.compositions = 0;
      addEventListener('compositionstart', () => globalThis.compositions++);
    });

    const cdp = await context.newCDPSession(page);
    for (const text of steps) {
      const caret = { selectionStart: text.length, selectionEnd: text.length };
      await cdp.send('Input.imeSetComposition', { text, ...caret });
      await expect(page.getByTestId('translation')).toHaveValue(answers[text]);
    }
    await cdp.send('Input.insertText', { text: word });
    await expect(source).toHaveValue(word);
    expect(await page.evaluate('compositions')).toBe(1);
  });
}

test('Download fetches the pack and translates the waiting phrase', async ({
  page,
}) => {
  await replaceTranslator(page, 'downloadable', { Water: 'Agua' });
  await openNewPhrase(page, SPAIN);
  await page.getByTestId('source').fill('Water');
  await tap(button(page, 'Download'));
  await expect(page.getByTestId('translation')).toHaveValue('Agua');
  await expect(page.getByText('Language pack needed')).toHaveCount(0);
});

test('a withdrawn suggestion moves nothing', async ({ page }) => {
  await replaceTranslator(page, 'available', { Help: '请帮帮我，'.repeat(9) });
  await openNewPhrase(page, CHINA);
  await page.getByTestId('source').fill('Help');
  await page.getByTestId('use-translation').waitFor();
  await page.waitForTimeout(100);
  const before = await boxOf(page.getByTestId('romanization'));
  await page.keyboard.type('!');
  await expect(page.getByTestId('use-translation')).toHaveCount(0);
  expect((await boxOf(page.getByTestId('romanization'))).y).toBeCloseTo(
    before.y,
    0,
  );
});

test('lines come and go without moving a field, and a long reading gives its room back', async ({
  page,
}) => {
  await replaceTranslator(page, 'available', { 'Thank you all': '谢谢大家' });
  await launchWith(page, CHINA);
  await editPhrase(page, 'Thank you');
  const places = async () => [
    (await boxOf(page.getByTestId('romanization'))).y,
    (await boxOf(button(page, 'Delete phrase'))).y,
  ];
  const before = await places();
  await page.getByTestId('source').fill('Thank you all');
  await expect(page.getByText('Check the translation')).toBeVisible();
  expect(await places()).toEqual(before);
  await page.getByText('谢谢大家').waitFor();
  expect(await places()).toEqual(before);

  await page.getByTestId('romanization').fill('mine');
  await page.getByTestId('translation').fill('谢谢'.repeat(40));
  await expect.poll(places).not.toEqual(before);
  await page.getByTestId('translation').fill('谢');
  await expect.poll(places).toEqual(before);
});

test('typing replaces a fill that landed in the focused field', async ({
  page,
}) => {
  await replaceTranslator(page, 'available', { Water: 'Agua' });
  await openNewPhrase(page, SPAIN);
  const translation = page.getByTestId('translation');
  await page.getByTestId('source').fill('Water');
  await translation.tap();
  await expect(translation).toHaveValue('Agua');
  await page.keyboard.type('Un vaso');
  await expect(translation).toHaveValue('Un vaso');
});

test('a slow write takes no typing and asks no question', async ({ page }) => {
  await launchWith(page, SPAIN);
  await editPhrase(page, 'Thank you');
  const translation = page.getByTestId('translation');
  await translation.fill('Mil gracias');
  await slowWrites(page, 2000);
  await tap(page.getByTestId('save'));
  await translation.focus();
  await page.keyboard.type('!');
  await expect(translation).toHaveValue('Mil gracias');
  await expect(page.getByTestId('cancel')).toBeDisabled();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(rowOf(page, 'Thank you')).toContainText('Mil gracias');
});

test('with room for a keyboard, the field, its chip and Save stay in view', async ({
  page,
}) => {
  await launchWith(page, CHINA);
  await editPhrase(page, 'How much is it?');
  await page.getByTestId('romanization').focus();
  await page.setViewportSize({ width: 320, height: 280 });
  for (const id of ['romanization', 'use-romanization', 'save']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  }
});

test('a megabyte is refused by name and not cut', async ({ page }) => {
  await openNewPhrase(page, CHINA);
  await page.getByTestId('source').fill('Too much');
  const paste = 'a long paste '.repeat(80_660);
  await page.getByTestId('translation').fill(paste);
  await expect(page.getByText(/The translation is too long/)).toBeVisible();
  await expect(page.getByTestId('save')).toBeDisabled();
  expect((await page.getByTestId('translation').inputValue()).length).toBe(
    paste.length,
  );
});

test('markup, SQL and emoji are stored and shown as text', async ({ page }) => {
  const source = `<img src=x> '); DROP TABLE phrases; --`;
  const translation = '👨‍👩‍👧 𠮷\n\u200fمرحبا';
  await launchWith(page, { pair: ['en', 'es'], phrases: [] });
  await addPhrase(page, source, `${translation}\0`);
  await page.reload();
  await expect(sources(page)).toHaveText([source]);
  expect(await queryStored(page, 'SELECT translation FROM phrases')).toEqual([
    { translation },
  ]);
});

test('going back asks before discarding, in a dialog that holds focus', async ({
  page,
}) => {
  await openNewPhrase(page, SPAIN);
  await page.getByTestId('source').fill('Not yet saved');
  await page.goBack();
  const keep = page.getByRole('button', { name: 'Keep editing' });
  await expect(keep).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(keep).toBeFocused();
  await tap(keep);
  await expect(page.getByTestId('source')).toHaveValue('Not yet saved');

  await page.goBack();
  await tap(button(page, 'Discard'));
  await expect(sources(page)).toHaveCount(5);
});

test('a reloaded editor finds its phrase and returns to the list', async ({
  page,
}) => {
  await launchWith(page, SPAIN);
  await editPhrase(page, 'Thank you');
  await page.getByTestId('source').waitFor();
  await page.reload();
  await page.getByTestId('translation').fill('Muchas gracias');
  await save(page);
  await expect(rowOf(page, 'Thank you')).toContainText('Muchas gracias');
});
