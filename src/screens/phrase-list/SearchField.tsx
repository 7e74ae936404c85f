import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { languageInputProps } from '@/components/ui/languageTextProps';
import { surfaces } from '@/components/ui/surfaces';
import { useMessages } from '@/i18n/useMessages';
import type { CollectionStore } from '@/stores/collectionStore';
import { iconSize, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

export function SearchField({ store }: { store: CollectionStore }) {
  const { t, locale } = useMessages();
  const query = useStore(store, state => state.query);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const written = languageInputProps(locale, 'body');

  return (
    <View style={[surfaces.input, styles.box, isFocused && surfaces.focused]}>
      <Search size={iconSize.card} color={palette.secondaryText} />
      <TextInput
        {...written}
        ref={input}
        testID="search"
        role="searchbox"
        aria-label={t('search')}
        placeholder={t('search')}
        placeholderTextColor={palette.secondaryText}
        value={query}
        onChangeText={store.setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[surfaces.inputText, written.style, styles.text]}
      />
      {query !== '' && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, gap: space.s, paddingStart: space.m },
  // With a line height, iOS sets a one-line field's text off centre.
  text: { minHeight: size.touch, lineHeight: undefined },
});
