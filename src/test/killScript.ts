import { phrase } from './book';

const long = label => phrase(label, { translation: '語'.repeat(400) });

/** Four rounds of writes to a book of P1 to P120. Each write is one commit. */
export const KILL_SCRIPT = [1, 2, 3, 4].flatMap(round => [
  book => book.store.add(long(`new ${round}`)),
  book => book.store.update(book.idOf(`P${round}`), long(`edited ${round}`)),
  book => book.crowd(),
  book => book.drop(`new ${round}`, `P${50 + round}`),
  book => book.drop(`P${100 + round}`, 'P20'),
  book => book.store.remove(book.idOf(`P${30 + round}`)),
]);

/**
 * Calls `onPoint` before each statement, and with null at every tenth phrase
 * written within one. A tiny cache makes SQLite write to the file before commit.
 */
export function watchPoints({ device, file }, onPoint) {
  device.beforeStatement = onPoint;
  file.function('point', () => {
    onPoint(null);
    return null;
  });
  file.exec(`
    PRAGMA cache_size = 1;
    CREATE TEMP TRIGGER points AFTER UPDATE ON phrases WHEN new.rowid % 10 = 0
    BEGIN SELECT point(); END`);
}
