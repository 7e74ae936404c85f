import { StyleSheet, View } from 'react-native';

import { browserKeys } from '@/components/ui/browserKeys';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { useChevrons } from '@/components/ui/useChevrons';
import { Wording } from '@/components/ui/Wording';
import { useMessages } from '@/i18n/useMessages';
import type { CountedCollection } from '@/phrasebook/model';
import { glyph, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { SwipeToDelete } from './SwipeToDelete';

interface CollectionCardProps {
  collection: CountedCollection;
  onOpen(): void;
  onAskToDelete(): void;
}

export function CollectionCard(props: CollectionCardProps) {
  const { collection, onOpen, onAskToDelete } = props;
  const { t, counted, pairName } = useMessages();
  const { Onward } = useChevrons();
  const count = counted('phraseCount', collection.phraseCount);

  return (
    <SwipeToDelete onSwipe={onAskToDelete}>
      <Tappable
        testID="collection-row"
        aria-label={`${pairName(collection, 'pairNameSpoken')}, ${count}`}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onAskToDelete();
        }}
        {...browserKeys({ Delete: onAskToDelete })}
        onPress={onOpen}
        onLongPress={onAskToDelete}
        style={[surfaces.card, styles.card]}
        pressedStyle={surfaces.focused}
      >
        <View style={styles.text}>
          <Wording variant="strong">{pairName(collection)}</Wording>
          <Wording variant="detail" color={palette.quietInk}>
            {count}
          </Wording>
        </View>
        <Onward size={glyph.card} color={palette.quietInk} />
      </Tappable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.m },
  text: { flex: 1, gap: space.xs },
});
