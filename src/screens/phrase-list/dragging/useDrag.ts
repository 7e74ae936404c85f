import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { ListedPhrase } from '@/stores/listedPhrase';

import type { RowLayout } from '../rowLayout';
import type { Drag } from './DragCell';
import { createEdgeScroll, landingIndex } from './dragRules';

// A slow frame must not throw the list far.
const LONGEST_FRAME_MS = 100;

type ListProps = DraggableFlatListProps<ListedPhrase>;
type LibraryValues = Parameters<NonNullable<ListProps['onAnimValInit']>>[0];

interface DragOptions {
  rows: readonly ListedPhrase[];
  layout: RowLayout;
  isCovered: boolean;
  /** The part of the window that the list fills. */
  viewport(): { top: number; height: number };
  paddingBottom: number;
  scrollTo(offset: number): void;
  onLift(): void;
  onDrop(rows: readonly ListedPhrase[], from: number, to: number): void;
}

/**
 * The library lifts a row, follows the touch and times the settling. Where the
 * row is and lands, and how the list scrolls, go by the finger and the layout.
 */
export function useDrag(options: DragOptions) {
  const { rows, layout, isCovered, viewport, paddingBottom, scrollTo, onDrop } =
    options;
  const [drag, setDrag] = useState<Drag | null>(null);
  const library = useRef<LibraryValues>(null);
  const fingerY = useSharedValue(0);
  const scroll = useSharedValue(0);
  const landing = useSharedValue(0);

  const landingOf = ({ offsets, from, liftedTop, origin }: Drag) =>
    landingIndex(
      offsets,
      from,
      liftedTop + fingerY.get() + scroll.get() - origin,
    );

  const onFrame = useEffectEvent((distance: number, height: number) => {
    if (!drag) return;
    const end = drag.offsets.at(-1)! + paddingBottom - height;
    const offset = Math.max(0, Math.min(end, scroll.get() + distance));
    if (distance !== 0 && offset !== scroll.get()) {
      scroll.set(offset);
      scrollTo(offset);
    }
    landing.set(landingOf(drag));
  });

  const measureViewport = useEffectEvent(viewport);
  const liftedAt = drag?.to === null ? drag.liftedAt : null;
  useEffect(() => {
    if (liftedAt === null) return undefined;
    const { top, height } = measureViewport();
    const edgeScroll = createEdgeScroll(height, liftedAt - top);
    let last: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      const frameMs = Math.min(now - (last ?? now), LONGEST_FRAME_MS);
      last = now;
      onFrame(edgeScroll(fingerY.get() - top, frameMs), height);
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [liftedAt, fingerY]);

  const cells = useMemo(
    () => ({
      drag,
      fingerY,
      scroll,
      landing,
      blankHeightOf: isCovered ? layout.heightOf : null,
      onMeasured(row: ListedPhrase, height: number) {
        if (!layout.recordHeight(row, height)) return;
        setDrag(now => now && { ...now, offsets: layout.offsetsOf(now.rows) });
      },
    }),
    [drag, fingerY, scroll, landing, layout, isCovered],
  );

  // Rows that arrive meanwhile would end the drag, so they wait for it.
  const shown = drag?.rows ?? rows;
  const listProps = {
    // The library only reads it.
    data: shown as ListedPhrase[],
    getItemLayout(_: unknown, index: number) {
      const offsets = drag?.offsets ?? layout.offsetsOf(shown);
      const offset = offsets[index] ?? 0;
      return { index, offset, length: (offsets[index + 1] ?? offset) - offset };
    },
    fingerY,
    // The library's own scrolling goes by the row's edges.
    autoscrollThreshold: -1,
    onAnimValInit: (values: LibraryValues) => void (library.current = values),

    onDragBegin(from: number) {
      options.onLift();
      const offsets = layout.offsetsOf(rows);
      const scrolled = library.current?.scrollOffset.get() ?? 0;
      scroll.set(scrolled);
      landing.set(from);
      setDrag({
        rows,
        offsets,
        from,
        to: null,
        liftedTop: offsets[from]!,
        liftedAt: fingerY.get(),
        origin: fingerY.get() + scrolled,
      });
    },

    onRelease() {
      if (drag?.to !== null) return;
      // A touch that the system took away moves nothing.
      const isLetGo = library.current?.panGestureState.get() === State.END;
      const to = isLetGo ? landingOf(drag) : drag.from;
      landing.set(to);
      setDrag({ ...drag, to });
      onDrop(drag.rows, drag.from, to);
    },

    onDragEnd: () => setDrag(null),
  };

  return { cells, listProps };
}
