import { randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

import type { Connection, SqlValue } from '@/db/Connection';

/**
 * A storage device over Node's real SQLite. `file()` is the connection last
 * opened, for looking behind the app. Set `beforeStatement` to watch, delay or fail SQL.
 */
export function createSqliteDevice(path = ':memory:') {
  let database: DatabaseSync;
  const device = {
    beforeStatement: (_sql: string): unknown => undefined,
    randomBytes,
    file: () => database,
    async connect(): Promise<Connection> {
      // Off as on a phone, so that a forgotten pragma shows.
      const opened = new DatabaseSync(path, {
        enableForeignKeyConstraints: false,
      });
      database = opened;
      async function prepare(sql: string) {
        await device.beforeStatement(sql);
        return opened.prepare(sql);
      }
      return {
        async execAsync(sql) {
          await device.beforeStatement(sql);
          opened.exec(sql);
        },
        runAsync: async (sql, values) => ({
          changes: Number((await prepare(sql)).run(...values).changes),
        }),
        getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
          (await prepare(sql)).all(...values).map(row => ({ ...row }) as Row),
        closeAsync: async () => opened.close(),
      };
    },
  };
  return device;
}
