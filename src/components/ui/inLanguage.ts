import { Platform, type TextStyle } from 'react-native';

import { directionOf } from '@/i18n/direction';
import { textStyle, type TextVariant } from '@/theme/textStyles';

// React Native passes no language to iOS, which draws Han in the device's style.
const IOS_HAN_FONTS: Partial<Record<string, string>> = {
  ja: 'Hiragino Sans',
  'zh-Hans': 'PingFang SC',
  'zh-Hant': 'PingFang TC',
};

/** Props that give a text or field its language's direction, glyphs and voice. */
export function inLanguage(
  language: string,
  variant: TextVariant,
): { style: TextStyle; accessibilityLanguage?: string } {
  const direction = directionOf(language);
  const style = textStyle(variant, language);
  if (Platform.OS === 'web') {
    const attributes = { lang: language, dir: direction };
    return { ...attributes, style };
  }
  return {
    accessibilityLanguage: language,
    style: {
      fontFamily: Platform.select({ ios: IOS_HAN_FONTS[language] }),
      ...style,
      direction,
      writingDirection: direction,
      textAlign: 'start',
    },
  };
}

/** Android takes each line's direction from its first letter: put a mark there. */
export function withBaseDirection(text: string, language: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(
    /^/gm,
    directionOf(language) === 'rtl' ? '\u200f' : '\u200e',
  );
}
