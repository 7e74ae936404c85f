import { useIsFocused } from 'expo-router';
import {
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/stores/collectionStore';

// How long rows drawn at the end may go on replacing their guessed heights.
const SETTLING_MS = 600;

export interface ScrollToAddedHandle {
  onContentSizeChange(): void;
}

interface ScrollToAddedProps {
  ref: Ref<ScrollToAddedHandle>;
  store: CollectionStore;
  scrollToEnd(): void;
}

/**
 * Holds the list at its end after a phrase is added, until that end is read and
 * drawn. As a hook, it would redraw the list at each change of screen.
 */
export function ScrollToAdded({ ref, store, scrollToEnd }: ScrollToAddedProps) {
  const addedId = useStore(store, state => state.addedId);
  const isRead = useStore(store, state => state.status === 'complete');
  const isRevealing = useIsFocused() && addedId !== null;

  useImperativeHandle(ref, () => ({
    onContentSizeChange() {
      if (isRevealing) scrollToEnd();
    },
  }));

  const reveal = useEffectEvent(scrollToEnd);
  useEffect(() => {
    if (!isRevealing) return undefined;
    reveal();
    if (!isRead) return undefined;
    const timer = setTimeout(store.markAddedAsSeen, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [isRevealing, isRead, addedId, store]);

  return null;
}
