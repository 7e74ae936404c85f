import { Text, type TextProps } from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/textStyles';

import { inLanguage, withBaseDirection } from './inLanguage';

interface WordingProps extends TextProps {
  children: string;
  variant?: TextVariant;
  color?: string;
  /** The text's own language tag, where it isn't the interface's. */
  language?: string;
}

/** All text on screen. */
export function Wording({
  children,
  variant = 'body',
  color = palette.ink,
  language,
  style,
  ...textProps
}: WordingProps) {
  const { locale } = useMessages();
  const written = inLanguage(language ?? locale, variant);
  return (
    <Text {...textProps} {...written} style={[written.style, { color }, style]}>
      {withBaseDirection(children, language ?? locale)}
    </Text>
  );
}
