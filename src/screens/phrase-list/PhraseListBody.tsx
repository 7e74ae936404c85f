import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useInsets } from '@/components/layout/useInsets';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { IconButton } from '@/components/ui/IconButton';
import { useSpeak } from '@/hooks/useSpeak';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { Collection, Phrase } from '@/phrasebook/model';
import { isSearching } from '@/search/phraseSearch';
import type { CollectionStore } from '@/stores/collectionStore';
import { corner, PAGE_COLUMN, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { DraggablePhraseList } from './DraggablePhraseList';
import { RowContext } from './PhraseRow';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useReordering } from './useReordering';

interface PhraseListBodyProps {
  store: CollectionStore;
  collection: Collection;
}

export const PhraseListBody = memo(function PhraseListBody({
  store,
  collection,
}: PhraseListBodyProps) {
  const { t } = useMessages();
  const router = useRouter();
  const paddingBottom = useInsets().bottom + space.m;
  const showsResults = useStore(store, state => isSearching(state.query));
  const isEmpty = useStore(store, state => state.phrases.length === 0);
  const speak = useSpeak(collection.secondLang);
  const move = useReordering(store);

  const rows = useMemo(
    () => ({
      pair: collection,
      speak,
      nudge({ id }: Phrase, step: -1 | 1) {
        const { phrases } = store.getState();
        const from = phrases.findIndex(row => row.id === id);
        move(phrases, from, from + step);
      },
      show: ({ id }: Phrase) =>
        router.navigate(paths.phrase(collection.id, id)),
    }),
    [collection, speak, store, move, router],
  );
  const listProps = { store, pair: collection, paddingBottom };

  return (
    <View style={styles.column}>
      <View style={styles.tools}>
        <SearchField store={store} />
        <IconButton
          testID="add-phrase"
          icon={Plus}
          label={t('addPhrase')}
          color={palette.onBlue}
          style={styles.add}
          onPress={() => router.navigate(paths.newPhrase(collection.id))}
        />
      </View>
      <View style={styles.lists}>
        <RowContext value={rows}>
          {!isEmpty && (
            <DraggablePhraseList {...listProps} isCovered={showsResults} />
          )}
          {isEmpty && !showsResults && (
            <CenteredMessage text={t('noPhrases')} />
          )}
          {showsResults && <SearchResults {...listProps} />}
        </RowContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { ...PAGE_COLUMN, flex: 1 },
  tools: {
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.l,
    paddingBottom: space.s,
  },
  add: {
    width: size.control,
    borderRadius: corner.card,
    backgroundColor: palette.blue,
  },
  lists: { flex: 1 },
});
