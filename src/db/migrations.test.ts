import { copyFileSync, readFileSync } from 'node:fs';

import { loadBook, phrase } from '@/test/book';
import { launchOn } from '@/test/damage';
import {
  expectSound,
  failStatement,
  scratchPaths,
  select,
} from '@/test/databaseFile';

import { MIGRATIONS } from './migrations';
import { openStorage } from './openStorage';

const newPath = scratchPaths();
const schemaOf = ({ file }) =>
  select(file, 'SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'a version %i file',
  version => {
    const fixture = require.resolve(`./fixtures/version${version}.db`);
    const held = jest.requireActual(`./fixtures/version${version}.json`);

    function openCopy() {
      const path = newPath();
      copyFileSync(fixture, path);
      return loadBook({ path, pair: held.collections[0] });
    }

    test('is kept at that version', () => {
      const USER_VERSION_OFFSET = 60;
      expect(readFileSync(fixture).readInt32BE(USER_VERSION_OFFSET)).toBe(
        version,
      );
    });

    test('opens whole', async () => {
      const { registry, storage, file } = await openCopy();
      const collections = [];
      for (const { id, firstLang, secondLang } of await registry.list()) {
        const store = registry.storeOf(id);
        await store.load();
        const phrases = store
          .getState()
          .phrases.map(row => [
            row.sourceText,
            row.translation,
            row.romanization,
            row.translationOrigin,
            row.romanizationOrigin,
          ]);
        const draft = store.drafts.get(null) ?? undefined;
        collections.push({ firstLang, secondLang, phrases, draft });
      }
      const { speechRate, lastCollectionId } = await storage.settings.read();
      const last = await storage.collections.find(lastCollectionId);

      expect({
        speechRate,
        lastCollection: last.secondLang,
        collections,
      }).toEqual(held);
      expectSound(file);
    });

    test('can be read on a full disk, and is upgraded once there is room', async () => {
      const path = newPath();
      copyFileSync(fixture, path);
      const { phrases, device } = await launchOn(path, openStorage, full =>
        failStatement(full, 0, { matching: /COMMIT/, inARow: Infinity }),
      );
      expect(phrases).toHaveLength(
        held.collections.flatMap(each => each.phrases).length,
      );
      device.beforeStatement = () => {};
      await phrases[0].store.add(phrase('new'));
      expect(select(device.file(), 'PRAGMA user_version')).toEqual([
        { user_version: MIGRATIONS.length },
      ]);
    });

    test('ends with the schema of a new file, and takes writes', async () => {
      const book = await openCopy();
      expect(schemaOf(book)).toEqual(schemaOf(await loadBook()));

      const [first, ...rest] = book.stored();
      await book.store.add(phrase('new'));
      await book.drop('new', first);
      expect(book.stored()).toEqual([first, 'new', ...rest]);
    });
  },
);
