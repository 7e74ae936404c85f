import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useWrite } from '@/hooks/useWrite';
import { useMessages } from '@/i18n/useMessages';
import { moveBetweenPositions } from '@/phrasebook/ordering';
import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

export function useReordering(store: CollectionStore) {
  const { t } = useMessages();
  const write = useWrite();

  return useMemo(() => {
    function drop({ from, to }: { from: number; to: number }) {
      const { phrases } = store.getState();
      const move = moveBetweenPositions(phrases, from, to);
      if (!move) return;
      write(store.move(move));
      AccessibilityInfo.announceForAccessibility(
        t('movedTo', { position: to + 1, total: phrases.length }),
      );
    }

    function nudge(phrase: ListedPhrase, step: -1 | 1) {
      const from = store.getState().phrases.indexOf(phrase);
      drop({ from, to: from + step });
    }

    return { drop, nudge };
  }, [store, t, write]);
}
