import {
  createContext,
  memo,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import type { ListedPhrase } from '@/stores/listedPhrase';

import { heightAt, type Offsets, shiftOf, topAfterMove } from './dragRules';

const SHIFT = { duration: 120 };

export interface Drag {
  rows: readonly ListedPhrase[];
  offsets: Offsets;
  from: number;
  /** Null until the finger lets go. */
  to: number | null;
  /** The row's top in the list when it was lifted. */
  liftedTop: number;
  /** The finger's place plus the scroll, then. */
  origin: number;
  /** Where in the window the finger lifted it. */
  liftedAt: number;
}

interface Cells {
  drag: Drag | null;
  fingerY: SharedValue<number>;
  scroll: SharedValue<number>;
  landing: SharedValue<number>;
  /** Set while rows are hidden, and only keep their room. */
  blankHeightOf: ((row: ListedPhrase) => number) | null;
  onMeasured(row: ListedPhrase, height: number): void;
}

export const CellsContext = createContext<Cells | null>(null);

interface DragCellProps {
  item: ListedPhrase;
  index: number;
  children: ReactNode;
  onFocusCapture?(event: never): void;
}

/**
 * In a drag each cell is exactly as tall as the layout says, so a row's place
 * never depends on when its neighbours are drawn or measured.
 */
function Cell({ onFocusCapture, ...props }: DragCellProps) {
  const { item, index } = props;
  const { drag, blankHeightOf } = use(CellsContext)!;
  const isLifted = index === drag?.from;

  // A list keeps its focused cell mounted, however far it scrolls.
  useEffect(() => {
    if (isLifted) onFocusCapture?.(undefined as never);
  }, [isLifted, onFocusCapture]);

  // Phones reset a shift a frame after a new order shows. A new view has none.
  const isDragging = drag !== null;
  const [last, setLast] = useState({ index, isDragging, drops: 0 });
  if (index !== last.index || isDragging !== last.isDragging) {
    const wasDropped = last.isDragging && index !== last.index;
    setLast({ index, isDragging, drops: last.drops + Number(wasDropped) });
  }

  if (blankHeightOf) return <View style={{ height: blankHeightOf(item) }} />;
  return (
    <View
      collapsable={false}
      style={[
        drag && { height: heightAt(drag.offsets, index) },
        isLifted && styles.lifted,
      ]}
    >
      <ShiftingRow key={last.drops} {...props} />
    </View>
  );
}

// The list makes each cell's children anew at every render, from these two alone.
export const DragCell = memo(
  Cell,
  (before, now) => before.item === now.item && before.index === now.index,
);

function ShiftingRow({ item, index, children }: DragCellProps) {
  const { drag, fingerY, scroll, landing, onMeasured } = use(CellsContext)!;
  const from = drag?.from ?? -1;
  const height = drag ? heightAt(drag.offsets, from) : 0;
  const origin = drag?.origin ?? 0;
  // Measuring rows above moves the lifted row's cell. This takes that back at once.
  const top = drag && index === from ? drag.liftedTop - drag.offsets[from]! : 0;
  const settledShift =
    drag && drag.to !== null
      ? topAfterMove(drag.offsets, from, drag.to) - drag.liftedTop
      : null;

  const shift = useAnimatedStyle(() => {
    function translateY() {
      if (from < 0) return 0;
      if (index !== from) {
        return withTiming(shiftOf(index, from, landing.get(), height), SHIFT);
      }
      return settledShift === null
        ? fingerY.get() + scroll.get() - origin
        : withTiming(settledShift, SHIFT);
    }
    return { transform: [{ translateY: translateY() }] };
  });

  return (
    <Animated.View
      style={[drag && [styles.free, { top }], shift]}
      onLayout={({ nativeEvent }) =>
        onMeasured(item, nativeEvent.layout.height)
      }
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { zIndex: 1 },
  free: { position: 'absolute', start: 0, end: 0 },
});
