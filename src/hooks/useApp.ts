import type { Href } from 'expo-router';
import { createContext, use } from 'react';

import type { FilePicker } from '@/backup/FilePicker';
import type { Transliterator } from '@/romanization/Transliterator';
import type { CollectionRegistry } from '@/stores/collectionRegistry';
import type { RepairStore } from '@/stores/repairStore';
import type { SpeechRateStore } from '@/stores/speechRateStore';
import type { SpeechStore } from '@/stores/speechStore';
import type { ToastStore } from '@/stores/toastStore';
import type { Translator } from '@/translation/Translator';

/** What lives as long as the app does. `startup/` builds it. */
export interface AppServices {
  launchTarget: Href;
  registry: CollectionRegistry;
  repair: RepairStore;
  speechRate: SpeechRateStore;
  toasts: ToastStore;
  speech: SpeechStore;
  translator: Translator;
  transliterator: Transliterator;
  filePicker: FilePicker;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useApp(): AppServices {
  const app = use(AppServicesContext);
  if (!app) throw new Error('Screens render only once the app has started');
  return app;
}
