import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import { canSave } from '@/phrasebook/draft/draft';
import { openQuestion } from '@/phrasebook/draft/editorState';
import { MAX_BAR_TEXT_SCALE, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DraftFields } from './DraftFields';
import { usePhraseEditor } from './usePhraseEditor';
import type { Subject } from '../phrase-view/RoutePhrase';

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

/** Save, Cancel and a failure stay at the top, where no keyboard covers them. */
export function PhraseForm({ subject }: { subject: Subject }) {
  const { t } = useMessages();
  const editor = usePhraseEditor(subject);
  const step = useStore(editor, state => state.step);
  const isComplete = useStore(editor, state => canSave(state.draft));
  const question = openQuestion(step);
  const isWriting = step.name === 'writing';

  return (
    <Page
      tone="work"
      title={t(subject.saved ? 'editPhrase' : 'newPhrase')}
      atStart={
        <IconButton
          testID="cancel"
          icon={X}
          label={t('cancel')}
          color={palette.text}
          disabled={isWriting}
          onPress={() => editor.dispatch({ type: 'leave' })}
        />
      }
      atEnd={
        <Button
          testID="save"
          label={t('save')}
          disabled={!isComplete}
          busy={step.name !== 'editing' && step.name !== 'confirming'}
          maxTextScale={MAX_BAR_TEXT_SCALE}
          style={styles.save}
          onPress={() => editor.dispatch({ type: 'save' })}
        />
      }
    >
      {step.name === 'editing' && step.after === 'failedWrite' && (
        <Notice tone="error" text={t('saveFailed')} style={styles.failure} />
      )}
      <DraftFields editor={editor} pair={subject.collection}>
        {subject.saved && (
          <Button
            kind="caution"
            icon={Trash}
            label={t('deletePhrase')}
            disabled={isWriting}
            onPress={() => editor.dispatch({ type: 'delete' })}
          />
        )}
      </DraftFields>
      {question && (
        <ConfirmDialog
          title={t(QUESTIONS[question].title)}
          detail={t(QUESTIONS[question].detail)}
          keepLabel={t(QUESTIONS[question].keep)}
          destroyLabel={t(question)}
          onKeep={() => editor.dispatch({ type: 'decline' })}
          onDestroy={() => editor.dispatch({ type: 'confirm' })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { minHeight: size.touch, marginEnd: space.s },
  failure: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: palette.card,
  },
});
