import { createStore } from 'zustand';

import type { Storage } from '@/db/openStorage';
import type { Collection, PhraseContent } from '@/phrasebook/model';
import { applyMove, type Move } from '@/phrasebook/ordering';

import { createKeptDrafts } from './keptDrafts';
import { type ListedPhrase, toListedPhrase } from './listedPhrase';

// One screenful paints first. The rest follows in pages short enough to type over.
const FIRST_PAGE = 30;
const LATER_PAGE = 1000;

/** Stands among the rows for those not read yet, so that writes can go on around it. */
const UNREAD = { id: '' } as ListedPhrase;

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
  const drafts = createKeptDrafts(storage, collectionId);

  /** What the file holds. The list shows this with `unconfirmedMoves` applied. */
  let stored: Rows = [UNREAD];
  let unconfirmedMoves: Move[] = [];
  let loading: Promise<void> | null = null;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Pages and writes take turns, so each finds `stored` and the file agreeing. */
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  function publish(change: Partial<CollectionState> = {}) {
    // A read that was under way must not bring a deleted collection back.
    if (store.getState().status === 'missing') return;
    const rows = unconfirmedMoves.reduce(applyMove, stored);
    store.setState({ ...change, phrases: rows.filter(row => row !== UNREAD) });
  }

  /** Resolves to whether it was the last. */
  async function readPage(collection: Collection): Promise<boolean> {
    const at = stored.indexOf(UNREAD);
    if (at === -1) return true;
    const [above, below] = [stored.slice(0, at), stored.slice(at + 1)];
    const limit = at === 0 ? FIRST_PAGE : LATER_PAGE;
    const afterId = above.at(-1)?.id ?? null;
    const page = await storage.phrases.readPage(collectionId, afterId, limit);

    // A page that reaches the rows already known has met them all.
    const met = page.findIndex(({ id }) => id === below[0]?.id);
    const isLast = met >= 0 || page.length < limit;
    const rows = (met >= 0 ? page.slice(0, met) : page).map(row =>
      toListedPhrase(collection, row),
    );
    stored = above.concat(rows, isLast ? [] : [UNREAD], below);
    return isLast;
  }

  async function readAll() {
    const collection = await storage.collections.find(collectionId);
    if (!collection) return store.setState({ status: 'missing' });
    await drafts.load();
    for (let isComplete = false; !isComplete;) {
      isComplete = await inTurn(() => readPage(collection));
      const { status, phrases } = store.getState();
      // Publishing at each doubling keeps the redrawing linear.
      if (
        isComplete ||
        status !== 'partial' ||
        stored.length > 2 * phrases.length
      ) {
        publish({ collection, status: isComplete ? 'complete' : 'partial' });
      }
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

  function listed(id: string, content: PhraseContent) {
    const { collection } = store.getState();
    if (!collection) throw new Error('The collection is not open');
    return toListedPhrase(collection, { ...content, id });
  }

  const endingDraft = (id: string | null, write: () => Promise<void>) =>
    drafts.replaceBy(id, () => inTurn(write));

  return {
    ...store,
    collectionId,
    drafts,
    load,
    setQuery: (query: string) => store.setState({ query }),
    markAddedAsSeen: () => store.setState({ addedId: null }),

    add: (content: PhraseContent) =>
      endingDraft(null, async () => {
        const row = listed('', content);
        const id = await storage.phrases.add(collectionId, content);
        stored = [...stored, { ...row, id }];
        publish({ query: '', addedId: id });
      }),

    update: (id: string, content: PhraseContent) =>
      endingDraft(id, async () => {
        const updated = listed(id, content);
        await storage.phrases.update(collectionId, id, content);
        stored = stored.map(row => (row.id === id ? updated : row));
        publish();
      }),

    remove: (id: string) =>
      endingDraft(id, async () => {
        await storage.phrases.remove(collectionId, id);
        stored = stored.filter(row => row.id !== id);
        publish();
      }),

    /** Shows the move at once, and takes it back if it can't be stored. */
    move(move: Move) {
      unconfirmedMoves = [...unconfirmedMoves, move];
      publish();
      return inTurn(async () => {
        try {
          await storage.phrases.move(collectionId, move);
          stored = applyMove(stored, move);
        } finally {
          unconfirmedMoves = unconfirmedMoves.filter(other => other !== move);
          publish();
        }
      });
    },

    /** Picks up phrases that were added to the file behind the store's back. */
    async readAdded() {
      await load();
      await inTurn(async () => {
        const at = stored.indexOf(UNREAD);
        stored = [...(at === -1 ? stored : stored.slice(0, at)), UNREAD];
      });
      loading = null;
      await load();
    },
  };
}
