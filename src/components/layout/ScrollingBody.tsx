import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_COLUMN, space } from '@/theme/metrics';

/** A page's padded column, which ends clear of the home bar. */
export function ScrollingBody({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>) {
  const paddingBottom = useSafeAreaInsets().bottom + space.l;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.column,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...PAGE_COLUMN, gap: space.l, padding: space.l },
});
