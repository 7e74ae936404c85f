import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import type { FieldName } from '@/phrasebook/draft/field';
import type { EditorStore } from '@/stores/editorStore';
import { palette } from '@/theme/palette';

import { Chip } from './Chip';
import { FIELDS } from './fields';
import { HintArea } from './HintArea';
import { chipFor, hintsFor } from './hints';

interface FieldHintsProps {
  editor: EditorStore;
  field: FieldName;
  language: string;
}

/** What stands under a field: its suggestion, or why it has none, and whether to check it. */
export const FieldHints = memo(function FieldHints(props: FieldHintsProps) {
  const { editor, field, language } = props;
  const { t } = useMessages();
  const hints = useStore(
    editor,
    useShallow(state => hintsFor(state, field)),
  );
  const { suggestion, notice, advice, isInField, pack } = hints;
  const { testID, variant, useLabel, staleNotice } = FIELDS[field];

  function takeSuggestion() {
    const chip = chipFor(editor.getState().draft, field);
    if (chip) editor.dispatch(chip.event);
  }

  const chip =
    suggestion !== null ? (
      <Chip
        testID={`use-${testID}`}
        aria-label={t(useLabel)}
        text={t('use')}
        icon={isInField ? Check : undefined}
        isSelected={isInField}
        onPress={takeSuggestion}
      />
    ) : (
      field !== 'reading' &&
      pack !== 'installed' &&
      pack !== 'unsupported' && (
        <Chip
          text={t(pack === 'downloading' ? 'downloading' : 'download')}
          icon={Download}
          disabled={pack === 'downloading'}
          onPress={() => editor.downloadPack(field)}
        />
      )
    );

  return (
    <HintArea chip={chip} isWaiting={hints.isWaiting}>
      {hints.isStale && <Notice tone="warning" text={t(staleNotice)} />}
      {suggestion !== null && (
        <AppText
          variant={isInField ? 'detail' : variant}
          language={isInField ? undefined : language}
          color={palette.secondaryText}
          style={styles.suggestion}
        >
          {isInField ? t('suggested') : suggestion}
        </AppText>
      )}
      {suggestion !== null && hints.isRough && (
        <AppText variant="caption" color={palette.secondaryText}>
          {t('readingMayBeOff')}
        </AppText>
      )}
      {notice && <Notice text={t(notice)} />}
      {advice && (
        <Notice
          tone={advice === 'downloadFailed' ? 'error' : 'info'}
          text={t(advice)}
        />
      )}
      {hints.isHoldingSave && (
        <Notice tone="error" text={t('saveAgainToKeep')} />
      )}
    </HintArea>
  );
});

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start', maxWidth: '100%' },
});
