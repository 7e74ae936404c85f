import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { corner, iconSize, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

// A finger must go this much further across than along, or it is scrolling.
const START = { across: 20, along: 12 };
const REACH = iconSize.bar + 2 * space.xl;

interface SwipeToDeleteProps {
  onSwipe(): void;
  children: ReactNode;
}

/**
 * A swipe either way asks; the row springs back to wait for the answer.
 * Gesture Handler's own swipeable row stops a browser from scrolling.
 */
export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps) {
  const shift = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START.across, START.across])
    .failOffsetY([-START.along, START.along])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) =>
      shift.set(Math.max(-REACH, Math.min(REACH, translationX))),
    )
    .onEnd(({ translationX }, isLetGo) => {
      shift.set(withTiming(0));
      setIsSwiping(false);
      if (isLetGo && Math.abs(translationX) > REACH / 2) onSwipe();
    });
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {isSwiping && (
          <View aria-hidden style={styles.bins}>
            <Trash size={iconSize.bar} color={palette.onBlue} />
            <Trash size={iconSize.bar} color={palette.onBlue} />
          </View>
        )}
        <Animated.View style={shifted}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: corner.card },
  bins: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    backgroundColor: palette.danger,
  },
});
