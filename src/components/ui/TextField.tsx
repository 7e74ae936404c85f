import { useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { EdgeLabel } from './EdgeLabel';
import { inLanguage } from './inLanguage';
import { Notice } from './Notice';
import { surfaces } from './surfaces';
import { Wording } from './Wording';

// Past this the text scrolls inside, so its end stays above the keyboard.
const MAX_HEIGHT = 168;

// Phones grow a field with its text by themselves.
const GROWS_IN_BROWSER: object =
  Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

export interface TextFieldProps extends TextInputProps {
  label: string;
  language: string;
  variant?: TextVariant;
  error?: string | null;
  counter?: string | null;
}

export function TextField({
  label,
  language,
  variant = 'body',
  error,
  counter,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const written = inLanguage(language, variant);
  return (
    <View>
      <EdgeLabel text={label} />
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
          multiline
          aria-label={label}
          placeholderTextColor={palette.quietInk}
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
      </View>
      {!!counter && (
        <View style={styles.footer}>
          {!!error && <Notice isError text={error} style={styles.error} />}
          <Wording
            variant="caption"
            color={error ? palette.danger : palette.quietInk}
          >
            {counter}
          </Wording>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    maxHeight: MAX_HEIGHT,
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
