import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '@/theme/metrics';

import { createRowLayout } from './rowLayout';

// What a row spends on margins, padding and its two buttons.
const FRAME = { width: 138, height: 36 };

// Average character width and line height of the row's two type sizes.
const SMALL = { character: 6.8, line: 20 };
const LARGE = { character: 11, line: 28 };

export function useRowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const lineWidth =
      (Math.min(width, size.pageWidth) - FRAME.width) / fontScale;
    const heightOf = (text: string, { character, line }: typeof SMALL) =>
      Math.ceil((text.length * character) / lineWidth) * line * fontScale;

    return createRowLayout(
      ({ sourceText, translation, romanization }) =>
        FRAME.height +
        heightOf(sourceText, SMALL) +
        heightOf(translation, LARGE) +
        heightOf(romanization ?? '', SMALL),
    );
  }, [width, fontScale]);
}
