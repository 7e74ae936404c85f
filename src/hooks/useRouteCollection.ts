import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { CollectionStore } from '@/stores/collectionStore';

import { useApp } from './useApp';

/** The store of the collection that the route names, which starts loading. */
export function useRouteCollection(): CollectionStore {
  const { registry } = useApp();
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  const store = useMemo(
    () => registry.storeOf(collectionId),
    [registry, collectionId],
  );
  useEffect(() => void store.load(), [store]);
  return store;
}
