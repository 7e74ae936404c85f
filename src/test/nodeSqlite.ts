import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { type Connection, IN_MEMORY, type SqlValue } from '@/db/Connection';

const FIRST_FILE = 'phrasebook.db';

/**
 * A storage device over Node's real SQLite. `file()` is the connection in use,
 * for looking behind the app. Set `beforeStatement` to watch, delay or fail the
 * SQL on files.
 */
export function createSqliteDevice(path = IN_MEMORY) {
  const opened: DatabaseSync[] = [];
  const pathOf = (name: string) =>
    name === FIRST_FILE || path === IN_MEMORY ? path : `${path}.${name}`;
  const device = {
    beforeStatement: (_sql: string, _file: DatabaseSync): unknown => undefined,
    randomBytes,
    file: () => opened.findLast(each => each.isOpen)!,
    deleteFile: async (name: string) => rmSync(pathOf(name)),
    async connect(name: string): Promise<Connection> {
      const isFile = name !== IN_MEMORY;
      // Both off as on a phone, so that a forgotten pragma shows.
      const database = new DatabaseSync(isFile ? pathOf(name) : name, {
        enableForeignKeyConstraints: false,
        defensive: false,
      });
      opened.push(database);
      const before = (sql: string) =>
        isFile && device.beforeStatement(sql, database);
      async function prepare(sql: string) {
        await before(sql);
        return database.prepare(sql);
      }
      return {
        async execAsync(sql) {
          await before(sql);
          database.exec(sql);
        },
        runAsync: async (sql, values) => ({
          changes: Number((await prepare(sql)).run(...values).changes),
        }),
        getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
          (await prepare(sql)).all(...values).map(row => ({ ...row }) as Row),
        closeAsync: async () => database.close(),
      };
    },
  };
  return device;
}
