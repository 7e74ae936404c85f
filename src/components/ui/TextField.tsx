import {
  type ComponentRef,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { languageInputProps } from './languageTextProps';
import { Notice } from './Notice';
import { surfaces } from './surfaces';

// Phones grow a field with its text by themselves.
const GROWS_IN_BROWSER: object =
  Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

export interface TextFieldHandle {
  selectAllIfFocused(): void;
}

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextFieldHandle>;
  label: string;
  language: string;
  variant?: TextVariant;
  error?: string | null;
  counter?: string | null;
  /** A button inside the box. */
  atEnd?: ReactNode;
}

export function TextField({
  ref,
  label,
  language,
  variant = 'body',
  error,
  counter,
  atEnd,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const written = languageInputProps(language, variant);

  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => ({
    selectAllIfFocused() {
      const field = input.current;
      if (!field || !isFocused) return;
      if ('select' in field) (field as { select(): void }).select();
      else field.setSelection(0, inputProps.value?.length ?? 0);
    },
  }));

  return (
    <View>
      <FieldLabel text={label} />
      <View
        style={[
          surfaces.input,
          isFocused && surfaces.focused,
          !!error && surfaces.invalid,
        ]}
      >
        <TextInput
          {...inputProps}
          {...written}
          ref={input}
          multiline
          aria-label={label}
          placeholderTextColor={palette.secondaryText}
          style={[
            surfaces.inputText,
            written.style,
            styles.text,
            GROWS_IN_BROWSER,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
        />
        {atEnd}
      </View>
      {!!counter && (
        <View style={styles.footer}>
          {!!error && <Notice tone="error" text={error} style={styles.error} />}
          <AppText
            variant="caption"
            color={error ? palette.danger : palette.secondaryText}
          >
            {counter}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    maxHeight: size.tallestField,
    paddingHorizontal: space.m,
    // Unlike padding, a border stops scrolled text short of the label.
    borderTopWidth: space.s,
    borderColor: palette.clear,
    // iOS ignores the vertical shorthand on a multiline field.
    paddingTop: space.xs,
    paddingBottom: space.m,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    columnGap: space.s,
    marginTop: space.xs,
  },
  error: { flexGrow: 1, flexBasis: '72%' },
});
