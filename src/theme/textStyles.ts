import { Platform, type TextStyle } from 'react-native';

export const READING_FONT = 'NotoSans-Readings';

// For letters that the font lacks, a browser would otherwise use a serif.
const fontFamily =
  Platform.OS === 'web' ? `${READING_FONT}, sans-serif` : READING_FONT;

const VARIANTS = {
  translation: { fontSize: 20, fontWeight: '600' },
  title: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  reading: { fontSize: 14, fontFamily },
  typedReading: { fontSize: 16, fontFamily },
  largeReading: { fontSize: 20, fontFamily },
  link: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14 },
  caption: { fontSize: 12, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof VARIANTS;

// These stack marks above and below the line, which a tight line would clip.
const TALL_SCRIPT_LANGUAGES = ['ar', 'bn', 'hi', 'th', 'vi'];

/** A line's height, as a multiple of the type size. */
export function leadingOf(language: string): number {
  return TALL_SCRIPT_LANGUAGES.includes(language) ? 1.7 : 1.4;
}

export function textStyle(variant: TextVariant, language: string) {
  const style = VARIANTS[variant];
  const lineHeight = Math.round(style.fontSize * leadingOf(language));
  return { ...style, lineHeight };
}
