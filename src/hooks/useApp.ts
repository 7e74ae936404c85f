import type { Href } from 'expo-router';
import { createContext, use } from 'react';

import type { FilePicker } from '@/backup/FilePicker';
import type { Transliterator } from '@/romanization/Transliterator';
import type { Library } from '@/stores/library';
import type { RepairStore } from '@/stores/repairStore';
import type { SpeechRateStore } from '@/stores/speechRateStore';
import type { SpeechStore } from '@/stores/speechStore';
import type { ToastStore } from '@/stores/toastStore';
import type { Translator } from '@/translation/Translator';

/** What lives as long as the app does. `startup/` builds it. */
export interface RunningApp {
  launchTarget: Href;
  library: Library;
  repair: RepairStore;
  speechRate: SpeechRateStore;
  toasts: ToastStore;
  speech: SpeechStore;
  translator: Translator;
  transliterator: Transliterator;
  filePicker: FilePicker;
}

export const RunningAppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(RunningAppContext);
  if (!app) throw new Error('Screens render only once the app has started');
  return app;
}
