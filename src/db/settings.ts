import type { Settings } from '@/phrasebook/model';

import type { WorkQueue } from './workQueue';

export function settingsTable(queue: WorkQueue) {
  const setColumn = (column: string, value: string | number) =>
    queue.write(async sql => {
      await sql.runAsync(`UPDATE settings SET ${column} = ?`, [value]);
    });

  return {
    read: () =>
      queue.read(async sql => {
        const [settings] = await sql.getAllAsync<Settings>(
          `SELECT speech_rate AS speechRate,
             last_collection_id AS lastCollectionId
           FROM settings`,
          [],
        );
        if (!settings) throw new Error('The settings row is missing');
        return settings;
      }),
    setSpeechRate: (rate: number) => setColumn('speech_rate', rate),
    setLastCollection: (id: string) => setColumn('last_collection_id', id),
  };
}
