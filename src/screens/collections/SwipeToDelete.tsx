import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Directed } from '@/components/layout/Directed';
import { useMessages } from '@/i18n/useMessages';
import { corner, glyph, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

interface SwipeToDeleteProps {
  onSwipe(): void;
  children: ReactNode;
}

/** A swipe either way asks; the row springs back to wait for the answer. */
export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps) {
  const { direction } = useMessages();
  const row = useRef<SwipeableMethods>(null);
  return (
    // The library lays itself out by this flag, which can differ from ours.
    <Directed direction={I18nManager.isRTL ? 'rtl' : 'ltr'}>
      <ReanimatedSwipeable
        ref={row}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={renderBin}
        renderRightActions={renderBin}
        onSwipeableWillOpen={() => {
          row.current?.close();
          onSwipe();
        }}
      >
        <Directed direction={direction}>{children}</Directed>
      </ReanimatedSwipeable>
    </Directed>
  );
}

function renderBin() {
  return (
    <View aria-hidden style={styles.bin}>
      <Trash size={glyph.bar} color={palette.onBlue} />
    </View>
  );
}

const styles = StyleSheet.create({
  bin: {
    justifyContent: 'center',
    // Or its red shows around the card's corners.
    margin: 1,
    paddingHorizontal: space.xl,
    borderRadius: corner.card,
    backgroundColor: palette.danger,
  },
});
