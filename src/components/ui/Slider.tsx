import { type ComponentRef, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { corner, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { browserKeys } from './browserKeys';

// How far a finger moves before it counts as sliding or as scrolling.
const SLOP = 8;

// Or a browser takes a slide for a swipe back.
const SCROLLS_ONLY_UPRIGHT: object =
  Platform.OS === 'web' ? { touchAction: 'pan-y' } : {};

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
  const track = useRef<ComponentRef<typeof View>>(null);
  const touch = useRef({ pageX: 0, pageY: 0, kind: 'tap' });
  const share = (value - min) / (max - min);

  function setNear(wanted: number) {
    // Rounded again, or 0.3 + 8 × 0.05 would come out just over 0.7.
    const stepped = Number((Math.round(wanted / step) * step).toFixed(6));
    const next = Math.min(max, Math.max(min, stepped));
    if (next !== value) onChange(next);
  }
  const increment = () => setNear(value + step);
  const decrement = () => setNear(value - step);

  // Not locationX, which Android gives for whichever view is under the finger.
  function follow({ nativeEvent }: GestureResponderEvent) {
    const { x, width } = track.current!.getBoundingClientRect();
    const fromLeft =
      (nativeEvent.pageX - x - size.sliderThumb / 2) /
      (width - size.sliderThumb);
    setNear(min + (isMirrored ? 1 - fromLeft : fromLeft) * (max - min));
  }

  function onMove(event: GestureResponderEvent) {
    const across = Math.abs(event.nativeEvent.pageX - touch.current.pageX);
    const along = Math.abs(event.nativeEvent.pageY - touch.current.pageY);
    if (touch.current.kind === 'tap' && Math.max(across, along) > SLOP) {
      touch.current.kind = across > along ? 'slide' : 'scroll';
    }
    if (touch.current.kind === 'slide') follow(event);
  }

  return (
    <View
      ref={track}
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
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => touch.current.kind !== 'slide'}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        touch.current = { pageX, pageY, kind: 'tap' };
      }}
      onResponderMove={onMove}
      onResponderRelease={event => {
        if (touch.current.kind === 'tap') follow(event);
      }}
      style={[styles.target, SCROLLS_ONLY_UPRIGHT]}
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
    height: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.outline,
  },
  filled: { backgroundColor: palette.blue },
  thumb: {
    width: size.sliderThumb,
    height: size.sliderThumb,
    borderRadius: corner.round,
    backgroundColor: palette.blue,
  },
});
