import * as fc from 'fast-check';

import { labelled, loadBook, openBook, phrase } from '@/test/book';
import { failStatement, statementsOf } from '@/test/databaseFile';

const PAGE_READ = /AS sourceText/;
const abc = () => loadBook({ labels: ['A', 'B', 'C'] });

function watch(store, pick) {
  const seen = [];
  store.subscribe(state => seen.push(pick(state)));
  return seen;
}

describe('loading', () => {
  test.each([0, 1, 29, 30, 31, 1029, 1030, 1031])(
    'reads all of %i phrases once',
    async count => {
      const book = await loadBook({ labels: labelled(count) });
      expect(book.store.getState().status).toBe('complete');
      expect(book.shown()).toEqual(labelled(count));
    },
  );

  test('shows one screenful first', async () => {
    const { store } = await openBook({ labels: labelled(100) });
    const seen = watch(store, state => [state.status, state.phrases.length]);
    await Promise.all([store.load(), store.load()]);
    expect(seen).toEqual([
      ['partial', 30],
      ['complete', 100],
    ]);
  });

  test('pages through tied sort indexes without a gap or a repeat', async () => {
    const book = await openBook({ labels: labelled(600) });
    book.file.exec("UPDATE phrases SET sort_index = 1, created_at = '2027'");
    await book.store.load();
    expect(book.shown()).toEqual(book.stored());
  });

  test('writes made between pages wait for no later page, and land once each', async () => {
    const book = await openBook({ labels: labelled(2100) });
    const writes = await new Promise(resolve => {
      const stopWatching = book.store.subscribe(() => {
        stopWatching();
        resolve([
          book.store.add(phrase('new')),
          book.drop('P30', null),
          book.store.remove(book.idOf('P29')),
          book.store.update(book.idOf('P28'), phrase('edited')),
        ]);
      });
      void book.store.load();
    });
    await Promise.all(writes);
    expect(book.store.getState().status).toBe('partial');
    expect(book.shown().at(-1)).toBe('new');
    await Promise.all([book.drop('P1', 'new'), book.store.load()]);

    const all = labelled(2100);
    const expected = [
      ...['P30', ...all.slice(1, 27), 'edited', ...all.slice(30)],
      ...['new', 'P1'],
    ];
    expect(book.shown()).toEqual(expected);
    expect(book.stored()).toEqual(expected);
  });

  test('any writes among the rows shown so far leave the list as the file has it', async () => {
    const pick = fc.integer({ min: -3, max: 3 });
    const write = fc.tuple(
      fc.constantFrom('add', 'move', 'remove'),
      pick,
      pick,
    );
    await fc.assert(
      fc.asyncProperty(fc.array(write, { minLength: 8 }), async writes => {
        const book = await openBook({ labels: labelled(40) });
        const { store } = book;
        // A failed page leaves the rest unread while the writes are made.
        failStatement(book.device, 1, { matching: PAGE_READ });
        await store.load();
        for (const [kind, one, other] of writes) {
          const { phrases } = store.getState();
          const [id, afterId] = [one, other].map(at => phrases.at(at).id);
          if (kind === 'add') await store.add(phrase(`new ${one}`));
          if (kind === 'move') await store.move({ id, afterId });
          if (kind === 'remove') await store.remove(id);
        }
        await store.load();
        expect(book.shown()).toEqual(book.stored());
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test.each([
    ['the collection', 0],
    ['the first page', 2],
    ['the second page', 3],
    ['the last page', 4],
  ])('a failed read of %s is a failure, and Retry mends it', async (_, nth) => {
    const book = await openBook({ labels: labelled(1040) });
    const seen = watch(book.store, state => state.status);
    failStatement(book.device, nth);
    await book.store.load();
    expect(seen.at(-1)).toBe('failed');
    expect(seen).not.toContain('complete');

    const retrying = book.store.load();
    expect(seen.at(-1)).toBe('loading');
    await retrying;
    expect(seen.at(-1)).toBe('complete');
    expect(book.shown()).toEqual(labelled(1040));
  });

  test('a phrase saved while the list has failed is there once after Retry', async () => {
    const book = await openBook({ labels: labelled(40) });
    failStatement(book.device, 1, { matching: PAGE_READ });
    await book.store.load();
    await Promise.all([book.store.add(phrase('new')), book.store.load()]);
    expect(book.shown()).toEqual([...labelled(40), 'new']);
  });

  test('an unknown collection is missing, and takes no phrase', async () => {
    const store = (await openBook()).registry.storeOf('unknown');
    await store.load();
    expect(store.getState().status).toBe('missing');
    await expect(store.add(phrase('A'))).rejects.toThrow('not open');
  });

  test('a collection deleted while it loads stays missing', async () => {
    const { store, registry, id } = await openBook({ labels: labelled(600) });
    await Promise.all([store.load(), registry.remove(id)]);
    expect(store.getState().status).toBe('missing');
  });
});

describe('writing', () => {
  test('no write reloads the list or remakes other rows', async () => {
    const book = await abc();
    const [a] = book.store.getState().phrases;
    const statements = await statementsOf(book.device, async () => {
      await book.store.add(phrase('D'));
      await book.store.update(book.idOf('B'), phrase('E'));
      await book.drop('D', 'A');
      await book.store.remove(book.idOf('C'));
      await book.store.load();
    });
    expect(statements.filter(sql => PAGE_READ.test(sql))).toEqual([]);
    expect(book.shown()).toEqual([...'ADE']);
    expect(book.store.getState().phrases[0]).toBe(a);
  });

  test('an edit keeps the search, and a new phrase clears it', async () => {
    const { store, idOf } = await abc();
    store.setQuery('b');
    await store.update(idOf('B'), phrase('Bb'));
    expect(store.getState()).toMatchObject({ query: 'b', addedId: null });
    await store.add(phrase('D'));
    expect(store.getState()).toMatchObject({ query: '', addedId: idOf('D') });
  });

  test('duplicates are separate phrases', async () => {
    const book = await abc();
    await book.store.add(phrase('A'));
    await book.store.remove(book.idOf('A'));
    expect(book.shown()).toEqual([...'BCA']);
  });

  test('saving a phrase that no longer exists fails', async () => {
    const book = await abc();
    const id = book.idOf('B');
    await book.store.remove(id);
    await expect(book.store.update(id, phrase('X'))).rejects.toThrow();
    expect(book.stored()).toEqual([...'AC']);
  });

  test('overlapping drops show at once and never jump back', async () => {
    const book = await abc();
    const drops = [book.drop('C', null), book.drop('A', 'B')];
    expect(book.shown()).toEqual([...'CBA']);
    const seen = watch(book.store, () => book.shown().join(''));
    await Promise.all(drops);
    expect(new Set(seen)).toEqual(new Set(['CBA']));
  });

  test('a failed drop goes back to the stored order', async () => {
    const book = await abc();
    failStatement(book.device, 0, { matching: /COMMIT/ });
    await expect(book.drop('C', null)).rejects.toThrow('Injected');
    expect(book.shown()).toEqual([...'ABC']);
  });

  test('a drop under a row being deleted fails without a jump to the top', async () => {
    const book = await loadBook({ labels: [...'ABCD'] });
    const removing = book.store.remove(book.idOf('B'));
    const seen = watch(book.store, () => book.shown()[0]);
    await expect(book.drop('D', 'B')).rejects.toThrow('no longer exists');
    await removing;
    expect(new Set(seen)).toEqual(new Set(['A']));
    expect(book.shown()).toEqual([...'ACD']);
  });
});
