import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePageWidth } from '@/components/layout/useInsets';
import type { LanguagePair } from '@/phrasebook/languages';
import { readingSideOf, readingTagOf } from '@/phrasebook/readingSide';
import { size, space } from '@/theme/metrics';
import { textHeightGuesser } from '@/theme/textMeasures';
import { textStyle, type TextVariant } from '@/theme/textStyles';

import { createRowLayout } from './rowLayout';

const BORDERS = 2;

// What a row spends on its margins, its padding and its two buttons.
const FRAME = {
  width: 2 * (space.l + size.touch + space.s) + BORDERS,
  height: 2 * (space.xs + space.m) + BORDERS + space.line,
};

export function useRowLayout(pair: LanguagePair) {
  const { fontScale } = useWindowDimensions();
  const width = Math.min(usePageWidth(), size.pageWidth) - FRAME.width;
  return useMemo(() => {
    const side = readingSideOf(pair);
    const guesser = (variant: TextVariant, language: string) =>
      textHeightGuesser(
        textStyle(variant, language),
        language,
        width,
        fontScale,
      );
    const source = guesser('detail', pair.firstLang);
    const translation = guesser('translation', pair.secondLang);
    const reading = side && guesser('reading', readingTagOf(side));

    return createRowLayout(
      row =>
        FRAME.height +
        source(row.sourceText) +
        translation(row.translation) +
        (reading && row.romanization
          ? space.line + reading(row.romanization)
          : 0),
    );
  }, [pair, width, fontScale]);
}
