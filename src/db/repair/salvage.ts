import {
  contentFrom,
  pairFrom,
  provenanceFrom,
} from '@/phrasebook/copiedRecords';
import type { LanguagePair } from '@/phrasebook/languages';
import type { CopiedCollection } from '@/phrasebook/model';
import { MAX_CHARACTERS } from '@/phrasebook/phraseText';

import type { SchemaRow } from '../checkFile';
import { COLLECTION_COLUMNS } from '../collections';
import type { Connection } from '../Connection';
import { PHRASE_COLUMNS } from '../phrases';
import { rollBack } from '../workQueue';
import {
  type DamagedRow,
  readDamagedTable,
  tryToRead,
} from './readDamagedTable';

export interface Salvage {
  collections: CopiedCollection[];
  settings: Partial<DamagedRow>;
  drafts: DamagedRow[];
  isWhole: boolean;
}

/** Takes the phrases of lost collections when no collection is left. */
const LAST_RESORT: LanguagePair = { firstLang: 'en', secondLang: 'es' };
const LOST_TEXT = '\ufffd';

/** An index holds its own copy of some columns, by rowid. Null if it is damaged. */
async function readIndex(
  sql: Connection,
  table: string,
  index: string,
  columns: string,
) {
  const rows = await tryToRead(
    sql,
    `SELECT ${columns}, rowid AS rowid FROM ${table} INDEXED BY ${index} ORDER BY 1`,
  );
  return rows && new Map(rows.map(row => [row.rowid, row]));
}

/** Each collection under every id that the table or its index has for it. */
async function salvageCollections(sql: Connection) {
  const table = 'collections';
  const ids = await readIndex(sql, table, `sqlite_autoindex_${table}_1`, 'id');
  const pairs = await readIndex(
    sql,
    table,
    `sqlite_autoindex_${table}_2`,
    'first_lang AS firstLang, second_lang AS secondLang',
  );
  const { rows } = await readDamagedTable(
    sql,
    table,
    COLLECTION_COLUMNS,
    'id',
    ids?.values() ?? [],
  );

  const byId = new Map<unknown, CopiedCollection>();
  const indexed = [...(ids?.values() ?? [])].sort((a, b) => a.rowid - b.rowid);
  for (const row of [...rows, ...indexed]) {
    const pair = pairFrom(row) ?? pairFrom(pairs?.get(row.rowid) ?? {});
    if (!pair || byId.has(row.id)) continue;
    const twin = [...byId.values()].find(
      ({ firstLang, secondLang }) =>
        firstLang === pair.firstLang && secondLang === pair.secondLang,
    );
    byId.set(row.id, twin ?? { ...pair, ...provenanceFrom(row), phrases: [] });
  }
  return byId;
}

async function salvagePhrases(sql: Connection) {
  const table = 'phrases';
  const ids = await readIndex(sql, table, `sqlite_autoindex_${table}_1`, 'id');
  const places = await readIndex(
    sql,
    table,
    'phrases_in_order',
    'collection_id, sort_index, id',
  );
  const { rows, isWhole } = await readDamagedTable(
    sql,
    table,
    `${PHRASE_COLUMNS}, collection_id, sort_index,
     created_at AS createdAt, updated_at AS updatedAt`,
    'id, collection_id, source_text AS sourceText, translation',
    (ids ?? places)?.values() ?? [],
  );

  // A stray pointer can lead to a row twice, to a deleted one or to rubbish.
  const entries = [...(ids?.values() ?? []), ...(places?.values() ?? [])];
  const known = new Set(entries.flatMap(({ id, rowid }) => [id, rowid]));
  const sound = new Set(
    rows.filter(({ id }) => known.has(id)).map(({ rowid }) => rowid),
  );
  const isLive = ({ id, rowid }: DamagedRow) =>
    !ids || !places || known.has(id) || (known.has(rowid) && !sound.has(rowid));
  const unique = new Map(rows.map(row => [`${row.rowid} ${row.id}`, row]));
  const live = [...unique.values()]
    .filter(isLive)
    .map(row => ({ ...places?.get(row.rowid), ...row }));

  const found = new Set(live.flatMap(({ id, rowid }) => [id, rowid]));
  const lacksNone = entries.every(
    ({ id, rowid }) => found.has(id) || found.has(rowid),
  );
  return { live, places, isWhole: isWhole && lacksNone && !!(ids ?? places) };
}

const storable = (text: string) => [...text].slice(0, MAX_CHARACTERS).join('');

function inListOrder(a: DamagedRow, b: DamagedRow) {
  const tieBreak = ({ createdAt, id }: DamagedRow) => `${createdAt} ${id}`;
  const gap = (Number(a.sort_index) || 0) - (Number(b.sort_index) || 0);
  return gap || (tieBreak(a) < tieBreak(b) ? -1 : 1);
}

async function readEverything(sql: Connection): Promise<Salvage> {
  const byId = await salvageCollections(sql);
  const { live, places, isWhole } = await salvagePhrases(sql);
  const collections = [...new Set(byId.values())];

  let hasLostText = false;
  for (const row of live.sort(inListOrder)) {
    const { sourceText, translation, romanization, ...origins } =
      contentFrom(row);
    hasLostText ||= sourceText === '' || translation === '';
    if (sourceText === '' && translation === '') continue;
    const home =
      byId.get(row.collection_id) ??
      byId.get(places?.get(row.rowid)?.collection_id) ??
      (collections[0] ??= { ...LAST_RESORT, phrases: [] });
    home.phrases.push({
      ...provenanceFrom(row),
      ...origins,
      sourceText: storable(sourceText) || LOST_TEXT,
      translation: storable(translation) || LOST_TEXT,
      romanization: romanization && storable(romanization),
    });
  }

  return {
    collections,
    settings: (await tryToRead(sql, 'SELECT * FROM settings'))?.[0] ?? {},
    drafts: (await tryToRead(sql, 'SELECT * FROM drafts')) ?? [],
    isWhole: isWhole && !hasLostText,
  };
}

/** One wrong letter in a table's definition would hide all its rows. */
async function respellSchema(sql: Connection, schema: SchemaRow[]) {
  await sql.execAsync('BEGIN');
  for (const row of schema) {
    await sql.runAsync(
      'UPDATE sqlite_schema SET (type, name, tbl_name, sql) = (?, ?, ?, ?) WHERE rowid = ?',
      [row.type, row.name, row.tbl_name, row.sql, row.rowid],
    );
  }
  await sql.execAsync(
    'PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON',
  );
}

/** Reads what plain SQL can. Nothing is committed, so the file stays as it is. */
export async function salvage(
  sql: Connection,
  soundSchema: SchemaRow[],
): Promise<Salvage> {
  // This also lets SQLite read a file that was cut short.
  await sql.execAsync('PRAGMA writable_schema = ON').catch(() => undefined);
  await respellSchema(sql, soundSchema).catch(() => rollBack(sql));
  const salvaged = await readEverything(sql);
  await rollBack(sql);
  return salvaged;
}
