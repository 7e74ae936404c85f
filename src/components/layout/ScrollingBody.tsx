import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_COLUMN, space } from '@/theme/metrics';

import { useInsets } from './useInsets';

/** A page's padded column, which ends clear of the home bar. */
export function useScrollingColumn() {
  const paddingBottom = useInsets().bottom + space.l;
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
