import { AxeBuilder } from '@axe-core/playwright';

import { messagesFor } from '@/i18n/messages';
import { CHINA, JAPAN_FROM_ARABIC, TALL_SCRIPTS } from '@/test/samples';

import {
  clippedTexts,
  doubleTextSize,
  smallTargets,
} from './support/layoutChecks';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const COLLECTIONS = [TALL_SCRIPTS, CHINA, JAPAN_FROM_ARABIC];

test('no screen makes a request to another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  await tour(page, messagesFor('en'), COLLECTIONS, async () => {});
  expect([...origins]).toEqual([baseURL]);
});

for (const locale of ['en', 'ar']) {
  test.describe(locale, () => {
    test.use({ locale });
    test('every screen passes axe and has thumb-sized targets', async ({
      page,
    }) => {
      await tour(page, messagesFor(locale), COLLECTIONS, async screen => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(serious, screen).toEqual([]);
        expect.soft(await smallTargets(page), screen).toEqual([]);
      });
    });
  });
}

for (const locale of ['en', 'ar', 'ru', 'hi', 'bn', 'fr']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    test('nothing is clipped at 320 points, also at double text size', async ({
      page,
    }) => {
      await tour(page, messagesFor(locale), COLLECTIONS, async screen => {
        expect.soft(await clippedTexts(page), screen).toEqual([]);
        await doubleTextSize(page);
        expect.soft(await clippedTexts(page), `${screen}, doubled`).toEqual([]);
      });
    });
  });
}
