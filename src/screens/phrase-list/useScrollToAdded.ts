import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/stores/collectionStore';

// How long rows drawn at the end may go on replacing their guessed heights.
const SETTLING_MS = 600;

/**
 * Holds the list at its end after a phrase is added, until that end is read and
 * drawn. Returns the list's `onContentSizeChange`.
 */
export function useScrollToAdded(
  store: CollectionStore,
  scrollTo: (offset: number) => void,
) {
  const contentHeight = useRef(0);
  const addedId = useStore(store, state => state.addedId);
  const isRead = useStore(store, state => state.status === 'complete');
  const isRevealing = useIsFocused() && addedId !== null;

  const scrollToEnd = useEffectEvent(() => scrollTo(contentHeight.current));
  useEffect(() => {
    if (!isRevealing) return undefined;
    scrollToEnd();
    if (!isRead) return undefined;
    const timer = setTimeout(store.markAddedAsSeen, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [isRevealing, isRead, addedId, store]);

  return (_width: number, height: number) => {
    if (height > 0) contentHeight.current = height;
    if (isRevealing) scrollTo(contentHeight.current);
  };
}
