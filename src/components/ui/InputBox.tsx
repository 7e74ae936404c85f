import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { languageInputProps } from './languageTextProps';
import { surfaces } from './surfaces';

export type Input = ComponentRef<typeof TextInput>;

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<Input>;
  language: string;
  variant?: TextVariant;
  isInvalid?: boolean;
  /** Icons or buttons inside the box. */
  atStart?: ReactNode;
  atEnd?: ReactNode;
}

/** An outlined box that takes text and shows its focus. */
export function InputBox({
  language,
  variant = 'body',
  isInvalid,
  atStart,
  atEnd,
  style,
  onFocus,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const written = languageInputProps(language, variant);
  return (
    <View
      style={[
        surfaces.input,
        isFocused && surfaces.focused,
        isInvalid && surfaces.invalid,
      ]}
    >
      {atStart}
      <TextInput
        autoComplete="off"
        {...inputProps}
        {...written}
        placeholderTextColor={palette.secondaryText}
        style={[styles.text, written.style, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
      />
      {atEnd}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box shows focus, so the browser's ring on the text inside is dropped.
  text: {
    flex: 1,
    minWidth: 0,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export function selectAllIfFocused(input: Input | null, length: number) {
  if (!input?.isFocused()) return;
  // A browser's field is the element itself.
  if ('select' in input) (input as { select(): void }).select();
  else input.setSelection(0, length);
}
