import type { Connection } from './Connection';
import { UPGRADES } from './upgrades';
import type { WorkQueue } from './workQueue';

export type FileFailure = 'unreadable' | 'newer' | 'unwritable';

/** Brings the file up to date. One that is refused is not written to. */
export async function prepareFile(
  sql: Connection,
  queue: WorkQueue,
): Promise<FileFailure | null> {
  const version = await usableVersion(sql, queue).catch(
    () => 'unreadable' as const,
  );
  if (typeof version === 'string') return version;

  try {
    // The default journal, not WAL: on a full disk a WAL file can't even be read.
    // These two make a commit wait until the data has reached the storage itself.
    await sql.execAsync('PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON');
    for (const [from, upgrade] of UPGRADES.entries()) {
      if (from < version) continue;
      await queue.write(async () => {
        await sql.execAsync(upgrade);
        await sql.execAsync(`PRAGMA user_version = ${from + 1}`);
      });
    }
    // Last, or an upgrade that rebuilds `collections` would cascade to every phrase.
    await sql.execAsync('PRAGMA foreign_keys = ON');
    return null;
  } catch {
    return 'unwritable';
  }
}

async function usableVersion(
  sql: Connection,
  queue: WorkQueue,
): Promise<number | FileFailure> {
  async function valueOf(query: string): Promise<unknown> {
    const [row = {}] = await sql.getAllAsync<object>(query, []);
    return Object.values(row)[0];
  }

  const version = Number(await valueOf('PRAGMA user_version'));
  if (version > UPGRADES.length) return 'newer';
  const hasTables = (await valueOf('SELECT count(*) FROM sqlite_schema')) !== 0;
  if (version < 0 || hasTables !== version > 0) return 'unreadable';
  if (version < UPGRADES.length) await queue.checkFile();
  return version;
}
