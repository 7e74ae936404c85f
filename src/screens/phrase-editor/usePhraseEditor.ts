import { usePreventRemove, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { paths } from '@/navigation/paths';
import { hasChanges } from '@/phrasebook/draft/draft';
import type { Collection } from '@/phrasebook/model';
import type { CollectionStore } from '@/stores/collectionStore';
import { createEditorStore } from '@/stores/editorStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

export interface EditorSubject {
  store: CollectionStore;
  collection: Collection;
  /** Null for a new phrase. */
  saved: ListedPhrase | null;
}

export function usePhraseEditor({ store, collection, saved }: EditorSubject) {
  const { translator, transliterator } = useApp();
  const router = useRouter();
  const [editor] = useState(() =>
    createEditorStore({
      pair: collection,
      saved,
      translator,
      transliterator,
      persist: content =>
        saved ? store.update(saved.id, content) : store.add(content),
    }),
  );
  const state = useStore(editor);
  const isDone = state.phase === 'done';

  useEffect(() => {
    editor.start();
    return editor.stop;
  }, [editor]);
  useAppStateChange('active', editor.checkPack);

  const listPath = paths.phraseList(collection.id);
  useEffect(() => {
    if (isDone) router.dismissTo(listPath);
  }, [isDone, router, listPath]);

  // Cancel, system back and swipe back all end up here.
  const [blockedExit, setBlockedExit] = useState<(() => void) | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  usePreventRemove(
    hasChanges(state.draft) && !isDone && !isDiscarding,
    ({ repeat }) => {
      editor.holdSave();
      setBlockedExit(() => repeat);
    },
  );

  return {
    ...state,
    editor,
    cancel: () => router.dismissTo(listPath),
    remove: saved && (() => editor.finishWith(() => store.remove(saved.id))),
    discardQuestion:
      blockedExit && !isDiscarding
        ? {
            onKeep: () => setBlockedExit(null),
            onDestroy() {
              setIsDiscarding(true);
              blockedExit();
            },
          }
        : null,
  };
}
