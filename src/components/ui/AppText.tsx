import { StyleSheet, Text, type TextProps } from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { directionMark, languageTextProps } from './languageTextProps';

interface AppTextProps extends TextProps {
  children: string;
  variant?: TextVariant;
  color?: string;
  /** The text's own language tag, where it isn't the interface's. */
  language?: string;
  /** Sorted ranges of the text to highlight, each as its start and end. */
  marks?: readonly (readonly [number, number])[];
}

/** All text on screen. */
export function AppText({
  children,
  variant = 'body',
  color = palette.text,
  language,
  marks = [],
  style,
  ...textProps
}: AppTextProps) {
  const { locale } = useMessages();
  const tag = language ?? locale;
  const written = languageTextProps(tag, variant);
  const lineStart = directionMark(children, tag);
  // Unmarked and marked pieces take turns.
  const pieces = [0, ...marks.flat()].map((start, at, cuts) => {
    const piece = children.slice(start, cuts[at + 1]);
    const text =
      (at === 0 ? lineStart : '') + piece.replaceAll('\n', `\n${lineStart}`);
    return at % 2 === 0 ? (
      text
    ) : (
      <Text key={at} style={styles.mark}>
        {text}
      </Text>
    );
  });
  return (
    <Text {...textProps} {...written} style={[written.style, { color }, style]}>
      {pieces.length === 1 ? pieces[0] : pieces}
    </Text>
  );
}

const styles = StyleSheet.create({ mark: { backgroundColor: palette.match } });
