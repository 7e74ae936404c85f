import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useApp } from '@/hooks/useApp';

import { RepairToast } from './RepairToast';

export function ToastHost() {
  const { toasts } = useApp();
  const toast = useStore(toasts, state => state.toast);
  const screen = usePathname();

  // A message is about the screen that it appeared on.
  useEffect(() => {
    if (toasts.getState().toast?.nextScreen !== screen) toasts.hide();
  }, [screen, toasts]);

  useEffect(() => {
    if (!toast?.shownMs) return undefined;
    const timer = setTimeout(toasts.hide, toast.shownMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return <RepairToast />;
  return <Toast text={toast.text} link={toast.link} onClose={toasts.hide} />;
}
