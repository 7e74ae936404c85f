import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { type Input, selectAllIfFocused } from '@/components/ui/InputBox';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useMessages } from '@/i18n/useMessages';
import type { FieldName } from '@/phrasebook/draft/field';
import type { LangCode } from '@/phrasebook/languages';
import {
  countCharacters,
  isTooLong,
  MAX_CHARACTERS,
} from '@/phrasebook/phraseText';
import type { EditorStore } from '@/stores/editorStore';

import { useIsLocked } from './EditorButtons';
import { FieldHints } from './FieldHints';
import { FIELDS } from './fields';

const COUNTER_FROM = 450;

interface DraftFieldProps extends Partial<TextFieldProps> {
  editor: EditorStore;
  field: FieldName;
  /** The language that the label names. */
  lang: LangCode;
}

/** Reports the limit and never enforces it: `maxLength` cuts text, mid-composition too. */
export function DraftField(props: DraftFieldProps) {
  const { editor, field, lang, language = lang, ...inputProps } = props;
  const { t, languageName } = useMessages();
  const { testID, variant, label, tooLong } = FIELDS[field];
  const { typed, clean, taken } = useStore(editor, ({ draft }) => draft[field]);
  const answer = useStore(editor, ({ draft }) => draft.answers[field]);
  const count = countCharacters(clean);
  const limit = MAX_CHARACTERS;

  // A fill that lands under the caret is selected, so that typing replaces it.
  const input = useRef<Input>(null);
  const onAnswer = useEffectEvent(() => {
    if (answer === taken) selectAllIfFocused(input.current, typed.length);
  });
  useLayoutEffect(() => onAnswer(), [answer]);

  return (
    <>
      <TextField
        {...inputProps}
        ref={input}
        testID={testID}
        label={t(label, { language: languageName(lang) })}
        language={language}
        variant={variant}
        value={typed}
        readOnly={useIsLocked(editor)}
        counter={
          count >= COUNTER_FROM ? t('characterCount', { count, limit }) : null
        }
        error={isTooLong(clean) ? t(tooLong, { limit }) : null}
        onChangeText={text => editor.dispatch({ type: 'typed', field, text })}
      />
      <FieldHints editor={editor} field={field} language={language} />
    </>
  );
}
