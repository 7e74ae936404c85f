import { randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

/**
 * A storage device over Node's real SQLite. `file()` is the connection last
 * opened, for looking behind the app. Set `beforeStatement` to watch or fail SQL.
 */
export function createSqliteDevice(path = ':memory:') {
  let database;
  const device = {
    beforeStatement: sql => {},
    randomBytes,
    file: () => database,
    async connect() {
      // Off as on a phone, so that a forgotten pragma shows.
      const opened = new DatabaseSync(path, {
        enableForeignKeyConstraints: false,
      });
      database = opened;
      const prepare = sql => {
        device.beforeStatement(sql);
        return opened.prepare(sql);
      };
      return {
        async execAsync(sql) {
          device.beforeStatement(sql);
          opened.exec(sql);
        },
        runAsync: async (sql, values) => prepare(sql).run(...values),
        getAllAsync: async (sql, values) =>
          prepare(sql)
            .all(...values)
            .map(row => ({ ...row })),
        closeAsync: async () => opened.close(),
      };
    },
  };
  return device;
}
