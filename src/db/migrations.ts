import type { Connection } from './Connection';

/**
 * Step n takes a file from version n - 1 to version n. Phones hold files made
 * by every released step, so add a new step and never change an old one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    first_lang TEXT NOT NULL,
    second_lang TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    UNIQUE (first_lang, second_lang),
    CHECK (first_lang <> second_lang)
  ) STRICT;

  CREATE TABLE phrases (
    id TEXT PRIMARY KEY,
    collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    source_text TEXT NOT NULL CHECK (length(source_text) BETWEEN 1 AND 500),
    translation TEXT NOT NULL CHECK (length(translation) BETWEEN 1 AND 500),
    romanization TEXT CHECK (length(romanization) BETWEEN 1 AND 500),
    translation_origin TEXT NOT NULL
      CHECK (translation_origin IN ('machine', 'edited', 'manual')),
    romanization_origin TEXT NOT NULL
      CHECK (romanization_origin IN ('none', 'suggested', 'edited')),
    sort_index REAL NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK ((romanization IS NULL) = (romanization_origin = 'none'))
  ) STRICT;

  CREATE INDEX phrases_in_order
    ON phrases (collection_id, sort_index, created_at, id);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    speech_rate REAL NOT NULL CHECK (speech_rate BETWEEN 0.3 AND 0.7),
    last_collection_id TEXT REFERENCES collections (id) ON DELETE SET NULL
  ) STRICT;

  INSERT INTO settings (id, speech_rate) VALUES (1, 0.5);
  `,
  `
  CREATE TABLE drafts (
    collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    phrase_id TEXT REFERENCES phrases (id) ON DELETE CASCADE,
    content TEXT NOT NULL
  ) STRICT;

  ALTER TABLE settings ADD COLUMN unseen_repair TEXT
    CHECK (unseen_repair IN ('whole', 'partial'));
  `,
];

/** From this version on, lists can be read before the upgrade, which a full disk may refuse. */
export const OLDEST_READABLE = 1;

/** Call in a transaction, with foreign keys off, or rebuilding a table would cascade. */
export async function migrate(
  sql: Connection,
  from: number,
  to = MIGRATIONS.length,
) {
  for (const step of MIGRATIONS.slice(from, to)) await sql.execAsync(step);
  await sql.execAsync(`PRAGMA user_version = ${to}`);
}
