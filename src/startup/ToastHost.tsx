import { usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useInsets } from '@/components/layout/useInsets';
import { Toast } from '@/components/ui/Toast';
import { useApp } from '@/hooks/useApp';
import { size, space } from '@/theme/metrics';

import { RepairToast } from './RepairToast';

export function ToastHost() {
  const { toasts } = useApp();
  const toast = useStore(toasts, state => state.toast);
  const screen = usePathname();
  const { bottom, side } = useInsets();
  // The large view has its buttons at the bottom.
  const barHeight =
    useSegments().at(-1) === '[phraseId]' ? size.largeButton + space.xl : 0;

  // A message is about the screen that it appeared on.
  useEffect(() => {
    if (toasts.getState().toast?.nextScreen !== screen) toasts.hide();
  }, [screen, toasts]);

  useEffect(() => {
    if (!toast?.shownMs) return undefined;
    const timer = setTimeout(toasts.hide, toast.shownMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <View
      style={[
        styles.anchor,
        { bottom: bottom + barHeight, marginHorizontal: side },
      ]}
    >
      {toast ? (
        <Toast text={toast.text} link={toast.link} onClose={toasts.hide} />
      ) : (
        <RepairToast />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    start: space.l,
    end: space.l,
    marginBottom: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
