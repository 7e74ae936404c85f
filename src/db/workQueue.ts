import type { Connection } from './Connection';

type Work<T> = (sql: Connection) => Promise<T>;

export interface WorkQueue {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs `work` in a transaction: all of it is stored, or none. */
  write<T>(work: Work<T>): Promise<T>;
}

// Also fails when SQLite has rolled back by itself, as it may on a full disk.
export const rollBack = (sql: Connection) =>
  sql.execAsync('ROLLBACK').catch(() => undefined);

export async function inTransaction<T>(sql: Connection, work: Work<T>) {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    await rollBack(sql);
    throw error;
  }
}

/**
 * Takes one job at a time. On a single connection, overlapping transactions
 * would end each other, and a read would see rows that may yet be rolled back.
 */
export function createWorkQueue(
  sql: Connection,
  beforeWriting: () => Promise<void>,
): WorkQueue {
  let lastJob: Promise<unknown> = Promise.resolve();

  function enqueue<T>(work: Work<T>): Promise<T> {
    const job = lastJob.then(() => work(sql));
    // In case the job's own rollback failed.
    lastJob = job.catch(() => rollBack(sql));
    return job;
  }

  return {
    read: enqueue,
    write: work =>
      enqueue(async () => {
        await beforeWriting();
        return inTransaction(sql, work);
      }),
  };
}
