import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import * as fc from 'fast-check';

import { phrase } from '@/test/book';
import { launchOn, PAGE, stillReadable, usedFile } from '@/test/damage';
import { expectSound, failStatement, scratchPaths } from '@/test/databaseFile';

import { openStorage } from '../openStorage';
import { repairStorage, startAfresh } from './repairStorage';

const newPath = scratchPaths();
const sourcesOf = ({ phrases }) => phrases.map(row => row.sourceText);

let sound;
beforeAll(async () => (sound = await usedFile()));

function fileWith(spoil) {
  const bytes = spoil(Buffer.from(sound.bytes));
  const path = newPath();
  writeFileSync(path, bytes);
  return { path, bytes };
}

const flip = (at, bit) => bytes => {
  bytes[at % bytes.length] ^= 1 << bit;
  return bytes;
};
const zero = page => bytes => {
  const start = (page * PAGE) % bytes.length;
  return bytes.fill(0, start, start + PAGE);
};
const cut = at => bytes =>
  bytes.subarray(0, PAGE + (at % (bytes.length - PAGE)));
const flipInText = text => bytes => flip(bytes.indexOf(text), 0)(bytes);
// The index of ids, which no list reads.
const ZERO_AN_INDEX = zero(5);

// Nothing here crashes, so waiting for the disk would only slow the test.
const unsynced = device =>
  (device.beforeStatement = (sql, file) =>
    sql === 'BEGIN IMMEDIATE' && file.exec('PRAGMA synchronous = OFF'));

/** Launches, takes the way on that a refusal offers, and says what went wrong. */
async function faultsAfter(spoil) {
  const { path, bytes } = fileWith(spoil);
  const readable = stillReadable(path, sound.rows);
  let first = await launchOn(path, openStorage, unsynced);
  if (first.failure === 'misnumbered') {
    first = await launchOn(path, repairStorage, unsynced);
  }
  const wasRefused = first.failure === 'unreadable';
  if (wasRefused) {
    first = await launchOn(path, device => startAfresh(device, []), unsynced);
  }
  if (first.failure) return [first.failure];

  const listed = new Set(sourcesOf(first));
  const [doomed, ...others] = first.phrases;
  await doomed?.store.remove(doomed.id);
  const { registry } = first.app;
  const store = registry.storeOf(
    await registry.findOrCreate({ firstLang: 'tr', secondLang: 'vi' }),
  );
  await store.load();
  await store.add(phrase('Later'));
  await first.storage.close();
  const second = await launchOn(path, openStorage, unsynced);
  expectSound(second.device.file());
  await second.storage.close();

  const isSaidWhole = !wasRefused && first.report?.isWhole !== false;
  const faults = {
    hidden: readable.some(row => !listed.has(row.source_text)),
    silentLoss: isSaidWhole && first.phrases.length < sound.rows.length,
    miscounted:
      first.report && first.report.phraseCount !== first.phrases.length,
    undeleted: [...listed].some(text => text.includes('Deleted')),
    writeLost:
      `${sourcesOf(second).sort()}` !==
      `${[...sourcesOf({ phrases: others }), 'Later'].sort()}`,
    originalChanged:
      (first.report || wasRefused) && !readFileSync(path).equals(bytes),
  };
  return Object.keys(faults).filter(name => faults[name]);
}

const bit = fc.nat(7);
const uniform = max => fc.noBias(fc.nat(max));
/** Most of a file is text, so the headers of the file and of its pages get extra aim. */
const DAMAGES = {
  'a bit anywhere': [flip, fc.tuple(uniform(1e6), bit), 120],
  "a bit in the file's header": [flip, fc.tuple(uniform(99), bit), 60],
  "a bit in a page's header": [
    (page, at, which) => flip(page * PAGE + at, which),
    fc.tuple(uniform(999), uniform(24), bit),
    100,
  ],
  'a zeroed page': [zero, fc.tuple(uniform(999)), 40],
  'a cut': [cut, fc.tuple(uniform(1e6)), 20],
};

test.each(Object.keys(DAMAGES))(
  'after %s, what SQL can read is listed, nothing deleted is, and writes last',
  async name => {
    const [damage, places, numRuns] = DAMAGES[name];
    const failures = [];
    for (const place of fc.sample(places, { seed: 1, numRuns })) {
      const faults = await faultsAfter(damage(...place)).catch(String);
      if (faults.length > 0) failures.push(`${place}: ${faults}`);
    }
    expect(failures).toEqual([]);
  },
);

test.each([
  ['an index', ZERO_AN_INDEX],
  ['the collections', zero(1)],
  ["a table's definition", flipInText('source_text TEXT')],
  ['a language code', bytes => flip(bytes.indexOf('enru') + 3, 4)(bytes)],
  [
    "a phrase's collection",
    bytes => flip(bytes.lastIndexOf('Phrase 55 ') - 1, 0)(bytes),
  ],
  ['the read-only mark', flip(18, 1)],
  ['the version', flip(63, 1)],
])('damage to %s loses nothing, not even the order', async (_, spoil) => {
  const { phrases, report } = await launchOn(fileWith(spoil).path);
  const inLanguage = (rows, lang) => rows.filter(row => row[0] === lang);
  for (const lang of ['es', 'ru', 'zh-Hans']) {
    expect(
      inLanguage(
        phrases.map(row => [row.secondLang, row.sourceText]),
        lang,
      ),
    ).toEqual(
      inLanguage(
        sound.rows.map(row => [row.second_lang, row.source_text]),
        lang,
      ),
    );
  }
  expect(report).toEqual({
    phraseCount: sound.rows.length,
    isWhole: true,
    isReadOnly: false,
  });
});

test('a phrase whose collection is gone, in table and index alike, is found a home', async () => {
  const { path } = fileWith(bytes => bytes);
  const file = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  file.exec(
    "UPDATE phrases SET collection_id = 'lost' WHERE source_text = 'Phrase 5'",
  );
  file.close();
  expect(sourcesOf(await launchOn(path))).toContain('Phrase 5');
});

test("no bit of a page's first row pointers hides the rows after it", async () => {
  const page = Math.floor(sound.bytes.lastIndexOf('Phrase 30') / PAGE);
  const failures = [];
  for (let at = 8; at < 20; at++) {
    for (let which = 0; which < 8; which++) {
      failures.push(...(await faultsAfter(flip(page * PAGE + at, which))));
    }
  }
  expect(failures).toEqual([]);
});

test('a repair that stops at any statement loses nothing more', async () => {
  const { length } = sound.rows;
  for (let nth = 0, hasStopped = true; hasStopped; nth++) {
    const { path } = fileWith(ZERO_AN_INDEX);
    // As after a kill: nothing more reaches any file, not even a rollback.
    let seen = 0;
    const stopped = await launchOn(path, repairStorage, device => {
      const beQuick = unsynced(device);
      device.beforeStatement = (sql, file) => {
        if (seen++ >= nth) throw new Error('Killed');
        beQuick(sql, file);
      };
    }).catch(() => ({}));
    hasStopped = seen > nth;
    await stopped.storage?.close();
    const { phrases, storage } = await launchOn(path, openStorage, unsynced);
    expect([nth, phrases.length]).toEqual([nth, length]);
    await storage.close();
  }
});

test('on a full disk the phrases can be read, and are repaired once there is room', async () => {
  const { path } = fileWith(ZERO_AN_INDEX);
  const full = await launchOn(path, openStorage, device => {
    device.beforeStatement = (sql, file) =>
      sql === 'BEGIN IMMEDIATE' && file.exec('PRAGMA max_page_count = 10');
  });
  expect(full.phrases).toHaveLength(sound.rows.length);
  expect(full.report.isReadOnly).toBe(true);
  await expect(full.phrases[0].store.add(phrase('A'))).rejects.toThrow();

  const later = await launchOn(path);
  expect(sourcesOf(later)).toEqual(sourcesOf(full));
  expect(later.report.isReadOnly).toBe(false);
});

test('a passing fault is not taken for damage', async () => {
  const { path } = fileWith(bytes => bytes);
  const { phrases, report } = await launchOn(path, openStorage, device =>
    failStatement(device, 0, { matching: /integrity_check/ }),
  );
  expect([phrases.length, report]).toEqual([sound.rows.length, null]);
});

test('repair follows repair, keeping the last two originals', async () => {
  const { path } = fileWith(bytes => bytes);
  const names = [path, ...[2, 3, 4].map(n => `${path}.phrasebook-${n}.db`)];
  for (let round = 0; round < 6; round++) {
    const current = names[round % names.length];
    writeFileSync(current, ZERO_AN_INDEX(readFileSync(current)));
    const { phrases, storage } = await launchOn(path);
    expect(phrases).toHaveLength(sound.rows.length + round);
    await phrases[0].store.add(phrase(`Round ${round}`));
    await storage.close();
    const kept = names.filter(
      name => existsSync(name) && readFileSync(name).length > 0,
    );
    expect(kept).toHaveLength(Math.min(round + 2, 3));
    expect(kept).toContain(current);
  }
});

test('a repair keeps the drafts and settings', async () => {
  const { path } = fileWith(bytes => bytes);
  const before = await launchOn(path);
  const [{ id, store }] = before.phrases;
  await before.storage.drafts.put(store.collectionId, id, 'Typed');
  await before.storage.settings.setSpeechRate(0.4);
  await before.storage.close();
  writeFileSync(path, ZERO_AN_INDEX(readFileSync(path)));

  const { phrases, storage } = await launchOn(path);
  expect(phrases[0].store.drafts.get(id)).toBe('Typed');
  expect(await storage.settings.read()).toEqual({
    speechRate: 0.4,
    lastCollectionId: store.collectionId,
    unseenRepair: 'whole',
  });
});
