import { SPAIN } from '@/test/samples';

import { launchWith, phrasebookFile } from './support/phrasebookFile';
import { addPhrase, button, sources, tap } from './support/steps';
import { readStoredFile, replaceStoredFile } from './support/storedFile';
import { expect, test } from './support/test';

const USER_VERSION_OFFSET = 60;

test('a second tab is told why, and opens once the first has closed', async ({
  page,
  context,
}) => {
  await launchWith(page, SPAIN);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();

  await addPhrase(page, 'Still writing', 'Sigo escribiendo');
  await page.close();
  await tap(second.getByRole('button', { name: 'Retry' }));
  await expect(sources(second)).toHaveCount(6);
});

for (const [name, spoil, message] of [
  ['damaged', file => file.fill('not a database', 0, 200), /may be damaged/],
  [
    'newer',
    file => file.writeUInt32BE(99, USER_VERSION_OFFSET),
    /newer version/,
  ],
]) {
  test(`a ${name} file is named as such and left untouched`, async ({
    page,
  }) => {
    const file = Buffer.from(await phrasebookFile(SPAIN));
    spoil(file);
    await replaceStoredFile(page, file);
    await page.goto('/');
    await tap(button(page, 'Retry'));
    await expect(page.getByText(message)).toBeVisible();
    expect((await readStoredFile(page)).equals(file)).toBe(true);
  });
}

test('the speech rate survives a restart', async ({ restartBrowser }) => {
  let page = await restartBrowser();
  await launchWith(page, SPAIN);
  await tap(button(page, 'Settings'));
  await page.getByRole('slider').press('Home');
  await page.getByRole('slider').press('ArrowRight');
  await tap(button(page, 'Back'));

  page = await restartBrowser();
  await tap(button(page, 'Settings'));
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    '0.35',
  );
});

test('reloading again and again never finds the file locked', async ({
  page,
}) => {
  await launchWith(page, SPAIN);
  for (let reload = 0; reload < 10; reload++) {
    await page.reload();
    await expect(sources(page)).toHaveCount(5);
  }
});
