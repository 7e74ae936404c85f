import type { Connection } from './Connection';

type Work<T> = (sql: Connection) => Promise<T>;

export interface WorkQueue {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs `work` in a transaction: all of it is stored, or none. */
  write<T>(work: Work<T>): Promise<T>;
}

/**
 * Takes one job at a time. On a single connection, overlapping transactions
 * would end each other, and a read would see rows that may yet be rolled back.
 */
export function createWorkQueue(sql: Connection): WorkQueue {
  let lastJob: Promise<unknown> = Promise.resolve();

  function enqueue<T>(work: Work<T>): Promise<T> {
    const job = lastJob.then(() => work(sql));
    lastJob = job.catch(() => undefined);
    return job;
  }

  async function inTransaction<T>(work: Work<T>): Promise<T> {
    try {
      await sql.execAsync('BEGIN IMMEDIATE');
      const result = await work(sql);
      await sql.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await sql.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return { read: enqueue, write: work => enqueue(() => inTransaction(work)) };
}
