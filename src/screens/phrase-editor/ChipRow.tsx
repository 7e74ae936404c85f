import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';

interface ChipRowProps {
  chip: ReactNode;
  children: ReactNode;
}

/** Text with its chip at the end, or below it when large type leaves no room. */
export function ChipRow({ chip, children }: ChipRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>{children}</View>
      {chip}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
    paddingStart: space.m,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});
