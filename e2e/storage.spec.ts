import { CHINA, SPAIN } from '@/test/samples';

import { launchWith, phrasebookFile } from './support/phrasebookFile';
import { addPhrase, button, shown, sources, tap } from './support/steps';
import { readStoredFile, replaceStoredFile } from './support/storedFile';
import { expect, test } from './support/test';

const PAGE = 4096;
const WRITE_VERSION_OFFSET = 18;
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
  ['unreadable', file => file.fill('not a database', 0, 200), /is damaged/],
  [
    'newer',
    file => file.writeUInt32BE(99, USER_VERSION_OFFSET),
    /newer version/,
  ],
]) {
  test(`a file that is ${name} is named as such and left untouched`, async ({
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

for (const [name, spoil] of [
  ['a zeroed index', file => file.fill(0, 6 * PAGE, 7 * PAGE)],
  ['a misspelt table', file => file.write('x', file.indexOf('source_text'))],
  ['a read-only mark', file => file.writeUInt8(3, WRITE_VERSION_OFFSET)],
]) {
  test(`a file with ${name} is repaired and kept, and later saves last`, async ({
    page,
  }) => {
    const file = Buffer.from(await phrasebookFile(SPAIN));
    spoil(file);
    await replaceStoredFile(page, file);
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('Recovered 5 phrases');
    await tap(button(page, 'Close'));
    await addPhrase(page, 'Water', 'Agua');
    await page.goto('/');
    await expect(sources(page)).toHaveCount(6);
    expect((await readStoredFile(page)).equals(file)).toBe(true);
  });
}

test('a draft outlives the browser', async ({ restartBrowser }) => {
  let page = await restartBrowser();
  await launchWith(page, SPAIN);
  await tap(shown(page, 'add-phrase'));
  await page.getByTestId('source').fill('Half a thought');

  page = await restartBrowser();
  await tap(shown(page, 'add-phrase'));
  await expect(page.getByTestId('source')).toHaveValue('Half a thought');
});

test('a backup moves the phrases to a new phone', async ({
  page,
  restartBrowser,
}) => {
  await launchWith(page, CHINA, SPAIN);
  await tap(button(page, 'Settings'));
  const downloading = page.waitForEvent('download');
  await tap(page.getByTestId('save-backup'));
  const backup = await (await downloading).path();

  const newPhone = await restartBrowser();
  const choosing = newPhone.waitForEvent('filechooser');
  await tap(newPhone.getByTestId('restore-backup'));
  await (await choosing).setFiles(backup);
  await expect(newPhone.getByRole('alert')).toContainText('Added 12 phrases');
  await tap(newPhone.getByTestId('collection-row').first());
  await expect(sources(newPhone)).toHaveText(
    CHINA.phrases.map(([text]) => text),
  );
});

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
