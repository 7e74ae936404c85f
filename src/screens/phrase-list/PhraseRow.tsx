import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { surfaces } from '@/components/ui/surfaces';
import type { LanguagePair } from '@/phrasebook/languages';
import type { ListedPhrase } from '@/stores/listedPhrase';
import { RAISED_SHADOW, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DragHandle, type Reorder } from './DragHandle';
import { PhraseLines } from './PhraseLines';
import { Speaker } from './Speaker';

/** What all rows of a list share. */
export interface RowContext {
  pair: LanguagePair;
  edit(phrase: ListedPhrase): void;
  speak(phrase: ListedPhrase): void;
}

interface PhraseRowProps {
  phrase: ListedPhrase;
  context: RowContext;
  isLifted?: boolean;
  /** Absent during a search. */
  reorder?: Reorder;
}

export const PhraseRow = memo(function PhraseRow(props: PhraseRowProps) {
  const { phrase, context, isLifted, reorder } = props;
  return (
    <View
      testID="phrase-row"
      style={[surfaces.card, styles.row, isLifted && styles.lifted]}
    >
      <DragHandle phrase={phrase} reorder={reorder} />
      <PhraseLines
        phrase={phrase}
        pair={context.pair}
        onPress={() => context.edit(phrase)}
      />
      <Speaker phrase={phrase} onSpeak={context.speak} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Margins, not a list gap: the drag library needs the cells to touch.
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
