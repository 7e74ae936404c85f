import { screen } from '@testing-library/react-native';

import { failStatement } from '@/test/databaseFile';
import { alerts, button, launchApp, listed, tap } from '@/test/launchApp';
import { CHINA, SPAIN } from '@/test/samples';

test('launches into the collection last opened, with Collections behind it', async () => {
  const app = await launchApp({ collections: [SPAIN, CHINA] });
  await tap('Back');
  await tap(/Chinese/);
  await app.relaunch();
  expect(listed()[0]).toBe('Hello');
  await tap('Back');
  expect(button('New pair')).toBeOnTheScreen();
});

test('launches into Collections when none was last opened', async () => {
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite =>
      sqlite.file().exec('UPDATE settings SET last_collection_id = NULL'),
  });
  expect(screen.getByRole('heading')).toHaveTextContent('Collections');
});

test('a failed open offers Retry and resets nothing', async () => {
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite => failStatement(sqlite, 0),
  });
  expect(alerts()).toEqual(["Couldn't open your phrasebook"]);
  await tap('Retry');
  expect(listed()).toHaveLength(5);
});

test('a launch writes nothing, and checks the file only after reading the list', async () => {
  const statements = [];
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite =>
      (sqlite.beforeStatement = sql => statements.push(sql)),
  });
  expect(listed()).toHaveLength(5);
  expect(statements).not.toContain('BEGIN IMMEDIATE');
  expect(statements.at(-1)).toMatch(/quick_check/);
});

test('damage that no read meets is still reported', async () => {
  await launchApp({
    collections: [SPAIN],
    beforeLaunch: sqlite =>
      sqlite
        .file()
        .exec(
          `PRAGMA ignore_check_constraints = ON; UPDATE phrases SET translation = ''`,
        ),
  });
  expect(screen.getByText(/may be damaged/)).toBeOnTheScreen();
});

test('a file from a newer version is named as such', async () => {
  await launchApp({
    beforeLaunch: sqlite => sqlite.file().exec('PRAGMA user_version = 99'),
  });
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
});

test('a screen that throws offers a way back', async () => {
  const app = await launchApp({ collections: [SPAIN] });
  console.error.mockImplementation(() => {});
  const collator = jest.spyOn(Intl, 'Collator').mockImplementation(() => {
    throw new Error('The device has no collation data');
  });
  await tap('Back');
  await tap('New pair');
  await tap(/^Second language/);
  expect(alerts()).toEqual(['Something went wrong']);
  collator.mockRestore();
  console.error.mockClear();
  await tap('Back to collections');
  expect(button('English to Spanish, 5 phrases')).toBeOnTheScreen();
  expect(app.stored('SELECT id FROM phrases')).toHaveLength(5);
});
