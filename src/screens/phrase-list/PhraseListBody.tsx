import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BlankSlate } from '@/components/ui/BlankSlate';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useSpeak } from '@/hooks/useSpeak';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import type { Collection } from '@/phrasebook/model';
import { isSearching } from '@/search/phraseSearch';
import type { CollectionStore } from '@/stores/collectionStore';
import { PAGE_COLUMN, RAISED_SHADOW, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { OrderedPhrases } from './OrderedPhrases';
import type { RowContext } from './PhraseRow';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

interface PhraseListBodyProps {
  store: CollectionStore;
  collection: Collection;
}

export function PhraseListBody({ store, collection }: PhraseListBodyProps) {
  const { t } = useMessages();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const showsResults = useStore(store, state => isSearching(state.query));
  const isEmpty = useStore(store, state => state.phrases.length === 0);
  const speak = useSpeak(collection.secondLang);

  const rows = useMemo<RowContext>(
    () => ({
      pair: collection,
      speak,
      edit: ({ id }) => router.navigate(paths.editPhrase(collection.id, id)),
    }),
    [collection, speak, router],
  );
  // The last row scrolls clear of the + button.
  const padding = useMemo(
    () => ({ paddingBottom: bottom + size.floatingButton + 2 * space.l }),
    [bottom],
  );

  return (
    <View style={styles.column}>
      <SearchField store={store} />
      {showsResults ? (
        <SearchResults store={store} rows={rows} padding={padding} />
      ) : isEmpty ? (
        <BlankSlate text={t('noPhrases')} />
      ) : (
        <OrderedPhrases store={store} rows={rows} padding={padding} />
      )}
      <GlyphButton
        testID="add-phrase"
        icon={Plus}
        label={t('addPhrase')}
        color={palette.onBlue}
        style={[styles.add, { bottom: bottom + space.l }]}
        onPress={() => router.navigate(paths.newPhrase(collection.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...PAGE_COLUMN, flex: 1 },
  add: {
    position: 'absolute',
    end: space.l,
    width: size.floatingButton,
    height: size.floatingButton,
    backgroundColor: palette.blue,
    boxShadow: RAISED_SHADOW,
  },
});
