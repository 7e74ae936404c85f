import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DraftFields } from './DraftFields';
import { CancelButton, DeleteButton, SaveButton } from './EditorButtons';
import { EditorExit } from './EditorExit';
import { EditorQuestion } from './EditorQuestion';
import { usePhraseEditor } from './usePhraseEditor';
import type { Subject } from '../phrase-view/RoutePhrase';

/** Save, Cancel and a failure stay at the top, where no keyboard covers them. */
export const PhraseForm = memo(function PhraseForm(subject: Subject) {
  const { collection, saved } = subject;
  const { t } = useMessages();
  const editor = usePhraseEditor(subject);
  const hasFailed = useStore(
    editor,
    ({ step }) => step.name === 'editing' && step.after === 'failedWrite',
  );

  return (
    <Page
      tone="work"
      title={t(saved ? 'editPhrase' : 'newPhrase')}
      atStart={<CancelButton editor={editor} />}
      atEnd={<SaveButton editor={editor} />}
    >
      {hasFailed && (
        <Notice tone="error" text={t('saveFailed')} style={styles.failure} />
      )}
      <DraftFields editor={editor} pair={collection}>
        {saved && <DeleteButton editor={editor} />}
      </DraftFields>
      <EditorQuestion editor={editor} />
      <EditorExit editor={editor} collectionId={collection.id} />
    </Page>
  );
});

const styles = StyleSheet.create({
  failure: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: palette.card,
  },
});
