import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

// How long rows drawn at the end may go on replacing their guessed heights.
const SETTLING_MS = 600;

/** Holds the list at its end after a phrase is added, until that end is drawn. */
export function useScrollToAdded(store: CollectionStore) {
  const list = useRef<FlatList<ListedPhrase>>(null);
  const contentHeight = useRef(0);
  const addedId = useStore(store, state => state.addedId);
  const isRevealing = useIsFocused() && addedId !== null;

  function scrollToEnd() {
    list.current?.scrollToOffset({
      offset: contentHeight.current,
      animated: false,
    });
  }

  useEffect(() => {
    if (!isRevealing) return undefined;
    scrollToEnd();
    const timer = setTimeout(store.markAddedAsSeen, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [isRevealing, addedId, store]);

  return {
    list,
    onContentSizeChange(_width: number, height: number) {
      if (height > 0) contentHeight.current = height;
      if (isRevealing) scrollToEnd();
    },
  };
}
