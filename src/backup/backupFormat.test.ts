import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { EN_ES, EN_RU, openBook, phrase } from '@/test/book';
import { createFilePickerStandIn } from '@/test/standIns/filePicker';

import { decodeBackup, encodeBackup, MAX_BACKUP_BYTES } from './backupFormat';
import { saveBackup } from './backups';

const TEXT = readFileSync(require.resolve('./fixtures/version1.json'), 'utf8');
const { collections } = JSON.parse(TEXT);
const decode = (text, encoding) => decodeBackup(Buffer.from(text, encoding));
const edited = change => {
  const backup = JSON.parse(TEXT);
  change(backup);
  return JSON.stringify(backup);
};

test('a version 1 backup restores whole, and is saved again as it was', async () => {
  const { storage, registry, id } = await openBook();
  await registry.remove(id);
  expect(await storage.copyIn(decode(TEXT))).toBe(
    collections.flatMap(each => each.phrases).length,
  );
  const saved = Buffer.from(encodeBackup(await storage.copyOut()));
  expect(JSON.parse(saved)).toEqual(JSON.parse(TEXT));
});

test.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['Windows line ends', TEXT.replaceAll('\n', '\r\n')],
  ['no layout', JSON.stringify(JSON.parse(TEXT))],
  [
    'escaped letters',
    TEXT.replace(
      /[^\0-~]/g,
      unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  ],
  ['times with an offset', TEXT.replace(/(\d)Z"/g, '$1+00:00"')],
  ['capitals in an origin', TEXT.replaceAll('"machine"', '"Machine "')],
  ['a field of its own', edited(backup => (backup.note = 'Japan'))],
])('a backup re-saved with %s is the same', (_, text) => {
  expect(decode(text)).toEqual(collections);
});

test('a backup cut anywhere past its first line says so', () => {
  const bytes = Buffer.from(TEXT.trimEnd());
  for (let length = 50; length < bytes.length; length++) {
    expect(decodeBackup(bytes.subarray(0, length))).toEqual({
      fault: 'incomplete',
    });
  }
});

test.each([
  ['', { fault: 'incomplete' }],
  ['Dear diary', { fault: 'foreign' }],
  ['null', { fault: 'foreign' }],
  ['{"collections":[]}', { fault: 'foreign' }],
  [edited(backup => (backup.version = 2)), { fault: 'newer' }],
  [
    edited(backup => (backup.collections[1].secondLang = 'xx')),
    { fault: 'badCollection', collection: 2 },
  ],
  [
    edited(backup => (backup.collections[0].phrases[1].translation = ' ')),
    { fault: 'badPhrase', collection: 1, phrase: 2 },
  ],
  [
    edited(backup => {
      backup.collections[0].phrases[0].romanization = 'a'.repeat(501);
    }),
    { fault: 'badPhrase', collection: 1, phrase: 1 },
  ],
])('refusal %# names its cause', (text, fault) => {
  expect(decode(text)).toEqual(fault);
});

test.each(['utf16le', 'latin1'])('%s is refused, never misread', encoding => {
  expect(decode(`\ufeff${TEXT} é`, encoding)).toEqual({ fault: 'notUtf8' });
});

test('a phrase edited since the backup is neither overwritten nor added again', async () => {
  const book = await openBook({ labels: ['A'] });
  const backup = await book.storage.copyOut();
  await book.storage.phrases.update(book.id, book.idOf('A'), phrase('B'));
  await book.storage.copyIn(backup);
  expect(book.stored()).toEqual(['B']);
});

test('a backup too large to restore is not written', async () => {
  const picker = createFilePickerStandIn();
  const phrases = [phrase('a'.repeat(MAX_BACKUP_BYTES / 2))];
  const outcome = await saveBackup(picker, async () => [{ ...EN_ES, phrases }]);
  expect([outcome, picker.name]).toEqual([{ fault: 'tooLarge' }, null]);
});

test('restoring keeps what is there, adds the rest in order, and adds nothing twice', async () => {
  const copy = fc.record(
    {
      id: fc.constantFrom('first', 'second', 'third'),
      sourceText: fc.constantFrom('A', 'B', 'C'),
    },
    { requiredKeys: ['sourceText'] },
  );
  const copies = fc.uniqueArray(copy, { selector: each => each.id ?? {} });
  const backup = fc.tuple(copies, copies).map(lists =>
    [EN_ES, EN_RU].map((pair, at) => ({
      ...pair,
      phrases: lists[at].map(each => phrase(each.sourceText, each)),
    })),
  );
  await fc.assert(
    fc.asyncProperty(backup, backup, async (older, newer) => {
      const { storage, rows, stored } = await openBook();
      await storage.copyIn(older);
      expect(stored()).toEqual(older[0].phrases.map(each => each.sourceText));
      const before = rows();
      await storage.copyIn(newer);
      expect(rows().slice(0, before.length)).toEqual(before);
      expect(rows().length).toBeGreaterThanOrEqual(newer[0].phrases.length);
      expect(await storage.copyIn(newer)).toBe(0);
    }),
    { seed: 1 },
  );
});
