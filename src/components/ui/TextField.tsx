import { Platform, StyleSheet, View } from 'react-native';

import { size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { InputBox, type InputBoxProps } from './InputBox';
import { Notice } from './Notice';

// Phones grow a field with its text by themselves.
const GROWS_IN_BROWSER: object =
  Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

export interface TextFieldProps extends InputBoxProps {
  label: string;
  error?: string | null;
  counter?: string | null;
}

export function TextField({ label, error, counter, ...props }: TextFieldProps) {
  return (
    <View>
      <FieldLabel text={label} />
      <InputBox
        {...props}
        multiline
        aria-label={label}
        isInvalid={!!error}
        style={[styles.text, GROWS_IN_BROWSER]}
      />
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
