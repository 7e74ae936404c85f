import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useMessages } from '@/i18n/useMessages';
import { openQuestion } from '@/phrasebook/draft/editorState';
import type { EditorStore } from '@/stores/editorStore';

const QUESTIONS = {
  delete: {
    title: 'deletePhraseTitle',
    detail: 'cannotBeUndone',
    keep: 'cancel',
  },
  discard: {
    title: 'discardTitle',
    detail: 'discardDetail',
    keep: 'keepEditing',
  },
} as const;

export function EditorQuestion({ editor }: { editor: EditorStore }) {
  const { t } = useMessages();
  const question = useStore(editor, ({ step }) => openQuestion(step));
  return (
    question && (
      <ConfirmDialog
        title={t(QUESTIONS[question].title)}
        detail={t(QUESTIONS[question].detail)}
        keepLabel={t(QUESTIONS[question].keep)}
        destroyLabel={t(question)}
        onKeep={() => editor.dispatch({ type: 'decline' })}
        onDestroy={() => editor.dispatch({ type: 'confirm' })}
      />
    )
  );
}
