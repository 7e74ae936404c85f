import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_COLUMN, space } from '@/theme/metrics';

/** A page's padded column, which ends clear of the home bar. */
export function useScrollingColumn() {
  const paddingBottom = useSafeAreaInsets().bottom + space.l;
  return [styles.column, { paddingBottom }];
}

export function ScrollingBody({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>) {
  const column = useScrollingColumn();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[column, styles.spaced, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...PAGE_COLUMN, padding: space.l },
  spaced: { gap: space.l },
});
