import { type ComponentRef, useMemo, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

import { space } from '@/theme/metrics';

/**
 * Keeps the focused field and its chip on screen as the keyboard opens and as
 * either grows. Systems scroll only as far as the caret.
 */
export function useFocusedInView() {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const blocks = useRef(new Map<string, ComponentRef<typeof View> | null>());
  const viewport = useRef({ offset: 0, height: 0, focused: '' });

  return useMemo(() => {
    function reveal(name = viewport.current.focused) {
      viewport.current.focused = name;
      const content = scrollView.current?.getInnerViewRef();
      if (!content) return;
      blocks.current.get(name)?.measureLayout(content, (_x, y, _w, height) => {
        const { offset, height: visible } = viewport.current;
        const showingEnd = Math.max(offset, y + height + space.s - visible);
        const wanted = Math.min(showingEnd, y);
        if (visible > 0 && wanted !== offset) {
          scrollView.current?.scrollTo({ y: wanted });
        }
      });
    }

    return {
      reveal,
      blockProps: (name: string) => ({
        ref(view: ComponentRef<typeof View> | null) {
          blocks.current.set(name, view);
        },
        onLayout: () => reveal(),
      }),
      scroller: {
        ref: scrollView,
        scrollEventThrottle: 16,
        onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
          viewport.current.offset = nativeEvent.contentOffset.y;
        },
        onLayout({ nativeEvent }: LayoutChangeEvent) {
          viewport.current.height = nativeEvent.layout.height;
          reveal();
        },
      },
    };
  }, []);
}
