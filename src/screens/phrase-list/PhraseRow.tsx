import { createContext, memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { surfaces } from '@/components/ui/surfaces';
import type { LanguagePair } from '@/phrasebook/languages';
import type { Marks } from '@/search/phraseSearch';
import type { ListedPhrase } from '@/stores/listedPhrase';
import { RAISED_SHADOW, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DragHandle } from './dragging/DragHandle';
import { PhraseLines } from './PhraseLines';
import { SpeakButton } from './SpeakButton';

/** What all rows of a list share. */
interface RowActions {
  pair: LanguagePair;
  show(phrase: ListedPhrase): void;
  nudge(phrase: ListedPhrase, step: -1 | 1): void;
  speak(phrase: ListedPhrase): void;
}

export const RowContext = createContext<RowActions | null>(null);

interface PhraseRowProps {
  phrase: ListedPhrase;
  isLifted?: boolean;
  /** What a search found in it. */
  marks?: Marks;
  /** Absent during a search. */
  onLift?(): void;
}

export const PhraseRow = memo(function PhraseRow(props: PhraseRowProps) {
  const { phrase, isLifted, marks, onLift } = props;
  const context = use(RowContext)!;
  return (
    <View
      testID="phrase-row"
      style={[surfaces.card, styles.row, isLifted && styles.lifted]}
    >
      <DragHandle
        phrase={phrase}
        reorder={
          onLift && { lift: onLift, nudge: step => context.nudge(phrase, step) }
        }
      />
      <PhraseLines
        phrase={phrase}
        pair={context.pair}
        marks={marks}
        onPress={() => context.show(phrase)}
      />
      <SpeakButton phrase={phrase} onSpeak={context.speak} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Margins, not a list gap: the layout has the cells touch.
  row: {
    marginHorizontal: space.l,
    marginVertical: space.xs,
    paddingEnd: space.s,
  },
  lifted: {
    borderColor: palette.blue,
    backgroundColor: palette.page,
    boxShadow: RAISED_SHADOW,
    transform: [{ scale: 1.02 }],
  },
});
