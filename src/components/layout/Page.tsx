import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/theme/palette';

import { TitleBar, type TitleBarProps } from './TitleBar';

interface PageProps extends TitleBarProps {
  children: ReactNode;
}

export function Page({ children, ...titleBar }: PageProps) {
  return (
    <View style={styles.page}>
      <TitleBar {...titleBar} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
