import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useInsets, usePageWidth } from '@/components/layout/useInsets';
import { AppText } from '@/components/ui/AppText';
import type { LanguagePair } from '@/phrasebook/languages';
import type { PhraseContent } from '@/phrasebook/model';
import { readingSideOf, readingTagOf } from '@/phrasebook/readingSide';
import { size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { leadingOf, textStyle } from '@/theme/textStyles';

import { fittingSize, SHRINK } from './fittingSize';

// A short phrase is never smaller, whatever that pushes off the screen.
const SHORT = { length: 24, size: 44 };
// What the two bars, the padding and the smaller lines usually take.
const BESIDE_TEXT = { portrait: 290, landscape: 160 };

interface LargePhraseProps {
  phrase: PhraseContent;
  pair: LanguagePair;
}

/** Starts at a guessed size and shrinks while it overflows. At the smallest, it scrolls. */
export function LargePhrase({ phrase, pair }: LargePhraseProps) {
  const window = useWindowDimensions();
  const { top, bottom } = useInsets();
  const isLandscape = window.width > window.height;
  const box = {
    width: usePageWidth() - 2 * space.l - (isLandscape ? size.sideBar : 0),
    height:
      window.height -
      top -
      bottom -
      BESIDE_TEXT[isLandscape ? 'landscape' : 'portrait'],
  };
  return (
    <FittedLines
      key={`${box.width} ${box.height} ${window.fontScale}`}
      phrase={phrase}
      pair={pair}
      firstSize={fittingSize(phrase.translation, pair.secondLang, box)}
    />
  );
}

function FittedLines(props: LargePhraseProps & { firstSize: number }) {
  const { phrase, pair, firstSize } = props;
  const { fontScale } = useWindowDimensions();
  const side = readingSideOf(pair);
  const smallest = Math.max(
    textStyle('translation', pair.secondLang).fontSize * fontScale,
    phrase.translation.length <= SHORT.length ? SHORT.size : 0,
  );
  const [wanted, setWanted] = useState(firstSize);
  const [heights, setHeights] = useState({ room: 0, content: 0 });
  const fontSize = Math.round(Math.max(smallest, wanted));
  if (
    heights.room > 0 &&
    heights.content > heights.room + 1 &&
    wanted > smallest
  ) {
    setWanted(wanted * SHRINK);
    setHeights({ ...heights, content: 0 });
  }

  const reading = side && phrase.romanization !== null && (
    <AppText
      selectable
      variant="largeReading"
      color={palette.blue}
      language={readingTagOf(side)}
      style={styles.line}
    >
      {phrase.romanization}
    </AppText>
  );

  return (
    <ScrollView
      focusable
      contentContainerStyle={styles.centre}
      onLayout={({ nativeEvent: { layout } }) =>
        setHeights(now => ({ ...now, room: layout.height }))
      }
      onContentSizeChange={(_, content) =>
        setHeights(now => ({ ...now, content }))
      }
    >
      <AppText
        testID="shown-translation"
        selectable
        variant="translation"
        language={pair.secondLang}
        allowFontScaling={false}
        style={[
          styles.line,
          {
            fontSize,
            lineHeight: Math.round(fontSize * leadingOf(pair.secondLang)),
          },
        ]}
      >
        {phrase.translation}
      </AppText>
      {side?.field === 'translation' && reading}
      <AppText
        selectable
        color={palette.secondaryText}
        language={pair.firstLang}
        style={styles.line}
      >
        {phrase.sourceText}
      </AppText>
      {side?.field === 'sourceText' && reading}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
  line: { textAlign: 'center' },
});
