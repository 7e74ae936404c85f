import { failStatement } from '@/test/databaseFile';
import { alerts, button, launchApp, listed, tap } from '@/test/launchApp';
import { SPAIN } from '@/test/samples';

async function choose(picker, language) {
  await tap(new RegExp(`^${picker} language`));
  await tap(language, 'radio');
}

test('1. Pair creation', async () => {
  await launchApp();
  expect(button('Continue')).toBeDisabled();
  await choose('Second', 'Japanese');
  await tap('Continue');
  expect(alerts()).toEqual(['No phrases yet. Tap + to add one']);
  // Continue replaced Choose pair, so Collections is next behind.
  await tap('Back');
  expect(button('English to Japanese, 0 phrases')).toBeOnTheScreen();
});

test('2. Same-language pair', async () => {
  await launchApp();
  await choose('First', 'French');
  await choose('Second', 'French');
  expect(button('Continue')).toBeDisabled();
  expect(alerts()).toEqual(['Choose two different languages']);
});

test('11. Interface fallback', async () => {
  await launchApp({ locale: 'de-DE' });
  expect(button('First language: German')).toBeOnTheScreen();
});

test.each([
  ['an existing direction opens its collection', 'English', 'Spanish', 5],
  ['the reverse direction is a new one', 'Spanish', 'English', 0],
])('%s', async (_, first, second, count) => {
  await launchApp({ collections: [SPAIN], url: '/choose-pair' });
  await choose('First', first);
  await choose('Second', second);
  await tap('Continue');
  expect(button('Add phrase')).toBeOnTheScreen();
  expect(listed()).toHaveLength(count);
});

test('a failed write keeps the choice for another try', async () => {
  const app = await launchApp();
  await choose('Second', 'Thai');
  failStatement(app.sqlite, 0, { matching: /INSERT/ });
  await tap('Continue');
  expect(alerts()).toEqual(["Couldn't save. Try again"]);
  await tap('Continue');
  expect(app.stored('SELECT second_lang FROM collections')).toEqual([
    { second_lang: 'th' },
  ]);
});
