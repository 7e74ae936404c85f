import { usePreventRemove, useRouter } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { paths } from '@/navigation/paths';
import { hasChanges } from '@/phrasebook/draft/draft';
import type { EditorStore } from '@/stores/editorStore';

interface EditorExitProps {
  editor: EditorStore;
  collectionId: string;
}

/** Leaves once the editor has closed. Until then, system back and swipe back act as Cancel does. */
export function EditorExit({ editor, collectionId }: EditorExitProps) {
  const router = useRouter();
  const isClosed = useStore(editor, ({ step }) => step.name === 'closed');
  const hasWorkToLose = useStore(
    editor,
    ({ draft, step }) => hasChanges(draft) || step.name === 'writing',
  );
  usePreventRemove(hasWorkToLose && !isClosed, () =>
    editor.dispatch({ type: 'leave' }),
  );
  useLayoutEffect(() => {
    if (isClosed) router.dismissTo(paths.phraseList(collectionId));
  }, [isClosed, router, collectionId]);
  return null;
}
