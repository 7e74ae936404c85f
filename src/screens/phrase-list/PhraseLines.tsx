import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useMessages } from '@/i18n/useMessages';
import type { LanguagePair } from '@/phrasebook/languages';
import { readingSideOf, readingTagOf } from '@/phrasebook/readingSide';
import type { Marks } from '@/search/phraseSearch';
import type { ListedPhrase } from '@/stores/listedPhrase';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

// VoiceOver gives an element one voice, so there each language is its own.
const READS_LINES_APART = Platform.OS === 'ios';

interface PhraseLinesProps {
  phrase: ListedPhrase;
  pair: LanguagePair;
  marks?: Marks;
  onPress(): void;
}

export function PhraseLines({
  phrase,
  pair,
  marks,
  onPress,
}: PhraseLinesProps) {
  const { t } = useMessages();
  const hint = t('showPhraseHint');
  const side = readingSideOf(pair);
  const reading = side && phrase.romanization !== null && (
    <AppText
      variant="reading"
      color={palette.blue}
      language={readingTagOf(side)}
      marks={marks?.romanization}
      style={styles.line}
    >
      {phrase.romanization}
    </AppText>
  );

  return (
    <Tappable
      testID="phrase-text"
      accessible={!READS_LINES_APART}
      accessibilityHint={hint}
      style={styles.lines}
      onPress={onPress}
    >
      <AppText
        {...(READS_LINES_APART && {
          role: 'button',
          accessibilityHint: hint,
        })}
        variant="detail"
        color={palette.secondaryText}
        language={pair.firstLang}
        marks={marks?.sourceText}
        style={styles.line}
      >
        {phrase.sourceText}
      </AppText>
      {side?.field === 'sourceText' && reading}
      <AppText
        variant="translation"
        language={pair.secondLang}
        marks={marks?.translation}
        style={styles.line}
      >
        {phrase.translation}
      </AppText>
      {side?.field === 'translation' && reading}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Short lines share one edge, whichever way each of them runs.
  lines: {
    flex: 1,
    alignItems: 'flex-start',
    gap: space.line,
    paddingVertical: space.m,
    paddingEnd: space.s,
  },
  line: { maxWidth: '100%' },
});
