import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui/Toast';
import { useApp } from '@/hooks/useApp';

// Long enough to read it and reach its link.
const SHOWN_MS = 8000;

export function ToastHost() {
  const { toasts } = useApp();
  const toast = useStore(toasts, state => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(toasts.hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return toast && <Toast {...toast} onClose={toasts.hide} />;
}
