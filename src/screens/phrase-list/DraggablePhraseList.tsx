import { type ComponentRef, memo, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { LanguagePair } from '@/phrasebook/languages';
import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

import { CellsContext, DragCell } from './dragging/DragCell';
import { useDrag } from './dragging/useDrag';
import { PhraseRow } from './PhraseRow';
import { ScrollToAdded, type ScrollToAddedHandle } from './ScrollToAdded';
import { useReordering } from './useReordering';
import { useRowLayout } from './useRowLayout';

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
  pair: LanguagePair;
  paddingBottom: number;
  /** Under a search's results it keeps its place, and draws nothing. */
  isCovered: boolean;
}

const idOf = (phrase: ListedPhrase) => phrase.id;

function renderRow({ item, drag, isActive }: RenderItemParams<ListedPhrase>) {
  return <PhraseRow phrase={item} isLifted={isActive} onLift={drag} />;
}

export const DraggablePhraseList = memo(function DraggablePhraseList(
  props: DraggablePhraseListProps,
) {
  const { store, pair, paddingBottom, isCovered } = props;
  const phrases = useStore(store, state => state.phrases);
  const frame = useRef<ComponentRef<typeof View>>(null);
  const list = useRef<FlatList<ListedPhrase>>(null);
  const scrollTo = (offset: number) =>
    list.current?.scrollToOffset({ offset, animated: false });

  const move = useReordering(store);
  const layout = useRowLayout(pair);
  const revealer = useRef<ScrollToAddedHandle>(null);
  const { cells, listProps } = useDrag({
    rows: phrases,
    layout,
    isCovered,
    viewport: () => frame.current!.getBoundingClientRect(),
    paddingBottom,
    scrollTo,
    onLift: store.markAddedAsSeen,
    onDrop: move,
  });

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
          onContentSizeChange={() => revealer.current?.onContentSizeChange()}
          onScrollBeginDrag={store.markAddedAsSeen}
          scrollEnabled={!isCovered}
          activationDistance={DRAG_THRESHOLD}
          animationConfig={SETTLE}
          initialNumToRender={8}
          maxToRenderPerBatch={6}
          // So that clearing a search draws one screenful first.
          windowSize={isCovered ? 1 : 3}
          keyboardShouldPersistTaps="handled"
          containerStyle={styles.fill}
          style={cells.drag && UNANCHORED}
          contentContainerStyle={padding}
        />
      </CellsContext>
      <ScrollToAdded
        ref={revealer}
        store={store}
        scrollToEnd={() =>
          scrollTo(layout.offsetsOf(phrases).at(-1)! + paddingBottom)
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
