import { useCallback } from 'react';

import { announce } from '@/components/ui/useAnnouncement';
import { useWrite } from '@/hooks/useWrite';
import { useMessages } from '@/i18n/useMessages';
import { moveBetweenPositions } from '@/phrasebook/ordering';
import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

/** Returns the way to move a phrase between two places of the rows that the user saw. */
export function useReordering(store: CollectionStore) {
  const { t } = useMessages();
  const write = useWrite();

  return useCallback(
    (rows: readonly ListedPhrase[], from: number, to: number) => {
      const move = moveBetweenPositions(rows, from, to);
      if (!move) return;
      write(store.move(move));
      announce(t('movedTo', { position: to + 1, total: rows.length }));
    },
    [store, t, write],
  );
}
