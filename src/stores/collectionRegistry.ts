import type { Storage } from '@/db/openStorage';
import type { CopiedCollection } from '@/phrasebook/model';

import { type CollectionStore, createCollectionStore } from './collectionStore';

export type CollectionRegistry = ReturnType<typeof createCollectionRegistry>;

/** All collections. Each has one store, so every screen sees the same phrases. */
export function createCollectionRegistry(
  storage: Storage,
  lastId: string | null = null,
) {
  const stores = new Map<string, CollectionStore>();

  return {
    list: storage.collections.list,
    findOrCreate: storage.collections.findOrCreate,
    copyOut: storage.copyOut,

    storeOf(id: string): CollectionStore {
      const store = stores.get(id) ?? createCollectionStore(storage, id);
      stores.set(id, store);
      return store;
    },

    /** Nobody asked for this write, so its failure is nobody's to hear of. */
    async rememberAsLast(id: string) {
      if (id === lastId) return;
      lastId = id;
      await storage.settings.setLastCollection(id).catch(() => (lastId = null));
    },

    /** Resolves to the number of phrases added. */
    async copyIn(copies: CopiedCollection[]) {
      const added = await storage.copyIn(copies);
      for (const [id, store] of stores) {
        if (store.getState().status === 'missing') stores.delete(id);
        else void store.readAdded();
      }
      return added;
    },

    async remove(id: string) {
      await storage.collections.remove(id);
      stores.get(id)?.setState({ status: 'missing' });
      stores.delete(id);
    },
  };
}
