import { createStore } from 'zustand';

import type { Storage } from '@/db/openStorage';
import type { Collection, Phrase, PhraseContent } from '@/phrasebook/model';
import { applyMove, type Move } from '@/phrasebook/ordering';

import { type ListedPhrase, toListedPhrase } from './listedPhrase';

// One screenful paints first. The rest follows in pages short enough to type over.
const FIRST_PAGE = 30;
const LATER_PAGE = 250;

type Rows = readonly ListedPhrase[];

interface CollectionState {
  /** `partial`: the top of the list is shown while the rest is read. */
  status: 'loading' | 'partial' | 'complete' | 'missing' | 'failed';
  collection: Collection | null;
  phrases: Rows;
  query: string;
  /** The phrase just added, until the list has scrolled to it. */
  addedId: string | null;
}

export type CollectionStore = ReturnType<typeof createCollectionStore>;

/** One collection in memory. Writes update it in place, without a reload. */
export function createCollectionStore(storage: Storage, collectionId: string) {
  const store = createStore<CollectionState>(() => ({
    status: 'loading',
    collection: null,
    phrases: [],
    query: '',
    addedId: null,
  }));

  /** What the file holds. The list shows this with `unconfirmedMoves` applied. */
  let stored: Rows = [];
  let unconfirmedMoves: Move[] = [];
  let loading: Promise<void> | null = null;

  function publish(change: Partial<CollectionState> = {}) {
    // A read that was under way must not bring a deleted collection back.
    if (store.getState().status === 'missing') return;
    const phrases = unconfirmedMoves.reduce(applyMove, stored);
    store.setState({ ...change, phrases });
  }

  async function readAll() {
    const collection = await storage.collections.find(collectionId);
    if (!collection) return store.setState({ status: 'missing' });

    const rows: ListedPhrase[] = [];
    let last: Phrase | null = null;
    stored = [];
    for (let limit = FIRST_PAGE; ; limit = LATER_PAGE) {
      const page: Phrase[] = await storage.phrases.readPage(
        collectionId,
        last,
        limit,
      );
      for (const row of page)
        rows.push(toListedPhrase(collection, row.id, row));
      last = page.at(-1) ?? null;

      const isComplete = page.length < limit;
      // Publishing at each doubling keeps the total copying linear.
      if (isComplete || rows.length >= 2 * stored.length) {
        stored = [...rows];
        publish({ collection, status: isComplete ? 'complete' : 'partial' });
      }
      if (isComplete) return;
    }
  }

  /** Reads the collection, unless that is done or under way. */
  function load(): Promise<void> {
    if (store.getState().status === 'failed') {
      store.setState({ status: 'loading' });
    }
    loading ??= readAll().catch(() => {
      loading = null;
      publish({ status: 'failed' });
    });
    return loading;
  }

  /** Writes wait for the last page: one in between would shift the paging. */
  async function loadedCollection(): Promise<Collection> {
    await loading;
    const { collection } = store.getState();
    if (!collection) throw new Error('The collection is not open');
    return collection;
  }

  return {
    ...store,
    collectionId,
    load,
    setQuery: (query: string) => store.setState({ query }),
    markAddedAsSeen: () => store.setState({ addedId: null }),

    async add(content: PhraseContent) {
      const collection = await loadedCollection();
      const id = await storage.phrases.add(collectionId, content);
      stored = [...stored, toListedPhrase(collection, id, content)];
      publish({ query: '', addedId: id });
    },

    async update(id: string, content: PhraseContent) {
      const updated = toListedPhrase(await loadedCollection(), id, content);
      await storage.phrases.update(collectionId, id, content);
      stored = stored.map(row => (row.id === id ? updated : row));
      publish();
    },

    async remove(id: string) {
      await loadedCollection();
      await storage.phrases.remove(collectionId, id);
      stored = stored.filter(row => row.id !== id);
      publish();
    },

    /** Shows the move at once, and takes it back if it can't be stored. */
    async move(move: Move) {
      unconfirmedMoves = [...unconfirmedMoves, move];
      publish();
      try {
        await loadedCollection();
        await storage.phrases.move(collectionId, move);
        stored = applyMove(stored, move);
      } finally {
        unconfirmedMoves = unconfirmedMoves.filter(other => other !== move);
        publish();
      }
    },
  };
}
