import { numbered } from '@/test/samples';

import { slowLaterPages } from './support/browserStandIns';
import { launchWith, queryStored } from './support/phrasebookFile';
import {
  centreOf,
  dragOnto,
  lift,
  LONG_PRESS_MS,
  press,
  touchscreen,
} from './support/pointer';
import {
  addPhrase,
  boxOf,
  editPhrase,
  rowOf,
  save,
  shown,
  sources,
} from './support/steps';
import { expect, test } from './support/test';

const row = (page, number) => rowOf(page, `Phrase ${number}`);

const upTo = count => Array.from({ length: count }, (_, index) => index + 1);

async function storedOrder(page) {
  // A drop shows before it is stored.
  await page.waitForTimeout(500);
  const rows = await queryStored(
    page,
    'SELECT source_text FROM phrases ORDER BY sort_index',
  );
  return rows.map(({ source_text }) => Number(source_text.split(' ')[1]));
}

async function expectShownInOrder(page, ...numbers) {
  const run = numbers.map(number => `Phrase ${number},`).join('');
  await expect
    .poll(async () => `${await sources(page).allTextContents()},`)
    .toContain(run);
}

/** Scrolls by wheel until the row stands in the upper half of the screen. */
async function scrollTo(page, number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    const isDrawn = (await row(page, number).count()) > 0;
    const distance = isDrawn ? (await boxOf(row(page, number))).y - 250 : 900;
    await page.mouse.wheel(0, distance);
    expect(Math.abs(distance)).toBeLessThan(5);
  }).toPass({ intervals: [150] });
}

for (const kind of ['mouse', 'touch']) {
  test.describe(kind, () => {
    test('8. Order survives relaunch, in a scrolled list', async ({
      restartBrowser,
    }) => {
      let page = await restartBrowser();
      await launchWith(page, numbered(200));
      await scrollTo(page, 80);
      await dragOnto(row(page, 83), row(page, 80), kind);
      await expectShownInOrder(page, 79, 83, 80, 81, 82, 84);
      await dragOnto(row(page, 80), row(page, 82), kind);
      await expectShownInOrder(page, 79, 83, 81, 82, 80, 84);

      page = await restartBrowser();
      await row(page, 1).waitFor();
      expect((await storedOrder(page)).slice(78, 84)).toEqual([
        79, 83, 81, 82, 80, 84,
      ]);
    });

    test('a row held at the edge scrolls far past what was drawn', async ({
      page,
    }) => {
      await launchWith(page, numbered(70));
      await scrollTo(page, 12);
      const held = await lift(row(page, 12), kind);
      await held.moveBy(0, 530);
      await expect(row(page, 70)).toBeInViewport({ ratio: 1, timeout: 60_000 });
      await expect(row(page, 12)).toBeInViewport();
      await page.waitForTimeout(1000);
      await held.release();
      await expectShownInOrder(page, 69, 70, 12);
    });

    test('a drop in place leaves the next drag true', async ({ page }) => {
      await launchWith(page, numbered(40));
      const held = await lift(row(page, 5), kind);
      await held.release();
      await scrollTo(page, 4);
      await dragOnto(row(page, 5), row(page, 6), kind);
      await expectShownInOrder(page, 4, 6, 5, 7);
    });

    test('a row lifted after a swipe stays put and is set down again', async ({
      page,
    }) => {
      await launchWith(page, numbered(5));
      const swipe = await press(row(page, 1).getByTestId('drag-handle'), kind);
      await swipe.moveBy(0, 200);
      await swipe.release();
      const held = await lift(row(page, 2), kind);
      await held.release();
      await editPhrase(page, 'Phrase 4');
      await expect(page.getByTestId('source')).toHaveValue('Phrase 4');
      expect(await storedOrder(page)).toEqual([1, 2, 3, 4, 5]);
    });
  });
}

test.describe('the row stays under the finger, and lands there', () => {
  /** How far the row's handle is from the finger, over several frames. */
  async function drift(target, held, grip = 0) {
    const distances = [];
    for (let look = 0; look < 12; look++) {
      const { centreY } = await boxOf(target.getByTestId('drag-handle'));
      distances.push(Math.abs(centreY + grip - held.position().y));
      await target.page().waitForTimeout(100);
    }
    return Math.max(...distances);
  }

  const firstInView = async page => {
    const texts = await sources(page).evaluateAll(all =>
      all
        .filter(text => text.getBoundingClientRect().top > 150)
        .map(text => text.textContent),
    );
    return Number(texts[1]?.split(' ')[1] ?? 0);
  };

  for (const [edge, first, number] of [
    ['lower', 1, 7],
    ['upper', 4, 3],
  ]) {
    test(`held still at the ${edge} edge, it goes nowhere`, async ({
      page,
    }) => {
      await launchWith(page, numbered(12));
      await page.setViewportSize({ width: 390, height: 820 });
      if (first > 1) await scrollTo(page, first);
      const held = await lift(row(page, number), 'touch');
      expect(held.position().y < 215 || held.position().y > 750).toBe(true);
      const before = await boxOf(row(page, 5));
      await page.waitForTimeout(1200);
      expect(await boxOf(row(page, 5))).toEqual(before);
      await held.release();
      expect(await storedOrder(page)).toEqual(upTo(12));
    });
  }

  test('taller than the list, it goes where the finger does', async ({
    page,
  }) => {
    const collection = numbered(14);
    collection.phrases[8][1] = 'Una frase muy larga '.repeat(20);
    await page.setViewportSize({ width: 375, height: 667 });
    await launchWith(page, collection);
    await scrollTo(page, 9);
    const handle = await boxOf(row(page, 9).getByTestId('drag-handle'));
    expect(handle.height).toBeGreaterThan(550);
    const at = { x: handle.centreX, y: 300 };
    const held = await lift(row(page, 9), 'touch', at);
    await held.moveBy(0, 190);
    expect(await drift(row(page, 9), held, 300 - handle.centreY)).toBeLessThan(
      2,
    );
    await held.release();
    await expectShownInOrder(page, 11, 9);
    expect((await storedOrder(page)).slice(7, 12)).toEqual([8, 10, 11, 9, 12]);
  });

  test('rows measured above it do not pull it away', async ({ page }) => {
    // Latin letters in Chinese rows make every guessed height wrong.
    const phrases = numbered(200).phrases;
    await launchWith(page, { pair: ['en', 'zh-Hans'], phrases });
    await addPhrase(page, 'Phrase 201', '新的');
    await expect(row(page, 201)).toBeInViewport({ ratio: 1 });
    const held = await lift(row(page, 201), 'touch');
    await held.moveBy(0, 160 - held.position().y, 40);
    expect(await drift(row(page, 201), held)).toBeLessThan(3);
    await expect(row(page, 1)).toBeInViewport({ timeout: 30_000 });
    expect(await drift(row(page, 201), held)).toBeLessThan(3);
    await held.release();
    await expectShownInOrder(page, 201, 1, 2);
    expect((await storedOrder(page))[0]).toBe(201);
  });

  test('held at the edge, the list gathers speed', async ({ page }) => {
    await launchWith(page, numbered(2000));
    const held = await lift(row(page, 2), 'touch');
    await held.moveBy(0, 835 - held.position().y, 40);
    await expect(row(page, 2)).toBeInViewport();
    await expect
      .poll(() => firstInView(page), { timeout: 30_000 })
      .toBeGreaterThan(400);
    expect(await drift(row(page, 2), held)).toBeLessThan(3);
    await held.moveBy(0, -300, 40);
    await page.waitForTimeout(1000);
    const before = await boxOf(row(page, 2));
    await held.release();
    await page.waitForTimeout(1000);
    const after = await boxOf(row(page, 2));
    expect(Math.abs(after.centreY - before.centreY)).toBeLessThan(70);
    expect((await storedOrder(page)).indexOf(2)).toBeGreaterThan(400);
  });

  test('a flick lands where it ends', async ({ page }) => {
    await launchWith(page, numbered(12));
    const [from, to] = [await boxOf(row(page, 1)), await boxOf(row(page, 4))];
    const held = await lift(row(page, 1), 'touch');
    await held.moveBy(0, to.y - from.y, 110);
    await held.release();
    await expectShownInOrder(page, 2, 3, 4, 1, 5);
  });

  test('a touch that the system cancels moves nothing', async ({ page }) => {
    await launchWith(page, numbered(6));
    const before = await boxOf(row(page, 1));
    const held = await lift(row(page, 1), 'touch');
    await held.moveBy(0, 250);
    await held.cancel();
    await expect.poll(() => boxOf(row(page, 1))).toEqual(before);
    await dragOnto(row(page, 6), row(page, 5), 'touch');
    expect(await storedOrder(page)).toEqual([1, 2, 3, 4, 6, 5]);
  });

  test('a second finger that stays longer does not take it', async ({
    page,
  }) => {
    await launchWith(page, numbered(6));
    const handle = row(page, 1).getByTestId('drag-handle');
    const thumb = { ...(await centreOf(handle)), id: 0 };
    const stray = { ...(await centreOf(row(page, 6))), id: 1 };
    const target = await centreOf(row(page, 2));
    const touch = await touchscreen(page);
    await touch('touchStart', thumb);
    await page.waitForTimeout(LONG_PRESS_MS);
    while (thumb.y < target.y) {
      thumb.y += 10;
      await touch('touchMove', thumb);
    }
    await touch('touchStart', thumb, stray);
    await touch('touchEnd', thumb);
    await touch('touchMove', { ...stray, y: stray.y + 6 });
    await touch('touchEnd');
    expect(await storedOrder(page)).toEqual([2, 1, 3, 4, 5, 6]);
  });

  test('lifted while pages still arrive, it stays lifted', async ({ page }) => {
    await launchWith(page, numbered(2500));
    await slowLaterPages(page, 1500);
    await page.reload();
    const held = await lift(row(page, 1), 'touch');
    await held.moveBy(0, 200);
    await page.waitForTimeout(4500);
    expect(await drift(row(page, 1), held)).toBeLessThan(2);
    await held.release();
    await expectShownInOrder(page, 3, 1, 4);
  });

  test('with reduced motion, a drop in place leaves every row in its place', async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await launchWith(page, numbered(4));
    const places = () => Promise.all([1, 2].map(n => boxOf(row(page, n))));
    const before = await places();
    const held = await lift(row(page, 1), 'touch');
    await held.moveBy(0, 100);
    await held.moveBy(0, -85);
    await held.release();
    await expect.poll(places).toEqual(before);
  });
});

test('a drag is true after scrolling up from a new phrase', async ({
  page,
}) => {
  await launchWith(page, numbered(2000));
  await addPhrase(page, 'Phrase 2001', 'Frase 2001');
  await expect(row(page, 2001)).toBeInViewport({ ratio: 1 });
  await page.mouse.move(200, 400);
  for (let turn = 0; turn < 8; turn++) {
    await page.mouse.wheel(0, -500);
    await page.waitForTimeout(150);
  }
  await scrollTo(page, 1965);
  await dragOnto(row(page, 1968), row(page, 1965), 'mouse');
  await expectShownInOrder(page, 1964, 1968, 1965, 1966, 1967, 1969);
});

test('an edit keeps the list where it was', async ({ page }) => {
  await launchWith(page, numbered(200));
  await scrollTo(page, 60);
  const before = await boxOf(row(page, 60));
  await editPhrase(page, 'Phrase 60');
  await page
    .getByTestId('translation')
    .fill('Una frase mucho más larga '.repeat(3));
  await save(page);
  await expect(row(page, 60)).toContainText('mucho');
  expect((await boxOf(row(page, 60))).y).toBeCloseTo(before.y, 0);
  await dragOnto(row(page, 62), row(page, 61), 'mouse');
  await expectShownInOrder(page, 60, 62, 61, 63);
});

test('a finger on a row scrolls the list, and opens nothing', async ({
  page,
}) => {
  await launchWith(page, numbered(40));
  const held = await press(row(page, 6).getByTestId('phrase-text'), 'touch');
  await held.moveBy(0, -400);
  await held.release();
  await expect(row(page, 1)).not.toBeInViewport();
  await expect(page.getByTestId('source')).toHaveCount(0);
});

test('arrow keys move a row and keep its focus', async ({ page }) => {
  await launchWith(page, numbered(4));
  await row(page, 1).getByTestId('drag-handle').focus();
  // A long press by key lifts nothing.
  await page.keyboard.press('Enter', { delay: 500 });
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectShownInOrder(page, 2, 3, 1, 4);
});

test('nothing can be dragged during a search', async ({ page }) => {
  await launchWith(page, numbered(3));
  await page.getByTestId('search').fill('phrase');
  await expect(
    page.getByText('Clear the search to reorder phrases'),
  ).toBeVisible();
  await expect(shown(page, 'drag-handle').first()).toBeDisabled();
  await dragOnto(row(page, 3), row(page, 1), 'mouse');
  expect(await storedOrder(page)).toEqual([1, 2, 3]);
});
