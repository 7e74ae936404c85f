import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme/metrics';

// A chip, or a notice of two lines over a suggestion.
const RESERVED_HEIGHT = 68;

interface HintAreaProps {
  /** Whether something is about to replace what was withdrawn. */
  isWaiting: boolean;
  chip: ReactNode;
  children: ReactNode;
}

/** The room under a field, in which lines come and go and nothing else moves. */
export function HintArea({ isWaiting, chip, children }: HintAreaProps) {
  const [height, setHeight] = useState(RESERVED_HEIGHT);
  return (
    <View
      style={[styles.area, { minHeight: isWaiting ? height : RESERVED_HEIGHT }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser measures zero while another screen covers the editor.
        if (layout.height > 0) setHeight(Math.floor(layout.height));
      }}
    >
      <View style={styles.lines}>{children}</View>
      {chip}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chip drops below the text when large type leaves no room.
  area: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: space.s,
    paddingStart: space.m,
    paddingVertical: space.line,
  },
  lines: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '45%',
    minHeight: size.touch,
    justifyContent: 'center',
  },
});
