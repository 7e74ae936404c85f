import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import { answerFor, questionFor } from '@/phrasebook/draft/draft';
import type { FieldName } from '@/phrasebook/draft/field';
import { fieldHoldingSave, isStale } from '@/phrasebook/draft/staleness';
import type { EditorStore } from '@/stores/editorStore';
import { palette } from '@/theme/palette';

import { Chip } from './Chip';
import { FIELDS } from './fields';
import { HintArea } from './HintArea';
import { chipFor, noticesFor, packFor } from './hints';

interface FieldHintsProps {
  editor: EditorStore;
  field: FieldName;
  language: string;
}

/** What stands under a field: its suggestion, or why it has none, and whether to check it. */
export function FieldHints({ editor, field, language }: FieldHintsProps) {
  const { t } = useMessages();
  const { draft, step, packs } = useStore(editor);
  const { testID, variant, useLabel, staleNotice } = FIELDS[field];
  const offered = chipFor(draft, field);
  const isInField = offered?.text === draft[field].clean;
  const isRough = field === 'reading' && !draft.readingSide?.isPinyin;
  const pack = packFor(draft, packs, field);
  const isHoldingSave =
    step.name === 'confirming' &&
    step.action === 'save' &&
    fieldHoldingSave(draft) === field;
  const isWriting = step.name === 'writing';

  const chip = offered ? (
    <Chip
      testID={`use-${testID}`}
      aria-label={t(useLabel)}
      text={t('use')}
      icon={isInField ? Check : undefined}
      isSelected={isInField}
      disabled={isWriting}
      onPress={() => editor.dispatch(offered.event)}
    />
  ) : (
    field !== 'reading' &&
    pack !== 'installed' &&
    pack !== 'unsupported' && (
      <Chip
        text={t(pack === 'downloading' ? 'downloading' : 'download')}
        icon={Download}
        disabled={isWriting || pack === 'downloading'}
        onPress={() => editor.downloadPack(field)}
      />
    )
  );

  return (
    <HintArea
      chip={chip}
      isWaiting={questionFor(draft, field) !== '' && !answerFor(draft, field)}
    >
      {isStale(draft, field) && <Notice tone="warning" text={t(staleNotice)} />}
      {offered && !isInField && (
        <AppText
          variant={variant}
          language={language}
          color={palette.secondaryText}
          style={styles.suggestion}
        >
          {offered.text}
        </AppText>
      )}
      {isInField && (
        <AppText variant="detail" color={palette.secondaryText}>
          {t('suggested')}
        </AppText>
      )}
      {offered && isRough && (
        <AppText variant="caption" color={palette.secondaryText}>
          {t('readingMayBeOff')}
        </AppText>
      )}
      {!offered &&
        noticesFor(draft, packs, field).map(notice => (
          <Notice
            key={notice}
            tone={notice === 'downloadFailed' ? 'error' : 'info'}
            text={t(notice)}
          />
        ))}
      {isHoldingSave && <Notice tone="error" text={t('saveAgainToKeep')} />}
    </HintArea>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start', maxWidth: '100%' },
});
