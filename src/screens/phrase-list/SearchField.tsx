import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { type Input, InputBox } from '@/components/ui/InputBox';
import { useMessages } from '@/i18n/useMessages';
import type { CollectionStore } from '@/stores/collectionStore';
import { iconSize, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

export function SearchField({ store }: { store: CollectionStore }) {
  const { t, locale } = useMessages();
  const query = useStore(store, state => state.query);
  const input = useRef<Input>(null);

  return (
    <View style={styles.field}>
      <InputBox
        ref={input}
        testID="search"
        role="searchbox"
        aria-label={t('search')}
        placeholder={t('search')}
        language={locale}
        value={query}
        onChangeText={store.setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.text}
        atStart={MAGNIFIER}
        atEnd={
          query !== '' && (
            <IconButton
              icon={X}
              size={iconSize.card}
              label={t('clearSearch')}
              color={palette.secondaryText}
              onPress={() => {
                store.setQuery('');
                input.current?.focus();
              }}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  magnifier: { paddingStart: space.m, paddingEnd: space.s },
  // With a line height, iOS sets a one-line field's text off centre.
  text: { minHeight: size.touch, lineHeight: undefined },
});

const MAGNIFIER = (
  <View style={styles.magnifier}>
    <Search size={iconSize.card} color={palette.secondaryText} />
  </View>
);
