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
  test.each([0, 1, 29, 30, 31, 279, 280, 281, 530, 531])(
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

  test('writes made between pages land once each', async () => {
    const book = await openBook({ labels: labelled(600) });
    const writes = await new Promise(resolve => {
      const stopWatching = book.store.subscribe(() => {
        stopWatching();
        resolve([
          book.drop('P1', 'P600'),
          book.store.add(phrase('new')),
          book.store.remove(book.idOf('P30')),
          book.store.update(book.idOf('P31'), phrase('edited')),
          book.drop('P599', null),
        ]);
      });
      void book.store.load();
    });
    await Promise.all(writes);

    const all = labelled(600);
    const expected = [
      ...['P599', ...all.slice(1, 29), 'edited', ...all.slice(31, 598)],
      ...['P600', 'P1', 'new'],
    ];
    expect(book.shown()).toEqual(expected);
    expect(book.stored()).toEqual(expected);
  });

  test.each([
    ['the collection', 0],
    ['the first page', 1],
    ['the second page', 2],
    ['the last page', 3],
  ])('a failed read of %s is a failure, and Retry mends it', async (_, nth) => {
    const book = await openBook({ labels: labelled(540) });
    const seen = watch(book.store, state => state.status);
    failStatement(book.device, nth);
    await book.store.load();
    expect(seen.at(-1)).toBe('failed');
    expect(seen).not.toContain('complete');

    const retrying = book.store.load();
    expect(seen.at(-1)).toBe('loading');
    await retrying;
    expect(seen.at(-1)).toBe('complete');
    expect(book.shown()).toEqual(labelled(540));
  });

  test('a phrase saved while the list has failed is there once after Retry', async () => {
    const book = await openBook({ labels: labelled(40) });
    failStatement(book.device, 1, { matching: PAGE_READ });
    await book.store.load();
    await Promise.all([book.store.add(phrase('new')), book.store.load()]);
    expect(book.shown()).toEqual([...labelled(40), 'new']);
  });

  test('an unknown collection is missing, and takes no phrase', async () => {
    const store = (await openBook()).library.storeOf('unknown');
    await store.load();
    expect(store.getState().status).toBe('missing');
    await expect(store.add(phrase('A'))).rejects.toThrow('not open');
  });

  test('a collection deleted while it loads stays missing', async () => {
    const { store, library, id } = await openBook({ labels: labelled(600) });
    await Promise.all([store.load(), library.remove(id)]);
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
