import { useState } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { corner, size } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { browserKeys } from './browserKeys';

const THUMB = 24;

interface SliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  valueText: string;
  onChange(value: number): void;
}

export function Slider(props: SliderProps) {
  const { label, min, max, step, value, valueText, onChange } = props;
  const isMirrored = useMessages().direction === 'rtl';
  const [width, setWidth] = useState(0);
  const share = (value - min) / (max - min);

  function setNear(wanted: number) {
    // Rounded again, or 0.3 + 8 × 0.05 would come out just over 0.7.
    const stepped = Number((Math.round(wanted / step) * step).toFixed(6));
    const next = Math.min(max, Math.max(min, stepped));
    if (next !== value) onChange(next);
  }
  const increment = () => setNear(value + step);
  const decrement = () => setNear(value - step);

  function follow({ nativeEvent }: GestureResponderEvent) {
    const fromLeft = (nativeEvent.locationX - THUMB / 2) / (width - THUMB);
    setNear(min + (isMirrored ? 1 - fromLeft : fromLeft) * (max - min));
  }

  return (
    <View
      accessible
      focusable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      // Phones take only whole numbers here.
      {...(Platform.OS === 'web' && {
        'aria-valuemin': min,
        'aria-valuemax': max,
        'aria-valuenow': value,
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? increment() : decrement()
      }
      {...browserKeys({
        ArrowUp: increment,
        ArrowDown: decrement,
        ArrowRight: isMirrored ? decrement : increment,
        ArrowLeft: isMirrored ? increment : decrement,
        Home: () => setNear(min),
        End: () => setNear(max),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.target}
    >
      <View style={[styles.track, styles.filled, { flexGrow: share }]} />
      <View style={styles.thumb} />
      <View style={[styles.track, { flexGrow: 1 - share }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  track: {
    height: 4,
    borderRadius: corner.round,
    backgroundColor: palette.outline,
  },
  filled: { backgroundColor: palette.blue },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: corner.round,
    backgroundColor: palette.blue,
  },
});
