import type { Settings } from '@/phrasebook/model';

import type { Connection, SqlValue } from './Connection';
import type { WorkQueue } from './workQueue';

interface Row {
  speech_rate: number;
  last_collection_id: string | null;
  unseen_repair?: Settings['unseenRepair'];
}

export async function readSettings(sql: Connection): Promise<Settings> {
  // Not by name: a file that awaits its upgrade lacks a column.
  const [row] = await sql.getAllAsync<Row>('SELECT * FROM settings', []);
  if (!row) throw new Error('The settings row is missing');
  return {
    speechRate: row.speech_rate,
    lastCollectionId: row.last_collection_id,
    unseenRepair: row.unseen_repair ?? null,
  };
}

export function settingsTable(queue: WorkQueue) {
  const setColumn = (column: keyof Row, value: SqlValue) =>
    queue.write(async sql => {
      await sql.runAsync(`UPDATE settings SET ${column} = ?`, [value]);
    });

  return {
    read: () => queue.read(readSettings),
    setSpeechRate: (rate: number) => setColumn('speech_rate', rate),
    setLastCollection: (id: string) => setColumn('last_collection_id', id),
    markRepairAsSeen: () => setColumn('unseen_repair', null),
  };
}
