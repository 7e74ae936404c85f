import { useEffect, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { createEditorStore } from '@/stores/editorStore';

import type { Subject } from '../phrase-view/RoutePhrase';

export function usePhraseEditor({ store, collection, saved }: Subject) {
  const { translator, transliterator } = useApp();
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

  return editor;
}
