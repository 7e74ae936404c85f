import { DatabaseSync } from 'node:sqlite';

import type { Page } from '@playwright/test';

import { openStorage } from '@/db/openStorage';
import type { LangCode } from '@/phrasebook/languages';
import { createSqliteDevice } from '@/test/nodeSqlite';

import { readStoredFile, replaceStoredFile } from './storedFile';

export interface SeededCollection {
  pair: [LangCode, LangCode];
  phrases: readonly (readonly [string, string, (string | null)?])[];
}

/** A database written by the app's own storage code; the first collection opens. */
export async function phrasebookFile(...collections: SeededCollection[]) {
  const device = createSqliteDevice();
  const storage = await openStorage(device);
  if (typeof storage === 'string') throw new Error(storage);

  for (const [index, { pair, phrases }] of collections.entries()) {
    const [firstLang, secondLang] = pair;
    const id = await storage.collections.findOrCreate({
      firstLang,
      secondLang,
    });
    if (index === 0) await storage.settings.setLastCollection(id);
    for (const [sourceText, translation, romanization = null] of phrases) {
      await storage.phrases.add(id, {
        sourceText,
        translation,
        romanization,
        translationOrigin: 'manual',
        romanizationOrigin: romanization === null ? 'none' : 'suggested',
      });
    }
  }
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
