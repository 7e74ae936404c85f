import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useWrite } from '@/hooks/useWrite';
import type { CountedCollection } from '@/phrasebook/model';

export function useCollections() {
  const { registry } = useApp();
  const write = useWrite();
  const [collections, setCollections] = useState<
    CountedCollection[] | 'loading' | 'failed'
  >('loading');

  const reload = useCallback(() => {
    registry.list().then(setCollections, () => setCollections('failed'));
  }, [registry]);
  // On focus, not on mount: at launch this screen lies unseen behind a list.
  useFocusEffect(reload);

  return {
    collections,
    reload,
    remove: (id: string) => write(registry.remove(id).then(reload)),
  };
}
