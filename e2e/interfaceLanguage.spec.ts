import { messagesFor } from '@/i18n/messages';
import { JAPAN_FROM_ARABIC, SPAIN } from '@/test/samples';

import { launchWith } from './support/phrasebookFile';
import {
  addPhrase,
  boxOf,
  createPair,
  editPhrase,
  shown,
  tap,
} from './support/steps';
import { expect, test } from './support/test';

const DEVICES = {
  'en-GB': 'en',
  'zh-CN': 'zh-Hans',
  'hi-IN': 'hi',
  'es-MX': 'es',
  'ar-EG': 'ar',
  'fr-CA': 'fr',
  'bn-BD': 'bn',
  'pt-PT': 'pt',
  'ru-RU': 'ru',
  'id-ID': 'id',
  'de-DE': 'en',
  'he-IL': 'en',
  'zh-TW': 'en',
};

for (const [device, locale] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use({ locale: device });
    test(`gets the ${locale} interface from its first launch`, async ({
      page,
    }) => {
      const { t } = messagesFor(locale);
      await page.goto('/');
      await expect(page.getByRole('heading')).toHaveText(t('choosePair'));
      await expect(page.locator('html')).toHaveAttribute('lang', locale);
      await createPair(page, 'en', 'ja');
      await expect(page.getByText(t('noPhrases'))).toBeVisible();

      await addPhrase(page, 'Where?', 'どこ？');
      const handle = await boxOf(shown(page, 'drag-handle'));
      const speaker = await boxOf(shown(page, 'speak'));
      expect(handle.x > speaker.x).toBe(locale === 'ar');
    });
  });
}

/** Whether the text's last character is drawn to the left of its first. */
const runsLeftward = text =>
  text.evaluate(({ firstChild: node }) => {
    const range = document.createRange();
    const [first, last] = [0, node.length - 1].map(at => {
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      return range.getBoundingClientRect().x;
    });
    return last < first;
  });

test('an Arabic phrase runs right to left in the English interface', async ({
  page,
}) => {
  await launchWith(page, JAPAN_FROM_ARABIC);
  expect(await runsLeftward(page.getByText('Wi-Fi مجاني!'))).toBe(true);
  await expect(page.getByText('駅はどこですか？')).toHaveAttribute(
    'lang',
    'ja',
  );
  await editPhrase(page, 'Wi-Fi مجاني!');
  await expect(page.getByTestId('source')).toHaveCSS('direction', 'rtl');
  await expect(page.getByTestId('romanization')).toHaveCSS('direction', 'ltr');
});

test('the language changes while the app runs, and the draft stays', async ({
  page,
}) => {
  await launchWith(page, SPAIN);
  await tap(shown(page, 'add-phrase'));
  await page.getByTestId('source').fill('Half a thought');
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['ar', 'en'] });
    dispatchEvent(new Event('languagechange'));
  });
  await expect(page.getByTestId('save')).toHaveText(
    messagesFor('ar').t('save'),
  );
  expect((await boxOf(page.getByTestId('save'))).x).toBeLessThan(50);
  await expect(page.getByTestId('source')).toHaveValue('Half a thought');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });
  const { t } = messagesFor('ar');

  test('an English phrase runs left to right', async ({ page }) => {
    await launchWith(page, SPAIN);
    expect(await runsLeftward(page.getByText('Where is the beach?'))).toBe(
      false,
    );
  });

  test('the slider grows to the left', async ({ page }) => {
    await page.goto('/settings');
    const slider = page.getByRole('slider');
    await slider.click({ position: { x: 5, y: 20 } });
    await expect(slider).toHaveAttribute('aria-valuenow', '0.7');
    await slider.press('ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuenow', '0.65');
    expect(
      (await boxOf(page.getByRole('button', { name: t('back') }))).x,
    ).toBeGreaterThan(300);
  });
});
