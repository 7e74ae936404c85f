import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/i18n/useMessages';
import { canSave } from '@/phrasebook/draft/draft';
import { takesNoInput } from '@/phrasebook/draft/editorState';
import type { EditorStore } from '@/stores/editorStore';
import { MAX_BAR_TEXT_SCALE, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface EditorButtonProps {
  editor: EditorStore;
}

export function useIsLocked(editor: EditorStore): boolean {
  return useStore(editor, ({ step }) => takesNoInput(step));
}

export function CancelButton({ editor }: EditorButtonProps) {
  const { t } = useMessages();
  return (
    <IconButton
      testID="cancel"
      icon={X}
      label={t('cancel')}
      color={palette.text}
      disabled={useIsLocked(editor)}
      onPress={() => editor.dispatch({ type: 'leave' })}
    />
  );
}

export function SaveButton({ editor }: EditorButtonProps) {
  const { t } = useMessages();
  const isComplete = useStore(editor, ({ draft }) => canSave(draft));
  const isBusy = useStore(
    editor,
    ({ step }) => step.name !== 'editing' && step.name !== 'confirming',
  );
  return (
    <Button
      testID="save"
      label={t('save')}
      disabled={!isComplete}
      busy={isBusy}
      maxTextScale={MAX_BAR_TEXT_SCALE}
      style={styles.save}
      onPress={() => editor.dispatch({ type: 'save' })}
    />
  );
}

export function DeleteButton({ editor }: EditorButtonProps) {
  const { t } = useMessages();
  return (
    <Button
      kind="caution"
      icon={Trash}
      label={t('deletePhrase')}
      disabled={useIsLocked(editor)}
      onPress={() => editor.dispatch({ type: 'delete' })}
    />
  );
}

const styles = StyleSheet.create({
  save: { minHeight: size.touch, marginEnd: space.s },
});
