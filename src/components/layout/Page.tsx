import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/theme/palette';

import { TitleBar, type TitleBarProps } from './TitleBar';
import { useInsets } from './useInsets';

interface PageProps extends TitleBarProps {
  children: ReactNode;
}

export function Page({ children, ...titleBar }: PageProps) {
  const { side } = useInsets();
  return (
    <View style={styles.page}>
      <TitleBar {...titleBar} />
      <View style={[styles.page, { marginHorizontal: side }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
