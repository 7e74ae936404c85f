import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';

/** Set into the top edge of the box after it, which repeats it for screen readers. */
export const FieldLabel = memo(function FieldLabel({ text }: { text: string }) {
  return (
    <View aria-hidden style={styles.notch}>
      <AppText variant="caption" color={palette.blue}>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  // In the flow, so that a label that wraps pushes the box down.
  notch: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: space.s,
    marginBottom: -space.s,
    paddingHorizontal: space.xs,
    backgroundColor: palette.page,
    pointerEvents: 'none',
  },
});
