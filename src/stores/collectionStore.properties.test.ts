import * as fc from 'fast-check';

import { moveBetweenPositions } from '@/phrasebook/ordering';
import { labelled, loadBook, phrase } from '@/test/book';
import { expectSound, scratchPaths } from '@/test/databaseFile';

const newPath = scratchPaths();

const write = fc.record({
  kind: fc.constantFrom('add', 'add', 'edit', 'move', 'move', 'move', 'remove'),
  from: fc.nat(999),
  to: fc.nat(999),
  fails: fc.constantFrom(false, false, false, false, true),
});
const step = fc.oneof(
  { weight: 40, arbitrary: fc.array(write, { minLength: 1, maxLength: 4 }) },
  { weight: 1, arbitrary: fc.record({ gap: fc.nat(999) }) },
  { weight: 1, arbitrary: fc.constant('reopen') },
);

/** Nothing here crashes, so waiting for the disk would only slow the test. */
async function openUnsynced(options) {
  const book = await loadBook(options);
  book.file.exec('PRAGMA synchronous = OFF');
  return book;
}

/** Starts a write as the screen would; `apply` does the same to a plain array. */
function start({ store }, { kind, from, to }, label) {
  const rows = store.getState().phrases;
  const at = (list, id) => list.findIndex(row => row.id === id);
  if (kind === 'add' || rows.length < 3) {
    return {
      done: store.add(phrase(label)),
      needs: [],
      apply: list => list.push({ label }),
    };
  }
  const { id } = rows[from % rows.length];
  if (kind === 'edit') {
    return {
      done: store.update(id, phrase(label)),
      needs: [id],
      apply: list => (list[at(list, id)].label = label),
    };
  }
  if (kind === 'remove') {
    return {
      done: store.remove(id),
      needs: [],
      apply: list => at(list, id) >= 0 && list.splice(at(list, id), 1),
    };
  }
  const afterId = rows[to % (rows.length + 1)]?.id ?? null;
  return {
    done: store.move({ id, afterId }),
    needs: afterId === null ? [id] : [id, afterId],
    apply(list) {
      if (id === afterId) return;
      const [moved] = list.splice(at(list, id), 1);
      list.splice(at(list, afterId) + 1, 0, moved);
    },
  };
}

test('thousands of writes agree with a plain array, also after reopening', async () => {
  const count = { writes: 0, failures: 0, renumberings: 0, reopenings: 0 };

  async function overlap(book, labels, writes) {
    const list = labels.map((label, index) => ({
      label,
      id: book.store.getState().phrases[index].id,
    }));
    let transaction = -1;
    book.device.beforeStatement = sql => {
      if (sql.startsWith('BEGIN')) transaction++;
      if (sql === 'COMMIT' && writes[transaction].fails) throw new Error();
    };
    const started = writes.map(each => start(book, each, `W${count.writes++}`));
    const outcomes = await Promise.allSettled(started.map(({ done }) => done));

    started.forEach(({ needs, apply }, index) => {
      const lands =
        !writes[index].fails &&
        needs.every(id => list.some(row => row.id === id));
      expect(outcomes[index].status).toBe(lands ? 'fulfilled' : 'rejected');
      if (lands) apply(list);
      else count.failures++;
    });
    return list.map(row => row.label);
  }

  async function fillGap(book, labels, gap) {
    book.device.beforeStatement = sql => {
      if (sql.includes('row_number')) count.renumberings++;
    };
    if (labels.length < 3) return labels;
    const list = [...labels];
    const to = 1 + (gap % (list.length - 2));
    for (let drop = 0; drop < 25; drop++, count.writes++) {
      const { phrases } = book.store.getState();
      await book.store.move(moveBetweenPositions(phrases, list.length - 1, to));
      list.splice(to, 0, list.pop());
      expect(book.stored()).toEqual(list);
    }
    return list;
  }

  async function run(steps) {
    const path = newPath();
    let labels = labelled(8);
    let book = await openUnsynced({ path, labels });
    for (const next of [...steps, 'reopen']) {
      if (next === 'reopen') {
        await book.storage.close();
        book = await openUnsynced({ path });
        count.reopenings++;
      } else if ('gap' in next) labels = await fillGap(book, labels, next.gap);
      else labels = await overlap(book, labels, next);
      expect(book.shown()).toEqual(labels);
      expect(book.stored()).toEqual(labels);
    }
    expectSound(book.file);
    await book.storage.close();
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 250, size: 'max' }), run),
    { seed: 1, numRuns: 12 },
  );
  expect(count.writes).toBeGreaterThan(3000);
  expect(count.failures).toBeGreaterThan(300);
  expect(count.renumberings).toBeGreaterThan(20);
  expect(count.reopenings).toBeGreaterThan(20);
});
