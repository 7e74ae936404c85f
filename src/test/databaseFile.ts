import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a maker of unused paths, which are removed after the file's tests. */
export function scratchPaths() {
  const folder = mkdtempSync(join(tmpdir(), 'phrasebook-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  let count = 0;
  return () => join(folder, `${count++}.db`);
}

export const select = (file, sql) =>
  file
    .prepare(sql)
    .all()
    .map(row => ({ ...row }));

export const everyRow = file =>
  ['collections', 'phrases', 'settings'].map(table =>
    select(file, `SELECT * FROM ${table} ORDER BY rowid`),
  );

export function expectSound(file) {
  expect(file.isTransaction).toBe(false);
  expect(select(file, 'PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect(select(file, 'PRAGMA foreign_key_check')).toEqual([]);
}

/** Resolves to the SQL that `work` ran. */
export async function statementsOf(device, work) {
  const statements = [];
  device.beforeStatement = sql => statements.push(sql);
  await work();
  device.beforeStatement = () => {};
  return statements;
}

/** Fails the nth of the coming statements that match, counted from 0. */
export function failStatement(
  device,
  nth,
  { matching = /./, inARow = 1 } = {},
) {
  let seen = 0;
  device.beforeStatement = sql => {
    if (!matching.test(sql)) return;
    const place = seen++;
    if (place >= nth && place < nth + inARow) throw new Error('Injected fault');
  };
}

/** Makes each coming statement that matches take this long. Needs fake timers. */
export function slowStatements(device, ms, matching = /COMMIT/) {
  device.beforeStatement = sql =>
    matching.test(sql) && new Promise(resume => setTimeout(resume, ms));
}
