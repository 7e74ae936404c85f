import { Platform, type TextStyle } from 'react-native';

import { directionOf } from '@/i18n/direction';
import { textStyle, type TextVariant } from '@/theme/textStyles';

// React Native passes no language to phones, which draw Han in the device's style.
const HAN_FONTS: Partial<Record<string, { ios: string; android: string }>> = {
  // The local module registers Android's under these names.
  ja: { ios: 'Hiragino Sans', android: 'Han-ja' },
  'zh-Hans': { ios: 'PingFang SC', android: 'Han-zh-Hans' },
  'zh-Hant': { ios: 'PingFang TC', android: 'Han-zh-Hant' },
};

/** Props that give a text its language's direction, glyphs and voice. */
export function languageTextProps(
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
      fontFamily: Platform.select(HAN_FONTS[language] ?? {}),
      ...style,
      direction,
      writingDirection: direction,
      textAlign: 'start',
    },
  };
}

/** The same for a field. */
export function languageInputProps(language: string, variant: TextVariant) {
  const { style, ...props } = languageTextProps(language, variant);
  // iOS gives fields no layout direction, so their start is always the left.
  const isMisaligned = Platform.OS === 'ios' && directionOf(language) === 'rtl';
  return {
    ...props,
    style: isMisaligned ? { ...style, textAlign: 'right' as const } : style,
    // Or in landscape, Android's keyboard takes the whole screen.
    disableFullscreenUI: true,
  };
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufefc]/;

/** Android takes each line's direction from its first letter. This mark, put there, sets it. */
export function directionMark(text: string, language: string): string {
  if (Platform.OS !== 'android') return '';
  if (directionOf(language) === 'rtl') return '\u200f';
  return RIGHT_TO_LEFT_LETTER.test(text) ? '\u200e' : '';
}
