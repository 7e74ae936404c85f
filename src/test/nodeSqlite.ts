import { randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

import type { Connection, SqlValue } from '@/db/Connection';

/**
 * A storage device over Node's real SQLite. `file()` is the connection last
 * opened, for looking behind the app. Set `beforeStatement` to watch or fail SQL.
 */
export function createSqliteDevice(path = ':memory:') {
  let database: DatabaseSync;
  const device = {
    beforeStatement: (_sql: string) => {},
    randomBytes,
    file: () => database,
    async connect(): Promise<Connection> {
      // Off as on a phone, so that a forgotten pragma shows.
      const opened = new DatabaseSync(path, {
        enableForeignKeyConstraints: false,
      });
      database = opened;
      const prepare = (sql: string) => {
        device.beforeStatement(sql);
        return opened.prepare(sql);
      };
      return {
        async execAsync(sql) {
          device.beforeStatement(sql);
          opened.exec(sql);
        },
        runAsync: async (sql, values) => ({
          changes: Number(prepare(sql).run(...values).changes),
        }),
        getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
          prepare(sql)
            .all(...values)
            .map(row => ({ ...row }) as Row),
        closeAsync: async () => opened.close(),
      };
    },
  };
  return device;
}
