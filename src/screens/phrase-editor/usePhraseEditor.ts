import { usePreventRemove, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { paths } from '@/navigation/paths';
import { hasChanges } from '@/phrasebook/draft/draft';
import { createEditorStore } from '@/stores/editorStore';

import type { Subject } from '../phrase-view/RoutePhrase';

export function usePhraseEditor({ store, collection, saved }: Subject) {
  const { translator, transliterator } = useApp();
  const router = useRouter();
  const phraseId = saved?.id ?? null;
  const [editor] = useState(() =>
    createEditorStore({
      pair: collection,
      saved,
      kept: store.drafts.get(phraseId),
      translator,
      transliterator,
      keep: draft => store.drafts.keep(phraseId, draft),
      save: content =>
        saved ? store.update(saved.id, content) : store.add(content),
      remove: async () => saved && store.remove(saved.id),
    }),
  );

  useEffect(() => {
    editor.start();
    return editor.stop;
  }, [editor]);
  useAppStateChange('active', editor.checkPacks);
  // Android stops timers in the background.
  useAppStateChange('background', editor.keepNow);

  const isClosed = useStore(editor, ({ step }) => step.name === 'closed');
  useEffect(() => {
    if (isClosed) router.dismissTo(paths.phraseList(collection.id));
  }, [isClosed, router, collection]);

  // System back and swipe back then act as Cancel does.
  const hasWorkToLose = useStore(
    editor,
    ({ draft, step }) => hasChanges(draft) || step.name === 'writing',
  );
  usePreventRemove(hasWorkToLose && !isClosed, () =>
    editor.dispatch({ type: 'leave' }),
  );

  return editor;
}
