import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { browserKeys } from '@/components/ui/browserKeys';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { useChevrons } from '@/components/ui/useChevrons';
import { useMessages } from '@/i18n/useMessages';
import type { CountedCollection } from '@/phrasebook/model';
import { iconSize, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { SwipeToDelete } from './SwipeToDelete';

interface CollectionCardProps {
  collection: CountedCollection;
  onOpen(): void;
  onAskToDelete(): void;
}

export function CollectionCard(props: CollectionCardProps) {
  const { collection, onOpen, onAskToDelete } = props;
  const { t, plural, pairName } = useMessages();
  const { Onward } = useChevrons();
  const count = plural('phraseCount', collection.phraseCount);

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
          <AppText variant="strong">{pairName(collection)}</AppText>
          <AppText variant="detail" color={palette.secondaryText}>
            {count}
          </AppText>
        </View>
        <Onward size={iconSize.card} color={palette.secondaryText} />
      </Tappable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.m },
  text: { flex: 1, gap: space.xs },
});
