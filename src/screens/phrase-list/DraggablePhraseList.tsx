import { type ComponentRef, useCallback, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

import { CellsContext, DragCell } from './dragging/DragCell';
import { useDrag } from './dragging/useDrag';
import { PhraseRow, type RowContext } from './PhraseRow';
import { useReordering } from './useReordering';
import { useRowLayout } from './useRowLayout';
import { useScrollToAdded } from './useScrollToAdded';

// Above the distance at which phones start to scroll, so scrolling wins.
const DRAG_THRESHOLD = 12;

// The drag ends with this spring, so it is stiff and doesn't bounce.
const SETTLE = {
  mass: 0.2,
  stiffness: 500,
  damping: 20,
  overshootClamping: true,
  energyThreshold: 1e-4,
};

// Or a browser would scroll by itself under a drag, as rows above are measured.
const UNANCHORED: object =
  Platform.OS === 'web' ? { overflowAnchor: 'none' } : {};

interface DraggablePhraseListProps {
  store: CollectionStore;
  rows: RowContext;
  paddingBottom: number;
  /** Under a search's results it keeps its place, and draws nothing. */
  isCovered: boolean;
}

const idOf = (phrase: ListedPhrase) => phrase.id;

export function DraggablePhraseList(props: DraggablePhraseListProps) {
  const { store, rows, paddingBottom, isCovered } = props;
  const phrases = useStore(store, state => state.phrases);
  const frame = useRef<ComponentRef<typeof View>>(null);
  const list = useRef<FlatList<ListedPhrase>>(null);
  const scrollTo = (offset: number) =>
    list.current?.scrollToOffset({ offset, animated: false });

  const move = useReordering(store);
  const layout = useRowLayout(rows.pair);
  const onContentSizeChange = useScrollToAdded(store, scrollTo);
  const { cells, listProps } = useDrag({
    rows: phrases,
    layout,
    viewport: () => frame.current!.getBoundingClientRect(),
    paddingBottom,
    scrollTo,
    onDrop: move,
  });

  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ListedPhrase>) =>
      isCovered ? (
        <View style={{ height: layout.heightOf(item) }} />
      ) : (
        <PhraseRow
          phrase={item}
          context={rows}
          isLifted={isActive}
          reorder={{
            lift() {
              store.markAddedAsSeen();
              drag();
            },
            nudge(step) {
              const now = store.getState().phrases;
              move(now, now.indexOf(item), now.indexOf(item) + step);
            },
          }}
        />
      ),
    [isCovered, layout, rows, store, move],
  );
  const padding = useMemo(() => ({ paddingBottom }), [paddingBottom]);

  return (
    <View
      ref={frame}
      collapsable={false}
      aria-hidden={isCovered}
      style={styles.fill}
    >
      <CellsContext value={cells}>
        <DraggableFlatList
          {...listProps}
          ref={list}
          keyExtractor={idOf}
          renderItem={renderRow}
          CellRendererComponent={DragCell}
          onContentSizeChange={onContentSizeChange}
          onScrollBeginDrag={store.markAddedAsSeen}
          scrollEnabled={!isCovered}
          activationDistance={DRAG_THRESHOLD}
          animationConfig={SETTLE}
          initialNumToRender={8}
          maxToRenderPerBatch={6}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          containerStyle={styles.fill}
          style={cells.drag && UNANCHORED}
          contentContainerStyle={padding}
        />
      </CellsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
