import type { Connection } from './Connection';

type Work<T> = (sql: Connection) => Promise<T>;

export interface WorkQueue {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs `work` in a transaction: all of it is stored, or none. */
  write<T>(work: Work<T>): Promise<T>;
  /** Rejects if the file is damaged. It reads every page, so launch doesn't wait for it. */
  checkFile(): Promise<void>;
}

/**
 * Takes one job at a time. On a single connection, overlapping transactions
 * would end each other, and a read would see rows that may yet be rolled back.
 */
export function createWorkQueue(sql: Connection): WorkQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  let mayBeInTransaction = false;
  let isKnownSound = false;

  // Also fails when SQLite has rolled back by itself, as it may on a full disk.
  const rollBack = () =>
    sql.execAsync('ROLLBACK').then(
      () => true,
      () => false,
    );

  function enqueue<T>(work: Work<T>): Promise<T> {
    const job = lastJob.then(async () => {
      if (mayBeInTransaction) await rollBack();
      mayBeInTransaction = false;
      return work(sql);
    });
    lastJob = job.catch(() => undefined);
    return job;
  }

  async function checkFile() {
    if (isKnownSound) return;
    const [result] = await sql.getAllAsync<{ quick_check: string }>(
      'PRAGMA quick_check(1)',
      [],
    );
    isKnownSound = result?.quick_check === 'ok';
    if (!isKnownSound) throw new Error('The file is damaged');
  }

  async function inTransaction<T>(work: Work<T>): Promise<T> {
    // A write would spread the damage.
    await checkFile();
    try {
      await sql.execAsync('BEGIN IMMEDIATE');
      const result = await work(sql);
      await sql.execAsync('COMMIT');
      return result;
    } catch (error) {
      mayBeInTransaction = !(await rollBack());
      throw error;
    }
  }

  return {
    read: enqueue,
    write: work => enqueue(() => inTransaction(work)),
    checkFile: () => enqueue(checkFile),
  };
}
