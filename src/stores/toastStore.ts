import { createStore } from 'zustand';

export interface ToastContent {
  text: string;
  link?: { label: string; onPress(): void };
  /** Without it, the toast stays until it is no longer true. */
  shownMs?: number;
  /** The path of a screen that is about to open, and should keep it. */
  nextScreen?: string;
}

export type ToastStore = ReturnType<typeof createToastStore>;

export function createToastStore() {
  const store = createStore<{ toast: ToastContent | null }>(() => ({
    toast: null,
  }));
  return {
    ...store,
    show: (toast: ToastContent) => store.setState({ toast }),
    hide: () => store.setState({ toast: null }),
  };
}
