import { useCallback } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { useStore } from 'zustand';

import type { CollectionStore } from '@/stores/collectionStore';
import type { ListedPhrase } from '@/stores/listedPhrase';

import { PhraseRow, type RowContext } from './PhraseRow';
import { useReordering } from './useReordering';
import { useRowLayout } from './useRowLayout';
import { useScrollToAdded } from './useScrollToAdded';

// Above the distance at which phones start to scroll, so scrolling wins.
const DRAG_THRESHOLD = 12;

// A row held this near an end scrolls the list, faster the nearer it is.
const EDGE = { width: 48, fastestStep: 240 };

// The drop is saved when this spring ends, so it is stiff and doesn't bounce.
const SETTLE = {
  mass: 0.2,
  stiffness: 500,
  damping: 20,
  overshootClamping: true,
  energyThreshold: 1e-4,
};

interface OrderedPhrasesProps {
  store: CollectionStore;
  rows: RowContext;
  padding: ViewStyle;
}

const idOf = (phrase: ListedPhrase) => phrase.id;

export function OrderedPhrases({ store, rows, padding }: OrderedPhrasesProps) {
  const phrases = useStore(store, state => state.phrases);
  const { drop, nudge } = useReordering(store);
  const { getItemLayout, recordHeight } = useRowLayout();
  const { list, onContentSizeChange } = useScrollToAdded(store);

  const renderRow = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ListedPhrase>) => (
      <View
        onLayout={({ nativeEvent }) =>
          recordHeight(item, nativeEvent.layout.height)
        }
      >
        <PhraseRow
          phrase={item}
          context={rows}
          isLifted={isActive}
          reorder={{ lift: drag, nudge: step => nudge(item, step) }}
        />
      </View>
    ),
    [rows, nudge, recordHeight],
  );

  return (
    <DraggableFlatList
      ref={list}
      // The library only reads it.
      data={phrases as ListedPhrase[]}
      keyExtractor={idOf}
      renderItem={renderRow}
      getItemLayout={getItemLayout}
      onDragEnd={drop}
      onContentSizeChange={onContentSizeChange}
      onScrollBeginDrag={store.markAddedAsSeen}
      autoscrollThreshold={EDGE.width}
      autoscrollSpeed={EDGE.fastestStep}
      activationDistance={DRAG_THRESHOLD}
      animationConfig={SETTLE}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
