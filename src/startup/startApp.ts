import {
  type OpenFailure,
  openStorage,
  type StorageDevice,
} from '@/db/openStorage';
import type { RunningApp } from '@/hooks/useApp';
import { launchTarget } from '@/navigation/launchTarget';
import type { Transliterator } from '@/romanization/Transliterator';
import type { Narrator } from '@/speech/Narrator';
import { createSpeechPlayer } from '@/speech/speechPlayer';
import { createLibrary } from '@/stores/library';
import { createSpeechRateStore } from '@/stores/speechRateStore';
import { createToastStore } from '@/stores/toastStore';
import type { Translator } from '@/translation/Translator';

export interface Device extends StorageDevice {
  translator: Translator;
  transliterator: Transliterator;
  narrator: Narrator;
}

export type StartOutcome =
  | { app: RunningApp; isDamaged: Promise<boolean>; close(): Promise<void> }
  | { failure: OpenFailure };

export async function startApp(device: Device): Promise<StartOutcome> {
  const storage = await openStorage(device);
  if (typeof storage === 'string') return { failure: storage };

  try {
    const { speechRate, lastCollectionId } = await storage.settings.read();
    const hasCollections =
      lastCollectionId !== null || !(await storage.collections.isEmpty());
    const app: RunningApp = {
      launchTarget: launchTarget(hasCollections, lastCollectionId),
      library: createLibrary(storage, lastCollectionId),
      speechRate: createSpeechRateStore(storage, speechRate),
      toasts: createToastStore(),
      speech: createSpeechPlayer(device.narrator),
      translator: device.translator,
      transliterator: device.transliterator,
    };
    // Read while the first screens mount, so that the list opens with its rows.
    const loading =
      lastCollectionId === null
        ? null
        : app.library.storeOf(lastCollectionId).load();
    // A damaged page can hide rows without an error, so look once they are shown.
    const isDamaged = Promise.resolve(loading)
      .then(storage.checkFile)
      .then(
        () => false,
        () => storage.close().then(() => true),
      );
    return { app, isDamaged, close: storage.close };
  } catch {
    await storage.close();
    return { failure: 'unreadable' };
  }
}
