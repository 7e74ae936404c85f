import { DatabaseSync } from 'node:sqlite';

import type { Page } from '@playwright/test';

import { createSqliteDevice } from '@/test/nodeSqlite';
import { seed, type SeededCollection } from '@/test/seed';

import { readStoredFile, replaceStoredFile } from './storedFile';

export async function phrasebookFile(...collections: SeededCollection[]) {
  const device = createSqliteDevice();
  await seed(device, collections);
  return device.file().serialize();
}

export async function launchWith(
  page: Page,
  ...collections: SeededCollection[]
) {
  await replaceStoredFile(page, await phrasebookFile(...collections));
  await page.goto('/');
  await page.getByTestId('add-phrase').waitFor();
}

/** Leaves the app and queries what it stored. */
export async function queryStored(page: Page, sql: string) {
  using database = new DatabaseSync(':memory:');
  database.deserialize(await readStoredFile(page));
  return database
    .prepare(sql)
    .all()
    .map(row => ({ ...row }));
}
