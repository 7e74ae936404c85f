import type { Storage } from '@/db/openStorage';

import { type CollectionStore, createCollectionStore } from './collectionStore';

export type Library = ReturnType<typeof createLibrary>;

/** All collections. Each has one store, so every screen sees the same phrases. */
export function createLibrary(storage: Storage) {
  const stores = new Map<string, CollectionStore>();

  return {
    list: storage.collections.list,
    findOrCreate: storage.collections.findOrCreate,

    storeOf(id: string): CollectionStore {
      const store = stores.get(id) ?? createCollectionStore(storage, id);
      stores.set(id, store);
      return store;
    },

    rememberAsLast: storage.settings.setLastCollection,

    async remove(id: string) {
      await storage.collections.remove(id);
      stores.get(id)?.setState({ status: 'missing' });
      stores.delete(id);
    },
  };
}
