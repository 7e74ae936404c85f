import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/layout/Page';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import { canSave } from '@/phrasebook/draft/draft';
import { MAX_BAR_TEXT_SCALE, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DeletePhrase } from './DeletePhrase';
import { DraftFields } from './DraftFields';
import { type EditorSubject, usePhraseEditor } from './usePhraseEditor';

/** Save, Cancel and a failure stay at the top, where no keyboard covers them. */
export function PhraseForm({ subject }: { subject: EditorSubject }) {
  const { t } = useMessages();
  const { editor, draft, phase, cancel, remove, discardQuestion } =
    usePhraseEditor(subject);

  return (
    <Page
      tone="work"
      title={t(subject.saved ? 'editPhrase' : 'newPhrase')}
      atStart={
        <GlyphButton
          testID="cancel"
          icon={X}
          label={t('cancel')}
          color={palette.ink}
          onPress={cancel}
        />
      }
      atEnd={
        <ActionButton
          testID="save"
          label={t('save')}
          disabled={!canSave(draft)}
          busy={phase === 'catchingUp'}
          maxTextScale={MAX_BAR_TEXT_SCALE}
          style={styles.save}
          onPress={editor.save}
        />
      }
    >
      {phase === 'writeFailed' && (
        <Notice isError text={t('saveFailed')} style={styles.failure} />
      )}
      <DraftFields editor={editor} pair={subject.collection}>
        {remove && <DeletePhrase onConfirm={remove} />}
      </DraftFields>
      {discardQuestion && (
        <ConfirmDialog
          title={t('discardTitle')}
          detail={t('discardDetail')}
          keepLabel={t('keepEditing')}
          destroyLabel={t('discard')}
          {...discardQuestion}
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
