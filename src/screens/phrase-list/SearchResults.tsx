import { useEffect, useMemo, useRef } from 'react';
import {
  FlatList,
  Platform,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useStore } from 'zustand';

import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import type { LanguagePair } from '@/phrasebook/languages';
import { filterByQuery, markerFor } from '@/search/phraseSearch';
import type { CollectionStore } from '@/stores/collectionStore';
import { type ListedPhrase, readingLangOf } from '@/stores/listedPhrase';
import { space } from '@/theme/metrics';

import { PhraseRow } from './PhraseRow';

interface SearchResultsProps {
  store: CollectionStore;
  pair: LanguagePair;
  paddingBottom: number;
}

// Keyed by position, a keystroke refills the rows on screen and mounts none.
const positionKey = (_: ListedPhrase, index: number) => String(index);

// A browser measures zero while another screen covers the list, which would lose its place.
function ResultCell({ children, onLayout }: ViewProps) {
  return (
    <View
      onLayout={event =>
        event.nativeEvent.layout.height > 0 && onLayout?.(event)
      }
    >
      {children}
    </View>
  );
}

/** A plain list: rows that can't be dragged are much cheaper to draw. */
export function SearchResults({
  store,
  pair,
  paddingBottom,
}: SearchResultsProps) {
  const { t } = useMessages();
  const { phrases, query, status } = useStore(store);
  const list = useRef<FlatList<ListedPhrase>>(null);
  const matches = useMemo(
    () => filterByQuery(phrases, query, readingLangOf(pair)),
    [phrases, query, pair],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const marksOf = markerFor(query, readingLangOf(pair));

  return (
    <FlatList
      ref={list}
      data={matches}
      keyExtractor={positionKey}
      CellRendererComponent={ResultCell}
      renderItem={({ item }) => (
        <PhraseRow phrase={item} marks={marksOf(item)} />
      )}
      ListHeaderComponent={
        <Notice text={t('reorderOffInSearch')} style={styles.hint} />
      }
      ListEmptyComponent={
        status === 'complete' ? (
          <CenteredMessage text={t('noMatches')} />
        ) : (
          <DelayedSpinner />
        )
      }
      initialNumToRender={7}
      windowSize={2}
      // A browser would also drop the focus when a keystroke scrolls the list.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      style={StyleSheet.absoluteFill}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hint: { marginHorizontal: space.l, marginVertical: space.xs },
});
