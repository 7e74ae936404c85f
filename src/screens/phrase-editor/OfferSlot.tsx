import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme/metrics';

/** Room under a field. It never shrinks, so a withdrawn suggestion moves nothing. */
export function OfferSlot({ children }: { children: ReactNode }) {
  const [minHeight, setMinHeight] = useState<number>(size.touch);
  return (
    <View
      style={[styles.slot, { minHeight }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setMinHeight(tallest => Math.max(tallest, Math.floor(layout.height)))
      }
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', marginTop: space.xs },
});
